import type { Actor } from './accounts';
import { type Day, shiftDay } from './calendar';
import { type PriceList, whyNotOffered } from './catalogue';
import { type Owned, whyNotChange } from './lead';
import { DISCOUNT_CAPS, findSeries, findService, type QuoteContent } from './pricing';
import type { Refusal, RefusalCode } from './refusal';

export const QUOTE_STATUSES = ['draft', 'sent', 'accepted', 'expired', 'void'] as const;
export type QuoteStatus = (typeof QUOTE_STATUSES)[number];

const DEFAULT_VALID_DAYS = 15;

export const defaultValidUntil = (today: Day): Day => shiftDay(today, DEFAULT_VALID_DAYS);

/** Expiry is never stored: a sent quote reads as expired once its last day is over. */
export const quoteStatusOn = (
  today: Day,
  quote: { status: QuoteStatus; validUntil: Day },
): QuoteStatus => (quote.status === 'sent' && quote.validUntil < today ? 'expired' : quote.status);

export type QuoteAction = 'edit' | 'share' | 'accept' | 'convert' | 'void';

/** Why each action is refused in each status. A status that is not listed allows it. */
const REFUSED: Record<QuoteAction, Partial<Record<QuoteStatus, RefusalCode>>> = {
  edit: { accepted: 'quote_is_locked', void: 'quote_is_void' },
  share: { expired: 'quote_expired', void: 'quote_is_void' },
  accept: { draft: 'quote_not_sent', expired: 'quote_expired', void: 'quote_is_void' },
  convert: {
    draft: 'quote_not_accepted',
    sent: 'quote_not_accepted',
    expired: 'quote_expired',
    void: 'quote_is_void',
  },
  void: {},
};

export interface QuoteState extends Owned {
  status: QuoteStatus;
  orderId: string | null;
}

export function whyNotInStatus(action: QuoteAction, status: QuoteStatus): Refusal | null {
  const code = REFUSED[action][status];
  return code ? { code } : null;
}

export function whyNotActOnQuote(
  actor: Actor,
  quote: QuoteState,
  action: QuoteAction,
): Refusal | null {
  const refusal = whyNotChange(actor, quote) ?? whyNotInStatus(action, quote.status);
  return refusal ?? (action === 'void' && quote.orderId ? { code: 'quote_is_converted' } : null);
}

interface Draft extends QuoteContent {
  validUntil: Day;
  /** The discount is above a salesperson's cap, and no manager has approved it for these lines. */
  awaitsApproval: boolean;
}

/** What a draft must satisfy before a customer sees it. A manager who shares it approves it. */
export function whyNotSendDraft(
  actor: Actor,
  draft: Draft,
  priceList: PriceList,
  today: Day,
): Refusal | null {
  if (draft.lines.length === 0) return { code: 'quote_is_empty' };
  if (draft.validUntil < today) return { code: 'validity_has_passed', path: 'validUntil' };
  if (draft.awaitsApproval && actor.role !== 'store_manager') {
    return { code: 'discount_needs_approval', params: { max: DISCOUNT_CAPS.salesperson } };
  }
  return whyNotOnSale(draft, priceList);
}

function whyNotOnSale({ lines, charges }: QuoteContent, priceList: PriceList): Refusal | null {
  const items = [
    ...lines.flatMap(({ design }) => {
      const series = findSeries(priceList, design.seriesId);
      return [series, ...series.options.filter((option) => design.optionIds.includes(option.id))];
    }),
    ...charges.flatMap((charge) =>
      charge.kind === 'service' ? findService(priceList, charge.serviceId) : [],
    ),
  ];
  const retired = items.find((item) => !item.active);
  if (retired) return { code: 'no_longer_sold', params: { name: retired.name } };
  const refusals = lines.map(({ design }) =>
    whyNotOffered(design, findSeries(priceList, design.seriesId)),
  );
  return refusals.find((refusal) => refusal !== null) ?? null;
}
