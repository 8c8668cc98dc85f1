import { integer, numeric, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { organisationId } from './accounts';
import { money, ORG, writableWhen } from './columns';

const rate = () => numeric({ precision: 5, scale: 4 });

/** Closed months only. A row is written when its month is first read, and never changes. */
export const healthScores = pgTable(
  'health_scores',
  {
    manufacturerId: organisationId(),
    period: text().notNull(),
    storeId: organisationId(),
    score: integer().notNull(),
    conversionRate: rate(),
    followUpTimeliness: rate(),
    avgOrderValue: money(),
    orderValueIndex: rate(),
    leadsWon: integer().notNull(),
    leadsInPlay: integer().notNull(),
    followUpsMet: integer().notNull(),
    followUpsDue: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.manufacturerId, table.period, table.storeId] }),
    writableWhen(`manufacturer_id = ${ORG}`),
  ],
);
