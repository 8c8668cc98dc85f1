import type { Tone } from '@windoor/presets/tokens';
import type { ComponentProps } from 'react';
import { cn } from './cn';
import { TONE_CLASS } from './status-pill';

export function Notice({ tone, className, ...props }: ComponentProps<'div'> & { tone: Tone }) {
  return (
    <div
      role={tone === 'red' ? 'alert' : 'status'}
      className={cn('rounded-control px-4 py-3 text-sm', TONE_CLASS[tone], className)}
      {...props}
    />
  );
}
