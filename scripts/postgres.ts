import { existsSync, readdirSync, realpathSync } from 'node:fs';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { execa } from 'execa';
import getPort from 'get-port';
import which from 'which';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

/** The folder that holds `initdb`. Debian keeps it off the PATH. */
export function findPostgres(): string | undefined {
  if (process.env.POSTGRES_BIN) return process.env.POSTGRES_BIN;
  const versions = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS).reverse() : [];
  const folders = versions.map((version) => join(DEBIAN_VERSIONS, version, 'bin'));
  const initdb = which.sync('initdb', { nothrow: true });
  return initdb
    ? dirname(realpathSync(initdb))
    : folders.find((folder) => existsSync(join(folder, 'initdb')));
}

/** PostgreSQL refuses to run as root. */
async function unprivilegedUser() {
  if (process.getuid?.() !== 0) return undefined;
  const idOf = async (flag: string) => Number((await execa('id', [flag, 'nobody'])).stdout);
  return { uid: await idOf('-u'), gid: await idOf('-g') };
}

/** Runs `use` against a throw-away server on loopback. */
export async function withPostgres<T>(bin: string, use: (url: string) => Promise<T>): Promise<T> {
  const folder = await mkdtemp(join(tmpdir(), 'windoor-postgres-'));
  const user = await unprivilegedUser();
  if (user) await chown(folder, user.uid, user.gid);
  const run = (program: string, ...args: string[]) =>
    execa(join(bin, program), ['-D', folder, ...args], { ...user, cwd: folder });
  const port = await getPort({ host: '127.0.0.1' });
  try {
    await run(
      'initdb',
      '--auth=trust',
      '--username=postgres',
      '--encoding=UTF8',
      '--no-locale',
      '--no-sync',
    );
    await run(
      'pg_ctl',
      'start',
      '-l',
      'log',
      '-o',
      `-h 127.0.0.1 -p ${port} -k ${folder} -N 300 -F`,
    );
    return await use(`postgres://postgres@127.0.0.1:${port}/postgres`).finally(() =>
      run('pg_ctl', 'stop', '--mode=immediate'),
    );
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}
