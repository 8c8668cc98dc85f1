import type { ComponentProps } from 'react';
import { cn } from './cn';

interface Aligned {
  /** Money and quantities line up on the right. */
  numeric?: boolean;
}

/** Takes plain <thead>, <tbody> and <tr>, with <Th> and <Td> as cells. */
export function Table({ className, ...props }: ComponentProps<'table'>) {
  return (
    <div className="relative overflow-x-auto">
      <table className={cn('w-full text-sm [&_tbody_tr]:border-t', className)} {...props} />
    </div>
  );
}

export function Th({ numeric, className, ...props }: ComponentProps<'th'> & Aligned) {
  return (
    <th
      scope="col"
      className={cn(
        'text-muted px-3 py-3 text-xs font-medium whitespace-nowrap first:pl-5 last:pr-5',
        numeric ? 'text-right' : 'text-left',
        className,
      )}
      {...props}
    />
  );
}

export function Td({ numeric, className, ...props }: ComponentProps<'td'> & Aligned) {
  return (
    <td
      className={cn(
        'px-3 py-3 first:pl-5 last:pr-5',
        numeric && 'text-right whitespace-nowrap tabular-nums',
        className,
      )}
      {...props}
    />
  );
}
