import { type Geometry, sashCount } from './design/model';
import { type Decimal, type Exact, exact, percentOf, round2 } from './money';

export const BOM_UNITS = ['m', 'm2', 'pcs'] as const;
export const BOM_FORMULAS = ['perimeter', 'area', 'per_pane', 'per_opening_sash', 'fixed'] as const;

export interface BomItem {
  id: string;
  material: string;
  unit: (typeof BOM_UNITS)[number];
  formula: (typeof BOM_FORMULAS)[number];
  factor: Decimal;
  wastePct: Decimal;
}

export interface Material extends Pick<BomItem, 'material' | 'unit'> {
  quantity: Decimal;
}

interface MadeLine {
  design: Geometry;
  qty: number;
  areaM2: Decimal;
}

const BASE_QUANTITY: Record<BomItem['formula'], (line: MadeLine) => Exact> = {
  perimeter: ({ design }) => exact(2 * (design.widthMm + design.heightMm)).times('0.001'),
  area: ({ areaM2 }) => exact(areaM2),
  per_pane: ({ design }) => exact(design.panes.length),
  per_opening_sash: ({ design }) => exact(sashCount(design)),
  fixed: () => exact(1),
};

export function materialsFor(line: MadeLine, items: readonly BomItem[]): Material[] {
  return items.map(({ material, unit, formula, factor, wastePct }) => {
    const net = BASE_QUANTITY[formula](line).times(factor).times(line.qty);
    return { material, unit, quantity: round2(percentOf(net, exact(100).plus(wastePct))) };
  });
}

/** Adds up quantities by material and unit, in the order that they first appear. */
export function totalMaterials(materials: readonly Material[]): Material[] {
  const totals = new Map<string, Material>();
  for (const { material, unit, quantity } of materials) {
    const key = `${unit}:${material}`;
    totals.set(key, {
      material,
      unit,
      quantity: round2(exact(quantity).plus(totals.get(key)?.quantity ?? 0)),
    });
  }
  return [...totals.values()];
}
