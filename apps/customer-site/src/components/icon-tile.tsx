import type { LucideIcon } from 'lucide-react';

export function IconTile({ icon: Icon }: { icon: LucideIcon }) {
  return <Icon aria-hidden className="rounded-card bg-tint text-accent size-11 shrink-0 p-3" />;
}
