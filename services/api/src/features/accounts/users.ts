import { normaliseIdentifier } from '@windoor/contract';
import { refuse, type Role } from '@windoor/domain';
import { and, eq, or } from 'drizzle-orm';
import { type Database, SYSTEM, type Tx } from '../../db/database';
import { one } from '../../db/queries';
import { credentials, users } from '../../db/schema';
import { passwordMatches } from './passwords';

interface NewUser {
  displayName: string;
  /** A normalised phone or e-mail address. */
  identifier: string;
  passwordHash: string;
  orgId?: string;
  role?: Role;
}

export async function createUser(
  tx: Tx,
  { identifier, passwordHash, ...user }: NewUser,
  path = 'identifier',
): Promise<string> {
  const { authUid } = one(await tx.insert(credentials).values({ passwordHash }).returning());
  const contact = identifier.includes('@') ? { email: identifier } : { phone: identifier };
  const [created] = await tx
    .insert(users)
    .values({ ...user, ...contact, authUid })
    .onConflictDoNothing()
    .returning();
  return created?.id ?? refuse('identifier_taken', { path });
}

/** The id of the active user with this password. The hash is compared outside any transaction. */
export async function verifyLogin(
  database: Database,
  typed: string,
  password: string,
): Promise<string> {
  const identifier = normaliseIdentifier(typed) ?? '';
  const [user] = await database.transaction(SYSTEM, (tx) =>
    tx
      .select({ id: users.id, passwordHash: credentials.passwordHash })
      .from(users)
      .innerJoin(credentials, eq(credentials.authUid, users.authUid))
      .where(and(or(eq(users.email, identifier), eq(users.phone, identifier)), users.active)),
  );
  const matches = await passwordMatches(password, user?.passwordHash);
  return user && matches ? user.id : refuse('wrong_credentials');
}
