import { cn } from './cn';

export function Skeleton({ className }: { className?: string }) {
  return <div className={cn('rounded-control bg-border h-11 animate-pulse', className)} />;
}

export function SkeletonRows({ label, rows = 5 }: { label: string; rows?: number }) {
  return (
    <div role="status" aria-label={label} className="space-y-3 p-5">
      {Array.from({ length: rows }, (_, row) => (
        <Skeleton key={row} />
      ))}
    </div>
  );
}
