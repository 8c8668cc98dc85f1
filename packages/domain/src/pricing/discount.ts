import type { Role } from '../accounts';
import { type Decimal, exact } from '../money';
import { type Refusal, refuse } from '../refusal';
import { discountedTotal, type PricedQuote } from './price-quote';

export const DISCOUNT_DECIMALS = 8;
export const DISCOUNT_CAPS: Record<Role, number> = {
  salesperson: 10,
  store_manager: 30,
  mfr_admin: 0,
};

export const needsApproval = (discountPct: Decimal): boolean =>
  exact(discountPct).gt(DISCOUNT_CAPS.salesperson);

/** Nobody raises a discount past their cap, but one that a manager granted may stay or shrink. */
export function whyNotDiscount(
  role: Role,
  discountPct: Decimal,
  savedPct: Decimal = '0',
): Refusal | null {
  const max = DISCOUNT_CAPS[role];
  const raisedPastCap = exact(discountPct).gt(max) && exact(discountPct).gt(savedPct);
  return raisedPastCap ? { code: 'discount_over_cap', params: { max }, path: 'discountPct' } : null;
}

/** The discount that gives exactly the typed total (抹零). */
export function discountForTotal(subtotal: Decimal, target: Decimal): Decimal {
  const outOfRange = () => refuse('target_total_out_of_range', { params: { subtotal } });
  if (exact(target).eq(subtotal)) return '0';
  if (exact(target).gt(subtotal) || exact(target).lt(0)) return outOfRange();
  const givesTarget = (percent: Decimal) => exact(discountedTotal(subtotal, percent)).eq(target);
  const precise = exact(subtotal)
    .minus(target)
    .times(100)
    .div(subtotal)
    .round(DISCOUNT_DECIMALS)
    .toFixed();
  // Rounding can put the precise figure a hair above a cap that gives the very same total.
  const cap = Object.values(DISCOUNT_CAPS).find(
    (max) => exact(precise).gt(max) && givesTarget(String(max)),
  );
  if (cap !== undefined) return String(cap);
  return givesTarget(precise) ? precise : outOfRange();
}

/** What a manager's approval is given for. It changes with any priced edit, and with no other. */
export function approvalBasis({ lines, charges, discountPct }: PricedQuote): string {
  const windows = lines.map(({ design, qty, unitPricePerM2, surcharges, options, linePrice }) =>
    JSON.stringify([
      [design.seriesId, design.widthMm, design.heightMm, qty, unitPricePerM2, linePrice],
      surcharges.map(({ opening, count, price }) => [opening, count, price]),
      options.map(({ id, price }) => `${id}:${price}`).sort(),
    ]),
  );
  const others = charges.map(
    (charge) => `${charge.kind === 'service' ? charge.serviceId : ''}:${charge.linePrice}`,
  );
  return [discountPct, ...windows.sort(), ...others.sort()].join('|');
}
