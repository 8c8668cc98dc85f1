import Big from 'big.js';

/** An exact decimal as text, such as `"500.00"`. Money, areas and quantities are never floats. */
export type Decimal = string;

export type Exact = Big;

export const exact = (value: Decimal | number | Exact): Exact => new Big(value);

/** Rounds half up to two decimals. */
export const round2 = (value: Decimal | Exact): Decimal => exact(value).toFixed(2, Big.roundHalfUp);

export const sum = (values: readonly (Decimal | Exact)[]): Exact =>
  values.reduce<Exact>((total, value) => total.plus(value), exact(0));

/** `value × percent / 100`, by multiplication, which never rounds. */
export const percentOf = (value: Exact, percent: Exact): Exact =>
  value.times(percent).times('0.01');

/** `"38640.5"` → `"¥38,640.50"`, the same in both languages. */
export function formatMoney(amount: Decimal): string {
  const digits = round2(exact(amount).abs()).replace(/\B(?=(\d{3})+\.)/g, ',');
  return `${exact(amount).lt(0) ? '-' : ''}¥${digits}`;
}

/** `"6.83229814"` → `"6.83%"`. */
export const formatPercent = (percent: Decimal): string => `${exact(round2(percent)).toFixed()}%`;
