import { v4 as newId } from 'uuid';
import { command } from './commands';
import type { Entry } from './queue/queue-storage';
import { currentQueue } from './queue/store';
import { basedOn, type Save } from './queue/writes';

/** Someone else has changed, accepted or withdrawn the record, so trying again cannot help. */
export const isOvertaken = ({ refusal }: Entry): boolean =>
  ['stale_revision', 'quote_is_locked', 'quote_is_void'].includes(refusal?.code ?? '');

/** Turns an overtaken save of a quote into a new quote, with its unsent photos. Answers the new id. */
export async function keepAsNewQuote(
  entry: Entry,
  { params, body }: Extract<Save, { name: 'saveQuote' }>,
): Promise<string> {
  const queue = currentQueue();
  const id = newId();
  const lineIds = new Map(body.lines.map((line) => [line.id, newId()]));
  const lines = body.lines.map((line) => ({
    ...line,
    id: lineIds.get(line.id) ?? newId(),
    design: { ...line.design, id: newId() },
  }));
  const charges = body.charges?.map((charge) => ({ ...charge, id: newId() }));
  await queue.add({
    name: 'saveQuote',
    params: { id },
    body: { ...body, lines, charges, baseRevision: undefined },
  });

  for (const photo of queue.entries) {
    const { write } = photo;
    if (write.name !== 'addPhoto' || write.params.id !== params.id) continue;
    const lineId = lineIds.get(write.params.lineId);
    if (!lineId) continue;
    await queue.add({ ...write, params: { ...write.params, id, lineId } });
    await queue.discard(photo);
  }
  await queue.discard(entry);
  return id;
}

/** Puts an overtaken save of a lead in place of what the other person saved. */
export async function replaceTheirLead(
  entry: Entry,
  save: Extract<Save, { name: 'saveLead' }>,
): Promise<void> {
  const { revision } = await command((api) => api.getLead({ params: save.params }));
  await currentQueue().retry(entry.id, basedOn(save, revision));
}
