import { expect, it } from 'vitest';
import { formatMoney, formatPercent, round2 } from './money';

it('rounds halves up where floats round them down', () => {
  expect(['1.005', '2.175', '0.004'].map(round2)).toEqual(['1.01', '2.18', '0.00']);
});

it.each([
  ['0', '¥0.00'],
  ['999.995', '¥1,000.00'],
  ['1234567.5', '¥1,234,567.50'],
  ['-38640', '-¥38,640.00'],
])('writes %s as %s', (amount, text) => {
  expect(formatMoney(amount)).toBe(text);
});

it('shows a percentage with at most two decimals', () => {
  expect(['6.83229814', '10.00'].map(formatPercent)).toEqual(['6.83%', '10%']);
});
