import { sql } from 'drizzle-orm';
import { numeric, pgPolicy, text, timestamp } from 'drizzle-orm/pg-core';

/** Milliseconds, so that a cursor made from a JavaScript date matches its row exactly. */
export const instant = () => timestamp({ withTimezone: true, precision: 3 });
export const now = () => instant().notNull().defaultNow();
export const money = () => numeric({ precision: 20, scale: 2 });
export const freeText = () => text().notNull().default('');

const setting = (name: string) => `(select nullif(current_setting('app.${name}', true), '')::uuid)`;

/** The transaction's scope, as `database.ts` sets it. */
export const ORG = setting('org_id');
export const MANUFACTURER = setting('manufacturer_id');
export const PUBLIC_STORE = setting('public_store_id');
export const PUBLIC_QUOTE = setting('public_quote_id');
const SYSTEM = `(select current_setting('app.system', true) = 'on')`;

export const writableWhen = (condition: string) =>
  pgPolicy('writable', { using: sql.raw(`${SYSTEM} or ${condition}`) });
export const readableWhen = (condition: string) =>
  pgPolicy('readable', { for: 'select', using: sql.raw(condition) });
export const storeOnly = () => writableWhen(`store_id = ${ORG}`);
export const systemOnly = () => writableWhen('false');
