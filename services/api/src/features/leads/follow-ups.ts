import type { followUpInput, Lead, TimelineEntry } from '@windoor/contract';
import { type Day, dayOf, enforce, whyNotChange } from '@windoor/domain';
import { and, eq, gt, gte, lte, ne, sql } from 'drizzle-orm';
import type { z } from 'zod';
import { one } from '../../db/queries';
import { followUpDues, followUps, leadEvents, leads } from '../../db/schema';
import type { Context, MemberContext } from '../context';
import { advanceLead, type LeadRow, lockLead, toLead, updateLead } from './records';

/** Closes the open due date. One that has already passed stays a miss. */
export async function withdrawDueDate(
  context: Context & { today: Day },
  lead: LeadRow,
): Promise<void> {
  if (!lead.nextFollowUp) return;
  await context.tx
    .update(followUpDues)
    .set({
      outcome: sql`(case when ${followUpDues.dueOn} < ${context.today} then 'missed' else 'withdrawn' end)::due_outcome`,
    })
    .where(and(eq(followUpDues.leadId, lead.id), eq(followUpDues.outcome, 'open')));
  await updateLead(context, lead, { nextFollowUp: null });
}

export async function setDueDate(
  context: Context & { today: Day },
  lead: LeadRow,
  dueOn: Day | null,
  setAt = context.now,
): Promise<LeadRow> {
  await withdrawDueDate(context, lead);
  if (dueOn)
    await context.tx
      .insert(followUpDues)
      .values({ storeId: lead.storeId, leadId: lead.id, dueOn, setAt });
  return updateLead(context, lead, { nextFollowUp: dueOn });
}

export async function addFollowUp(
  context: MemberContext,
  leadId: string,
  id: string,
  input: z.output<typeof followUpInput>,
): Promise<Lead> {
  const { tx, caller, now } = context;
  const lead = await lockLead(tx, leadId);
  enforce(whyNotChange(caller, lead));
  const ofLead = eq(followUps.leadId, leadId);
  if (await tx.$count(followUps, and(ofLead, eq(followUps.id, id)))) return toLead(lead);

  // It counts from when it was made, which for one queued offline is before it arrived.
  const at = new Date(
    Math.max(0, Math.min(now.getTime(), input.at ? Date.parse(input.at) : Infinity)),
  );
  const { note, nextFollowUp = null } = input;
  await tx
    .insert(followUps)
    .values({ id, storeId: lead.storeId, leadId, authorId: caller.id, note, nextFollowUp, at });
  await tx
    .update(followUpDues)
    .set({ outcome: 'met' })
    .where(
      and(
        eq(followUpDues.leadId, leadId),
        ne(followUpDues.outcome, 'withdrawn'),
        lte(followUpDues.setAt, at),
        gte(followUpDues.dueOn, dayOf(at, caller.timeZone)),
      ),
    );
  const isLatest = (await tx.$count(followUps, and(ofLead, gt(followUps.at, at)))) === 0;
  const current = isLatest
    ? await setDueDate(context, lead, nextFollowUp, at)
    : await updateLead(context, lead, {});
  return toLead(await advanceLead(context, current, 'followed_up'));
}

export async function readTimeline(
  { tx }: MemberContext,
  leadId: string,
): Promise<TimelineEntry[]> {
  one(await tx.select({ id: leads.id }).from(leads).where(eq(leads.id, leadId)));
  const events = await tx.select().from(leadEvents).where(eq(leadEvents.leadId, leadId));
  const notes = await tx.select().from(followUps).where(eq(followUps.leadId, leadId));
  return [
    ...notes.map((row) => ({
      ...row,
      kind: 'follow_up' as const,
      actorId: row.authorId,
      details: { nextFollowUp: row.nextFollowUp },
    })),
    ...events,
  ]
    .sort((a, b) => b.at.getTime() - a.at.getTime())
    .map((entry) => ({ ...entry, at: entry.at.toISOString() }));
}
