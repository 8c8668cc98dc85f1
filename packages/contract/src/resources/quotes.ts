import {
  DISCOUNT_DECIMALS,
  LIMITS,
  OPENINGS,
  QUOTE_STATUSES,
  SERVICE_BASES,
} from '@windoor/domain';
import { z } from 'zod';
import {
  byId,
  day,
  decimal,
  decimalInput,
  distinct,
  distinctIds,
  id,
  instant,
  name,
  note,
  pageQuery,
  price,
  revision,
  searchText,
  text,
} from '../fields';
import { report } from '../issues';
import { defineRoutes, STORE } from '../route';
import { seriesOption } from './catalogue';
import { design, designInput } from './designs';

export const pricedLine = z.object({
  id,
  qty: z.int(),
  room: z.string(),
  design,
  mark: z.string(),
  seriesName: z.string(),
  swatch: z.string().nullable(),
  areaM2: decimal,
  actualAreaM2: decimal,
  unitPricePerM2: decimal,
  surcharges: z.array(z.object({ opening: z.enum(OPENINGS), count: z.int(), price: decimal })),
  options: z.array(seriesOption.omit({ active: true }).extend({ units: decimal })),
  linePrice: decimal,
});

const chargePrice = z.object({
  id,
  name: z.string(),
  basis: z.enum(SERVICE_BASES),
  price: decimal,
  units: decimal,
  linePrice: decimal,
});

export const pricedCharge = z.discriminatedUnion('kind', [
  chargePrice.extend({ kind: z.literal('service'), serviceId: id }),
  chargePrice.extend({ kind: z.literal('one_off') }),
]);

export const pricedQuote = z.object({
  lines: z.array(pricedLine),
  charges: z.array(pricedCharge),
  subtotal: decimal,
  discountPct: decimal,
  discountAmount: decimal,
  total: decimal,
});

export const quoteSummary = z.object({
  id,
  storeId: id,
  leadId: id,
  customerName: z.string(),
  assigneeId: id.nullable(),
  orderId: id.nullable(),
  number: z.string(),
  status: z.enum(QUOTE_STATUSES),
  version: z.int(),
  revision,
  validUntil: day,
  lineCount: z.int(),
  total: decimal,
  createdAt: instant,
  updatedAt: instant,
});
export type QuoteSummary = z.output<typeof quoteSummary>;

export const quote = quoteSummary.extend({
  ...pricedQuote.shape,
  lines: z.array(
    pricedLine.extend({
      design: design.extend({ photoKeys: z.array(id) }),
      measurementConfirmed: z.boolean(),
    }),
  ),
  note: z.string(),
  /** The total at the last save. It differs from `total` when list prices moved under a draft. */
  savedTotal: decimal,
  awaitsApproval: z.boolean(),
  shareToken: z.string().nullable(),
  shareUrl: z.string().nullable(),
  acceptedAt: instant.nullable(),
  acceptedByName: z.string().nullable(),
  /** Set when staff accepted on the customer's behalf. */
  acceptedByUserId: id.nullable(),
});
export type Quote = z.output<typeof quote>;

export const quoteLineInput = z.object({
  id,
  qty: z.int().min(1).max(LIMITS.quantity),
  room: text(50).optional(),
  design: designInput,
});

export const chargeInput = z.discriminatedUnion('kind', [
  z.object({ id, kind: z.literal('service'), serviceId: id }),
  z.object({ id, kind: z.literal('one_off'), name, price }),
]);

export const discountInput = decimalInput(DISCOUNT_DECIMALS, 100);

export const quoteInput = z
  .object({
    leadId: id,
    discountPct: discountInput,
    validUntil: day.optional(),
    note: note.optional(),
    lines: z
      .array(quoteLineInput)
      .max(LIMITS.linesPerQuote)
      .superRefine(distinctIds)
      .superRefine(distinct((line) => line.design.id)),
    charges: z.array(chargeInput).superRefine(distinctIds).optional(),
    baseRevision: revision.optional(),
  })
  .superRefine(({ lines, charges = [] }, context) => {
    if (charges.length === 0 || lines.length + charges.length <= LIMITS.linesPerQuote) return;
    report(context, {
      code: 'too_many_items',
      params: { max: LIMITS.linesPerQuote },
      path: 'lines',
    });
  });

export const quoteQuery = pageQuery.extend({
  status: z.enum(QUOTE_STATUSES).optional(),
  leadId: id.optional(),
  q: searchText,
});

const onQuote = { access: STORE, params: byId, answer: { data: quote } };
const byLine = byId.extend({ lineId: id });
const onPhoto = {
  ...onQuote,
  path: '/api/v1/quotes/:id/lines/:lineId/photos/:key',
  params: byLine.extend({ key: id }),
};

export const quoteRoutes = defineRoutes({
  listQuotes: {
    method: 'GET',
    path: '/api/v1/quotes',
    summary: "List the store's quotes, searched by number, customer or phone",
    access: STORE,
    query: quoteQuery,
    answer: { page: quoteSummary },
  },
  getQuote: { ...onQuote, method: 'GET', path: '/api/v1/quotes/:id', summary: 'Read a quote' },
  saveQuote: {
    ...onQuote,
    method: 'PUT',
    path: '/api/v1/quotes/:id',
    summary: 'Create or replace a quote. Changing a sent one makes a new draft version',
    body: quoteInput,
  },
  shareQuote: {
    ...onQuote,
    method: 'POST',
    path: '/api/v1/quotes/:id/share',
    summary: "Freeze this version and create the customer's link",
    body: z.object({ expectedTotal: decimalInput(2, Number.MAX_SAFE_INTEGER) }),
  },
  acceptQuote: {
    ...onQuote,
    method: 'POST',
    path: '/api/v1/quotes/:id/accept',
    summary: "Accept the given version on the customer's behalf",
    body: z.object({ version: z.int32() }),
  },
  voidQuote: {
    ...onQuote,
    method: 'POST',
    path: '/api/v1/quotes/:id/void',
    summary: 'Withdraw a quote',
  },
  attachPhoto: { ...onPhoto, method: 'PUT', summary: 'Attach an uploaded site photo to a line' },
  detachPhoto: { ...onPhoto, method: 'DELETE', summary: 'Remove a site photo from a line' },
  confirmMeasurement: {
    ...onQuote,
    method: 'PUT',
    path: '/api/v1/quotes/:id/lines/:lineId/measurement',
    summary: 'Mark whether the final measurement has confirmed a line',
    params: byLine,
    body: z.object({ confirmed: z.boolean() }),
  },
});
