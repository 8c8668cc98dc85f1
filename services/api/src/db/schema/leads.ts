import type { LEAD_EVENT_KINDS, LeadEventDetails } from '@windoor/contract';
import { LEAD_SOURCES, LEAD_STATUSES } from '@windoor/domain';
import { date, index, integer, jsonb, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { organisationId, userId } from './accounts';
import { freeText, instant, now, storeOnly } from './columns';

export const leadSource = pgEnum('lead_source', LEAD_SOURCES);
export const leadStatus = pgEnum('lead_status', LEAD_STATUSES);
export const dueOutcome = pgEnum('due_outcome', ['open', 'met', 'missed', 'withdrawn']);

export const leads = pgTable(
  'leads',
  {
    id: uuid().primaryKey(),
    storeId: organisationId(),
    name: text().notNull(),
    phone: text().notNull(),
    address: freeText(),
    wechatId: freeText(),
    estate: freeText(),
    notes: freeText(),
    /** Name, pinyin, initials and address in lower case. */
    searchText: freeText(),
    source: leadSource().notNull(),
    status: leadStatus().notNull().default('new'),
    assigneeId: userId(),
    nextFollowUp: date(),
    lostReason: text(),
    duplicateOf: uuid(),
    revision: integer().notNull().default(1),
    /** When it counts as created in the figures. Null for an imported lead that nobody has worked yet. */
    countedAt: instant().defaultNow(),
    wonAt: instant(),
    createdAt: now(),
    updatedAt: now(),
  },
  (table) => [
    index().on(table.storeId, table.createdAt, table.id),
    index().on(table.storeId, table.status, table.createdAt, table.id),
    index().on(table.storeId, table.phone),
    storeOnly(),
  ],
);

export const leadId = () =>
  uuid()
    .notNull()
    .references(() => leads.id);

export const followUps = pgTable(
  'follow_ups',
  {
    id: uuid().primaryKey(),
    storeId: organisationId(),
    leadId: leadId(),
    authorId: userId().notNull(),
    note: text().notNull(),
    nextFollowUp: date(),
    at: instant().notNull(),
  },
  (table) => [index().on(table.leadId), storeOnly()],
);

/** Every date that a follow-up was promised for. An open one whose day has passed is a miss. */
export const followUpDues = pgTable(
  'follow_up_dues',
  {
    id: uuid().primaryKey().defaultRandom(),
    storeId: organisationId(),
    leadId: leadId(),
    dueOn: date().notNull(),
    outcome: dueOutcome().notNull().default('open'),
    setAt: now(),
  },
  (table) => [index().on(table.storeId, table.dueOn), index().on(table.leadId), storeOnly()],
);

export const leadEvents = pgTable(
  'lead_events',
  {
    id: uuid().primaryKey().defaultRandom(),
    storeId: organisationId(),
    leadId: leadId(),
    kind: text().$type<(typeof LEAD_EVENT_KINDS)[number]>().notNull(),
    actorId: userId(),
    note: freeText(),
    details: jsonb().$type<LeadEventDetails>().notNull().default({}),
    at: now(),
  },
  (table) => [index().on(table.leadId), storeOnly()],
);
