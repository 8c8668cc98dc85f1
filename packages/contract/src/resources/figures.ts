import { PERIOD_UNITS } from '@windoor/domain';
import { z } from 'zod';
import { day, decimal, id } from '../fields';
import { orRefuse } from '../issues';
import { defineRoutes, MANUFACTURER, STORE } from '../route';

/** Bounds the work that one request can ask for. */
const reportDay = day.refine(
  (value) => value >= '1970' && value < '2200',
  orRefuse({ code: 'invalid_date' }),
);
const month = z.string().regex(/^(19[7-9]\d|2[01]\d\d)-(0[1-9]|1[0-2])$/);

const period = z.object({ from: day, to: day });
const takings = z.object({ revenue: decimal, orderCount: z.int() });

const headline = takings.extend({
  conversionRate: decimal.nullable(),
  avgOrderValue: decimal.nullable(),
});
export type Headline = z.output<typeof headline>;

export const cockpit = headline.extend({
  ...period.shape,
  /** The same figures for as many days before. */
  previous: headline,
  trend: z.array(takings.extend(period.shape)),
  /** Highest revenue first. */
  stores: z.array(headline.extend({ storeId: id, storeName: z.string() })),
});
export type Cockpit = z.output<typeof cockpit>;

export const healthScore = z.object({
  storeId: id,
  storeName: z.string(),
  period: month,
  score: z.int(),
  conversionRate: decimal.nullable(),
  followUpTimeliness: decimal.nullable(),
  avgOrderValue: decimal.nullable(),
  orderValueIndex: decimal.nullable(),
  leadsWon: z.int(),
  leadsInPlay: z.int(),
  followUpsMet: z.int(),
  followUpsDue: z.int(),
});
export type HealthScore = z.output<typeof healthScore>;

const salesPeriod = takings.extend({ ...period.shape, quoteCount: z.int() });
export type SalesPeriod = z.output<typeof salesPeriod>;

/** Periods come oldest first. A salesperson gets only their own, in both fields. */
export const sales = z.object({
  periods: z.array(salesPeriod),
  people: z.array(z.object({ userId: id, name: z.string(), periods: z.array(salesPeriod) })),
});
export type Sales = z.output<typeof sales>;

export const figureRoutes = defineRoutes({
  getCockpit: {
    method: 'GET',
    path: '/api/v1/cockpit',
    summary: 'Read revenue, orders, conversion and the store ranking; by default for 30 days',
    access: MANUFACTURER,
    query: z.object({ from: reportDay.optional(), to: reportDay.optional() }),
    answer: { data: cockpit },
  },
  listHealthScores: {
    method: 'GET',
    path: '/api/v1/health-scores',
    summary: "List each store's health score for a month, by default this one, highest first",
    access: MANUFACTURER,
    query: z.object({ period: month.optional() }),
    answer: { data: z.array(healthScore) },
  },
  getSales: {
    method: 'GET',
    path: '/api/v1/sales',
    summary: 'Read quotes sent, orders and revenue per salesperson for six weeks or months',
    access: STORE,
    query: z.object({ unit: z.enum(PERIOD_UNITS).default('month') }),
    answer: { data: sales },
  },
});
