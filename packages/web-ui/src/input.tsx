import type { ComponentProps } from 'react';
import { cn } from './cn';

// Phones zoom in on a field whose text is under 16 px.
const CONTROL =
  'w-full min-w-0 rounded-control border border-muted/40 bg-surface px-3 text-base text-text placeholder:text-muted focus-visible:outline-offset-0 disabled:opacity-50 aria-invalid:border-red aria-invalid:outline-red sm:text-sm';

export function Input({ className, ...props }: ComponentProps<'input'>) {
  return <input className={cn(CONTROL, 'h-11', className)} {...props} />;
}

export function Textarea({ className, ...props }: ComponentProps<'textarea'>) {
  return <textarea rows={3} className={cn(CONTROL, 'py-2.5', className)} {...props} />;
}

export function Select({ className, ...props }: ComponentProps<'select'>) {
  return <select className={cn(CONTROL, 'h-11', className)} {...props} />;
}
