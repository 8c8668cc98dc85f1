import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate as applyMigrations } from 'drizzle-orm/node-postgres/migrator';
import type pg from 'pg';

export const RESTRICTED_ROLE = 'windoor_app';

/** Row-level security skips a table's owner unless forced, and skips superusers always. */
const ENFORCE_ROW_SECURITY = `do $$
declare
  unforced regclass;
begin
  for unforced in select oid from pg_class where relrowsecurity and not relforcerowsecurity loop
    execute format('alter table %s force row level security', unforced);
  end loop;
  if (select rolsuper or rolbypassrls from pg_roles where rolname = current_user) then
    begin
      create role ${RESTRICTED_ROLE};
    exception when duplicate_object or unique_violation then null;
    end;
    if not pg_has_role('${RESTRICTED_ROLE}', 'member') then grant ${RESTRICTED_ROLE} to current_user; end if;
    grant select, insert, update, delete on all tables in schema public to ${RESTRICTED_ROLE};
  end if;
end $$`;

export async function migrate(pool: pg.Pool, migrationsFolder: string): Promise<void> {
  const client = await pool.connect();
  try {
    // Several processes may start at once.
    await client.query("select pg_advisory_lock(hashtext('windoor.migrate'))");
    await applyMigrations(drizzle(client), { migrationsFolder });
    await client.query(ENFORCE_ROW_SECURITY);
  } finally {
    await client.query('select pg_advisory_unlock_all()').finally(() => client.release());
  }
}
