import type { convertInput, Order } from '@windoor/contract';
import { enforce, maskPhones, whyNotActOnQuote } from '@windoor/domain';
import type { z } from 'zod';
import { nextNumber, one } from '../../db/queries';
import { orders } from '../../db/schema';
import type { MemberContext } from '../context';
import { withdrawDueDate } from '../leads/follow-ups';
import { advanceLead, recordLeadEvent } from '../leads/records';
import { announceQuote, lockQuote, readSentVersion } from '../quotes/records';
import { getOrder } from './read';
import { recordStatus } from './records';

export async function convertQuote(
  context: MemberContext,
  quoteId: string,
  { wantedDate, factoryNote = '' }: z.output<typeof convertInput>,
): Promise<Order> {
  const { tx, caller, today, now } = context;
  const { lead, quote } = await lockQuote(context, quoteId);
  enforce(whyNotActOnQuote(caller, quote, 'convert'));
  if (quote.orderId) return getOrder(context, quote.orderId);

  const { priced } = await readSentVersion(tx, quote);
  const number = await nextNumber(tx, caller.orgId, 'D', today);
  const order = one(
    await tx
      .insert(orders)
      .values({
        storeId: caller.orgId,
        manufacturerId: caller.manufacturerId,
        quoteId,
        leadId: lead.id,
        number,
        lines: priced.lines.map((line) => ({ ...line, room: maskPhones(line.room) })),
        windowCount: priced.lines.reduce((count, line) => count + line.qty, 0),
        total: priced.total,
        wantedDate,
        factoryNote: maskPhones(factoryNote),
        creditedUserId: lead.assigneeId ?? caller.id,
        createdAt: now,
      })
      .returning(),
  );
  await recordStatus(context, order);
  await recordLeadEvent(context, lead, {
    kind: 'order_created',
    actorId: caller.id,
    details: { orderId: order.id, number },
  });
  await withdrawDueDate(context, lead);
  await advanceLead(context, lead, 'order_created');
  announceQuote(context, quote);
  return getOrder(context, order.id);
}
