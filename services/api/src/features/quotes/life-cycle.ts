import type { Quote } from '@windoor/contract';
import {
  type Decimal,
  enforce,
  exact,
  type PricedQuote,
  type PriceList,
  priceQuote,
  refuse,
  whyNotActOnQuote,
  whyNotInStatus,
  whyNotSendDraft,
} from '@windoor/domain';
import { quoteVersions } from '../../db/schema';
import { readPriceList } from '../catalogue/services';
import type { Context, MemberContext } from '../context';
import { advanceLead, recordLeadEvent } from '../leads/records';
import { newToken } from '../secrets';
import { getQuote } from './read';
import {
  approvalOf,
  awaitsApproval,
  lockQuote,
  type QuoteRow,
  readLines,
  updateQuote,
} from './records';

const mention = ({ id, number, version }: QuoteRow) => ({ quoteId: id, number, version });

function checkTotal(total: Decimal, expectedTotal: Decimal): void {
  if (!exact(total).eq(expectedTotal)) refuse('total_changed', { params: { total } });
}

const ratesUsedBy = (
  { lines, charges }: PricedQuote,
  { series, services }: PriceList,
): PriceList => ({
  series: series.filter(({ id }) => lines.some(({ design }) => design.seriesId === id)),
  services: services.filter(({ id }) =>
    charges.some((charge) => charge.kind === 'service' && charge.serviceId === id),
  ),
});

export async function shareQuote(
  context: MemberContext,
  id: string,
  expectedTotal: Decimal,
): Promise<Quote> {
  const { tx, caller, today, now } = context;
  const { lead, quote } = await lockQuote(context, id);
  enforce(whyNotActOnQuote(caller, quote, 'share'));
  if (quote.status !== 'draft') {
    checkTotal(quote.total, expectedTotal);
    return getQuote(context, id);
  }
  const priceList = await readPriceList(context);
  const priced = priceQuote({ ...quote, lines: await readLines(tx, [id]) }, priceList);
  enforce(
    whyNotSendDraft(
      caller,
      { ...quote, ...priced, awaitsApproval: awaitsApproval(quote, priced) },
      priceList,
      today,
    ),
  );
  checkTotal(priced.total, expectedTotal);

  const { storeId, version, note, validUntil } = quote;
  await tx.insert(quoteVersions).values({
    storeId,
    quoteId: id,
    version,
    note,
    validUntil,
    priced,
    priceList: ratesUsedBy(priced, priceList),
    shareToken: newToken(),
    sentById: caller.id,
    sentAt: now,
  });
  await updateQuote(context, quote, {
    status: 'sent',
    total: priced.total,
    approvedBasis: approvalOf(priced),
  });
  await recordLeadEvent(context, lead, {
    kind: 'quote_sent',
    actorId: caller.id,
    details: mention(quote),
  });
  await advanceLead(context, lead, 'quote_sent');
  return getQuote(context, id);
}

/** The one way that a quote becomes accepted, by its customer or by staff. Repeating it changes nothing. */
export async function recordAcceptance(
  context: Context,
  { lead, quote }: Awaited<ReturnType<typeof lockQuote>>,
  by: { name: string | null; userId: string | null },
): Promise<void> {
  enforce(whyNotInStatus('accept', quote.status));
  if (quote.status === 'accepted') return;
  await updateQuote(context, quote, {
    status: 'accepted',
    acceptedAt: context.now,
    acceptedByName: by.name,
    acceptedByUserId: by.userId,
  });
  await recordLeadEvent(context, lead, {
    kind: 'quote_accepted',
    actorId: by.userId,
    details: mention(quote),
  });
}

export async function acceptForCustomer(
  context: MemberContext,
  id: string,
  version: number,
): Promise<Quote> {
  const locked = await lockQuote(context, id);
  enforce(whyNotActOnQuote(context.caller, locked.quote, 'accept'));
  if (version !== locked.quote.version) refuse('stale_revision');
  await recordAcceptance(context, locked, { name: null, userId: context.caller.id });
  return getQuote(context, id);
}

export async function voidQuote(context: MemberContext, id: string): Promise<Quote> {
  const { lead, quote } = await lockQuote(context, id);
  enforce(whyNotActOnQuote(context.caller, quote, 'void'));
  if (quote.status !== 'void') {
    await updateQuote(context, quote, { status: 'void' });
    await recordLeadEvent(context, lead, {
      kind: 'quote_voided',
      actorId: context.caller.id,
      details: mention(quote),
    });
  }
  return getQuote(context, id);
}
