import type { InputOf } from '@windoor/client';
import type { Lead, Quote } from '@windoor/contract';
import { dayOf, defaultValidUntil, type PriceList, priceQuote } from '@windoor/domain';
import type { Entry } from './queue/queue-storage';

type Line = Quote['lines'][number];

export interface QuoteContext {
  priceList: PriceList | undefined;
  storeId: string;
  timeZone: string;
  leadOf: (id: string) => Lead | undefined;
}

/** A quote as it will be once the server has these entries, priced with the server's own code. */
export const overlayQuote = (
  id: string,
  read: Quote | undefined,
  entries: Entry[],
  context: QuoteContext,
) =>
  entries
    .filter(({ write }) => write.params.id === id)
    .reduce((quote, entry) => apply(quote, entry, context), read);

function apply(
  quote: Quote | undefined,
  { write, savedAt }: Entry,
  context: QuoteContext,
): Quote | undefined {
  const withLine = (lineId: string, change: (line: Line) => Line) =>
    quote && {
      ...quote,
      lines: quote.lines.map((line) => (line.id === lineId ? change(line) : line)),
    };

  switch (write.name) {
    case 'saveQuote':
      return saved(quote, write, savedAt, context);
    case 'confirmMeasurement':
      return withLine(write.params.lineId, (line) => ({
        ...line,
        measurementConfirmed: write.body.confirmed,
      }));
    case 'addPhoto':
    case 'detachPhoto':
      return withLine(write.params.lineId, (line) => {
        const photoKeys = line.design.photoKeys.filter((key) => key !== write.params.key);
        if (write.name === 'addPhoto') photoKeys.push(write.params.key);
        return { ...line, design: { ...line.design, photoKeys } };
      });
    default:
      return quote;
  }
}

function saved(
  quote: Quote | undefined,
  { params, body }: InputOf<'saveQuote'>,
  savedAt: string,
  { priceList, storeId, timeZone, leadOf }: QuoteContext,
): Quote | undefined {
  if (!priceList) return quote;
  const before = (lineId: string) => quote?.lines.find(({ id }) => id === lineId);
  const lines = body.lines.map(({ id, qty, room, design }) => ({
    id,
    qty,
    room: room ?? before(id)?.room ?? '',
    design: {
      ...design,
      kind: design.kind ?? before(id)?.design.kind ?? 'window',
      optionIds: design.optionIds ?? before(id)?.design.optionIds ?? [],
    },
  }));
  const charges = body.charges ?? quote?.charges ?? [];
  const priced = priceQuote({ lines, charges, discountPct: body.discountPct }, priceList);
  const lead = leadOf(body.leadId);
  const wasShared = quote?.status === 'sent' || quote?.status === 'expired';
  return {
    id: params.id,
    storeId,
    leadId: body.leadId,
    customerName: lead?.name ?? '',
    assigneeId: lead?.assigneeId ?? null,
    orderId: null,
    number: '',
    revision: 0,
    createdAt: savedAt,
    awaitsApproval: false,
    acceptedAt: null,
    acceptedByName: null,
    acceptedByUserId: null,
    ...quote,
    ...priced,
    lines: priced.lines.map((line) => ({
      ...line,
      design: { ...line.design, photoKeys: before(line.id)?.design.photoKeys ?? [] },
      measurementConfirmed: before(line.id)?.measurementConfirmed ?? false,
    })),
    status: 'draft',
    version: (quote?.version ?? 1) + (wasShared ? 1 : 0),
    shareToken: null,
    shareUrl: null,
    validUntil:
      body.validUntil ?? quote?.validUntil ?? defaultValidUntil(dayOf(new Date(savedAt), timeZone)),
    note: body.note ?? quote?.note ?? '',
    lineCount: lines.length,
    savedTotal: priced.total,
    updatedAt: savedAt,
  };
}
