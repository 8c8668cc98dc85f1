import type { PublicQuote } from '@windoor/contract';
import { dayOf, quoteStatusOn, refuse } from '@windoor/domain';
import { eq } from 'drizzle-orm';
import { narrowScope, type Tx } from '../../db/database';
import { one } from '../../db/queries';
import { leads, orders, organisations, quotes, quoteVersions } from '../../db/schema';
import type { Context } from '../context';
import { readOrderEvents } from '../orders/read';
import { recordAcceptance } from '../quotes/life-cycle';
import { lockQuote, readSentVersion } from '../quotes/records';
import { readStorefront } from './storefronts';

/** The one look-up in system scope: whose quote a link token stands for. */
export async function resolveLink(tx: Tx, token: string) {
  const link = one(
    await tx
      .select({
        quoteId: quotes.id,
        storeId: quotes.storeId,
        version: quoteVersions.version,
        customerName: leads.name,
      })
      .from(quoteVersions)
      .innerJoin(quotes, eq(quotes.id, quoteVersions.quoteId))
      .innerJoin(leads, eq(leads.id, quotes.leadId))
      .where(eq(quoteVersions.shareToken, token)),
  );
  return { ...link, ...(await readStorefront(tx, eq(organisations.id, link.storeId))) };
}

export async function readSharedQuote(
  { tx, now }: Context,
  link: Awaited<ReturnType<typeof resolveLink>>,
): Promise<PublicQuote> {
  await narrowScope(tx, { publicQuoteId: link.quoteId });
  const quote = one(await tx.select().from(quotes).where(eq(quotes.id, link.quoteId)));
  if (quote.version !== link.version) refuse('quote_updated');
  const sent = await readSentVersion(tx, quote);
  const [order] = await tx.select().from(orders).where(eq(orders.quoteId, quote.id));
  return {
    ...link,
    ...quote,
    ...sent.priced,
    status: quoteStatusOn(dayOf(now, link.brand.timeZone), quote),
    sentAt: sent.sentAt.toISOString(),
    acceptedAt: quote.acceptedAt?.toISOString() ?? null,
    order: order ? { ...order, steps: await readOrderEvents(tx, order.id) } : null,
  };
}

export async function acceptSharedQuote(
  context: Context,
  token: string,
  name = '',
): Promise<PublicQuote> {
  const { tx, now } = context;
  const link = await resolveLink(tx, token);
  await narrowScope(tx, { orgId: link.storeId });
  const locked = await lockQuote({ tx, today: dayOf(now, link.brand.timeZone) }, link.quoteId);
  if (locked.quote.version !== link.version) refuse('quote_updated');
  await recordAcceptance(context, locked, { name: name || null, userId: null });
  return readSharedQuote(context, link);
}
