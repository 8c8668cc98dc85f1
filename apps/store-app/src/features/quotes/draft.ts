import { type Quote, quoteInput } from '@windoor/contract';
import type { Day, QuoteContent, QuoteLine } from '@windoor/domain';

/** The part of a quote that its editor changes. */
export interface Draft extends QuoteContent {
  leadId: string;
  validUntil?: Day;
  note: string;
}

export const emptyDraft = (leadId: string): Draft => ({
  leadId,
  lines: [],
  charges: [],
  discountPct: '0',
  note: '',
});

export const draftOf = (quote: Quote): Draft => ({
  leadId: quote.leadId,
  lines: quote.lines.map(({ id, qty, room, design: { photoKeys, ...design } }) => ({
    id,
    qty,
    room,
    design,
  })),
  charges: quote.charges.map((charge) =>
    charge.kind === 'service'
      ? { id: charge.id, kind: charge.kind, serviceId: charge.serviceId }
      : { id: charge.id, kind: charge.kind, name: charge.name, price: charge.price },
  ),
  discountPct: quote.discountPct,
  validUntil: quote.validUntil,
  note: quote.note,
});

/** Parsing puts the fields in one order. It throws for a draft that the server would refuse. */
const fingerprint = (draft: Draft) => JSON.stringify(quoteInput.parse(draft));

export const isSameDraft = (a: Draft, b: Draft): boolean => fingerprint(a) === fingerprint(b);

export const hasLine = ({ lines }: Pick<Draft, 'lines'>, lineId: string): boolean =>
  lines.some(({ id }) => id === lineId);

/** Replaces the line that has the same id, or else adds it at the end. */
export const withLine = (draft: Draft, line: QuoteLine): Draft => ({
  ...draft,
  lines: hasLine(draft, line.id)
    ? draft.lines.map((other) => (other.id === line.id ? line : other))
    : [...draft.lines, line],
});

export const withoutLine = (draft: Draft, lineId: string): Draft => ({
  ...draft,
  lines: draft.lines.filter(({ id }) => id !== lineId),
});

/** The copy goes at the end, so that the other lines keep their marks. */
export const withCopyOf = (draft: Draft, lineId: string, newId: () => string): Draft => ({
  ...draft,
  lines: [
    ...draft.lines,
    ...draft.lines
      .filter(({ id }) => id === lineId)
      .map((line) => ({ ...line, id: newId(), design: { ...line.design, id: newId() } })),
  ],
});
