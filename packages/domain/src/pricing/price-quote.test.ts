import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { divideHalfUp, toDecimal } from '../testing/fixed-point';
import { aDesign, aLine, aSeries, SEEDED } from '../testing/fixtures';
import { priceQuote } from './price-quote';

/** A quote of windows of one square metre, each from a series at the given price. */
function quoteOf(prices, discountPct) {
  const series = prices.map((price, index) => aSeries({ id: `${index}`, unitPricePerM2: price }));
  const lines = series.map(({ id }) => aLine(aDesign(1000, 1000, ['fixed'], { seriesId: id })));
  return priceQuote({ lines, charges: [], discountPct }, { series, services: [] });
}

describe('priceQuote', () => {
  it('discounts the sum, not each line', () => {
    expect(quoteOf(['500.05', '500.05', '500.05'], '10').total).toBe('1350.14');
  });

  it('shows the discount as subtotal minus total', () => {
    expect(quoteOf(['1024.85'], '10')).toMatchObject({ total: '922.37', discountAmount: '102.48' });
  });

  it('charges services flat, by window and by billable area', () => {
    const services = ['flat', 'per_window', 'per_m2'].map((basis) => ({
      id: basis,
      name: basis,
      basis,
      price: '100.00',
      active: true,
    }));
    const charges = [
      ...services.map(({ id }) => ({ id, kind: 'service', serviceId: id })),
      { id: 'crane', kind: 'one_off', name: 'Crane', price: '350.50' },
    ];
    const lines = [aLine(aDesign(800, 900), 2), aLine(aDesign(1500, 1450))];
    const quote = priceQuote(
      { lines, charges, discountPct: '0' },
      { series: [aSeries()], services },
    );
    const amounts = quote.charges.map(({ linePrice }) => linePrice);
    expect(amounts).toEqual(['100.00', '300.00', '418.00', '350.50']);
    expect(quote.total).toBe('3258.50');
  });

  it('numbers windows and doors apart', () => {
    const lines = ['window', 'door', 'window'].map((kind) =>
      aLine(aDesign(900, 2100, ['fixed'], { kind })),
    );
    const priceList = { series: [aSeries()], services: [] };
    const quote = priceQuote({ lines, charges: [], discountPct: '0' }, priceList);
    expect(quote.lines.map(({ mark }) => mark)).toEqual(['C1', 'M1', 'C2']);
  });

  it('agrees with whole-number arithmetic for any lines and discount', () => {
    const hundredPercent = 10_000_000_000n;
    const prices = fc.array(fc.bigInt({ min: 0n, max: 999_999_900n }), { maxLength: 20 });
    const discounts = fc.bigInt({ min: 0n, max: 3_000_000_000n });
    const property = fc.property(prices, discounts, (fen, discount) => {
      const subtotal = fen.reduce((sum, price) => sum + price, 0n);
      const total = divideHalfUp(subtotal * (hundredPercent - discount), hundredPercent);
      const typed = fen.map((price) => toDecimal(price));
      expect(quoteOf(typed, toDecimal(discount, 8))).toMatchObject({
        subtotal: toDecimal(subtotal),
        total: toDecimal(total),
        discountAmount: toDecimal(subtotal - total),
      });
    });
    fc.assert(property, SEEDED);
  });
});
