import { type Period, shiftDay, startOf } from '@windoor/domain';
import { type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

/** Whether an instant falls on one of the period's days, as the manufacturer counts them. */
export function during(instant: PgColumn, { from, to }: Period, timeZone: string): SQL {
  const start = startOf(from, timeZone).toISOString();
  const end = startOf(shiftDay(to, 1), timeZone).toISOString();
  return sql`(${instant} >= ${start} and ${instant} < ${end})`;
}

/** The days from the first of adjoining periods to the last. */
export const spanOf = (periods: Period[]): Period =>
  periods.reduce((span, { to }) => ({ from: span.from, to }));

/** Which of the adjoining periods an instant falls in, counting from 0. */
export function periodIndex(instant: PgColumn, periods: Period[], timeZone: string) {
  const starts = periods.map(({ from }) => startOf(from, timeZone).toISOString());
  return sql<number>`width_bucket(${instant}, ${sql.param(starts)}::timestamptz[]) - 1`.as(
    'period_index',
  );
}
