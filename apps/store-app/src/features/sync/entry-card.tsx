import { formatInstant } from '@windoor/domain';
import { router } from 'expo-router';
import { newId, saveQuote, useExplain, useLead } from '@/data';
import { leadIdOf } from '@/data/overlay-lead';
import { discardEntry } from '@/data/queue/open-queue';
import type { Entry } from '@/data/queue/queue-storage';
import { currentQueue } from '@/data/queue/store';
import { useT } from '@/i18n';
import { useMember } from '@/stores/session';
import { Banner, Button, Card, confirm, Pill, Row, Text, toast } from '@/ui';

/** Someone else has changed, accepted or withdrawn the quote, so this save can never apply to it. */
const OVERTAKEN = ['stale_revision', 'quote_is_locked', 'quote_is_void'];

export function EntryCard({ entry }: { entry: Entry }) {
  const t = useT();
  const explain = useExplain();
  const { timeZone } = useMember();
  const { write, refusal } = entry;
  const leadId = leadIdOf(entry);
  const customer = useLead(leadId).data?.name;
  const path = `/${leadId === write.params.id ? 'leads' : 'quotes'}/${write.params.id}`;
  const attempt = (action: () => Promise<void>) => () =>
    action().catch((error: unknown) => toast.error(explain(error)));

  async function discard() {
    const question = {
      title: t('sync.discardTitle'),
      message: t('sync.discardMessage'),
      confirmLabel: t('sync.discard'),
      danger: true,
    };
    if (await confirm(question)) await discardEntry(entry);
  }

  async function keepAsNewQuote() {
    if (write.name !== 'saveQuote') return;
    const { lines, charges, baseRevision, ...terms } = write.body;
    const id = newId();
    await saveQuote(id, {
      ...terms,
      lines: lines.map((line) => ({
        ...line,
        id: newId(),
        design: { ...line.design, id: newId() },
      })),
      charges: charges?.map((charge) => ({ ...charge, id: newId() })),
    });
    await discardEntry(entry);
    router.replace(`/quotes/${id}`);
  }

  const canKeep = write.name === 'saveQuote' && OVERTAKEN.includes(refusal?.code ?? '');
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
      {canKeep && <Button label={t('sync.keepAsNew')} onPress={attempt(keepAsNewQuote)} />}
      <Row wrap>
        <Button kind="secondary" grow label={t('sync.open')} onPress={() => router.push(path)} />
        {refusal && !canKeep && (
          <Button
            kind="secondary"
            grow
            label={t('common.retry')}
            onPress={attempt(() => currentQueue().retry(entry.id))}
          />
        )}
        {refusal && (
          <Button kind="danger" grow label={t('sync.discard')} onPress={attempt(discard)} />
        )}
      </Row>
    </Card>
  );
}
