import { sql } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import { RESTRICTED_ROLE } from './migrate';

export type Tx = NodePgDatabase;

/** What a transaction may reach. The policies in `schema/` enforce it. */
export interface Scope {
  orgId?: string;
  manufacturerId?: string;
  publicStoreId?: string;
  publicQuoteId?: string;
  system?: boolean;
}

export const SYSTEM: Scope = { system: true };

export interface Database {
  transaction<T>(scope: Scope, work: (tx: Tx) => Promise<T>): Promise<T>;
}

function settingsOf(scope: Scope): string {
  return Object.entries({
    org_id: scope.orgId,
    manufacturer_id: scope.manufacturerId,
    public_store_id: scope.publicStoreId,
    public_quote_id: scope.publicQuoteId,
    system: scope.system ? 'on' : undefined,
  })
    .map(([name, value]) => `set_config('app.${name}', ${pg.escapeLiteral(value ?? '')}, true)`)
    .join(', ');
}

export function createDatabase(pool: pg.Pool): Database {
  const drizzles = new WeakMap<pg.PoolClient, Tx>();
  let dropPrivileges: string | undefined;

  async function privilegeDropFor(client: pg.PoolClient): Promise<string> {
    const { rowCount } = await client.query(
      'select from pg_roles where rolname = current_user and (rolsuper or rolbypassrls)',
    );
    return rowCount ? `set local role ${RESTRICTED_ROLE};` : '';
  }

  return {
    async transaction(scope, work) {
      const client = await pool.connect();
      const tx = drizzles.get(client) ?? drizzle(client, { casing: 'snake_case' });
      drizzles.set(client, tx);
      let broken = false;
      try {
        dropPrivileges ??= await privilegeDropFor(client);
        await client.query(`begin; ${dropPrivileges} select ${settingsOf(scope)}`);
        const result = await work(tx);
        await client.query('commit');
        return result;
      } catch (error) {
        await client.query('rollback').catch(() => (broken = true));
        throw error;
      } finally {
        client.release(broken);
      }
    },
  };
}

/** Narrows a system transaction once a link or slug has said whose rows it is about. */
export async function narrowScope(tx: Tx, scope: Scope): Promise<void> {
  await tx.execute(sql.raw(`select ${settingsOf(scope)}`));
}

/** Runs one narrow step past the caller's scope. That step must filter its own rows. */
export async function asSystem<T>(tx: Tx, step: () => Promise<T>): Promise<T> {
  const { rows } = await tx.execute<{ before: string }>(
    sql`select current_setting('app.system') as before, set_config('app.system', 'on', true)`,
  );
  const result = await step();
  await tx.execute(sql`select set_config('app.system', ${rows[0]?.before ?? ''}, true)`);
  return result;
}
