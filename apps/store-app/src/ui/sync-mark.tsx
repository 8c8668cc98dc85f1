import { useWaitingWrites } from '@/data/queue/store';
import { recordOf } from '@/data/queue/writes';
import { useT } from '@/i18n';
import { Pill } from './pill';

/** Marks a lead or quote that has changes which the server does not have yet. */
export function SyncMark({ id }: { id: string }) {
  const t = useT();
  const own = useWaitingWrites().filter(({ write }) => recordOf(write) === id);
  if (own.length === 0) return null;
  return own.some((entry) => entry.refusal) ? (
    <Pill tone="red" label={t('sync.needsAttention')} />
  ) : (
    <Pill tone="amber" label={t('sync.waiting')} />
  );
}
