import type { Tone } from '@windoor/presets/tokens';
import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { Card } from './card';
import { cn } from './cn';
import { TONE_CLASS } from './status-pill';

interface StatCardProps {
  label: string;
  value: string;
  icon: LucideIcon;
  tone: Tone;
  /** A trend or a remark under the figure. */
  children?: ReactNode;
}

export function StatCard({ label, value, icon: Icon, tone, children }: StatCardProps) {
  return (
    <Card aria-label={label} className="p-5">
      <div className="flex items-center justify-between gap-3">
        <p className="text-muted text-sm font-medium">{label}</p>
        <span className={cn('rounded-control grid size-9 place-items-center', TONE_CLASS[tone])}>
          <Icon aria-hidden className="size-5" />
        </span>
      </div>
      <p className="mt-1 text-2xl font-bold wrap-anywhere tabular-nums">{value}</p>
      {children && <div className="text-muted mt-1.5 text-sm">{children}</div>}
    </Card>
  );
}
