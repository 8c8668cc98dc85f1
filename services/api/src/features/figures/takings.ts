import type { Period } from '@windoor/domain';
import { and, count, eq, ne, sql } from 'drizzle-orm';
import { orders } from '../../db/schema';
import type { Member } from '../context';
import { during } from './periods';

export const TAKINGS = { revenue: sql<string>`sum(${orders.total})`, orderCount: count() };

/** The caller's orders that count as revenue in a period. */
export const countedOrders = (caller: Member, period: Period) =>
  and(
    eq(caller.role === 'mfr_admin' ? orders.manufacturerId : orders.storeId, caller.orgId),
    ne(orders.status, 'cancelled'),
    during(orders.createdAt, period, caller.timeZone),
  );
