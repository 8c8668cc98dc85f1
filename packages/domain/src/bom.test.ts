import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { BOM_FORMULAS, materialsFor, totalMaterials } from './bom';
import { divideHalfUp, toDecimal } from './testing/fixed-point';
import { aDesign, SEEDED } from './testing/fixtures';

const quantityOf = (line, formula, factor, wastePct) =>
  materialsFor(line, [{ id: 'item', material: 'Frame', unit: 'm', formula, factor, wastePct }])[0]
    .quantity;

describe('materialsFor', () => {
  it('needs 4.20 m for the perimeter of 1000×1000 with 5% waste', () => {
    const line = { design: aDesign(1000, 1000), qty: 1, areaM2: '1.00' };
    expect(quantityOf(line, 'perimeter', '1', '5')).toBe('4.20');
  });

  it.each([
    ['perimeter', '1', '5', '24.57'],
    ['area', '0.85', '3', '9.46'],
    ['per_pane', '2', '0', '18.00'],
    ['per_opening_sash', '1', '0', '6.00'],
    ['fixed', '4', '0', '12.00'],
  ])('measures three of 2400×1500 by %s', (formula, factor, wastePct, quantity) => {
    const design = aDesign(2400, 1500, ['casement_left', 'fixed', 'sliding']);
    expect(quantityOf({ design, qty: 3, areaM2: '3.60' }, formula, factor, wastePct)).toBe(
      quantity,
    );
  });

  it('rounds once, as whole-number arithmetic does', () => {
    const size = fc.integer({ min: 600, max: 6000 });
    const cases = fc.record({
      width: size,
      height: size,
      qty: fc.integer({ min: 1, max: 999 }),
      area: fc.bigInt({ min: 9n, max: 3600n }),
      formula: fc.constantFrom(...BOM_FORMULAS),
      factor: fc.bigInt({ min: 0n, max: 1_000_000n }),
      waste: fc.bigInt({ min: 0n, max: 10_000n }),
    });
    const property = fc.property(cases, ({ width, height, qty, area, formula, factor, waste }) => {
      const thousandths = {
        perimeter: BigInt(2 * (width + height)),
        area: area * 10n,
        per_pane: 3000n,
        per_opening_sash: 2000n,
        fixed: 1000n,
      }[formula];
      const hundredths = divideHalfUp(
        thousandths * factor * (10_000n + waste) * BigInt(qty),
        10n ** 9n,
      );
      const design = aDesign(width, height, ['tilt', 'fixed', 'sliding']);
      const line = { design, qty, areaM2: toDecimal(area) };
      expect(quantityOf(line, formula, toDecimal(factor, 4), toDecimal(waste))).toBe(
        toDecimal(hundredths),
      );
    });
    fc.assert(property, SEEDED);
  });
});

describe('totalMaterials', () => {
  it('adds up by material, and never across units', () => {
    const totals = totalMaterials([
      { material: 'Seal', unit: 'm', quantity: '0.10' },
      { material: 'Seal', unit: 'pcs', quantity: '2.00' },
      { material: 'Seal', unit: 'm', quantity: '0.20' },
    ]);
    expect(totals).toEqual([
      { material: 'Seal', unit: 'm', quantity: '0.30' },
      { material: 'Seal', unit: 'pcs', quantity: '2.00' },
    ]);
  });
});
