import { randomUUID } from 'node:crypto';
import { createHttpApi } from '@windoor/client';
import { expect, test } from './harness';

async function logIn(baseUrl, identifier, password) {
  const { token } = await createHttpApi({ baseUrl }).login({ body: { identifier, password } });
  return createHttpApi({ baseUrl, getToken: () => token });
}

test('the demo is seeded once, and keeps its writes through a crash', async ({
  startOwnServer,
}) => {
  test.slow();
  const first = await startOwnServer(['--demo'], { DEMO_PASSWORD: 'first password' });
  const admin = await logIn(first.url, 'admin@demo.test', 'first password');
  expect(await admin.listSeries()).toHaveLength(5);
  const { data: orders } = await admin.listOrders({ query: { limit: 200 } });
  expect(new Set(orders.map(({ storeId }) => storeId)).size).toBe(6);
  expect(orders.map(({ status }) => status)).toEqual(
    expect.arrayContaining(['submitted', 'accepted', 'in_production', 'shipped', 'installed']),
  );

  const sales = await logIn(first.url, 'sales-b@demo.test', 'first password');
  const { data: seeded } = await sales.listLeads();
  const lead = await sales.saveLead({
    params: { id: randomUUID() },
    body: { name: 'Li Na', phone: '13912345678', source: 'walk_in' },
  });
  await first.stop('SIGKILL');

  const second = await startOwnServer(['--demo'], { DEMO_PASSWORD: '' });
  const [, password] = /with the password (\S+)/.exec(second.output);
  const manager = await logIn(second.url, 'manager-b@demo.test', password);
  expect((await manager.listLeads()).data).toEqual([lead, ...seeded]);
});

test('real data is opened by one process at a time, and never as a demo', async ({
  startOwnServer,
}) => {
  const server = await startOwnServer([]);
  await expect(startOwnServer([])).rejects.toThrow('Another Windoor is using');
  await server.stop();
  await expect(startOwnServer(['--demo'])).rejects.toThrow('not created as a demo');
});
