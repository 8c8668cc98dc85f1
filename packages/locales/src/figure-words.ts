import {
  type Day,
  type Decimal,
  exact,
  formatMoney,
  formatRate,
  growthOf,
  type HealthFactor,
  isDailyTrend,
  monthOf,
  type Period,
} from '@windoor/domain';
import { type Language, LANGUAGE_TAGS } from './messages';
import type { Translate } from './translator';

/** Any client's translator: these words are all among the shared messages. */
type Words = (...args: Parameters<Translate>) => string;
type Figure = Decimal | number | null;

export const rateText = (rate: Decimal | null, t: Words): string =>
  rate === null ? t('common.noData') : formatRate(rate);

export const moneyText = (amount: Decimal | null, t: Words): string =>
  amount === null ? t('common.noData') : formatMoney(amount);

export function growthText(now: Figure, before: Figure, t: Words): string {
  const growth = growthOf(now, before);
  if (growth === null) return t('figures.nothingToCompare');
  return t('figures.growth', { change: `${exact(growth).gt(0) ? '+' : ''}${formatRate(growth)}` });
}

/** A short figure for a chart's axis: 25000 is `25k` or `2.5万`. iOS has no compact notation. */
export const axisText = (value: number, t: Words): string =>
  value < 10_000
    ? String(value)
    : t('figures.thousands', { thousands: value / 1000, tenThousands: value / 10_000 });

/** `Jan` or `1月`. */
export const monthName = (day: Day, language: Language): string =>
  new Date(day).toLocaleDateString(LANGUAGE_TAGS[language], { month: 'short', timeZone: 'UTC' });

/** Names a point of a trend: `01-06` for a day, and `2027-01` for a month. */
export const trendLabel = (point: Period, whole: Period): string =>
  isDailyTrend(whole) ? point.from.slice(5) : monthOf(point.from);

interface FactorCounts {
  leadsWon: number;
  leadsInPlay: number;
  followUpsMet: number;
  followUpsDue: number;
  avgOrderValue: Decimal | null;
}

/** The counts behind a health factor, such as "3 of 10 leads won". */
export function factorBasisText(factor: HealthFactor, counts: FactorCounts, t: Words): string {
  const { leadsWon, leadsInPlay, followUpsMet, followUpsDue, avgOrderValue } = counts;
  const average = moneyText(avgOrderValue, t);
  return t(`figures.basis.${factor}`, {
    leadsWon,
    leadsInPlay,
    followUpsMet,
    followUpsDue,
    average,
  });
}
