import type { Series, SeriesOption } from '../catalogue';
import { type Design, type Geometry, type Opening, OPENINGS, sashCount } from '../design/model';
import { type Decimal, type Exact, exact, round2, sum } from '../money';
import { refuse } from '../refusal';

export interface PricedSurcharge {
  opening: Opening;
  count: number;
  price: Decimal;
}

export interface PricedOption extends Omit<SeriesOption, 'active'> {
  /** Square metres, sashes or 1, by the option's basis. */
  units: Decimal;
}

/** A price together with every rate behind it, so that it can be explained and frozen. */
export interface DesignPrice {
  /** The billable area of one window. */
  areaM2: Decimal;
  actualAreaM2: Decimal;
  unitPricePerM2: Decimal;
  surcharges: PricedSurcharge[];
  options: PricedOption[];
  linePrice: Decimal;
}

type Priceable = Geometry & Pick<Design, 'optionIds'>;

export function priceDesign(design: Priceable, qty: number, series: Series): DesignPrice {
  const actualArea = exact(design.widthMm * design.heightMm).times('0.000001');
  const areaM2 = round2(actualArea.gt(series.minBillableM2) ? actualArea : series.minBillableM2);
  const surcharges = priceSurcharges(design, series);
  const options = priceOptions(design, areaM2, series);
  const oneWindow: Exact = sum([
    exact(areaM2).times(series.unitPricePerM2),
    ...surcharges.map(({ price, count }) => exact(price).times(count)),
    ...options.map(({ price, units }) => exact(price).times(units)),
  ]);
  return {
    areaM2,
    actualAreaM2: round2(actualArea),
    unitPricePerM2: series.unitPricePerM2,
    surcharges,
    options,
    linePrice: round2(oneWindow.times(qty)),
  };
}

function priceSurcharges({ panes }: Geometry, series: Series): PricedSurcharge[] {
  return OPENINGS.map((opening) => ({
    opening,
    count: panes.filter((pane) => pane.opening === opening).length,
    price: series.openingSurcharges[opening] ?? '0.00',
  })).filter(({ count, price }) => count > 0 && exact(price).gt(0));
}

function priceOptions(design: Priceable, areaM2: Decimal, series: Series): PricedOption[] {
  const units = { per_m2: areaM2, per_sash: String(sashCount(design)), per_window: '1' };
  return design.optionIds.map((optionId) => {
    const { id, name, group, basis, price } =
      series.options.find((option) => option.id === optionId) ??
      refuse('option_not_offered', { params: { series: series.name } });
    return { id, name, group, basis, price, units: units[basis] };
  });
}
