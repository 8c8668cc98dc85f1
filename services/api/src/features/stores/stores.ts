import type { Organisation, Store, storeInput } from '@windoor/contract';
import { and, desc, eq, inArray } from 'drizzle-orm';
import type { z } from 'zod';
import { asSystem } from '../../db/database';
import { organisations, users } from '../../db/schema';
import { createOrganisation } from '../accounts/organisations';
import { type MemberContext, rooms } from '../context';

const toOrganisation = (row: typeof organisations.$inferSelect): Organisation => ({
  ...row,
  createdAt: row.createdAt.toISOString(),
});

export async function listStores({ tx, caller }: MemberContext): Promise<Store[]> {
  const stores = await tx
    .select()
    .from(organisations)
    .where(eq(organisations.manufacturerId, caller.orgId))
    .orderBy(desc(organisations.createdAt), organisations.id);
  const storeIds = stores.map((store) => store.id);
  const managed = await asSystem(tx, () =>
    tx
      .selectDistinct({ storeId: users.orgId })
      .from(users)
      .where(and(inArray(users.orgId, storeIds), eq(users.role, 'store_manager'))),
  );
  const managedIds = new Set(managed.map((row) => row.storeId));
  return stores.map((store) => ({
    ...toOrganisation(store),
    hasManager: managedIds.has(store.id),
  }));
}

export async function saveStore(
  { tx, caller, outbox, now }: MemberContext,
  id: string,
  details: z.output<typeof storeInput>,
): Promise<Organisation> {
  const [changed] = await tx
    .update(organisations)
    .set(details)
    .where(and(eq(organisations.id, id), eq(organisations.manufacturerId, caller.orgId)))
    .returning();
  const store =
    changed ??
    (await createOrganisation(tx, {
      ...details,
      id,
      type: 'store',
      manufacturerId: caller.orgId,
      createdAt: now,
    }));
  outbox.changed([rooms.organisation(caller.orgId), rooms.organisation(id)], {
    resource: 'session',
  });
  return toOrganisation(store);
}
