import type { Lead, leadInput, leadQuery, Page } from '@windoor/contract';
import {
  enforce,
  type LeadStatus,
  phoneFragment,
  refuse,
  whyNotAssign,
  whyNotChange,
  whyNotSetLeadStatus,
} from '@windoor/domain';
import { and, eq, like, ne, or, type SQL } from 'drizzle-orm';
import type { z } from 'zod';
import type { Tx } from '../../db/database';
import { containing, one, paging } from '../../db/queries';
import { leads, users } from '../../db/schema';
import type { MemberContext } from '../context';
import { withdrawDueDate } from './follow-ups';
import {
  findLeadForUpdate,
  insertLead,
  lockLead,
  recordLeadEvent,
  searchTextOf,
  toLead,
  updateLead,
} from './records';

export function leadMatches(search: string): SQL | undefined {
  const digits = phoneFragment(search);
  return or(
    like(leads.searchText, containing(search.normalize('NFKC').toLowerCase())),
    digits ? like(leads.phone, containing(digits)) : undefined,
  );
}

export async function listLeads(
  { tx, caller }: MemberContext,
  query: z.output<typeof leadQuery>,
): Promise<Page<Lead>> {
  const { status, q, assigneeId } = query;
  const page = paging(leads, query);
  const rows = await tx
    .select()
    .from(leads)
    .where(
      and(
        eq(leads.storeId, caller.orgId),
        status ? eq(leads.status, status) : undefined,
        assigneeId ? eq(leads.assigneeId, assigneeId) : undefined,
        q ? leadMatches(q) : undefined,
        page.after,
      ),
    )
    .orderBy(...page.order)
    .limit(page.limit);
  return page.toPage(rows.map(toLead));
}

export const getLead = async ({ tx }: MemberContext, id: string): Promise<Lead> =>
  toLead(one(await tx.select().from(leads).where(eq(leads.id, id))));

async function findDuplicate(
  tx: Tx,
  storeId: string,
  id: string,
  phone: string,
): Promise<string | null> {
  const [oldest] = await tx
    .select({ id: leads.id })
    .from(leads)
    .where(and(eq(leads.storeId, storeId), eq(leads.phone, phone), ne(leads.id, id)))
    .orderBy(leads.createdAt)
    .limit(1);
  return oldest?.id ?? null;
}

async function checkAssignee(
  { tx, caller }: MemberContext,
  lead: { assigneeId: string | null },
  assigneeId: string | null,
): Promise<void> {
  if (assigneeId && assigneeId !== caller.id)
    one(
      await tx
        .select()
        .from(users)
        .where(and(eq(users.id, assigneeId), users.active)),
    );
  enforce(whyNotAssign(caller, lead, assigneeId));
}

export async function saveLead(
  context: MemberContext,
  id: string,
  input: z.output<typeof leadInput>,
): Promise<Lead> {
  const { tx, caller } = context;
  const { baseRevision, assigneeId = caller.id, ...fields } = input;
  const [saved] = await findLeadForUpdate(tx, id);
  const duplicateOf = await findDuplicate(tx, caller.orgId, id, fields.phone);
  if (!saved) {
    await checkAssignee(context, { assigneeId: null }, assigneeId);
    return toLead(
      await insertLead(
        context,
        { ...fields, id, storeId: caller.orgId, assigneeId, duplicateOf },
        caller.id,
      ),
    );
  }
  enforce(whyNotChange(caller, saved));
  if (baseRevision !== saved.revision) refuse('stale_revision');
  const isChanged = Object.entries(fields).some(
    ([field, value]) => saved[field as keyof typeof fields] !== value,
  );
  if (!isChanged) return toLead({ ...saved, duplicateOf });
  return toLead(
    await updateLead(context, saved, {
      ...fields,
      duplicateOf,
      searchText: searchTextOf({ ...saved, ...fields }),
      revision: saved.revision + 1,
    }),
  );
}

export async function setLeadStatus(
  context: MemberContext,
  id: string,
  { status, reason }: { status: LeadStatus; reason?: string },
): Promise<Lead> {
  const { tx, caller } = context;
  const lead = await lockLead(tx, id);
  enforce(whyNotSetLeadStatus(caller, lead, status));
  if (status === 'lost') await withdrawDueDate(context, lead);
  if (status !== lead.status)
    await recordLeadEvent(context, lead, {
      kind: 'status_changed',
      actorId: caller.id,
      note: reason,
      details: { status },
    });
  return toLead(
    await updateLead(context, lead, { status, lostReason: status === 'lost' ? reason : null }),
  );
}

export async function assignLead(
  context: MemberContext,
  id: string,
  assigneeId: string | null,
): Promise<Lead> {
  const lead = await lockLead(context.tx, id);
  await checkAssignee(context, lead, assigneeId);
  if (assigneeId === lead.assigneeId) return toLead(lead);
  await recordLeadEvent(context, lead, {
    kind: 'assigned',
    actorId: context.caller.id,
    details: { assigneeId },
  });
  return toLead(await updateLead(context, lead, { assigneeId }));
}
