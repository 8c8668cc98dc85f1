import {
  BOM_FORMULAS,
  BOM_UNITS,
  MAX_SIZE_MM,
  MIN_PANE_MM,
  OPENINGS,
  OPTION_BASES,
  OPTION_GROUPS,
  SERVICE_BASES,
} from '@windoor/domain';
import { z } from 'zod';
import {
  byId,
  decimal,
  decimalInput,
  distinct,
  distinctIds,
  hexColor,
  id,
  name,
  price,
  revision,
} from '../fields';
import { defineRoutes, MANAGER, MANUFACTURER, MEMBERS, STORE } from '../route';

const opening = z.enum(OPENINGS);
const sashLimit = z.int().min(MIN_PANE_MM).max(MAX_SIZE_MM).nullable();

export const seriesOption = z.object({
  id,
  name: z.string(),
  group: z.enum(OPTION_GROUPS),
  basis: z.enum(OPTION_BASES),
  price: decimal,
  active: z.boolean(),
});

export const bomItem = z.object({
  id,
  material: z.string(),
  unit: z.enum(BOM_UNITS),
  formula: z.enum(BOM_FORMULAS),
  factor: decimal,
  wastePct: decimal,
});

export const series = z.object({
  id,
  manufacturerId: id,
  name: z.string(),
  unitPricePerM2: decimal,
  minBillableM2: decimal,
  colours: z.array(z.string()),
  swatches: z.record(z.string(), z.string()),
  openings: z.array(opening),
  openingSurcharges: z.partialRecord(opening, decimal),
  options: z.array(seriesOption),
  fittingGapMm: z.int(),
  maxSashWidthMm: z.int().nullable(),
  maxSashHeightMm: z.int().nullable(),
  active: z.boolean(),
  revision,
  /** Only the manufacturer gets these. */
  bomItems: z.array(bomItem).optional(),
});
export type SeriesRecord = z.output<typeof series>;

/** The rules of a series' colours, whether an entry is a bare name or a form's row. */
export const colourList = <Entry extends z.ZodType>(
  entry: Entry,
  nameOf: (entry: z.output<Entry>) => string,
) => z.array(entry).min(1).max(50).superRefine(distinct(nameOf));

export const seriesInput = z.object({
  name,
  unitPricePerM2: price,
  minBillableM2: decimalInput(2, 36),
  colours: colourList(name, (colour) => colour),
  openingSurcharges: z.partialRecord(opening, price),
  active: z.boolean(),
  swatches: z.record(name, hexColor).optional(),
  openings: z.array(opening).min(1).max(OPENINGS.length).optional(),
  /** An option that is left out of the list is retired. */
  options: z
    .array(seriesOption.extend({ name, price, active: z.boolean().default(true) }))
    .max(50)
    .superRefine(distinctIds)
    .optional(),
  fittingGapMm: z.int().min(0).max(100).optional(),
  maxSashWidthMm: sashLimit.optional(),
  maxSashHeightMm: sashLimit.optional(),
  bomItems: z
    .array(
      bomItem.extend({
        material: name,
        factor: decimalInput(4, 10_000),
        wastePct: decimalInput(2, 100),
      }),
    )
    .max(200)
    .superRefine(distinctIds)
    .optional(),
  /** When given, the save is refused if someone else has saved since. */
  baseRevision: revision.optional(),
});

export const service = z.object({
  id,
  name: z.string(),
  basis: z.enum(SERVICE_BASES),
  price: decimal,
  active: z.boolean(),
});

export const serviceInput = service.omit({ id: true }).extend({ name, price });

export const catalogueRoutes = defineRoutes({
  listSeries: {
    method: 'GET',
    path: '/api/v1/series',
    summary: "List the manufacturer's series, retired ones too",
    access: MEMBERS,
    answer: { data: z.array(series) },
  },
  getSeries: {
    method: 'GET',
    path: '/api/v1/series/:id',
    summary: 'Read a series',
    access: MEMBERS,
    params: byId,
    answer: { data: series },
  },
  saveSeries: {
    method: 'PUT',
    path: '/api/v1/series/:id',
    summary: 'Create or replace a series with its prices and bill of materials',
    access: MANUFACTURER,
    params: byId,
    body: seriesInput,
    answer: { data: series },
  },
  listServices: {
    method: 'GET',
    path: '/api/v1/services',
    summary: "List the store's services, retired ones too",
    access: STORE,
    answer: { data: z.array(service) },
  },
  saveService: {
    method: 'PUT',
    path: '/api/v1/services/:id',
    summary: 'Create or replace a service such as installation',
    access: MANAGER,
    params: byId,
    body: serviceInput,
    answer: { data: service },
  },
});
