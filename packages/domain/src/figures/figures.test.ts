import { describe, expect, it } from 'vitest';
import { growthOf, healthFactorsOf, healthScoreOf } from './measures';
import { periodBefore, recentPeriods, trendPeriods } from './periods';

const idle = {
  revenue: '0.00',
  orderCount: 0,
  leadsWon: 0,
  leadsInPlay: 0,
  followUpsMet: 0,
  followUpsDue: 0,
};

describe('health', () => {
  it('scores 0.30, 0.875 and 0.75 as 61', () => {
    const factors = healthFactorsOf(
      {
        revenue: '1500',
        orderCount: 2,
        leadsWon: 3,
        leadsInPlay: 10,
        followUpsMet: 7,
        followUpsDue: 8,
      },
      { revenue: '5000', orderCount: 5 },
    );
    expect(Object.values(factors)).toEqual(['0.3000', '0.8750', '0.7500']);
    expect(healthScoreOf(factors)).toBe(61);
  });

  it('gives an idle store no data and no points', () => {
    const factors = healthFactorsOf(idle, { revenue: '5000', orderCount: 5 });
    expect(Object.values(factors)).toEqual([null, null, null]);
    expect(healthScoreOf(factors)).toBe(0);
  });

  it('gives nothing extra for orders above the average', () => {
    const store = { ...idle, revenue: '4000', orderCount: 1 };
    expect(healthScoreOf(healthFactorsOf(store, { revenue: '5000', orderCount: 5 }))).toBe(30);
  });
});

it('has no growth from nothing', () => {
  expect(growthOf('150.00', '200.00')).toBe('-0.2500');
  expect(growthOf(3, 0)).toBeNull();
});

describe('periods', () => {
  it('starts weeks on Monday, across a new year', () => {
    expect(recentPeriods('week', 2, '2027-01-03')).toEqual([
      { from: '2026-12-21', to: '2026-12-27' },
      { from: '2026-12-28', to: '2027-01-03' },
    ]);
  });

  it('knows a leap February', () => {
    expect(recentPeriods('month', 2, '2028-03-31')[0]).toEqual({
      from: '2028-02-01',
      to: '2028-02-29',
    });
  });

  it('compares with as many days before', () => {
    expect(periodBefore({ from: '2027-01-01', to: '2027-01-10' })).toEqual({
      from: '2026-12-22',
      to: '2026-12-31',
    });
  });

  it('charts a long period by month without leaving it', () => {
    expect(trendPeriods({ from: '2026-11-15', to: '2027-01-20' })).toEqual([
      { from: '2026-11-15', to: '2026-11-30' },
      { from: '2026-12-01', to: '2026-12-31' },
      { from: '2027-01-01', to: '2027-01-20' },
    ]);
  });
});
