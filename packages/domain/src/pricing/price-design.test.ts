import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { OPENINGS } from '../design/model';
import { divideHalfUp, toDecimal } from '../testing/fixed-point';
import { aDesign, aSeries, SEEDED } from '../testing/fixtures';
import { priceDesign } from './price-design';

const option = (id, basis, price) => ({ id, name: id, group: 'glass', basis, price, active: true });
const casements = aSeries({
  unitPricePerM2: '880.00',
  openingSurcharges: { casement_left: '450.00', casement_right: '450.00' },
  options: [option('glass', 'per_m2', '60.00'), option('screen', 'per_sash', '180.00')],
});
const bay = aDesign(2400, 1500, ['casement_left', 'fixed', 'casement_right']);

describe('priceDesign', () => {
  it.each([
    [800, 900, 1, '500.00', '1.00', '500.00'],
    [800, 900, 3, '500.00', '1.00', '1500.00'],
    [1500, 1450, 1, '500.00', '2.18', '1090.00'],
    [1500, 1450, 3, '688.80', '2.18', '4504.75'],
  ])('prices %i×%i, %i of them at %s', (width, height, qty, unitPricePerM2, areaM2, linePrice) => {
    const price = priceDesign(aDesign(width, height), qty, aSeries({ unitPricePerM2 }));
    expect(price).toMatchObject({ areaM2, linePrice });
  });

  it('keeps the true area beside the billable one', () => {
    expect(priceDesign(aDesign(800, 900), 1, aSeries()).actualAreaM2).toBe('0.72');
  });

  it('adds a surcharge for each pane whose opening has one', () => {
    expect(priceDesign(bay, 2, casements)).toMatchObject({ areaM2: '3.60', linePrice: '8136.00' });
  });

  it('adds options by area and by opening sash', () => {
    const design = { ...bay, optionIds: ['glass', 'screen'] };
    expect(priceDesign(design, 2, casements).linePrice).toBe('9288.00');
  });

  it("refuses another series' option", () => {
    expect(() => priceDesign({ ...bay, optionIds: ['other'] }, 1, casements)).toThrow(
      'option_not_offered',
    );
  });

  it('agrees with whole-number arithmetic for any window and any rates', () => {
    const size = fc.integer({ min: 300, max: 6000 });
    const fen = fc.bigInt({ min: 0n, max: 999_999_900n });
    const cases = fc.record({
      width: size,
      height: size,
      openings: fc.array(fc.constantFrom(...OPENINGS), { minLength: 1, maxLength: 6 }),
      qty: fc.integer({ min: 1, max: 999 }),
      minArea: fc.bigInt({ min: 0n, max: 500n }),
      rates: fc.record({ unit: fen, tilt: fen, perM2: fen, perSash: fen, perWindow: fen }),
    });
    const property = fc.property(cases, ({ width, height, openings, qty, minArea, rates }) => {
      const series = aSeries({
        unitPricePerM2: toDecimal(rates.unit),
        minBillableM2: toDecimal(minArea),
        openingSurcharges: { tilt: toDecimal(rates.tilt) },
        options: [
          option('a', 'per_m2', toDecimal(rates.perM2)),
          option('b', 'per_sash', toDecimal(rates.perSash)),
          option('c', 'per_window', toDecimal(rates.perWindow)),
        ],
      });
      const measured = divideHalfUp(BigInt(width * height), 10_000n);
      const area = measured > minArea ? measured : minArea;
      const tilts = BigInt(openings.filter((opening) => opening === 'tilt').length);
      const sashes = BigInt(openings.filter((opening) => opening !== 'fixed').length);
      const one =
        area * (rates.unit + rates.perM2) +
        100n * (tilts * rates.tilt + sashes * rates.perSash + rates.perWindow);

      const design = aDesign(width, height, openings, { optionIds: ['a', 'b', 'c'] });
      expect(priceDesign(design, qty, series)).toMatchObject({
        areaM2: toDecimal(area),
        linePrice: toDecimal(divideHalfUp(one * BigInt(qty), 100n)),
      });
    });
    fc.assert(property, SEEDED);
  });
});
