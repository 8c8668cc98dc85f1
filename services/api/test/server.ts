import { randomUUID } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import { createHttpApi } from '@windoor/client';
import { buildApp } from '../src/app';
import { migrate } from '../src/db/migrate';
import { issueSetupLink } from '../src/features/setup/setup';
import { openTestEngine } from './engine';

export const PASSWORD = 'a long password';

/** The real API on a fresh database, listening on loopback. */
export async function startTestServer() {
  const engine = await openTestEngine();
  await migrate(engine.pool, fileURLToPath(new URL('../migrations', import.meta.url)));
  const app = await buildApp({ engine, rateLimitPerMinute: 100_000, logger: { level: 'error' } });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  const anonymous = createHttpApi({ baseUrl: url });
  const signedIn = ({ token, user }) => ({
    ...createHttpApi({ baseUrl: url, getToken: () => token }),
    token,
    user,
  });
  const person = (displayName) => ({
    displayName,
    identifier: `${randomUUID()}@example.test`,
    password: PASSWORD,
  });

  async function joinWith({ code }, displayName) {
    const session = await anonymous.register({ body: person(displayName) });
    return signedIn({ ...session, ...(await signedIn(session).join({ body: { code } })) });
  }

  /** A manufacturer with one store, its staff and a series at 500 a square metre, made through the API. */
  async function openBusiness() {
    const setup = await anonymous.completeSetup({
      params: { token: await issueSetupLink(app.database) },
      body: {
        manufacturer: { name: 'Factory' },
        admin: person('Admin'),
        store: { name: 'Store' },
        starterCatalogue: false,
      },
    });
    const admin = signedIn(setup);
    const manager = await joinWith(setup.invite, 'Manager');
    const sales = await joinWith(
      await manager.createInvite({ body: { role: 'salesperson' } }),
      'Sales',
    );
    const series = await admin.saveSeries({
      params: { id: randomUUID() },
      body: {
        name: 'Plain 70',
        unitPricePerM2: '500',
        minBillableM2: '1',
        colours: ['Grey'],
        openingSurcharges: {},
        active: true,
        bomItems: [
          {
            id: randomUUID(),
            material: 'Frame',
            unit: 'm',
            formula: 'perimeter',
            factor: '1',
            wastePct: '5',
          },
        ],
      },
    });
    return { admin, manager, sales, series, store: setup.store };
  }

  return {
    app,
    engine,
    url,
    anonymous,
    joinWith,
    openBusiness,
    close: () => app.close().then(() => engine.close()),
  };
}
