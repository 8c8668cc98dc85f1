import type { Quote } from '@windoor/contract';
import {
  defaultValidUntil,
  enforce,
  exact,
  type PriceList,
  priceQuote,
  type QuoteAction,
  quoteStatusOn,
  refuse,
  whyNotActOnQuote,
  whyNotChange,
  whyNotDiscount,
  whyNotSendDraft,
} from '@windoor/domain';
import { advanceLead } from './leads';
import {
  type Call,
  checkRevision,
  find,
  type Handlers,
  type Memory,
  now,
  pageOf,
  put,
  today,
} from './memory';
import { nextId } from './seed';

const priceListOf = ({ series }: Memory): PriceList => ({
  series: [...series.values()],
  services: [],
});

const asOfToday = (quote: Quote): Quote => ({ ...quote, status: quoteStatusOn(today(), quote) });

export function quoteFor(action: QuoteAction, id: string, call: Call): Quote {
  const quote = asOfToday(find(call.quotes, id));
  enforce(whyNotActOnQuote(call.actor(), quote, action));
  return quote;
}

const UNSENT = {
  status: 'draft',
  orderId: null,
  awaitsApproval: false,
  shareToken: null,
  shareUrl: null,
  acceptedAt: null,
  acceptedByName: null,
  acceptedByUserId: null,
} as const;

export const quoteHandlers: Handlers = {
  listQuotes: ({ query }, { quotes }) =>
    pageOf(
      [...quotes.values()]
        .map(asOfToday)
        .filter(({ status }) => !query.status || status === query.status)
        .filter(({ leadId }) => !query.leadId || leadId === query.leadId),
      query,
    ),
  getQuote: ({ params }, { quotes }) => asOfToday(find(quotes, params.id)),
  saveQuote({ params: { id }, body }, call) {
    const lead = find(call.leads, body.leadId);
    const saved = call.quotes.has(id) ? quoteFor('edit', id, call) : undefined;
    enforce(whyNotChange(call.actor(), lead));
    checkRevision(saved, body.baseRevision);
    enforce(whyNotDiscount(call.actor().role, body.discountPct, saved?.discountPct));
    const lines = body.lines.map(({ room = '', design, ...line }) => ({
      ...line,
      room,
      design: { ...design, kind: design.kind ?? 'window', optionIds: design.optionIds ?? [] },
    }));
    const charges = body.charges ?? saved?.charges ?? [];
    const priced = priceQuote({ ...body, lines, charges }, priceListOf(call));
    if (lines.length > 0) advanceLead(call, lead.id, 'design_saved');
    return put(call.quotes, {
      ...UNSENT,
      ...priced,
      id,
      storeId: lead.storeId,
      leadId: lead.id,
      customerName: lead.name,
      assigneeId: lead.assigneeId,
      number: saved?.number ?? `Q-${call.quotes.size + 1}`,
      version: (saved?.version ?? 0) + (saved?.status === 'draft' ? 0 : 1),
      revision: (saved?.revision ?? 0) + 1,
      validUntil: body.validUntil ?? saved?.validUntil ?? defaultValidUntil(today()),
      note: body.note ?? saved?.note ?? '',
      lineCount: lines.length,
      lines: priced.lines.map((line) => ({
        ...line,
        design: { ...line.design, photoKeys: [] },
        measurementConfirmed: false,
      })),
      savedTotal: priced.total,
      createdAt: saved?.createdAt ?? now(),
      updatedAt: now(),
    });
  },
  shareQuote({ params, body }, call) {
    const quote = quoteFor('share', params.id, call);
    if (!exact(body.expectedTotal).eq(quote.total))
      refuse('total_changed', { params: { total: quote.total } });
    if (quote.status !== 'draft') return quote;
    enforce(whyNotSendDraft(call.actor(), quote, priceListOf(call), today()));
    advanceLead(call, quote.leadId, 'quote_sent');
    const shareToken = nextId();
    const shareUrl = `https://stand-in.test/q/${shareToken}`;
    return put(call.quotes, { ...quote, status: 'sent', shareToken, shareUrl });
  },
  acceptQuote({ params, body }, call) {
    const quote = quoteFor('accept', params.id, call);
    if (body.version !== quote.version) refuse('stale_revision');
    return put(call.quotes, {
      ...quote,
      status: 'accepted',
      acceptedAt: quote.acceptedAt ?? now(),
      acceptedByUserId: call.actor().id,
    });
  },
};
