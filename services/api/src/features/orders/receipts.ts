import type { Order, receiptInput } from '@windoor/contract';
import { enforce, exact, round2, whyNotRecordReceipt } from '@windoor/domain';
import { and, eq } from 'drizzle-orm';
import type { z } from 'zod';
import { orders, receipts } from '../../db/schema';
import type { MemberContext } from '../context';
import { getOrder } from './read';
import { audienceOf, lockOrder } from './records';

export async function recordReceipt(
  context: MemberContext,
  orderId: string,
  id: string,
  receipt: z.output<typeof receiptInput>,
): Promise<Order> {
  const { tx, caller, now, outbox } = context;
  const { order } = await lockOrder(tx, orderId);
  const isRecorded = await tx.$count(
    receipts,
    and(eq(receipts.id, id), eq(receipts.orderId, orderId)),
  );
  if (!isRecorded) {
    enforce(whyNotRecordReceipt(caller, order, receipt.amount));
    await tx.insert(receipts).values({
      ...receipt,
      id,
      orderId,
      storeId: order.storeId,
      recordedById: caller.id,
      createdAt: now,
    });
    await tx
      .update(orders)
      .set({
        paidAmount: round2(exact(order.paidAmount).plus(receipt.amount)),
        revision: order.revision + 1,
      })
      .where(eq(orders.id, orderId));
    outbox.changed(audienceOf(order), { resource: 'order', id: orderId });
  }
  return getOrder(context, orderId);
}
