import type { TimelineEntry } from '@windoor/contract';
import { formatInstant } from '@windoor/domain';
import type { Tone } from '@windoor/presets/tokens';
import { useTimeline } from '@/data';
import { useT } from '@/i18n';
import { useMember } from '@/stores/session';
import { Card, Loaded, Timeline } from '@/ui';
import { useStaffName } from './use-staff-name';

const TONES: Record<TimelineEntry['kind'], Tone> = {
  follow_up: 'violet',
  created: 'grey',
  status_changed: 'grey',
  assigned: 'grey',
  enquiry: 'blue',
  quote_sent: 'blue',
  quote_accepted: 'green',
  quote_voided: 'red',
  order_created: 'green',
  order_cancelled: 'red',
};

export function LeadTimeline({ leadId }: { leadId: string }) {
  const t = useT();
  const { timeZone } = useMember();
  const nameOf = useStaffName();
  const timeline = useTimeline(leadId);

  const describe = ({ id, kind, actorId, note, details, at }: TimelineEntry) => {
    const next = details.nextFollowUp && t('leads.due.later', { day: details.nextFollowUp });
    return {
      id,
      tone: TONES[kind],
      title: t(`leads.timeline.${kind}`, {
        number: details.number ?? '',
        status: details.status ? t(`terms.leadStatus.${details.status}`) : '',
        assignee: nameOf(details.assigneeId ?? null),
      }),
      caption: [formatInstant(at, timeZone), actorId && nameOf(actorId)]
        .filter(Boolean)
        .join(' · '),
      body: [note, next].filter(Boolean).join('\n') || undefined,
    };
  };

  return (
    <Card title={t('leads.timeline.title')}>
      <Loaded query={timeline}>{(entries) => <Timeline entries={entries.map(describe)} />}</Loaded>
    </Card>
  );
}
