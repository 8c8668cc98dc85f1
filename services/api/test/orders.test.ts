import { randomUUID } from 'node:crypto';
import { createRealtime } from '@windoor/client';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { byId, fixedLine, move, placeOrder, refusal, reprice } from './flows';
import { startTestServer } from './server';

let server, business, admin, manager, sales;
beforeAll(async () => {
  server = await startTestServer();
  business = await server.openBusiness();
  ({ admin, manager, sales } = business);
});
afterAll(() => server.close());

async function listen(auth) {
  const heard = { statuses: [], live: false };
  onTestFinished(
    createRealtime(
      server.url,
      auth,
    )({
      'order:status': (event) => heard.statuses.push(event),
      onLiveChange: (live) => (heard.live = live),
    }),
  );
  await expect.poll(() => heard.live, { timeout: 10_000 }).toBe(true);
  return heard;
}

test('materials are frozen at acceptance', async () => {
  const own = await server.openBusiness();
  const order = await placeOrder(own);
  expect((await refusal(own.admin.getOrderBom(byId(order)))).status).toBe(409);
  await move(own.admin, order, 'accepted');
  await reprice(own.admin, own.series, { bomItems: [] });
  expect(await own.admin.getOrderBom(byId(order))).toEqual([
    { material: 'Frame', unit: 'm', quantity: '4.20' },
  ]);
});

test('no step is skipped, and a shipped order cannot be cancelled', async () => {
  const order = await placeOrder(business);
  expect((await refusal(move(admin, order, 'shipped'))).status).toBe(409);
  expect((await refusal(move(sales, order, 'accepted'))).status).toBe(403);
  for (const status of ['accepted', 'in_production', 'shipped']) await move(admin, order, status);
  expect((await refusal(move(manager, order, 'cancelled', 'Too late'))).code).toBe(
    'order_not_cancellable',
  );
  expect((await move(sales, order, 'installed')).events).toHaveLength(5);
});

test("a factory's decline returns the lead to quoted", async () => {
  const order = await placeOrder(business);
  await move(admin, order, 'cancelled', 'Out of stock');
  expect((await sales.getLead({ params: { id: order.customer.leadId } })).status).toBe('quoted');
});

test('cancelling and producing at once has exactly one winner', async () => {
  for (let round = 0; round < 5; round++) {
    const order = await move(admin, await placeOrder(business), 'accepted');
    const results = await Promise.allSettled([
      move(admin, order, 'in_production'),
      move(manager, order, 'cancelled', 'Changed mind'),
    ]);
    expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
  }
});

test('receipts add up, once each, between zero and the total', async () => {
  const order = await placeOrder(business);
  const pay = (user, amount, receiptId = randomUUID()) =>
    user.recordReceipt({
      params: { id: order.id, receiptId },
      body: { amount, method: 'cash', receivedOn: '2027-01-05' },
    });
  const deposit = randomUUID();
  await pay(sales, '300', deposit);
  expect((await pay(sales, '300', deposit)).paidAmount).toBe('300.00');
  expect((await refusal(pay(sales, '200.01'))).code).toBe('paid_out_of_range');
  expect((await refusal(pay(sales, '-50'))).status).toBe(403);
  expect((await pay(manager, '-50')).paidAmount).toBe('250.00');
});

test('the factory learns nothing about the customer', async () => {
  const order = await placeOrder(business, {
    lines: [fixedLine(business.series, 900, 900, { room: '主卧 131 2345 6789' })],
  });
  await move(manager, order, 'cancelled', 'Call 13123456789');
  const seen = JSON.stringify([await admin.getOrder(byId(order)), await admin.listOrders()]);
  expect(seen).toContain('主卧 ***');
  expect(seen).not.toMatch(/张伟|131 ?2345 ?6789|customer/);
});

test('a status reaches the store and the customer, and no stranger', async () => {
  const order = await placeOrder(business);
  const rival = await server.openBusiness();
  const { shareToken } = await sales.getQuote({ params: { id: order.quoteId } });
  const [store, customer, stranger] = [
    await listen({ token: sales.token }),
    await listen({ shareToken }),
    await listen({ token: rival.sales.token }),
  ];
  await move(admin, order, 'accepted');
  const rivalOrder = await placeOrder(rival);
  const event = { orderId: order.id, status: 'accepted', revision: 2, at: expect.any(String) };
  await expect
    .poll(() => [store.statuses, customer.statuses], { timeout: 10_000 })
    .toEqual([[event], [event]]);
  await expect
    .poll(() => stranger.statuses.map(({ orderId }) => orderId), { timeout: 10_000 })
    .toEqual([rivalOrder.id]);
});

test('disabling a user ends their token and their socket', async () => {
  const own = await server.openBusiness();
  const socket = await listen({ token: own.sales.token });
  await own.manager.setStaffActive({ ...byId(own.sales.user), body: { active: false } });
  expect((await refusal(own.sales.listLeads())).status).toBe(401);
  await expect.poll(() => socket.live, { timeout: 10_000 }).toBe(false);
});
