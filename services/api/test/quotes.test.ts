import { randomUUID } from 'node:crypto';
import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';
import {
  acceptedQuote,
  addLead,
  byId,
  byLink,
  draftQuote,
  editQuote,
  fixedLine,
  refusal,
  reprice,
  share,
} from './flows';
import { startTestServer } from './server';

let server, business, sales, manager, series, customer;
beforeAll(async () => {
  server = await startTestServer();
  customer = server.anonymous;
  business = await server.openBusiness();
  ({ sales, manager, series } = business);
});
afterAll(() => server.close());
afterEach(() => vi.useRealTimers());

test('the server prices a quote itself and ignores prices that a client sends', async () => {
  const quote = await draftQuote(business, {
    total: '1.00',
    lines: [fixedLine(series, 1500, 1450, { linePrice: '1.00' }), fixedLine(series, 800, 900)],
  });
  expect(quote.lines.map((line) => [line.areaM2, line.linePrice])).toEqual([
    ['2.18', '1090.00'],
    ['1.00', '500.00'],
  ]);
  expect(quote.total).toBe('1590.00');
  expect((await sales.getLead({ params: { id: quote.leadId } })).status).toBe('measured');
});

test('a bad size is refused at its field', async () => {
  expect(
    await refusal(draftQuote(business, { lines: [fixedLine(series, 250, 900)] })),
  ).toMatchObject({
    status: 422,
    errors: [{ path: 'lines.0.design.widthMm', message: 'Enter a size from 300 to 6000 mm.' }],
  });
});

test('a discount past the cap needs a manager, again after every priced edit', async () => {
  const draft = await draftQuote(business);
  expect(await refusal(editQuote(sales, draft, { discountPct: '15' }))).toMatchObject({
    status: 422,
    detail: 'The maximum discount is 10%.',
  });
  expect((await refusal(editQuote(manager, draft, { discountPct: '30.01' }))).params).toEqual({
    max: 30,
  });
  const approved = await editQuote(manager, draft, { discountPct: '20' });
  expect(approved.awaitsApproval).toBe(false);
  const grown = await editQuote(sales, approved, { lines: [{ ...approved.lines[0], qty: 9 }] });
  expect((await refusal(share(sales, grown))).code).toBe('discount_needs_approval');
  expect((await share(sales, await editQuote(sales, grown, { discountPct: '10' }))).total).toBe(
    '4050.00',
  );
});

test('only a real edit of a sent quote makes a new version and retires its link', async () => {
  const sent = await share(
    sales,
    await draftQuote(business, { lines: [fixedLine(series, 900, 900, { room: '主卧' })] }),
  );
  expect(await editQuote(sales, sent)).toMatchObject({ version: 1, status: 'sent' });
  expect((await share(sales, sent)).shareToken).toBe(sent.shareToken);
  const edited = await editQuote(sales, sent, {
    lines: [{ ...sent.lines[0], room: undefined, qty: 2 }],
  });
  expect(edited).toMatchObject({
    version: 2,
    status: 'draft',
    shareToken: null,
    lines: [{ room: '主卧' }],
  });
  expect(await refusal(customer.getPublicQuote(byLink(sent)))).toMatchObject({
    status: 410,
    detail: 'This quote has been updated',
  });
  expect((await refusal(customer.acceptPublicQuote(byLink(sent)))).status).toBe(410);
  expect((await refusal(editQuote(sales, sent, { discountPct: '1' }))).code).toBe('stale_revision');
});

test('a draft follows the price list, and an order keeps the accepted price', async () => {
  const own = await server.openBusiness();
  const [draft, accepted] = [await draftQuote(own), await acceptedQuote(own)];
  await reprice(own.admin, own.series, { unitPricePerM2: '600' });
  expect(await own.sales.getQuote(byId(draft))).toMatchObject({
    total: '600.00',
    savedTotal: '500.00',
  });
  expect((await own.sales.listQuotes({ query: { status: 'draft' } })).data[0].total).toBe('600.00');
  expect((await refusal(share(own.sales, draft))).code).toBe('total_changed');
  expect((await own.sales.convertQuote(byId(accepted))).total).toBe('500.00');
});

test('the last valid day ends at midnight in Shanghai, and an accepted quote never expires', async () => {
  const at = (time) => vi.setSystemTime(new Date(time));
  vi.useFakeTimers({ toFake: ['Date'] });
  at('2026-06-29T12:00:00+08:00');
  const send = async () => share(sales, await draftQuote(business, { validUntil: '2026-06-30' }));
  const [inTime, late] = [await send(), await send()];
  at('2026-06-30T23:59:59+08:00');
  expect((await customer.acceptPublicQuote(byLink(inTime))).status).toBe('accepted');
  at('2026-07-01T00:00:00+08:00');
  expect((await refusal(customer.acceptPublicQuote(byLink(late)))).code).toBe('quote_expired');
  expect((await refusal(sales.convertQuote(byId(late)))).code).toBe('quote_expired');
  expect((await sales.convertQuote(byId(inTime))).status).toBe('submitted');
});

test("the customer's view holds no phone of theirs", async () => {
  const view = await customer.getPublicQuote(
    byLink(await share(sales, await draftQuote(business))),
  );
  expect(view).toMatchObject({ status: 'sent', total: '500.00' });
  expect(JSON.stringify(view)).not.toContain('13123456789');
});

test('twenty quotes saved at once get twenty numbers', async () => {
  const quotes = await Promise.all(Array.from({ length: 20 }, () => draftQuote(business)));
  expect(new Set(quotes.map((quote) => quote.number)).size).toBe(20);
});

test('accepting and editing at once has exactly one winner', async () => {
  for (let round = 0; round < 5; round++) {
    const sent = await share(sales, await draftQuote(business));
    const results = await Promise.allSettled([
      customer.acceptPublicQuote(byLink(sent)),
      editQuote(sales, sent, { discountPct: '5' }),
    ]);
    expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
  }
});

test('converting five times at once gives one order and wins the lead', async () => {
  const quote = await acceptedQuote(business);
  const orders = await Promise.all(
    Array.from({ length: 5 }, () => sales.convertQuote(byId(quote))),
  );
  expect(new Set(orders.map((order) => order.id)).size).toBe(1);
  expect((await sales.getLead({ params: { id: quote.leadId } })).status).toBe('won');
});

test('a write repeated under one key is done once, even at the same moment', async () => {
  const lead = await addLead(sales);
  const input = {
    params: { id: randomUUID() },
    body: { leadId: lead.id, discountPct: '0', lines: [fixedLine(series)] },
  };
  const key = { idempotencyKey: randomUUID() };
  const [first, ...repeats] = await Promise.all([1, 2, 3].map(() => sales.saveQuote(input, key)));
  expect(repeats).toEqual([first, first]);
  expect(
    await refusal(sales.saveQuote({ ...input, body: { ...input.body, discountPct: '1' } }, key)),
  ).toMatchObject({ status: 422, code: 'idempotency_key_reused' });
});
