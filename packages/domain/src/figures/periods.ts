import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { getISODay } from 'date-fns/getISODay';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { type Day, shiftDay } from '../calendar';

/** Both days are included. */
export interface Period {
  from: Day;
  to: Day;
}

/** `YYYY-MM`. */
export type Month = string;

export const PERIOD_UNITS = ['week', 'month'] as const;
export type PeriodUnit = (typeof PERIOD_UNITS)[number];

const MAX_DAILY_POINTS = 62;

/** Noon, so that no change of clocks on this machine can move the day. */
const noonOf = (day: Day) => parseISO(`${day}T12:00`);

export const monthOf = (day: Day): Month => day.slice(0, 7);

export const shiftMonth = (month: Month, months: number): Month =>
  lightFormat(addMonths(noonOf(`${month}-01`), months), 'yyyy-MM');

export const daysOfMonth = (month: Month): Period => ({
  from: `${month}-01`,
  to: shiftDay(`${shiftMonth(month, 1)}-01`, -1),
});

const lengthInDays = ({ from, to }: Period): number =>
  differenceInCalendarDays(noonOf(to), noonOf(from)) + 1;

const lastDays = (count: number, today: Day): Period => ({
  from: shiftDay(today, 1 - count),
  to: today,
});

/** As many days again, ending on the day before. */
export const periodBefore = (period: Period): Period =>
  lastDays(lengthInDays(period), shiftDay(period.from, -1));

/** The last `count` months, or weeks from Monday, oldest first. The final one holds `today`. */
export function recentPeriods(unit: PeriodUnit, count: number, today: Day): Period[] {
  const sunday = shiftDay(today, 7 - getISODay(noonOf(today)));
  return Array.from({ length: count }, (_, index) => {
    const offset = index + 1 - count;
    return unit === 'week'
      ? lastDays(7, shiftDay(sunday, offset * 7))
      : daysOfMonth(shiftMonth(monthOf(today), offset));
  });
}

export const isDailyTrend = (period: Period): boolean => lengthInDays(period) <= MAX_DAILY_POINTS;

/** The points of a trend chart: days for a short period, and otherwise its parts of each month. */
export function trendPeriods(period: Period): Period[] {
  if (isDailyTrend(period)) {
    const days = lengthInDays(period);
    return Array.from({ length: days }, (_, index) => lastDays(1, shiftDay(period.from, index)));
  }
  const months = differenceInCalendarMonths(noonOf(period.to), noonOf(period.from)) + 1;
  return recentPeriods('month', months, period.to).map(({ from, to }) => ({
    from: from < period.from ? period.from : from,
    to: to > period.to ? period.to : to,
  }));
}

/** The spans that the cockpit offers. */
export const COCKPIT_SPANS = ['week', 'month', 'quarter', 'year'] as const;
export type CockpitSpan = (typeof COCKPIT_SPANS)[number];
const SPAN_DAYS: Record<CockpitSpan, number> = { week: 7, month: 30, quarter: 90, year: 365 };

export const spanEnding = (span: CockpitSpan, today: Day): Period =>
  lastDays(SPAN_DAYS[span], today);
