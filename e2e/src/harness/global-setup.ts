import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startServer } from './server';
import { stockSetupLinks } from './setup-links';

/** One real server for the whole run. Tests stay apart by each having their own manufacturer. */
export default async function globalSetup() {
  const dataDir = await mkdtemp(join(tmpdir(), 'windoor-e2e-'));
  stockSetupLinks(dataDir);
  const server = await startServer(['--data', dataDir, '--port', process.env.E2E_PORT ?? '0']);
  process.env.E2E_URL = server.url;
  return async () => {
    await server.stop();
    await rm(dataDir, { recursive: true });
  };
}
