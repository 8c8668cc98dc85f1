import type { Actor } from '../accounts';
import type { Series } from '../catalogue';
import type { Design, Opening } from '../design/model';
import type { QuoteLine } from '../pricing';

export const salesperson: Actor = { id: 'sales', role: 'salesperson' };
export const colleague: Actor = { id: 'colleague', role: 'salesperson' };
export const manager: Actor = { id: 'manager', role: 'store_manager' };
export const factory: Actor = { id: 'factory', role: 'mfr_admin' };

/** Property tests explore the same cases on every run. */
export const SEEDED = { seed: 20270106, numRuns: 500 };

export const aSeries = (changes: Partial<Series> = {}): Series => ({
  id: 'series',
  name: '70 Casement',
  unitPricePerM2: '500.00',
  minBillableM2: '1.00',
  colours: ['White'],
  swatches: {},
  openings: ['fixed', 'casement_left', 'casement_right', 'tilt', 'sliding'],
  openingSurcharges: {},
  options: [],
  fittingGapMm: 0,
  maxSashWidthMm: null,
  maxSashHeightMm: null,
  active: true,
  ...changes,
});

/** A window with one pane for each opening, side by side. */
export function aDesign(
  widthMm: number,
  heightMm: number,
  openings: Opening[] = ['fixed'],
  changes: Partial<Design> = {},
): Design {
  const step = Math.floor(widthMm / openings.length);
  const panes = openings.map((opening, index) => {
    const x = index * step;
    return { x, y: 0, w: index === openings.length - 1 ? widthMm - x : step, h: heightMm, opening };
  });
  return {
    id: 'design',
    kind: 'window',
    seriesId: 'series',
    colour: 'White',
    optionIds: [],
    widthMm,
    heightMm,
    panes,
    ...changes,
  };
}

export const aLine = (design: Design, qty = 1): QuoteLine => ({
  id: 'line',
  qty,
  room: '',
  design,
});
