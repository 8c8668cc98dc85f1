import type { Lead } from '@windoor/contract';
import { type LeadProgress, leadStatusAfter } from '@windoor/domain';
import { eq } from 'drizzle-orm';
import { pinyin } from 'pinyin-pro';
import type { Tx } from '../../db/database';
import { one } from '../../db/queries';
import { leadEvents, leads } from '../../db/schema';
import { type Context, rooms } from '../context';

export type LeadRow = typeof leads.$inferSelect;
type NewLead = typeof leads.$inferInsert;

export const toLead = (row: LeadRow): Lead => ({
  ...row,
  createdAt: row.createdAt.toISOString(),
  updatedAt: row.updatedAt.toISOString(),
});

export function searchTextOf({
  name,
  address,
  estate,
}: Pick<NewLead, 'name' | 'address' | 'estate'>): string {
  const syllables = pinyin(name, { toneType: 'none', type: 'array', surname: 'head', v: true });
  const initials = syllables.map((syllable) => syllable.charAt(0)).join('');
  return [name, syllables.join(''), initials, address, estate]
    .join('\n')
    .normalize('NFKC')
    .toLowerCase();
}

/** Every change to a lead, its quotes or their conversion takes this lock first, so none can deadlock. */
export const findLeadForUpdate = (tx: Tx, id: string) =>
  tx.select().from(leads).where(eq(leads.id, id)).for('no key update');
export const lockLead = async (tx: Tx, id: string): Promise<LeadRow> =>
  one(await findLeadForUpdate(tx, id));

const announce = ({ outbox }: Context, { id, storeId }: LeadRow) =>
  outbox.changed([rooms.organisation(storeId)], { resource: 'lead', id });

export async function insertLead(
  context: Context,
  lead: NewLead,
  actorId: string | null,
): Promise<LeadRow> {
  const { tx, now } = context;
  const row = one(
    await tx
      .insert(leads)
      .values({
        countedAt: now,
        ...lead,
        searchText: searchTextOf(lead),
        createdAt: now,
        updatedAt: now,
      })
      .returning(),
  );
  await recordLeadEvent(context, row, { kind: 'created', actorId });
  return row;
}

export async function updateLead(
  context: Context,
  lead: LeadRow,
  changes: Partial<NewLead>,
): Promise<LeadRow> {
  announce(context, lead);
  return one(
    await context.tx
      .update(leads)
      .set({ ...changes, updatedAt: context.now })
      .where(eq(leads.id, lead.id))
      .returning(),
  );
}

export async function recordLeadEvent(
  context: Context,
  lead: LeadRow,
  event: Pick<typeof leadEvents.$inferInsert, 'kind' | 'actorId' | 'note' | 'details'>,
): Promise<void> {
  announce(context, lead);
  await context.tx
    .insert(leadEvents)
    .values({ ...event, storeId: lead.storeId, leadId: lead.id, at: context.now });
}

export async function advanceLead(
  context: Context,
  lead: LeadRow,
  progress: LeadProgress,
): Promise<LeadRow> {
  const status = leadStatusAfter(lead.status, progress);
  if (status === lead.status && lead.countedAt) return lead;
  return updateLead(context, lead, {
    status,
    lostReason: status === 'lost' ? lead.lostReason : null,
    countedAt: lead.countedAt ?? context.now,
    wonAt: status === 'won' ? context.now : null,
  });
}
