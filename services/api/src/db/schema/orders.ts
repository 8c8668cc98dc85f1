import { type Material, ORDER_STATUSES, PAYMENT_METHODS, type PricedLine } from '@windoor/domain';
import { date, index, integer, jsonb, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { organisationId, userId } from './accounts';
import {
  freeText,
  money,
  now,
  ORG,
  PUBLIC_QUOTE,
  readableWhen,
  storeOnly,
  writableWhen,
} from './columns';
import { leadId } from './leads';
import { quoteId } from './quotes';

export const orderStatus = pgEnum('order_status', ORDER_STATUSES);
export const paymentMethod = pgEnum('payment_method', PAYMENT_METHODS);

const STORE_OR_FACTORY = `store_id = ${ORG} or manufacturer_id = ${ORG}`;

/** The factory reads this table, so it holds no personal details and phones in its text are masked. */
export const orders = pgTable(
  'orders',
  {
    id: uuid().primaryKey().defaultRandom(),
    storeId: organisationId(),
    manufacturerId: organisationId(),
    quoteId: quoteId().unique(),
    leadId: leadId(),
    number: text().notNull(),
    status: orderStatus().notNull().default('submitted'),
    revision: integer().notNull().default(1),
    lines: jsonb().$type<PricedLine[]>().notNull(),
    windowCount: integer().notNull(),
    total: money().notNull(),
    /** The sum of the receipts, kept in the transaction that adds one. */
    paidAmount: money().notNull().default('0'),
    wantedDate: date(),
    deliveryDate: date(),
    factoryNote: freeText(),
    /** Whose revenue it is: the lead's assignee at conversion, or else whoever converted. */
    creditedUserId: userId().notNull(),
    createdAt: now(),
  },
  (table) => [
    index().on(table.storeId, table.createdAt, table.id),
    index().on(table.manufacturerId, table.createdAt, table.id),
    index().on(table.leadId),
    writableWhen(STORE_OR_FACTORY),
    readableWhen(`quote_id = ${PUBLIC_QUOTE}`),
  ],
);

const orderId = () =>
  uuid()
    .notNull()
    .references(() => orders.id);

export const orderEvents = pgTable(
  'order_events',
  {
    id: uuid().primaryKey().defaultRandom(),
    storeId: organisationId(),
    manufacturerId: organisationId(),
    orderId: orderId(),
    status: orderStatus().notNull(),
    actorId: userId().notNull(),
    /** Kept here because neither side may read the other's users. */
    actorName: text().notNull(),
    reason: freeText(),
    at: now(),
  },
  (table) => [
    index().on(table.orderId),
    writableWhen(STORE_OR_FACTORY),
    readableWhen(`order_id = (select id from orders where quote_id = ${PUBLIC_QUOTE})`),
  ],
);

export const orderBoms = pgTable(
  'order_boms',
  {
    orderId: orderId().primaryKey(),
    manufacturerId: organisationId(),
    lines: jsonb().$type<{ lineId: string; materials: Material[] }[]>().notNull(),
  },
  () => [writableWhen(`manufacturer_id = ${ORG}`)],
);

export const receipts = pgTable(
  'receipts',
  {
    id: uuid().primaryKey(),
    storeId: organisationId(),
    orderId: orderId(),
    amount: money().notNull(),
    method: paymentMethod().notNull(),
    receivedOn: date().notNull(),
    note: freeText(),
    recordedById: userId().notNull(),
    createdAt: now(),
  },
  (table) => [index().on(table.orderId), index().on(table.storeId, table.receivedOn), storeOnly()],
);
