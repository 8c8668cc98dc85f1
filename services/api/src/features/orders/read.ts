import type { Order, orderQuery, OrderSummary, Page } from '@windoor/contract';
import { and, desc, eq, getTableColumns } from 'drizzle-orm';
import type { z } from 'zod';
import type { Tx } from '../../db/database';
import { one, paging } from '../../db/queries';
import {
  leads,
  orderEvents,
  orders,
  organisations,
  quotes,
  quoteVersions,
  receipts,
} from '../../db/schema';
import type { MemberContext } from '../context';
import { isCurrentVersion } from '../quotes/records';

const { lines: _lines, ...orderColumns } = getTableColumns(orders);

/** The manufacturer's scope reaches no lead, so for it the customer comes back empty. */
const selectSummaries = (tx: Tx) =>
  tx
    .select({
      ...orderColumns,
      storeName: organisations.name,
      customer: {
        leadId: leads.id,
        name: leads.name,
        phone: leads.phone,
        address: leads.address,
        assigneeId: leads.assigneeId,
      },
    })
    .from(orders)
    .innerJoin(organisations, eq(organisations.id, orders.storeId))
    .leftJoin(leads, eq(leads.id, orders.leadId));

const toSummary = (row: Awaited<ReturnType<typeof selectSummaries>>[number]) => ({
  ...row,
  customer: row.customer ?? undefined,
  createdAt: row.createdAt.toISOString(),
});

export async function listOrders(
  { tx, caller }: MemberContext,
  query: z.output<typeof orderQuery>,
): Promise<Page<OrderSummary>> {
  const { status, storeId, leadId } = query;
  const page = paging(orders, query);
  const rows = await selectSummaries(tx)
    .where(
      and(
        eq(caller.role === 'mfr_admin' ? orders.manufacturerId : orders.storeId, caller.orgId),
        status && eq(orders.status, status),
        storeId ? eq(orders.storeId, storeId) : undefined,
        leadId ? eq(orders.leadId, leadId) : undefined,
        page.after,
      ),
    )
    .orderBy(...page.order)
    .limit(page.limit);
  return page.toPage(rows.map(toSummary));
}

export async function readOrderEvents(tx: Tx, orderId: string): Promise<Order['events']> {
  const events = await tx
    .select()
    .from(orderEvents)
    .where(eq(orderEvents.orderId, orderId))
    .orderBy(orderEvents.status);
  return events.map((event) => ({ ...event, at: event.at.toISOString() }));
}

export async function getOrder({ tx, caller }: MemberContext, id: string): Promise<Order> {
  const order = {
    ...toSummary(one(await selectSummaries(tx).where(eq(orders.id, id)))),
    events: await readOrderEvents(tx, id),
  };
  if (caller.role === 'mfr_admin') {
    return {
      ...order,
      ...one(await tx.select({ lines: orders.lines }).from(orders).where(eq(orders.id, id))),
    };
  }
  const { priced } = one(
    await tx
      .select({ priced: quoteVersions.priced })
      .from(quotes)
      .innerJoin(quoteVersions, isCurrentVersion)
      .where(eq(quotes.id, order.quoteId)),
  );
  return {
    ...order,
    lines: priced.lines,
    charges: priced.charges,
    receipts: await tx
      .select()
      .from(receipts)
      .where(eq(receipts.orderId, id))
      .orderBy(desc(receipts.createdAt)),
  };
}
