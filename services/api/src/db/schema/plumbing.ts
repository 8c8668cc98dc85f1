import { customType, integer, json, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { organisationId, userId } from './accounts';
import { now, ORG, writableWhen } from './columns';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });
const ownOrganisation = () => writableWhen(`org_id = ${ORG}`);

/** In the database, so that every API process serves them and every backup holds them. */
export const media = pgTable(
  'media',
  {
    key: uuid().primaryKey().defaultRandom(),
    orgId: organisationId(),
    jpeg: bytea().notNull(),
    createdAt: now(),
  },
  () => [ownOrganisation()],
);

export const counters = pgTable(
  'counters',
  {
    orgId: organisationId(),
    prefix: text().notNull(),
    value: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.orgId, table.prefix] }), ownOrganisation()],
);

export const idempotentAnswers = pgTable(
  'idempotent_answers',
  {
    orgId: uuid(),
    userId: userId().notNull(),
    key: text().notNull(),
    requestHash: text().notNull(),
    answer: json().$type<{ data: unknown }>(),
    createdAt: now(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.key] }), ownOrganisation()],
);

/** Socket.IO's Postgres adapter passes large events between processes through this table. */
export const socketIoAttachments = pgTable('socket_io_attachments', {
  id: integer().primaryKey().generatedByDefaultAsIdentity(),
  createdAt: now(),
  payload: bytea(),
});
