import type { Account, IssuedInvite } from '@windoor/contract';
import { INVITE_VALID_DAYS, refuse, type Role } from '@windoor/domain';
import { addDays } from 'date-fns/addDays';
import { and, eq, gt, isNull } from 'drizzle-orm';
import { customAlphabet } from 'nanoid';
import { asSystem, type Tx } from '../../db/database';
import { one } from '../../db/queries';
import { invites, organisations, users } from '../../db/schema';
import { type Context, type MemberContext, rooms } from '../context';
import { sha256 } from '../secrets';
import { readAccount } from './sessions';

/** No 0, O, 1, I or L, which are confused when a code is read out. */
const codeGroup = customAlphabet('23456789ABCDEFGHJKMNPQRSTUVWXYZ', 4);
const hashOfCode = (typed: string) =>
  sha256(
    typed
      .normalize('NFKC')
      .toUpperCase()
      .replace(/[^A-Z\d]/g, ''),
  );

export async function issueInvite(
  { tx, now }: Context,
  invite: { orgId: string; issuerOrgId: string; role: Role },
): Promise<IssuedInvite> {
  const code = [codeGroup(), codeGroup(), codeGroup()].join('-');
  const expiresAt = addDays(now, INVITE_VALID_DAYS);
  const { id } = one(
    await tx
      .insert(invites)
      .values({ ...invite, codeHash: hashOfCode(code), expiresAt })
      .returning(),
  );
  return { id, code, role: invite.role, expiresAt: expiresAt.toISOString() };
}

async function hasManager(tx: Tx, storeId: string): Promise<boolean> {
  await tx
    .select({ id: organisations.id })
    .from(organisations)
    .where(eq(organisations.id, storeId))
    .for('no key update');
  const managers = await asSystem(tx, () =>
    tx.$count(users, and(eq(users.orgId, storeId), eq(users.role, 'store_manager'))),
  );
  return managers > 0;
}

export async function createInvite(
  context: MemberContext,
  { role, storeId }: { role: Role; storeId?: string },
): Promise<IssuedInvite> {
  const { tx, caller } = context;
  const orgId = storeId ?? caller.orgId;
  if (orgId === caller.orgId) {
    if ((role === 'mfr_admin') !== (caller.role === 'mfr_admin')) refuse('wrong_role');
  } else {
    one(
      await tx
        .select()
        .from(organisations)
        .where(and(eq(organisations.id, orgId), eq(organisations.manufacturerId, caller.orgId))),
    );
    if (role !== 'store_manager') refuse('wrong_role');
    if (await hasManager(tx, orgId)) refuse('store_has_manager');
  }
  return issueInvite(context, { orgId, issuerOrgId: caller.orgId, role });
}

export async function join(
  { tx, now, outbox }: Context,
  userId: string,
  code: string,
): Promise<Account> {
  const user = one(await tx.select().from(users).where(eq(users.id, userId)).for('no key update'));
  if (user.orgId) refuse('already_joined');
  const [invite] = await tx
    .update(invites)
    .set({ usedById: userId })
    .where(
      and(
        eq(invites.codeHash, hashOfCode(code)),
        isNull(invites.usedById),
        gt(invites.expiresAt, now),
      ),
    )
    .returning();
  // A manufacturer's spare invite must not be a way into a store that has its manager.
  if (!invite || (invite.issuerOrgId !== invite.orgId && (await hasManager(tx, invite.orgId))))
    refuse('invalid_invite', { path: 'code' });
  await tx
    .update(users)
    .set({ orgId: invite.orgId, role: invite.role })
    .where(eq(users.id, userId));
  outbox.changed([rooms.organisation(invite.orgId)], { resource: 'staff' });
  return readAccount(tx, userId);
}
