import { Grid2x2 } from 'lucide-react';

export function BrandMark({ name, caption }: { name: string; caption: string }) {
  return (
    <div className="flex min-w-0 items-center gap-3">
      <span className="rounded-control bg-accent text-on-accent grid size-9 shrink-0 place-items-center">
        <Grid2x2 aria-hidden className="size-5" />
      </span>
      <div className="min-w-0">
        <p className="truncate text-sm font-bold">{name}</p>
        <p className="text-muted truncate text-xs">{caption}</p>
      </div>
    </div>
  );
}
