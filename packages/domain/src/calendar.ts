import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';

/** A calendar day, `YYYY-MM-DD`. Days compare correctly as text. */
export type Day = string;

export const DEFAULT_TIME_ZONE = 'Asia/Shanghai';

const formatDay = (date: Date): Day => lightFormat(date, 'yyyy-MM-dd');

/** The day that an instant falls on for the manufacturer, whatever zone this machine is in. */
export const dayOf = (instant: Date, timeZone: string): Day =>
  formatDay(new TZDate(instant, timeZone));

/** The first instant of a day in the manufacturer's zone. */
export function startOf(day: Day, timeZone: string): Date {
  const [year = 0, month = 1, date = 1] = day.split('-').map(Number);
  return new Date(new TZDate(year, month - 1, date, timeZone).getTime());
}

export const shiftDay = (day: Day, days: number): Day =>
  formatDay(addDays(new TZDate(`${day}T12:00:00Z`, 'UTC'), days));

/** `2027-01-06 15:04` in the manufacturer's zone. */
export const formatInstant = (instant: string, timeZone: string): string =>
  lightFormat(new TZDate(instant, timeZone), 'yyyy-MM-dd HH:mm');
