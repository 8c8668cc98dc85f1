import {
  type Charge,
  type Design,
  type PricedQuote,
  type PriceList,
  QUOTE_STATUSES,
} from '@windoor/domain';
import {
  date,
  index,
  integer,
  jsonb,
  numeric,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { organisationId, userId } from './accounts';
import { freeText, instant, money, now, PUBLIC_QUOTE, readableWhen, storeOnly } from './columns';
import { leadId } from './leads';
import { media } from './plumbing';

export const quoteStatus = pgEnum('quote_status', QUOTE_STATUSES);

export const quotes = pgTable(
  'quotes',
  {
    id: uuid().primaryKey(),
    storeId: organisationId(),
    leadId: leadId(),
    number: text().notNull(),
    status: quoteStatus().notNull().default('draft'),
    version: integer().notNull().default(1),
    revision: integer().notNull().default(1),
    discountPct: numeric({ precision: 11, scale: 8 }).notNull(),
    /** A hash of the `approvalBasis` that a manager last approved. */
    approvedBasis: text(),
    charges: jsonb().$type<Charge[]>().notNull().default([]),
    note: freeText(),
    validUntil: date().notNull(),
    /** As of the last save or share. A draft is priced again whenever it is read. */
    total: money().notNull(),
    lineCount: integer().notNull(),
    confirmedLineIds: jsonb().$type<string[]>().notNull().default([]),
    acceptedAt: instant(),
    acceptedByName: text(),
    acceptedByUserId: userId(),
    createdAt: now(),
    updatedAt: now(),
  },
  (table) => [
    unique().on(table.storeId, table.number),
    index().on(table.storeId, table.createdAt, table.id),
    index().on(table.leadId),
    storeOnly(),
    readableWhen(`id = ${PUBLIC_QUOTE}`),
  ],
);

export const quoteId = () =>
  uuid()
    .notNull()
    .references(() => quotes.id);

export const quoteLines = pgTable(
  'quote_lines',
  {
    id: uuid().primaryKey(),
    storeId: organisationId(),
    quoteId: quoteId(),
    position: integer().notNull(),
    qty: integer().notNull(),
    room: freeText(),
    designId: uuid().notNull().unique(),
    design: jsonb().$type<Design>().notNull(),
  },
  (table) => [index().on(table.quoteId), storeOnly()],
);

/** Apart from the lines, so that saving a quote never removes a photo. */
export const linePhotos = pgTable(
  'line_photos',
  {
    storeId: organisationId(),
    quoteId: quoteId(),
    lineId: uuid().notNull(),
    mediaKey: uuid()
      .notNull()
      .references(() => media.key),
    createdAt: now(),
  },
  (table) => [primaryKey({ columns: [table.quoteId, table.lineId, table.mediaKey] }), storeOnly()],
);

/** Each version as it was sent. Rows never change, and hold none of the lead's details. */
export const quoteVersions = pgTable(
  'quote_versions',
  {
    storeId: organisationId(),
    quoteId: quoteId(),
    version: integer().notNull(),
    shareToken: text().notNull().unique(),
    priced: jsonb().$type<PricedQuote>().notNull(),
    /** The series and services that it used, at the rates of that day. */
    priceList: jsonb().$type<PriceList>().notNull(),
    note: freeText(),
    validUntil: date().notNull(),
    sentById: userId().notNull(),
    sentAt: now(),
  },
  (table) => [
    primaryKey({ columns: [table.quoteId, table.version] }),
    storeOnly(),
    readableWhen(`quote_id = ${PUBLIC_QUOTE}`),
  ],
);
