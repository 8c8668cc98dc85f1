import type { Order, orderStatusInput } from '@windoor/contract';
import { enforce, whyNotMoveOrder, whyNotPromise } from '@windoor/domain';
import { and, eq, ne } from 'drizzle-orm';
import type { z } from 'zod';
import { asSystem } from '../../db/database';
import { one } from '../../db/queries';
import { orders } from '../../db/schema';
import type { MemberContext } from '../context';
import { advanceLead, type LeadRow, recordLeadEvent } from '../leads/records';
import { freezeBom } from './bom';
import { getOrder } from './read';
import { lockOrder, type OrderRow, recordStatus } from './records';

export async function setOrderStatus(
  context: MemberContext,
  id: string,
  { status, reason, deliveryDate }: z.output<typeof orderStatusInput>,
): Promise<Order> {
  const { tx, caller, today } = context;
  const { lead, order } = await lockOrder(tx, id);
  enforce(whyNotMoveOrder(caller, order, status) ?? whyNotPromise(today, deliveryDate));
  const promise = caller.role === 'mfr_admin' ? { deliveryDate } : {};
  const moved = one(
    await tx
      .update(orders)
      .set({ status, revision: order.revision + 1, ...promise })
      .where(eq(orders.id, id))
      .returning(),
  );
  await recordStatus(context, moved, reason);
  if (status === 'accepted') await freezeBom(tx, moved);
  // A factory that declines cannot reach the lead in its own scope.
  if (status === 'cancelled') await asSystem(tx, () => releaseLead(context, lead, moved));
  return getOrder(context, id);
}

async function releaseLead(
  context: MemberContext,
  lead: LeadRow,
  { id, number }: OrderRow,
): Promise<void> {
  const { tx, caller } = context;
  const actorId = caller.role === 'mfr_admin' ? null : caller.id;
  await recordLeadEvent(context, lead, {
    kind: 'order_cancelled',
    actorId,
    details: { orderId: id, number },
  });
  const liveOrders = await tx.$count(
    orders,
    and(eq(orders.leadId, lead.id), ne(orders.status, 'cancelled')),
  );
  if (liveOrders === 0) await advanceLead(context, lead, 'last_order_cancelled');
}
