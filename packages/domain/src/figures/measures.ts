import { type Decimal, exact, formatPercent, round2, sum } from '../money';

const RATE_DECIMALS = 4;

/** `part ÷ whole`, or null when there is nothing to divide by. */
export const rateOf = (part: Decimal | number, whole: Decimal | number): Decimal | null =>
  exact(whole).eq(0) ? null : exact(part).div(whole).toFixed(RATE_DECIMALS);

/** `"0.875"` → `"87.5%"`. */
export const formatRate = (rate: Decimal): string =>
  formatPercent(exact(rate).times(100).toFixed(1));

/** How much a figure grew, as a rate. Null when there is nothing to compare. */
export const growthOf = (now: Decimal | number | null, before: Decimal | number | null) =>
  now === null || before === null ? null : rateOf(exact(now).minus(before).toFixed(), before);

/** Orders that are not cancelled, counted by the day that they were created. */
export interface Takings {
  revenue: Decimal;
  orderCount: number;
}

export const countOf = <Row>(rows: readonly Row[], count: (row: Row) => number): number =>
  rows.reduce((total, row) => total + count(row), 0);

export const totalTakings = (rows: readonly Takings[]): Takings => ({
  revenue: round2(sum(rows.map((row) => row.revenue))),
  orderCount: countOf(rows, (row) => row.orderCount),
});

export const averageOrder = ({ revenue, orderCount }: Takings): Decimal | null =>
  orderCount === 0 ? null : round2(exact(revenue).div(orderCount));

/** What a store did in a period. */
export interface Activity extends Takings {
  leadsWon: number;
  /** Leads created or won in the period. */
  leadsInPlay: number;
  followUpsMet: number;
  /** Due dates in the period that were met or have passed. */
  followUpsDue: number;
}

export const conversionOf = (activities: readonly Activity[]): Decimal | null =>
  rateOf(
    countOf(activities, (activity) => activity.leadsWon),
    countOf(activities, (activity) => activity.leadsInPlay),
  );

export const HEALTH_FACTORS = ['conversionRate', 'followUpTimeliness', 'orderValueIndex'] as const;
export type HealthFactor = (typeof HEALTH_FACTORS)[number];
export type HealthFactors = Record<HealthFactor, Decimal | null>;

export const HEALTH_WEIGHTS: Record<HealthFactor, number> = {
  conversionRate: 40,
  followUpTimeliness: 30,
  orderValueIndex: 30,
};

export function healthFactorsOf(store: Activity, allStores: Takings): HealthFactors {
  // One division of cross products, so that neither average is rounded first.
  const index = rateOf(
    exact(store.revenue).times(allStores.orderCount).toFixed(),
    exact(allStores.revenue).times(store.orderCount).toFixed(),
  );
  return {
    conversionRate: conversionOf([store]),
    followUpTimeliness: rateOf(store.followUpsMet, store.followUpsDue),
    orderValueIndex: index !== null && exact(index).gt(1) ? rateOf(1, 1) : index,
  };
}

/** From 0 to 100. A factor with no data scores nothing. */
export const healthScoreOf = (factors: HealthFactors): number =>
  sum(HEALTH_FACTORS.map((factor) => exact(factors[factor] ?? 0).times(HEALTH_WEIGHTS[factor])))
    .round()
    .toNumber();

export const HEALTH_TONES = { good: 'green', fair: 'amber', poor: 'red' } as const;
export type HealthBand = keyof typeof HEALTH_TONES;

export function healthBandOf(score: number): HealthBand {
  if (score >= 70) return 'good';
  return score >= 50 ? 'fair' : 'poor';
}
