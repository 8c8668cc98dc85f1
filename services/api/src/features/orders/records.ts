import { maskPhones } from '@windoor/domain';
import { eq } from 'drizzle-orm';
import { asSystem, type Tx } from '../../db/database';
import { one } from '../../db/queries';
import { orderEvents, orders } from '../../db/schema';
import { type MemberContext, rooms } from '../context';
import { lockLead } from '../leads/records';

export type OrderRow = typeof orders.$inferSelect;

export const audienceOf = ({ storeId, manufacturerId, quoteId }: OrderRow) => [
  rooms.organisation(storeId),
  rooms.organisation(manufacturerId),
  rooms.quote(quoteId),
];

/** Takes the lead's lock, as conversion does, so that racing changes have exactly one winner. */
export async function lockOrder(tx: Tx, id: string) {
  const { leadId } = one(
    await tx.select({ leadId: orders.leadId }).from(orders).where(eq(orders.id, id)),
  );
  const lead = await asSystem(tx, () => lockLead(tx, leadId));
  const order = one(await tx.select().from(orders).where(eq(orders.id, id)));
  return { lead, order: { ...order, assigneeId: lead.assigneeId } };
}

export async function recordStatus(
  { tx, caller, now, outbox }: MemberContext,
  order: OrderRow,
  reason = '',
): Promise<void> {
  const { id: orderId, storeId, manufacturerId, status, revision } = order;
  await tx.insert(orderEvents).values({
    orderId,
    storeId,
    manufacturerId,
    status,
    actorId: caller.id,
    actorName: caller.displayName,
    reason: maskPhones(reason),
    at: now,
  });
  outbox.orderStatus(audienceOf(order), { orderId, status, at: now.toISOString(), revision });
  outbox.changed(audienceOf(order), { resource: 'order', id: orderId });
}
