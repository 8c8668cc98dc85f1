import type { Decimal } from '@windoor/domain';

/** A bar that repeats a rate written beside it. */
export function Meter({ rate }: { rate: Decimal | null }) {
  return (
    <div aria-hidden className="bg-border my-1.5 h-1.5 min-w-24 rounded-full">
      <div className="bg-accent h-full rounded-full" style={{ width: `${Number(rate) * 100}%` }} />
    </div>
  );
}
