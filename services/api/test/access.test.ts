import { randomUUID } from 'node:crypto';
import { routes } from '@windoor/contract';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { leads } from '../src/db/schema';
import { addLead, byId, draftQuote, fixedLine, placeOrder, refusal, reprice } from './flows';
import { PASSWORD, startTestServer } from './server';

let server, ours, theirs;
beforeAll(async () => {
  server = await startTestServer();
  [ours, theirs] = [await server.openBusiness(), await server.openBusiness()];
});
afterAll(() => server.close());

const post = (path, body, headers = {}) =>
  fetch(server.url + path, {
    method: 'POST',
    body,
    headers: { 'content-type': 'application/json', ...headers },
  });

test('every table that holds business data is under forced row-level security', async () => {
  const { rows } = await server.engine.pool.query(
    "select relname from pg_class where relnamespace = 'public'::regnamespace and relkind = 'r' and not relforcerowsecurity",
  );
  expect(rows).toEqual([{ relname: 'socket_io_attachments' }]);
});

test('a query with no filter still sees only its own store', async () => {
  await addLead(ours.sales);
  const seenBy = (orgId) =>
    server.app.database.transaction({ orgId }, (tx) =>
      tx.selectDistinct({ storeId: leads.storeId }).from(leads),
    );
  expect(await seenBy(ours.store.id)).toEqual([{ storeId: ours.store.id }]);
  expect(await seenBy(ours.admin.user.orgId)).toEqual([]);
});

test("another organisation's ids answer 404, in paths and in bodies", async () => {
  const order = await placeOrder(ours);
  const quote = await ours.sales.getQuote({ params: { id: order.quoteId } });
  const calls = [
    () => theirs.sales.getOrder(byId(order)),
    () => theirs.admin.getOrder(byId(order)),
    () => theirs.sales.convertQuote(byId(quote)),
    () =>
      theirs.sales.saveLead({
        params: { id: quote.leadId },
        body: { name: 'X', phone: '13123456789', source: 'other' },
      }),
    () => addLead(theirs.manager, { assigneeId: ours.sales.user.id }),
    () => draftQuote(theirs, { leadId: quote.leadId }),
    () => draftQuote(theirs, { lines: [fixedLine(ours.series)] }),
    () =>
      draftQuote(theirs, {
        lines: [fixedLine(theirs.series, 900, 900, { id: quote.lines[0].id })],
      }),
    () => reprice(theirs.admin, ours.series, {}),
    () => theirs.manager.setStaffActive({ ...byId(ours.sales.user), body: { active: false } }),
  ];
  for (const call of calls) expect((await refusal(call()))?.status, String(call)).toBe(404);
});

test('a phone is found and flagged however it is spelt, in its own store only', async () => {
  const first = await addLead(ours.sales, { name: '李娜', phone: '13900001111' });
  expect(await addLead(ours.sales, { phone: '+86 139-0000-1111' })).toMatchObject({
    phone: '+8613900001111',
    duplicateOf: first.id,
  });
  for (const q of ['１３９ 0000', 'lina', '李'])
    expect((await ours.sales.listLeads({ query: { q } })).data).toContainEqual(first);
  expect((await theirs.sales.listLeads({ query: { q: '13900001111' } })).data).toEqual([]);
  expect((await addLead(theirs.sales, { phone: '13900001111' })).duplicateOf).toBeNull();
});

test('pages follow each other with no gap or repeat', async () => {
  await Promise.all([1, 2, 3, 4, 5].map(() => addLead(ours.sales, { name: 'Paged' })));
  const first = await ours.sales.listLeads({ query: { q: 'paged', limit: 3 } });
  const second = await ours.sales.listLeads({
    query: { q: 'paged', limit: 3, cursor: first.meta.nextCursor },
  });
  expect(new Set([...first.data, ...second.data].map(({ id }) => id)).size).toBe(5);
  expect(second.meta.nextCursor).toBeNull();
});

test('a follow-up sets the next date and makes no queued edit stale', async () => {
  const lead = await addLead(ours.sales);
  const followed = await ours.sales.addFollowUp({
    params: { id: lead.id, followUpId: randomUUID() },
    body: { note: 'Called', nextFollowUp: '2027-04-14' },
  });
  expect(followed).toMatchObject({
    status: 'contacted',
    nextFollowUp: '2027-04-14',
    revision: lead.revision,
  });
});

test("an enquiry joins the phone's open lead", async () => {
  const enquire = () =>
    server.anonymous.sendEnquiry({
      params: { slug: ours.store.slug },
      body: { name: '王芳', phone: '13700002222', consent: true },
    });
  expect([await enquire(), await enquire()]).toEqual([null, null]);
  expect((await ours.sales.listLeads({ query: { q: '13700002222' } })).data).toMatchObject([
    { source: 'customer_page', assigneeId: null },
  ]);
});

test('an invite works once, and a manufacturer cannot invite into a managed store', async () => {
  const invite = await ours.manager.createInvite({ body: { role: 'salesperson' } });
  expect((await server.joinWith({ code: invite.code.toLowerCase() }, 'First')).user.orgId).toBe(
    ours.store.id,
  );
  expect((await refusal(server.joinWith(invite, 'Second'))).code).toBe('invalid_invite');
  expect(
    (
      await refusal(
        ours.admin.createInvite({ body: { role: 'store_manager', storeId: ours.store.id } }),
      )
    ).code,
  ).toBe('store_has_manager');
  expect(
    (
      await refusal(
        ours.manager.setStaffActive({ ...byId(ours.manager.user), body: { active: false } }),
      )
    ).code,
  ).toBe('last_manager');
});

test('only failed sign-ins count towards the limit', async () => {
  const login = (password) =>
    refusal(server.anonymous.login({ body: { identifier: theirs.sales.user.email, password } }));
  for (let i = 0; i < 11; i++) expect(await login(PASSWORD)).toBeNull();
  for (let i = 0; i < 10; i++) expect((await login('wrong')).status).toBe(401);
  expect((await login('wrong')).status).toBe(429);
});

test('a photo is re-encoded and served to its own store only', async () => {
  const png = await sharp({ create: { width: 40, height: 30, channels: 3, background: 'blue' } })
    .png()
    .toBuffer();
  const params = await ours.sales.uploadMedia({ file: new Blob([png]) });
  expect((await ours.manager.getMedia({ params })).type).toBe('image/jpeg');
  for (const user of [theirs.sales, ours.admin])
    expect((await refusal(user.getMedia({ params }))).status).toBe(404);
  const svg = new Blob(['<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>']);
  expect((await refusal(ours.sales.uploadMedia({ file: svg }))).code).toBe('not_an_image');
});

test('errors are problem details in the language that was asked for', async () => {
  const response = await post('/auth/login', '{}', { 'accept-language': 'zh-CN,zh;q=0.9' });
  expect(response.headers.get('content-type')).toContain('application/problem+json');
  expect((await response.json()).errors[0]).toEqual({
    path: 'identifier',
    message: '请填写此项。',
  });
  expect((await post('/auth/login', '{broken')).status).toBe(422);
});

test('the OpenAPI description lists every route of the contract', async () => {
  const { paths } = await (await fetch(`${server.url}/api/v1/openapi.json`)).json();
  const described = Object.values(paths).flatMap((methods) =>
    Object.values(methods).map((operation) => operation.operationId),
  );
  expect(described.sort()).toEqual(Object.keys(routes).sort());
});
