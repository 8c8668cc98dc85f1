import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { startTestServer } from './server';

let server, admin, manager, sales, series, store, north, northManager, idleStore, rival, lateOrder;

/** Sets the server's clock to a time in Shanghai. */
const at = (time) => vi.setSystemTime(new Date(`${time}+08:00`));

const addLead = (seller) =>
  seller.saveLead({
    params: { id: randomUUID() },
    body: { name: 'Customer', phone: '13123456789', source: 'walk_in' },
  });

const followUp = (lead, nextFollowUp) =>
  sales.addFollowUp({
    params: { id: lead.id, followUpId: randomUUID() },
    body: { note: 'Called', nextFollowUp },
  });

/** A sent quote for `qty` windows at 500.00 each. */
async function sendQuote(seller, lead, qty, seriesId = series.id) {
  const params = { id: randomUUID() };
  const design = {
    id: randomUUID(),
    widthMm: 1000,
    heightMm: 1000,
    panes: [{ x: 0, y: 0, w: 1000, h: 1000, opening: 'fixed' }],
    seriesId,
    colour: 'Grey',
  };
  const { total } = await seller.saveQuote({
    params,
    body: { leadId: lead.id, discountPct: '0', lines: [{ id: randomUUID(), qty, design }] },
  });
  return seller.shareQuote({ params, body: { expectedTotal: total } });
}

async function sell(seller, lead, qty, seriesId) {
  const quote = await sendQuote(seller, lead, qty, seriesId);
  await server.anonymous.acceptPublicQuote({ params: { token: quote.shareToken }, body: {} });
  return seller.convertQuote({ params: { id: quote.id }, body: {} });
}

const cancel = (order) =>
  manager.setOrderStatus({
    params: { id: order.id },
    body: { status: 'cancelled', reason: 'Changed their mind' },
  });

const openStore = (name) => admin.saveStore({ params: { id: randomUUID() }, body: { name } });

beforeAll(async () => {
  server = await startTestServer();
  vi.useFakeTimers({ toFake: ['Date'], shouldAdvanceTime: true });
  at('2026-12-30T10:00');
  ({ admin, manager, sales, series, store } = await server.openBusiness());
  rival = await server.openBusiness();
  north = await openStore('North');
  idleStore = await openStore('Idle');
  northManager = await server.joinWith(
    await admin.createInvite({ body: { role: 'store_manager', storeId: north.id } }),
    'North manager',
  );
  const fromLastYear = await addLead(sales);

  at('2026-12-31T23:55');
  lateOrder = await sell(sales, await addLead(sales), 1);

  // A Friday, and still December in UTC.
  at('2027-01-01T00:05');
  await sell(manager, fromLastYear, 2);
  const [kept, forgotten, postponed, notYetDue] = await Promise.all(
    [1, 2, 3, 4].map(() => addLead(sales)),
  );
  for (const lead of [kept, forgotten, postponed]) await followUp(lead, '2027-01-04');
  await followUp(notYetDue, '2027-01-20');

  // The Monday after.
  at('2027-01-04T00:05');
  await followUp(kept);
  await sendQuote(sales, kept, 7);
  await sell(manager, await addLead(manager), 4);
  await cancel(await sell(sales, await addLead(sales), 50));
  await sell(northManager, await addLead(northManager), 12);
  await sell(rival.sales, await addLead(rival.sales), 99, rival.series.id);

  at('2027-01-06T12:00');
  await followUp(postponed, '2027-01-25');
}, 120_000);

afterAll(async () => {
  vi.useRealTimers();
  await server.close();
});

const JANUARY = { from: '2027-01-01', to: '2027-01-31' };
const counts = (periods) =>
  periods.slice(-2).map((p) => [p.from, p.quoteCount, p.orderCount, p.revenue]);

describe('cockpit', () => {
  it("adds up its own stores' live orders by the manufacturer's calendar", async () => {
    const cockpit = await admin.getCockpit({ query: JANUARY });
    // 1000 + 2000 + 6000, and 3 won of the 8 leads created or won.
    expect(cockpit).toMatchObject({
      revenue: '9000.00',
      orderCount: 3,
      conversionRate: '0.3750',
      avgOrderValue: '3000.00',
      previous: { revenue: '500.00', orderCount: 1, conversionRate: '0.5000' },
    });
    expect(cockpit.stores.map((s) => [s.storeName, s.revenue])).toEqual([
      ['North', '6000.00'],
      ['Store', '3000.00'],
      ['Idle', '0.00'],
    ]);
    expect(cockpit.trend.filter((p) => p.orderCount).map((p) => [p.from, p.revenue])).toEqual([
      ['2027-01-01', '1000.00'],
      ['2027-01-04', '8000.00'],
    ]);
  });

  it('refuses stores, and a period that runs backwards', async () => {
    await expect(manager.getCockpit()).rejects.toMatchObject({ problem: { status: 403 } });
    await expect(
      admin.getCockpit({ query: { from: JANUARY.to, to: JANUARY.from } }),
    ).rejects.toMatchObject({ problem: { status: 422 } });
  });
});

describe('health', () => {
  it('counts a forgotten and a postponed follow-up as misses, and an idle store as no data', async () => {
    expect(await admin.listHealthScores()).toMatchObject([
      { storeId: north.id, score: 70, followUpTimeliness: null, orderValueIndex: '1.0000' },
      // 40 × 2/7 + 30 × 1/3 + 30 × 1500/3000 = 36.4
      {
        storeId: store.id,
        period: '2027-01',
        score: 36,
        conversionRate: '0.2857',
        followUpTimeliness: '0.3333',
        avgOrderValue: '1500.00',
        orderValueIndex: '0.5000',
      },
      { storeId: idleStore.id, score: 0, conversionRate: null, orderValueIndex: null },
    ]);
  });
});

describe('sales', () => {
  it("credits the lead's assignee, whoever converts, in weeks from Monday", async () => {
    const { periods, people } = await manager.getSales({ query: { unit: 'week' } });
    expect(counts(periods)).toEqual([
      ['2026-12-28', 2, 2, '1500.00'],
      ['2027-01-04', 3, 1, '2000.00'],
    ]);
    expect(counts(people.find((person) => person.name === 'Manager').periods)).toEqual([
      ['2026-12-28', 0, 0, '0.00'],
      ['2027-01-04', 1, 1, '2000.00'],
    ]);
  });

  it('gives a salesperson only their own figures', async () => {
    const { periods, people } = await sales.getSales({ query: { unit: 'month' } });
    expect(people.map((person) => person.userId)).toEqual([sales.user.id]);
    expect(counts(periods)).toEqual([
      ['2026-12-01', 1, 1, '500.00'],
      ['2027-01-01', 3, 1, '1000.00'],
    ]);
  });

  it("agrees with the cockpit's ranking", async () => {
    const { stores } = await admin.getCockpit({ query: JANUARY });
    const reports = await Promise.all([northManager.getSales(), manager.getSales()]);
    expect(reports.map(({ periods }) => periods.at(-1).revenue)).toEqual(
      stores.slice(0, 2).map((s) => s.revenue),
    );
  });
});

describe('stores', () => {
  it('lists which have a manager', async () => {
    const stores = await admin.listStores();
    expect(Object.fromEntries(stores.map((s) => [s.name, s.hasManager]))).toEqual({
      Store: true,
      North: true,
      Idle: false,
    });
  });

  it("cannot change another manufacturer's store, or turn a manufacturer into one", async () => {
    for (const id of [rival.store.id, admin.user.orgId]) {
      await expect(
        admin.saveStore({ params: { id }, body: { name: 'Taken' } }),
      ).rejects.toMatchObject({ problem: { status: 404 } });
    }
  });
});

it('keeps a closed month as it was stored', async () => {
  const december = () => admin.listHealthScores({ query: { period: '2026-12' } });
  const stored = await december();
  expect(stored[0]).toMatchObject({ storeId: store.id, score: 50, avgOrderValue: '500.00' });
  await cancel(lateOrder);
  expect(await december()).toEqual(stored);
});
