import type { Account, Organisation, Session } from '@windoor/contract';
import { addDays } from 'date-fns/addDays';
import { and, eq, gt, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { type Database, SYSTEM, type Tx } from '../../db/database';
import { one } from '../../db/queries';
import { organisations, sessions, users } from '../../db/schema';
import { type Context, type Member, rooms } from '../context';
import { newToken, sha256 } from '../secrets';

export const SESSION_DAYS = 90;

const manufacturers = alias(organisations, 'manufacturers');
const isTheirManufacturer = eq(
  manufacturers.id,
  sql`coalesce(${organisations.manufacturerId}, ${organisations.id})`,
);

export interface Identity {
  userId: string;
  tokenHash: string;
  /** Null until the user joins an organisation. */
  member: Member | null;
}

/** Read on every request, so that signing out and disabling take effect at once. */
export async function identify(database: Database, token: string): Promise<Identity | null> {
  const tokenHash = sha256(token);
  const [row] = await database.transaction(SYSTEM, (tx) =>
    tx
      .select({
        id: users.id,
        role: users.role,
        displayName: users.displayName,
        orgId: users.orgId,
        manufacturerId: manufacturers.id,
        timeZone: manufacturers.timeZone,
      })
      .from(sessions)
      .innerJoin(users, eq(users.id, sessions.userId))
      .leftJoin(organisations, eq(organisations.id, users.orgId))
      .leftJoin(manufacturers, isTheirManufacturer)
      .where(
        and(eq(sessions.tokenHash, tokenHash), gt(sessions.expiresAt, new Date()), users.active),
      ),
  );
  if (!row) return null;
  const { role, orgId, manufacturerId, timeZone } = row;
  const member =
    role && orgId && manufacturerId && timeZone
      ? { ...row, role, orgId, manufacturerId, timeZone }
      : null;
  return { userId: row.id, tokenHash, member };
}

export const toOrganisation = (row: typeof organisations.$inferSelect): Organisation => ({
  ...row,
  createdAt: row.createdAt.toISOString(),
});

export async function readAccount(tx: Tx, userId: string): Promise<Account> {
  const { user, organisation, manufacturer } = one(
    await tx
      .select({ user: users, organisation: organisations, manufacturer: manufacturers })
      .from(users)
      .leftJoin(organisations, eq(organisations.id, users.orgId))
      .leftJoin(manufacturers, isTheirManufacturer)
      .where(eq(users.id, userId)),
  );
  return {
    user,
    organisation: organisation && toOrganisation(organisation),
    manufacturer: manufacturer && toOrganisation(manufacturer),
  };
}

export async function openSession({ tx, now }: Context, userId: string): Promise<Session> {
  const token = newToken();
  await tx
    .insert(sessions)
    .values({ tokenHash: sha256(token), userId, expiresAt: addDays(now, SESSION_DAYS) });
  return { token, ...(await readAccount(tx, userId)) };
}

export async function closeSession({ tx, outbox }: Context, tokenHash: string): Promise<null> {
  await tx.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
  outbox.disconnect(rooms.session(tokenHash));
  return null;
}
