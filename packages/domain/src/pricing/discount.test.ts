import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { toDecimal } from '../testing/fixed-point';
import { aDesign, aLine, aSeries, SEEDED } from '../testing/fixtures';
import { approvalBasis, discountForTotal, needsApproval, whyNotDiscount } from './discount';
import { discountedTotal, priceQuote } from './price-quote';

describe('whyNotDiscount', () => {
  it.each([
    ['salesperson', 10],
    ['store_manager', 30],
  ])('stops a %s just past %i and states that maximum', (role, max) => {
    expect(whyNotDiscount(role, `${max}`)).toBeNull();
    expect(whyNotDiscount(role, `${max}.00000001`)).toMatchObject({
      code: 'discount_over_cap',
      params: { max },
    });
  });

  it("lets a salesperson keep or cut a manager's discount, but not raise it", () => {
    expect(whyNotDiscount('salesperson', '20', '20')).toBeNull();
    expect(whyNotDiscount('salesperson', '15', '20')).toBeNull();
    expect(whyNotDiscount('salesperson', '21', '20')?.code).toBe('discount_over_cap');
  });
});

describe('discountForTotal', () => {
  it('keeps eight decimals', () => {
    expect(discountForTotal('38640.00', '36000.00')).toBe('6.83229814');
  });

  it('stays at the cap when the cap gives the same total', () => {
    expect(discountForTotal('1024.86', '922.37')).toBe('10');
  });

  it.each(['100.01', '-1'])('refuses a total of %s for 100.00', (target) => {
    expect(() => discountForTotal('100.00', target)).toThrow('target_total_out_of_range');
  });

  it('gives exactly the typed total', () => {
    const fen = fc.bigInt({ min: 0n, max: 2_000_000_000n });
    const property = fc.property(fen, fen, (kept, waived) => {
      const [subtotal, target] = [toDecimal(kept + waived), toDecimal(kept)];
      expect(discountedTotal(subtotal, discountForTotal(subtotal, target))).toBe(target);
    });
    fc.assert(property, SEEDED);
  });
});

describe('approval', () => {
  const line = aLine(aDesign(1500, 1450));
  const basis = (lines, discountPct = '20', series = aSeries()) =>
    approvalBasis(
      priceQuote({ lines, charges: [], discountPct }, { series: [series], services: [] }),
    );

  it("is needed only above a salesperson's cap", () => {
    expect(['10', '10.01'].map(needsApproval)).toEqual([false, true]);
  });

  it('survives a new room label', () => {
    expect(basis([{ ...line, room: 'Kitchen' }])).toBe(basis([line]));
  });

  it('ends with any change of quantity, percentage or rate', () => {
    const changed = [
      basis([{ ...line, qty: 2 }]),
      basis([line], '19'),
      basis([line], '20', aSeries({ unitPricePerM2: '600.00' })),
    ];
    expect(changed).not.toContain(basis([line]));
  });
});
