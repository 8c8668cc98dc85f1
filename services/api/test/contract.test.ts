import { randomUUID } from 'node:crypto';
import { createHttpApi, createRealtime } from '@windoor/client';
import { createStandIn, SEED } from '@windoor/client/testing';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { PASSWORD, startTestServer } from './server';

/** Component tests trust the stand-in, so it must answer as the real client and server do. */
const BACKENDS = {
  'the stand-in': async () => {
    const standIn = createStandIn();
    return {
      admin: standIn.signedInAs('admin'),
      manager: standIn.signedInAs('manager'),
      sales: standIn.signedInAs('salesperson'),
      salesEmail: SEED.users.salesperson.email,
      connect: (token?) => standIn.connect({ getToken: () => token }),
      realtime: standIn.realtime,
      close: async () => {},
    };
  },
  'the real client': async () => {
    const server = await startTestServer();
    const business = await server.openBusiness();
    return {
      ...business,
      salesEmail: business.sales.user.email,
      connect: (token?) => createHttpApi({ baseUrl: server.url, getToken: () => token }),
      realtime: createRealtime(server.url, { token: business.sales.token }),
      close: server.close,
    };
  },
};

const anId = () => ({ id: randomUUID() });
const eventually = (check) => vi.waitFor(check, { timeout: 10_000 });
const refusal = (call, problem) => expect(call).rejects.toMatchObject({ problem });

describe.each(Object.entries(BACKENDS))('%s', { timeout: 30_000 }, (_, open) => {
  let backend, admin, manager, sales, series;

  beforeAll(async () => {
    backend = await open();
    ({ admin, manager, sales } = backend);
    series = await saveSeries(randomUUID(), '1');
  }, 120_000);
  afterAll(() => backend.close());

  const saveSeries = (id, factor) =>
    admin.saveSeries({
      params: { id },
      body: {
        name: `Series ${id}`,
        unitPricePerM2: '500',
        minBillableM2: '1',
        colours: ['Grey'],
        openingSurcharges: {},
        active: true,
        bomItems: [
          { ...anId(), material: 'Frame', unit: 'm', formula: 'perimeter', factor, wastePct: '5' },
        ],
      },
    });

  const saveLead = (fields = {}, params = anId(), options = {}) =>
    sales.saveLead(
      { params, body: { name: 'Wang', phone: '13800000000', source: 'walk_in', ...fields } },
      options,
    );

  async function quoteBody(w = 1000, h = 1000, seriesId = series.id) {
    const panes = [{ x: 0, y: 0, w, h, opening: 'fixed' }];
    const design = { ...anId(), widthMm: w, heightMm: h, panes, seriesId, colour: 'Grey' };
    const lead = await saveLead();
    return { leadId: lead.id, discountPct: '0', lines: [{ ...anId(), qty: 1, design }] };
  }

  async function placeOrder(seriesId = series.id) {
    const params = anId();
    const { total } = await sales.saveQuote({
      params,
      body: await quoteBody(1000, 1000, seriesId),
    });
    await sales.shareQuote({ params, body: { expectedTotal: total } });
    await sales.acceptQuote({ params, body: { version: 1 } });
    return sales.convertQuote({ params, body: {} });
  }

  const move = (who, { id }, status, more = {}) =>
    who.setOrderStatus({ params: { id }, body: { status, ...more } });

  it('signs in and knows the caller by the token', async () => {
    const login = (identifier) =>
      backend.connect().login({ body: { identifier, password: PASSWORD } });
    const { token } = await login(backend.salesEmail);
    expect(await backend.connect(token).getAccount()).toMatchObject({
      user: { role: 'salesperson' },
      organisation: { type: 'store' },
      manufacturer: { type: 'manufacturer' },
    });
    await refusal(login('nobody@example.test'), { status: 401, code: 'wrong_credentials' });
    await refusal(backend.connect().listLeads(), { status: 401, code: 'not_signed_in' });
    await refusal(admin.listLeads(), { status: 403, code: 'wrong_role' });
  });

  it('normalises, finds and flags the phones of leads', async () => {
    const lead = await saveLead({ phone: '139 1234 5678' });
    expect(lead).toMatchObject({ phone: '+8613912345678', status: 'new', duplicateOf: null });
    expect((await sales.listLeads({ query: { q: '1234 5678' } })).data).toEqual([lead]);
    expect((await saveLead({ phone: '13912345678' })).duplicateOf).toBe(lead.id);
    await refusal(saveLead({ phone: '123' }), { status: 422, errors: [{ path: 'phone' }] });
    await refusal(sales.getLead({ params: anId() }), { status: 404 });
  });

  it('repeats a keyed write, and refuses a stale one', async () => {
    const params = anId();
    const options = { idempotencyKey: randomUUID() };
    const first = await saveLead({}, params, options);
    expect(await saveLead({}, params, options)).toEqual(first);
    await saveLead({ name: 'Li', baseRevision: first.revision }, params);
    await refusal(saveLead({ name: 'Zhao', baseRevision: first.revision }, params), {
      status: 409,
      code: 'stale_revision',
    });
  });

  it('prices a quote, caps its discount and versions it once sent', async () => {
    const params = anId();
    const body = await quoteBody(800, 900);
    await refusal(sales.saveQuote({ params, body: { ...body, discountPct: '15' } }), {
      status: 422,
      params: { max: 10 },
    });
    const draft = await sales.saveQuote({ params, body });
    expect(draft).toMatchObject({ total: '500.00', lines: [{ areaM2: '1.00' }] });
    await refusal(sales.convertQuote({ params, body: {} }), { code: 'quote_not_accepted' });
    await refusal(sales.shareQuote({ params, body: { expectedTotal: '1' } }), { status: 409 });
    const sent = await sales.shareQuote({ params, body: { expectedTotal: '500.00' } });
    expect(sent).toMatchObject({ status: 'sent', version: 1 });
    const edit = { ...body, discountPct: '5', baseRevision: sent.revision };
    expect(await sales.saveQuote({ params, body: edit })).toMatchObject({
      status: 'draft',
      version: 2,
      total: '475.00',
    });
  });

  it('converts once, wins the lead and hides the customer from the factory', async () => {
    const order = await placeOrder();
    expect(order).toMatchObject({ status: 'submitted', total: '500.00', paidAmount: '0.00' });
    expect(await sales.convertQuote({ params: { id: order.quoteId }, body: {} })).toEqual(order);
    expect((await sales.getLead({ params: { id: order.customer.leadId } })).status).toBe('won');
    const forFactory = await admin.getOrder({ params: { id: order.id } });
    expect(JSON.stringify(forFactory)).not.toMatch(/Wang|13800000000/);
  });

  it('freezes the materials at acceptance', async () => {
    const { id: seriesId } = await saveSeries(randomUUID(), '1');
    const order = await placeOrder(seriesId);
    const bom = (who) => who.getOrderBom({ params: { id: order.id } });
    await refusal(bom(admin), { status: 409, code: 'bom_not_ready' });
    await move(admin, order, 'accepted');
    await saveSeries(seriesId, '2');
    expect(await bom(admin)).toEqual([{ material: 'Frame', unit: 'm', quantity: '4.20' }]);
    await refusal(bom(manager), { status: 403 });
  });

  it('skips no step, promises no past day and cancels only before production', async () => {
    const order = await placeOrder();
    await refusal(move(admin, order, 'shipped'), { code: 'order_step_not_allowed' });
    await refusal(move(admin, order, 'accepted', { deliveryDate: '2001-01-01' }), {
      errors: [{ path: 'deliveryDate' }],
    });
    await refusal(move(sales, order, 'cancelled', { reason: 'No' }), { status: 403 });
    await refusal(move(manager, order, 'cancelled'), { errors: [{ path: 'reason' }] });
    await move(admin, order, 'accepted', { deliveryDate: '2099-01-01' });
    expect((await move(admin, order, 'in_production')).deliveryDate).toBe('2099-01-01');
    await refusal(move(manager, order, 'cancelled', { reason: 'Late' }), {
      code: 'order_not_cancellable',
    });
  });

  it('counts a receipt once, and never above the total', async () => {
    const { id } = await placeOrder();
    const pay = (amount, receiptId = randomUUID()) =>
      sales.recordReceipt({
        params: { id, receiptId },
        body: { amount, method: 'cash', receivedOn: '2027-01-05' },
      });
    const receiptId = randomUUID();
    await pay('200', receiptId);
    expect((await pay('200', receiptId)).paidAmount).toBe('200.00');
    await refusal(pay('300.01'), { code: 'paid_out_of_range', params: { max: '300.00' } });
    await refusal(pay('-1'), { status: 403 });
  });

  it('tells the store when the factory moves an order', async () => {
    const order = await placeOrder();
    const [onLiveChange, onStatus] = [vi.fn(), vi.fn()];
    const stop = backend.realtime({ onLiveChange, 'order:status': onStatus });
    await eventually(() => expect(onLiveChange).toHaveBeenCalledWith(true));
    const { revision, events } = await move(admin, order, 'accepted');
    const event = { orderId: order.id, status: 'accepted', at: events.at(-1).at, revision };
    await eventually(() => expect(onStatus).toHaveBeenCalledWith(event));
    stop();
  });
});
