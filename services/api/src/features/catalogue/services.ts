import type { PriceList, Service } from '@windoor/domain';
import { desc, eq } from 'drizzle-orm';
import { one } from '../../db/queries';
import { services } from '../../db/schema';
import { type MemberContext, rooms } from '../context';
import { listSeries } from './series';

export const listServices = ({ tx, caller }: MemberContext): Promise<Service[]> =>
  tx
    .select()
    .from(services)
    .where(eq(services.storeId, caller.orgId))
    .orderBy(desc(services.createdAt));

export async function saveService(
  { tx, caller, outbox }: MemberContext,
  id: string,
  fields: Omit<Service, 'id'>,
): Promise<Service> {
  outbox.changed([rooms.organisation(caller.orgId)], { resource: 'catalogue', id });
  return one(
    await tx
      .insert(services)
      .values({ ...fields, id, storeId: caller.orgId })
      .onConflictDoUpdate({ target: services.id, set: fields })
      .returning(),
  );
}

export const readPriceList = async (context: MemberContext): Promise<PriceList> => ({
  series: await listSeries(context),
  services: await listServices(context),
});
