import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { openDurable } from './durable-pglite.mjs';

test.skipIf(process.env.TEST_DATABASE_URL)('a commit syncs the log to disk', async () => {
  const folder = fs.mkdtempSync(join(tmpdir(), 'windoor-test-'));
  const database = await openDurable(join(folder, 'database'));
  onTestFinished(() => database.close().then(() => fs.rmSync(folder, { recursive: true })));
  await database.exec('create table notes (id int); begin; insert into notes values (1)');

  const fsync = vi.spyOn(fs, 'fsyncSync');
  await database.exec('commit');

  const log = join(folder, 'database/pg_wal');
  const logFiles = fs.readdirSync(log).map((name) => fs.statSync(join(log, name)).ino);
  expect(logFiles).toContain(fs.fstatSync(fsync.mock.lastCall[0]).ino);
});
