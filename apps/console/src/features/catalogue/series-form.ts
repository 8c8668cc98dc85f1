import { colourList, name, seriesInput, type SeriesRecord } from '@windoor/contract';
import { type Opening, OPENINGS, swatchOf } from '@windoor/domain';
import type { Control } from 'react-hook-form';
import { v4 as uuid } from 'uuid';
import { z } from 'zod';

const { shape } = seriesInput;

const millimetres = z
  .string()
  .transform((typed) => (typed.trim() ? Number(typed.normalize('NFKC')) : null));

/** The contract's series as it is typed: numbers as text, and each colour beside its paint. */
export const seriesForm = seriesInput
  .omit({ swatches: true })
  .required({ openings: true, options: true, bomItems: true })
  .extend({
    colours: colourList(z.object({ name, paint: z.string() }), (colour) => colour.name),
    fittingGapMm: millimetres.transform((gap) => gap ?? 0).pipe(shape.fittingGapMm.unwrap()),
    maxSashWidthMm: millimetres.pipe(shape.maxSashWidthMm.unwrap()),
    maxSashHeightMm: millimetres.pipe(shape.maxSashHeightMm.unwrap()),
  })
  .transform(({ colours, ...series }) => ({
    ...series,
    colours: colours.map((colour) => colour.name),
    swatches: Object.fromEntries(
      colours.filter((colour) => colour.paint).map((colour) => [colour.name, colour.paint]),
    ),
  }));

export type SeriesValues = z.input<typeof seriesForm>;
export type SeriesControl = Control<SeriesValues, unknown, z.output<typeof seriesForm>>;

/** Every opening type with its surcharge, so that each has a field. */
export const everySurcharge = (surcharges: Partial<Record<Opening, string>>) =>
  Object.fromEntries(OPENINGS.map((opening) => [opening, surcharges[opening] ?? '0.00']));

export const BLANK_SERIES: SeriesValues = {
  name: '',
  unitPricePerM2: '',
  minBillableM2: '1',
  active: true,
  colours: [{ name: '', paint: '' }],
  openings: [...OPENINGS],
  openingSurcharges: everySurcharge({}),
  options: [],
  fittingGapMm: '0',
  maxSashWidthMm: '',
  maxSashHeightMm: '',
  bomItems: [],
};

export const valuesOf = (series: SeriesRecord): SeriesValues => ({
  name: series.name,
  unitPricePerM2: series.unitPricePerM2,
  minBillableM2: series.minBillableM2,
  active: series.active,
  colours: series.colours.map((colour) => ({
    name: colour,
    paint: swatchOf(series, colour) ?? '',
  })),
  openings: series.openings,
  openingSurcharges: everySurcharge(series.openingSurcharges),
  options: series.options.filter((option) => option.active),
  fittingGapMm: String(series.fittingGapMm),
  maxSashWidthMm: String(series.maxSashWidthMm ?? ''),
  maxSashHeightMm: String(series.maxSashHeightMm ?? ''),
  bomItems: series.bomItems ?? [],
  baseRevision: series.revision,
});

const withNewId = <Row>(row: Row) => ({ ...row, id: uuid() });

export function copyOf(series: SeriesRecord, copyName: string): SeriesValues {
  const { baseRevision, options, bomItems, ...values } = valuesOf(series);
  return {
    ...values,
    name: copyName,
    active: true,
    options: options.map(withNewId),
    bomItems: bomItems.map(withNewId),
  };
}
