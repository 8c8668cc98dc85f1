import pg from 'pg';
import { openEmbedded } from './embedded';

export interface Engine {
  kind: 'embedded' | 'postgres';
  pool: pg.Pool;
  close(): Promise<void>;
}

export type EngineLocation = { databaseUrl: string } | { dataDir: string };

const CONNECTION_TIMEOUT_MS = 30_000;

export async function openEngine(location: EngineLocation): Promise<Engine> {
  if ('databaseUrl' in location) {
    const pool = createPool({ connectionString: location.databaseUrl });
    await pool.query('select 1');
    return { kind: 'postgres', pool, close: () => pool.end() };
  }
  const embedded = await openEmbedded(location.dataDir, createPool);
  return { kind: 'embedded', ...embedded };
}

function createPool(config: pg.PoolConfig): pg.Pool {
  const pool = new pg.Pool({ connectionTimeoutMillis: CONNECTION_TIMEOUT_MS, ...config });
  // Without listeners a dropped connection ends the process. The query that it hits still fails,
  // and the pool connects again for the next one.
  const survive = () => undefined;
  pool.on('error', survive);
  pool.on('connect', (client) => client.on('error', survive));
  return pool;
}
