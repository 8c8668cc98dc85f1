import type { Order } from '@windoor/contract';
import {
  enforce,
  materialsFor,
  type OrderStatus,
  refuse,
  round2,
  sum,
  totalMaterials,
  whyNotMoveOrder,
  whyNotPromise,
  whyNotRecordReceipt,
} from '@windoor/domain';
import { advanceLead } from './leads';
import { type Call, find, type Handlers, now, pageOf, put, today } from './memory';
import { quoteFor } from './quotes';
import { nextId, SEED } from './seed';

function seenBy({ actor }: Call, order: Order): Order {
  const { customer, charges, receipts, ...forFactory } = order;
  return actor().role === 'mfr_admin' ? forFactory : order;
}

const withOwner = (order: Order) => ({ ...order, assigneeId: order.customer?.assigneeId ?? null });

function enter(status: OrderStatus, order: Order, call: Call, reason = ''): Order {
  const { id: actorId, displayName: actorName } = call.caller();
  const at = now();
  const revision = order.revision + 1;
  const events = [...order.events, { id: nextId(), status, actorId, actorName, reason, at }];
  const moved = put(call.orders, { ...order, status, revision, events });
  call.emitter.orderStatus({ orderId: order.id, status, at, revision });
  return seenBy(call, moved);
}

export const orderHandlers: Handlers = {
  convertQuote({ params, body }, call) {
    const quote = quoteFor('convert', params.id, call);
    if (quote.orderId) return find(call.orders, quote.orderId);
    const { name, phone, address, assigneeId } = advanceLead(call, quote.leadId, 'order_created');
    const order: Order = {
      id: nextId(),
      number: `O-${call.orders.size + 1}`,
      quoteId: quote.id,
      storeId: quote.storeId,
      storeName: SEED.store.name,
      manufacturerId: SEED.manufacturer.id,
      status: 'submitted',
      revision: 0,
      total: quote.total,
      paidAmount: '0.00',
      windowCount: quote.lines.reduce((count, line) => count + line.qty, 0),
      wantedDate: body?.wantedDate ?? null,
      deliveryDate: null,
      createdAt: now(),
      customer: { leadId: quote.leadId, name, phone, address, assigneeId },
      lines: quote.lines,
      charges: quote.charges,
      factoryNote: body?.factoryNote ?? '',
      events: [],
      receipts: [],
    };
    put(call.quotes, { ...quote, orderId: order.id });
    return enter('submitted', order, call);
  },
  listOrders: ({ query }, call) =>
    pageOf(
      [...call.orders.values()]
        .filter(({ status }) => !query.status || status === query.status)
        .filter(({ customer }) => !query.leadId || customer?.leadId === query.leadId)
        .map((order) => seenBy(call, order)),
      query,
    ),
  getOrder: ({ params }, call) => seenBy(call, find(call.orders, params.id)),
  setOrderStatus({ params, body: { status, reason, ...promised } }, call) {
    const order = find(call.orders, params.id);
    enforce(whyNotMoveOrder(call.actor(), withOwner(order), status));
    enforce(whyNotPromise(today(), promised.deliveryDate));
    if (status === 'accepted') {
      const materials = order.lines.flatMap((line) =>
        materialsFor(line, find(call.series, line.design.seriesId).bomItems ?? []),
      );
      call.materials.set(order.id, totalMaterials(materials));
    }
    return enter(status, { ...order, ...promised }, call, reason);
  },
  getOrderBom: ({ params }, { orders, materials }) =>
    materials.get(find(orders, params.id).id) ?? refuse('bom_not_ready'),
  recordReceipt({ params, body }, { orders, actor }) {
    const order = find(orders, params.id);
    if (order.receipts?.some(({ id }) => id === params.receiptId)) return order;
    enforce(whyNotRecordReceipt(actor(), withOwner(order), body.amount));
    const receipt = { note: '', ...body, id: params.receiptId, amount: round2(body.amount) };
    const receipts = [...(order.receipts ?? []), receipt];
    const paidAmount = round2(sum(receipts.map(({ amount }) => amount)));
    return put(orders, { ...order, receipts, paidAmount, revision: order.revision + 1 });
  },
};
