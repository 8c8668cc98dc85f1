import { describe, expect, it } from 'vitest';
import {
  defaultValidUntil,
  QUOTE_STATUSES,
  quoteStatusOn,
  whyNotActOnQuote,
  whyNotSendDraft,
} from './quote';
import { aDesign, aLine, aSeries, colleague, manager, salesperson } from './testing/fixtures';

const quote = { assigneeId: salesperson.id, status: 'accepted', orderId: null };

describe('validity', () => {
  it('lasts 15 days by default', () => {
    expect(defaultValidUntil('2027-06-15')).toBe('2027-06-30');
  });

  it('includes the last day, and ends only for a quote that is still sent', () => {
    const on = (today) =>
      QUOTE_STATUSES.map((status) => quoteStatusOn(today, { status, validUntil: '2027-06-30' }));
    expect(on('2027-06-30')).toEqual(QUOTE_STATUSES);
    expect(on('2027-07-01')).toEqual(['draft', 'expired', 'accepted', 'expired', 'void']);
  });
});

describe('whyNotActOnQuote', () => {
  it.each([
    ['edit', ['draft', 'sent', 'expired']],
    ['share', ['draft', 'sent', 'accepted']],
    ['accept', ['sent', 'accepted']],
    ['convert', ['accepted']],
  ])('allows %s when %j', (action, statuses) => {
    const allowed = QUOTE_STATUSES.filter(
      (status) => !whyNotActOnQuote(salesperson, { ...quote, status }, action),
    );
    expect(allowed).toEqual(statuses);
  });

  it('allows voiding until there is an order', () => {
    expect(whyNotActOnQuote(manager, quote, 'void')).toBeNull();
    expect(whyNotActOnQuote(manager, { ...quote, orderId: 'order' }, 'void')?.code).toBe(
      'quote_is_converted',
    );
  });

  it("refuses a colleague's quote", () => {
    expect(whyNotActOnQuote(colleague, quote, 'convert')?.code).toBe('not_your_lead');
  });
});

describe('whyNotSendDraft', () => {
  const draft = {
    lines: [aLine(aDesign(800, 900))],
    charges: [],
    discountPct: '0',
    validUntil: '2027-06-30',
    awaitsApproval: false,
  };
  const whyNot = (actor, changes, series = {}) =>
    whyNotSendDraft(
      actor,
      { ...draft, ...changes },
      { series: [aSeries(series)], services: [] },
      '2027-06-30',
    )?.code;

  it.each([
    [undefined, {}, {}],
    ['quote_is_empty', { lines: [] }, {}],
    ['validity_has_passed', { validUntil: '2027-06-29' }, {}],
    ['discount_needs_approval', { awaitsApproval: true }, {}],
    ['no_longer_sold', {}, { active: false }],
    ['colour_not_offered', {}, { colours: ['Grey'] }],
    ['opening_not_offered', {}, { openings: ['sliding'] }],
  ])('answers %s', (code, changes, series) => {
    expect(whyNot(salesperson, changes, series)).toBe(code);
  });

  it("takes a manager's sharing as approval", () => {
    expect(whyNot(manager, { awaitsApproval: true })).toBeUndefined();
  });
});
