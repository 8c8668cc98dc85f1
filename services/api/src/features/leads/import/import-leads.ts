import { randomUUID } from 'node:crypto';
import type { ImportedRow } from '@windoor/contract';
import type { Translate } from '@windoor/locales';
import { eq, sql } from 'drizzle-orm';
import { leadEvents, leads } from '../../../db/schema';
import { type MemberContext, rooms } from '../../context';
import { searchTextOf } from '../records';
import type { LeadRowInFile } from './lead-file';

const ROWS_PER_INSERT = 500;

/** A phone that the store already has is left out, so importing a file again adds nothing. */
export async function importLeads(
  context: MemberContext,
  fileRows: LeadRowInFile[],
  { dryRun = false, t }: { dryRun?: boolean; t: Translate<object> },
): Promise<{ rows: ImportedRow[] }> {
  const { tx, caller } = context;
  // Two imports at once would each miss the phones that the other is adding.
  await tx.execute(sql`select pg_advisory_xact_lock(hashtext(${`import:${caller.orgId}`}))`);
  const stored = await tx
    .select({ phone: leads.phone })
    .from(leads)
    .where(eq(leads.storeId, caller.orgId));
  const takenPhones = new Set(stored.map(({ phone }) => phone));
  const firstRows = new Map<string, number>();

  const fresh: NewLeads = [];
  const rows = fileRows.map(({ lead, ...row }) => {
    if (!lead) return row;
    if (takenPhones.has(lead.phone)) return { ...row, error: t('leadFiles.alreadyInStore') };
    const firstRow = firstRows.get(lead.phone);
    if (firstRow) return { ...row, error: t('leadFiles.repeatsRow', { row: firstRow }) };
    firstRows.set(lead.phone, row.row);
    fresh.push(lead);
    return row;
  });
  if (!dryRun) await insertAll(context, fresh);
  return { rows };
}

type NewLeads = NonNullable<LeadRowInFile['lead']>[];

async function insertAll({ tx, caller, now, outbox }: MemberContext, fresh: NewLeads) {
  const storeId = caller.orgId;
  for (let start = 0; start < fresh.length; start += ROWS_PER_INSERT) {
    const batch = fresh.slice(start, start + ROWS_PER_INSERT).map((lead) => ({
      ...lead,
      id: randomUUID(),
      storeId,
      source: 'other' as const,
      searchText: searchTextOf(lead),
      countedAt: null,
      createdAt: now,
      updatedAt: now,
    }));
    await tx.insert(leads).values(batch);
    const created = { kind: 'created' as const, storeId, actorId: caller.id, at: now };
    await tx.insert(leadEvents).values(batch.map(({ id }) => ({ ...created, leadId: id })));
  }
  outbox.changed([rooms.organisation(storeId)], { resource: 'lead' });
}
