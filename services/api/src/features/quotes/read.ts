import type { Page, Quote, quoteQuery, QuoteSummary } from '@windoor/contract';
import { type Day, priceQuote, type QuoteStatus, quoteStatusOn } from '@windoor/domain';
import { and, eq, gte, ilike, lt, or } from 'drizzle-orm';
import type { z } from 'zod';
import { containing, one, paging } from '../../db/queries';
import { leads, linePhotos, orders, quotes, quoteVersions } from '../../db/schema';
import { readPriceList } from '../catalogue/services';
import type { MemberContext } from '../context';
import { leadMatches } from '../leads/leads';
import { awaitsApproval, isCurrentVersion, type QuoteRow, readLines } from './records';

const summaryColumns = {
  quote: quotes,
  customerName: leads.name,
  assigneeId: leads.assigneeId,
  orderId: orders.id,
};

function toSummary(
  {
    quote,
    ...related
  }: { quote: QuoteRow } & Pick<QuoteSummary, 'customerName' | 'assigneeId' | 'orderId'>,
  today: Day,
): QuoteSummary {
  return {
    ...quote,
    ...related,
    status: quoteStatusOn(today, quote),
    createdAt: quote.createdAt.toISOString(),
    updatedAt: quote.updatedAt.toISOString(),
  };
}

function hasStatus(status: QuoteStatus, today: Day) {
  if (status !== 'sent' && status !== 'expired') return eq(quotes.status, status);
  return and(eq(quotes.status, 'sent'), (status === 'sent' ? gte : lt)(quotes.validUntil, today));
}

/** Prices any of these quotes at today's rates, with one read for all of them. */
async function currentPricer(context: MemberContext, drafts: QuoteRow[]) {
  const lines = await readLines(
    context.tx,
    drafts.map(({ id }) => id),
  );
  const priceList = await readPriceList(context);
  return (draft: QuoteRow) =>
    priceQuote({ ...draft, lines: lines.filter((line) => line.quoteId === draft.id) }, priceList);
}

export async function listQuotes(
  context: MemberContext,
  query: z.output<typeof quoteQuery>,
): Promise<Page<QuoteSummary>> {
  const { tx, caller, today } = context;
  const { status, leadId, q } = query;
  const page = paging(quotes, query);
  const rows = await tx
    .select(summaryColumns)
    .from(quotes)
    .innerJoin(leads, eq(leads.id, quotes.leadId))
    .leftJoin(orders, eq(orders.quoteId, quotes.id))
    .where(
      and(
        eq(quotes.storeId, caller.orgId),
        status && hasStatus(status, today),
        leadId ? eq(quotes.leadId, leadId) : undefined,
        q ? or(ilike(quotes.number, containing(q)), leadMatches(q)) : undefined,
        page.after,
      ),
    )
    .orderBy(...page.order)
    .limit(page.limit);
  const price = await currentPricer(
    context,
    rows.map(({ quote }) => quote).filter((quote) => quote.status === 'draft'),
  );
  return page.toPage(
    rows.map((row) => ({
      ...toSummary(row, today),
      total: (row.quote.status === 'draft' ? price(row.quote) : row.quote).total,
    })),
  );
}

export async function getQuote(context: MemberContext, id: string): Promise<Quote> {
  const { tx, today, publicUrl } = context;
  const { frozen, shareToken, ...row } = one(
    await tx
      .select({
        ...summaryColumns,
        frozen: quoteVersions.priced,
        shareToken: quoteVersions.shareToken,
      })
      .from(quotes)
      .innerJoin(leads, eq(leads.id, quotes.leadId))
      .leftJoin(orders, eq(orders.quoteId, quotes.id))
      .leftJoin(quoteVersions, isCurrentVersion)
      .where(eq(quotes.id, id)),
  );
  const { quote } = row;
  const priced = frozen ?? (await currentPricer(context, [quote]))(quote);
  const photos = await tx
    .select()
    .from(linePhotos)
    .where(eq(linePhotos.quoteId, id))
    .orderBy(linePhotos.createdAt);
  return {
    ...quote,
    ...toSummary(row, today),
    ...priced,
    lines: priced.lines.map((line) => ({
      ...line,
      design: {
        ...line.design,
        photoKeys: photos
          .filter(({ lineId }) => lineId === line.id)
          .map(({ mediaKey }) => mediaKey),
      },
      measurementConfirmed: quote.confirmedLineIds.includes(line.id),
    })),
    savedTotal: quote.total,
    awaitsApproval: awaitsApproval(quote, priced),
    shareToken,
    shareUrl: shareToken && `${publicUrl}/q/${shareToken}`,
    acceptedAt: quote.acceptedAt?.toISOString() ?? null,
  };
}
