import type { Lead } from '@windoor/contract';
import { useT } from '@/i18n';
import { useToday } from '@/stores/session';
import { Text } from '@/ui';

const TONES = { overdue: 'red', today: 'amber', later: 'accent' } as const;

export function FollowUpDue({ lead: { nextFollowUp: day, status } }: { lead: Lead }) {
  const t = useT();
  const today = useToday();
  if (!day || status === 'lost') return null;
  const upcoming = day === today ? 'today' : 'later';
  const due = day < today ? 'overdue' : upcoming;
  return (
    <Text variant="caption" tone={TONES[due]}>
      {t(`leads.due.${due}`, { day })}
    </Text>
  );
}
