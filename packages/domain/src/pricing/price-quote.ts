import { type PriceList, type Series, type Service, swatchOf } from '../catalogue';
import type { Design, DesignKind } from '../design/model';
import { type Decimal, exact, percentOf, round2, sum } from '../money';
import { refuse } from '../refusal';
import { type DesignPrice, priceDesign } from './price-design';

export interface QuoteLine {
  id: string;
  qty: number;
  room: string;
  design: Design;
}

/** A line that is not a window: a service from the store's list, or a one-off amount. */
export type Charge =
  | { id: string; kind: 'service'; serviceId: string }
  | { id: string; kind: 'one_off'; name: string; price: Decimal };

export interface QuoteContent {
  lines: QuoteLine[];
  charges: Charge[];
  discountPct: Decimal;
}

export interface PricedLine extends QuoteLine, DesignPrice {
  /** C1, C2… for windows and M1, M2… for doors. */
  mark: string;
  seriesName: string;
  swatch: string | null;
}

export type PricedCharge = Charge &
  Pick<Service, 'name' | 'basis' | 'price'> & { units: Decimal; linePrice: Decimal };

export interface PricedQuote {
  lines: PricedLine[];
  charges: PricedCharge[];
  subtotal: Decimal;
  discountPct: Decimal;
  discountAmount: Decimal;
  total: Decimal;
}

const MARK_PREFIX: Record<DesignKind, string> = { window: 'C', door: 'M' };

export const findSeries = ({ series }: PriceList, id: string): Series =>
  series.find((candidate) => candidate.id === id) ?? refuse('not_found');

export const findService = ({ services }: PriceList, id: string): Service =>
  services.find((candidate) => candidate.id === id) ?? refuse('not_found');

export const discountedTotal = (subtotal: Decimal, discountPct: Decimal): Decimal =>
  round2(percentOf(exact(subtotal), exact(100).minus(discountPct)));

export function priceQuote(content: QuoteContent, priceList: PriceList): PricedQuote {
  const counts = { window: 0, door: 0 };
  const lines = content.lines.map(({ id, qty, room, design }): PricedLine => {
    const series = findSeries(priceList, design.seriesId);
    return {
      id,
      qty,
      room,
      design,
      mark: `${MARK_PREFIX[design.kind]}${++counts[design.kind]}`,
      seriesName: series.name,
      swatch: swatchOf(series, design.colour),
      ...priceDesign(design, qty, series),
    };
  });
  const charges = content.charges.map((charge) => priceCharge(charge, lines, priceList));
  const subtotal = round2(sum([...lines, ...charges].map((line) => line.linePrice)));
  const total = discountedTotal(subtotal, content.discountPct);
  return {
    lines,
    charges,
    subtotal,
    discountPct: exact(content.discountPct).toFixed(),
    discountAmount: round2(exact(subtotal).minus(total)),
    total,
  };
}

function priceCharge(charge: Charge, lines: PricedLine[], priceList: PriceList): PricedCharge {
  const { name, basis, price } =
    charge.kind === 'service'
      ? findService(priceList, charge.serviceId)
      : { ...charge, basis: 'flat' as const };
  const units = {
    flat: () => '1',
    per_window: () => String(lines.reduce((count, line) => count + line.qty, 0)),
    per_m2: () => round2(sum(lines.map((line) => exact(line.areaM2).times(line.qty)))),
  }[basis]();
  return { ...charge, name, basis, price, units, linePrice: round2(exact(price).times(units)) };
}
