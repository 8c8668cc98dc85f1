import { type Page, id as idSchema } from '@windoor/contract';
import { refuse } from '@windoor/domain';
import { desc, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Tx } from './database';
import { counters } from './schema';

/** The first row. Another organisation's rows are invisible, so they too answer "not found". */
export const one = <Row>(rows: Row[]): Row => rows[0] ?? refuse('not_found');

/** A LIKE pattern in which the user's `%` and `_` stay text. */
export const containing = (text: string): string => `%${text.replace(/[\\%_]/g, '\\$&')}%`;

/** Keyset paging, newest first. */
export function paging(
  table: { createdAt: PgColumn; id: PgColumn },
  { cursor, limit }: { cursor?: string; limit: number },
) {
  return {
    after: cursor ? afterCursor(table, cursor) : undefined,
    order: [desc(table.createdAt), desc(table.id)],
    limit: limit + 1,
    toPage<Row extends { createdAt: string; id: string }>(rows: Row[]): Page<Row> {
      const last = rows.length > limit ? rows[limit - 1] : undefined;
      return {
        data: rows.slice(0, limit),
        meta: { nextCursor: last ? `${Date.parse(last.createdAt)}_${last.id}` : null },
      };
    },
  };
}

function afterCursor(table: { createdAt: PgColumn; id: PgColumn }, cursor: string): SQL {
  const [, time, id] = /^(\d{1,13})_(.+)$/.exec(cursor) ?? [];
  if (!idSchema.safeParse(id).success) refuse('invalid_value', { path: 'cursor' });
  return sql`(${table.createdAt}, ${table.id}) < (${new Date(Number(time)).toISOString()}, ${id})`;
}

/** The store's next number, such as Q27-0012. The row lock keeps concurrent callers apart. */
export async function nextNumber(
  tx: Tx,
  orgId: string,
  letter: 'Q' | 'D',
  today: string,
): Promise<string> {
  const prefix = `${letter}${today.slice(2, 4)}`;
  const { value } = one(
    await tx
      .insert(counters)
      .values({ orgId, prefix, value: 1 })
      .onConflictDoUpdate({
        target: [counters.orgId, counters.prefix],
        set: { value: sql`${counters.value} + 1` },
      })
      .returning(),
  );
  return `${prefix}-${String(value).padStart(4, '0')}`;
}
