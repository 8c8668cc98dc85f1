import { BOM_UNITS, ORDER_STATUSES, PAYMENT_METHODS } from '@windoor/domain';
import { z } from 'zod';
import {
  byId,
  day,
  decimal,
  decimalInput,
  id,
  instant,
  note,
  pageQuery,
  revision,
} from '../fields';
import { report } from '../issues';
import { defineRoutes, MANUFACTURER, MEMBERS, STORE } from '../route';
import { pricedCharge, pricedLine } from './quotes';

const MAX_RECEIPT = 999_999_999;
const orderStatus = z.enum(ORDER_STATUSES);

export const orderSummary = z.object({
  id,
  number: z.string(),
  quoteId: id,
  storeId: id,
  storeName: z.string(),
  manufacturerId: id,
  status: orderStatus,
  revision,
  total: decimal,
  paidAmount: decimal,
  windowCount: z.int(),
  wantedDate: day.nullable(),
  deliveryDate: day.nullable(),
  createdAt: instant,
  /** Left out for the manufacturer, who never learns who the customer is. */
  customer: z
    .object({
      leadId: id,
      name: z.string(),
      phone: z.string(),
      address: z.string(),
      assigneeId: id.nullable(),
    })
    .optional(),
});
export type OrderSummary = z.output<typeof orderSummary>;

export const orderEvent = z.object({
  id,
  status: orderStatus,
  actorId: id,
  actorName: z.string(),
  reason: z.string(),
  at: instant,
});

export const receipt = z.object({
  id,
  amount: decimal,
  method: z.enum(PAYMENT_METHODS),
  receivedOn: day,
  note: z.string(),
});

export const order = orderSummary.extend({
  lines: z.array(pricedLine),
  factoryNote: z.string(),
  events: z.array(orderEvent),
  /** These two are the store's own business, and are left out for the manufacturer. */
  charges: z.array(pricedCharge).optional(),
  receipts: z.array(receipt).optional(),
});
export type Order = z.output<typeof order>;

export const material = z.object({
  material: z.string(),
  unit: z.enum(BOM_UNITS),
  quantity: decimal,
});

export const convertInput = z.object({ wantedDate: day.optional(), factoryNote: note.optional() });

export const orderStatusInput = z
  .object({
    status: orderStatus,
    reason: note.optional(),
    /** The date that the factory promises. */
    deliveryDate: day.optional(),
  })
  .superRefine(({ status, reason }, context) => {
    if (status === 'cancelled' && !reason)
      report(context, { code: 'reason_required', path: 'reason' });
  });

export const receiptInput = z.object({
  /** Negative for a reversal or refund. */
  amount: decimalInput(2, MAX_RECEIPT, -MAX_RECEIPT),
  method: receipt.shape.method,
  receivedOn: day,
  note: note.optional(),
});

export const orderQuery = pageQuery.extend({
  status: orderStatus.optional(),
  storeId: id.optional(),
  leadId: id.optional(),
});

export const orderRoutes = defineRoutes({
  convertQuote: {
    method: 'POST',
    path: '/api/v1/quotes/:id/convert',
    summary: 'Turn an accepted quote into an order. Repeating it returns the same order',
    access: STORE,
    params: byId,
    body: convertInput.nullish(),
    answer: { data: order },
  },
  listOrders: {
    method: 'GET',
    path: '/api/v1/orders',
    summary: "List the store's orders, or those of all the manufacturer's stores",
    access: MEMBERS,
    query: orderQuery,
    answer: { page: orderSummary },
  },
  getOrder: {
    method: 'GET',
    path: '/api/v1/orders/:id',
    summary: 'Read an order',
    access: MEMBERS,
    params: byId,
    answer: { data: order },
  },
  setOrderStatus: {
    method: 'POST',
    path: '/api/v1/orders/:id/status',
    summary: 'Move an order one step on, or cancel it with a reason',
    access: MEMBERS,
    params: byId,
    body: orderStatusInput,
    answer: { data: order },
  },
  getOrderBom: {
    method: 'GET',
    path: '/api/v1/orders/:id/bom',
    summary: 'Read the materials that were frozen when the order was accepted',
    access: MANUFACTURER,
    params: byId,
    answer: { data: z.array(material) },
  },
  recordReceipt: {
    method: 'PUT',
    path: '/api/v1/orders/:id/receipts/:receiptId',
    summary: 'Record money received, or a reversal. A receipt never changes afterwards',
    access: STORE,
    params: byId.extend({ receiptId: id }),
    body: receiptInput,
    answer: { data: order },
  },
});
