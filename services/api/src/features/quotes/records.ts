import {
  approvalBasis,
  needsApproval,
  type PricedQuote,
  type QuoteLine,
  quoteStatusOn,
  type Day,
} from '@windoor/domain';
import { and, eq, inArray } from 'drizzle-orm';
import type { Tx } from '../../db/database';
import { one } from '../../db/queries';
import { orders, quoteLines, quotes, quoteVersions } from '../../db/schema';
import { type Context, rooms } from '../context';
import { type LeadRow, lockLead } from '../leads/records';
import { sha256 } from '../secrets';

export type QuoteRow = typeof quotes.$inferSelect;

export const isCurrentVersion = and(
  eq(quoteVersions.quoteId, quotes.id),
  eq(quoteVersions.version, quotes.version),
);

/** A quote as of today, with what decides who may do what to it. */
export async function findQuoteState(tx: Tx, id: string, lead: LeadRow, today: Day) {
  const rows = await tx
    .select({ quote: quotes, orderId: orders.id })
    .from(quotes)
    .leftJoin(orders, eq(orders.quoteId, quotes.id))
    .where(eq(quotes.id, id));
  return rows.map(({ quote, orderId }) => ({
    ...quote,
    status: quoteStatusOn(today, quote),
    orderId,
    assigneeId: lead.assigneeId,
  }));
}

/** Holds the lead's lock, so the state cannot change before the transaction ends. */
export async function lockQuote({ tx, today }: { tx: Tx; today: Day }, id: string) {
  const { leadId } = one(
    await tx.select({ leadId: quotes.leadId }).from(quotes).where(eq(quotes.id, id)),
  );
  const lead = await lockLead(tx, leadId);
  return { lead, quote: one(await findQuoteState(tx, id, lead, today)) };
}

export const readLines = (
  tx: Tx,
  quoteIds: string[],
): Promise<(QuoteLine & { quoteId: string })[]> =>
  tx
    .select()
    .from(quoteLines)
    .where(inArray(quoteLines.quoteId, quoteIds))
    .orderBy(quoteLines.position);

export const readSentVersion = async (tx: Tx, { id, version }: QuoteRow) =>
  one(
    await tx
      .select()
      .from(quoteVersions)
      .where(and(eq(quoteVersions.quoteId, id), eq(quoteVersions.version, version))),
  );

export const announceQuote = (
  { outbox }: Context,
  { id, storeId }: Pick<QuoteRow, 'id' | 'storeId'>,
) => outbox.changed([rooms.organisation(storeId), rooms.quote(id)], { resource: 'quote', id });

export async function updateQuote(
  context: Context,
  quote: QuoteRow,
  changes: Partial<QuoteRow>,
): Promise<void> {
  await context.tx
    .update(quotes)
    .set({ ...changes, updatedAt: context.now })
    .where(eq(quotes.id, quote.id));
  announceQuote(context, quote);
}

export const approvalOf = (priced: PricedQuote): string => sha256(approvalBasis(priced));

export const awaitsApproval = (quote: QuoteRow, priced: PricedQuote): boolean =>
  quote.status === 'draft' &&
  needsApproval(priced.discountPct) &&
  quote.approvedBasis !== approvalOf(priced);
