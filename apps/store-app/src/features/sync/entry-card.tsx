import { formatInstant } from '@windoor/domain';
import { router } from 'expo-router';
import { useExplain, useLead } from '@/data';
import { isOvertaken, keepAsNewQuote, replaceTheirLead } from '@/data/conflicts';
import { leadIdOf } from '@/data/overlay-lead';
import { discardEntry } from '@/data/queue/open-queue';
import type { Entry } from '@/data/queue/queue-storage';
import { currentQueue } from '@/data/queue/store';
import { useT } from '@/i18n';
import { useMember } from '@/stores/session';
import { Banner, Button, Card, confirm, Pill, Row, Text, toast } from '@/ui';

export function EntryCard({ entry }: { entry: Entry }) {
  const t = useT();
  const { timeZone } = useMember();
  const { write, refusal } = entry;
  const leadId = leadIdOf(entry);
  const customer = useLead(leadId).data?.name;
  const path = `/${leadId === write.params.id ? 'leads' : 'quotes'}/${write.params.id}`;
  return (
    <Card
      title={t(`sync.writes.${write.name}`)}
      action={
        <Pill
          tone={refusal ? 'red' : 'amber'}
          label={t(refusal ? 'sync.needsAttention' : 'sync.waiting')}
        />
      }
    >
      <Text variant="caption" muted>
        {[customer, formatInstant(entry.savedAt, timeZone)].filter(Boolean).join(' · ')}
      </Text>
      {refusal && <Banner tone="red" message={refusal.message} />}
      {refusal && <Remedies entry={entry} />}
      <Button kind="secondary" label={t('sync.open')} onPress={() => router.push(path)} />
    </Card>
  );
}

function Remedies({ entry }: { entry: Entry }) {
  const t = useT();
  const explain = useExplain();
  const { write } = entry;
  const attempt = (action: () => Promise<void>) => () =>
    action().catch((error: unknown) => toast.error(explain(error)));

  function keep(): [label: string, action: () => Promise<void>] {
    if (isOvertaken(entry) && write.name === 'saveQuote') {
      return [
        t('sync.keepAsNew'),
        async () => router.replace(`/quotes/${await keepAsNewQuote(entry, write)}`),
      ];
    }
    if (isOvertaken(entry) && write.name === 'saveLead') {
      return [t('sync.replaceTheirs'), () => replaceTheirLead(entry, write)];
    }
    return [t('common.retry'), () => currentQueue().retry(entry.id)];
  }

  async function discard() {
    const agreed = await confirm({
      title: t('sync.discardTitle'),
      message: t('sync.discardMessage'),
      confirmLabel: t('sync.discard'),
      danger: true,
    });
    if (agreed) await discardEntry(entry);
  }

  const [label, action] = keep();
  return (
    <Row wrap>
      <Button grow label={label} onPress={attempt(action)} />
      <Button kind="danger" grow label={t('sync.discard')} onPress={attempt(discard)} />
    </Row>
  );
}
