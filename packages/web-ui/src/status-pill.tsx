import type { Tone } from '@windoor/presets/tokens';
import type { ReactNode } from 'react';
import { cn } from './cn';

export const TONE_CLASS: Record<Tone, string> = {
  grey: 'bg-grey-tint text-grey',
  blue: 'bg-blue-tint text-blue',
  violet: 'bg-violet-tint text-violet',
  green: 'bg-green-tint text-green',
  amber: 'bg-amber-tint text-amber',
  red: 'bg-red-tint text-red',
};

export function StatusPill({ tone, children }: { tone: Tone; children: ReactNode }) {
  return (
    <span
      className={cn(
        'inline-flex items-center rounded-full px-2.5 py-1 text-xs font-semibold whitespace-nowrap',
        TONE_CLASS[tone],
      )}
    >
      {children}
    </span>
  );
}
