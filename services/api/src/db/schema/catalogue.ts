import { BOM_FORMULAS, BOM_UNITS, OPENINGS, type Series, SERVICE_BASES } from '@windoor/domain';
import {
  boolean,
  index,
  integer,
  jsonb,
  numeric,
  pgEnum,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { organisationId } from './accounts';
import { MANUFACTURER, money, now, ORG, readableWhen, storeOnly, writableWhen } from './columns';

export const bomUnit = pgEnum('bom_unit', BOM_UNITS);
export const bomFormula = pgEnum('bom_formula', BOM_FORMULAS);
export const serviceBasis = pgEnum('service_basis', SERVICE_BASES);

export const series = pgTable(
  'series',
  {
    id: uuid().primaryKey(),
    manufacturerId: organisationId(),
    name: text().notNull(),
    unitPricePerM2: money().notNull(),
    minBillableM2: numeric({ precision: 6, scale: 2 }).notNull(),
    colours: jsonb().$type<Series['colours']>().notNull(),
    swatches: jsonb().$type<Series['swatches']>().notNull().default({}),
    openings: jsonb()
      .$type<Series['openings']>()
      .notNull()
      .default([...OPENINGS]),
    openingSurcharges: jsonb().$type<Series['openingSurcharges']>().notNull(),
    options: jsonb().$type<Series['options']>().notNull().default([]),
    fittingGapMm: integer().notNull().default(20),
    maxSashWidthMm: integer(),
    maxSashHeightMm: integer(),
    active: boolean().notNull(),
    revision: integer().notNull().default(1),
    createdAt: now(),
  },
  (table) => [
    index().on(table.manufacturerId),
    writableWhen(`manufacturer_id = ${ORG}`),
    readableWhen(`manufacturer_id = ${MANUFACTURER}`),
  ],
);

export const bomItems = pgTable(
  'bom_items',
  {
    id: uuid().primaryKey(),
    manufacturerId: organisationId(),
    seriesId: uuid()
      .notNull()
      .references(() => series.id),
    position: integer().notNull(),
    material: text().notNull(),
    unit: bomUnit().notNull(),
    formula: bomFormula().notNull(),
    factor: numeric().notNull(),
    wastePct: numeric().notNull(),
  },
  (table) => [index().on(table.seriesId), writableWhen(`manufacturer_id = ${ORG}`)],
);

export const services = pgTable(
  'services',
  {
    id: uuid().primaryKey(),
    storeId: organisationId(),
    name: text().notNull(),
    basis: serviceBasis().notNull(),
    price: money().notNull(),
    active: boolean().notNull(),
    createdAt: now(),
  },
  (table) => [index().on(table.storeId), storeOnly()],
);
