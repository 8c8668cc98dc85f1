import { randomUUID } from 'node:crypto';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { inject } from 'vitest';
import { type Engine, openEngine } from '../src/db/engine';

/** A fresh, empty database that `close` removes: on PostgreSQL when TEST_DATABASE_URL is set. */
export function openTestEngine(): Promise<Engine> {
  const serverUrl = process.env.TEST_DATABASE_URL;
  return serverUrl ? openOnServer(serverUrl) : openInFolder();
}

async function openInFolder() {
  const dataDir = await mkdtemp(join(tmpdir(), 'windoor-test-'));
  await cp(inject('emptyDataDir'), dataDir, { recursive: true });
  return thenRemoving(await openEngine({ dataDir }), () => rm(dataDir, { recursive: true }));
}

async function openOnServer(serverUrl: string) {
  const server = await openEngine({ databaseUrl: serverUrl });
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await server.pool.query(`create database ${name}`);
  const url = new URL(serverUrl);
  url.pathname = name;
  return thenRemoving(await openEngine({ databaseUrl: url.href }), async () => {
    await server.pool.query(`drop database ${name} with (force)`);
    await server.close();
  });
}

const thenRemoving = (engine: Engine, remove: () => Promise<void>): Engine => ({
  ...engine,
  close: () => engine.close().then(remove),
});
