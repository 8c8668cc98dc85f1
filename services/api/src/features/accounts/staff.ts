import type { User } from '@windoor/contract';
import { refuse } from '@windoor/domain';
import { desc, eq } from 'drizzle-orm';
import { asSystem } from '../../db/database';
import { one } from '../../db/queries';
import { sessions, users } from '../../db/schema';
import { type MemberContext, rooms } from '../context';

export const listStaff = ({ tx, caller }: MemberContext) =>
  tx
    .select()
    .from(users)
    .where(eq(users.orgId, caller.orgId))
    .orderBy(desc(users.createdAt), users.id);

export async function setStaffActive(
  context: MemberContext,
  id: string,
  active: boolean,
): Promise<User> {
  const { tx, caller, outbox } = context;
  // Locked, so that two managers cannot disable each other at the same moment.
  const staff = await listStaff(context).for('no key update');
  const user = one(await tx.update(users).set({ active }).where(eq(users.id, id)).returning());
  if (!active) {
    if (!staff.some((other) => other.id !== id && other.active && other.role === caller.role))
      refuse('last_manager');
    await asSystem(tx, () => tx.delete(sessions).where(eq(sessions.userId, id)));
    outbox.disconnect(rooms.user(id));
  }
  outbox.changed([rooms.organisation(caller.orgId)], { resource: 'staff' });
  return user;
}
