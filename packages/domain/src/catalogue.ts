import type { Design, Opening } from './design/model';
import type { Decimal } from './money';
import type { Refusal } from './refusal';

export const OPTION_GROUPS = ['glass', 'screen', 'hardware'] as const;
export const OPTION_BASES = ['per_m2', 'per_sash', 'per_window'] as const;
export const SERVICE_BASES = ['flat', 'per_window', 'per_m2'] as const;

/** Options and services are retired, never deleted, so that every saved draft can be priced. */
export interface SeriesOption {
  id: string;
  name: string;
  group: (typeof OPTION_GROUPS)[number];
  basis: (typeof OPTION_BASES)[number];
  price: Decimal;
  active: boolean;
}

export interface Series {
  id: string;
  name: string;
  unitPricePerM2: Decimal;
  minBillableM2: Decimal;
  colours: string[];
  /** The paint of each colour name, as `#rrggbb`. A name may have none. */
  swatches: Record<string, string>;
  openings: Opening[];
  openingSurcharges: Partial<Record<Opening, Decimal>>;
  options: SeriesOption[];
  /** How much smaller than the wall opening the frame is made, in each direction. */
  fittingGapMm: number;
  maxSashWidthMm: number | null;
  maxSashHeightMm: number | null;
  active: boolean;
}

export interface Service {
  id: string;
  name: string;
  basis: (typeof SERVICE_BASES)[number];
  price: Decimal;
  active: boolean;
}

export interface PriceList {
  series: Series[];
  services: Service[];
}

export const swatchOf = ({ swatches }: Pick<Series, 'swatches'>, colour: string): string | null =>
  Object.hasOwn(swatches, colour) ? (swatches[colour] ?? null) : null;

/** Whether the series can be made in this colour, with these openings and options. */
export function whyNotOffered(design: Design, series: Series): Refusal | null {
  const params = { series: series.name, colour: design.colour };
  if (!series.colours.includes(design.colour)) {
    return { code: 'colour_not_offered', params, path: 'colour' };
  }
  if (design.panes.some((pane) => !series.openings.includes(pane.opening))) {
    return { code: 'opening_not_offered', params, path: 'panes' };
  }
  if (design.optionIds.some((id) => !series.options.some((option) => option.id === id))) {
    return { code: 'option_not_offered', params, path: 'optionIds' };
  }
  return null;
}
