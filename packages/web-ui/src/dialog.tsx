'use client';

import { X } from 'lucide-react';
import { Dialog as Radix } from 'radix-ui';
import type { ReactNode } from 'react';
import { Button } from './button';
import { cn } from './cn';

const PLACEMENT = {
  centre:
    'top-1/2 left-1/2 max-h-[90dvh] w-[calc(100%-2rem)] max-w-lg -translate-1/2 rounded-dialog p-6',
  drawer: 'inset-y-0 left-0 w-72 p-3',
};

interface DialogProps {
  title: string;
  description?: string;
  closeLabel: string;
  placement?: keyof typeof PLACEMENT;
  onClose: () => void;
  children: ReactNode;
}

/** Open for as long as it is rendered. */
export function Dialog({
  title,
  description,
  closeLabel,
  placement = 'centre',
  onClose,
  children,
}: DialogProps) {
  return (
    <Radix.Root open onOpenChange={onClose}>
      <Radix.Portal>
        <Radix.Overlay className="bg-scrim fixed inset-0 z-40" />
        <Radix.Content
          {...(!description && { 'aria-describedby': undefined })}
          className={cn(
            'bg-surface fixed z-50 overflow-y-auto border shadow-xl outline-none',
            PLACEMENT[placement],
          )}
        >
          <div className={cn('mb-4 pr-10', placement === 'drawer' && 'pt-3 pl-3')}>
            <Radix.Title className="text-lg font-bold">{title}</Radix.Title>
            {description && (
              <Radix.Description className="text-muted mt-1 text-sm">
                {description}
              </Radix.Description>
            )}
          </div>
          {children}
          <Radix.Close asChild>
            <Button
              variant="ghost"
              size="icon"
              aria-label={closeLabel}
              className="absolute top-4 right-3"
            >
              <X aria-hidden />
            </Button>
          </Radix.Close>
        </Radix.Content>
      </Radix.Portal>
    </Radix.Root>
  );
}
