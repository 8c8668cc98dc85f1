import type { Activity, Period } from '@windoor/domain';
import { and, between, count, eq, inArray, lt, ne, or, type SQL, sql } from 'drizzle-orm';
import { asSystem } from '../../db/database';
import { followUpDues, leads, orders, organisations } from '../../db/schema';
import type { MemberContext } from '../context';
import { during } from './periods';
import { countedOrders, TAKINGS } from './takings';

export interface StoreActivity extends Activity {
  storeId: string;
  storeName: string;
}

const NO_ACTIVITY: Activity = {
  revenue: '0.00',
  orderCount: 0,
  leadsWon: 0,
  leadsInPlay: 0,
  followUpsMet: 0,
  followUpsDue: 0,
};

const countWhere = (condition: SQL) => sql<number>`(count(*) filter (where ${condition}))::int`;

const byStore = <Row extends { storeId: string }>(rows: Row[]) =>
  new Map(rows.map((row) => [row.storeId, row]));

function countLeads({ tx, caller }: MemberContext, storeIds: string[], period: Period) {
  const won = during(leads.wonAt, period, caller.timeZone);
  const created = during(leads.countedAt, period, caller.timeZone);
  return tx
    .select({ storeId: leads.storeId, leadsWon: countWhere(won), leadsInPlay: count() })
    .from(leads)
    .where(and(inArray(leads.storeId, storeIds), or(won, created)))
    .groupBy(leads.storeId);
}

function countFollowUps({ tx, today }: MemberContext, storeIds: string[], { from, to }: Period) {
  const { storeId, dueOn, outcome } = followUpDues;
  const met = eq(outcome, 'met');
  const passed = and(ne(outcome, 'withdrawn'), lt(dueOn, today));
  return tx
    .select({ storeId, followUpsMet: countWhere(met), followUpsDue: count() })
    .from(followUpDues)
    .where(and(inArray(storeId, storeIds), between(dueOn, from, to), or(met, passed)))
    .groupBy(storeId);
}

/** What each of the manufacturer's stores did in a period, idle stores included. */
export async function readActivity(
  context: MemberContext,
  period: Period,
): Promise<StoreActivity[]> {
  const { tx, caller } = context;
  const stores = await tx
    .select({ storeId: organisations.id, storeName: organisations.name })
    .from(organisations)
    .where(eq(organisations.manufacturerId, caller.orgId))
    .orderBy(organisations.createdAt, organisations.id);
  const takings = byStore(
    await tx
      .select({ storeId: orders.storeId, ...TAKINGS })
      .from(orders)
      .where(countedOrders(caller, period))
      .groupBy(orders.storeId),
  );
  // A manufacturer may not read leads, so only counts for its own stores leave this step.
  const storeIds = stores.map((store) => store.storeId);
  const { leadCounts, followUpCounts } = await asSystem(tx, async () => ({
    leadCounts: byStore(await countLeads(context, storeIds, period)),
    followUpCounts: byStore(await countFollowUps(context, storeIds, period)),
  }));
  return stores.map((store) => ({
    ...store,
    ...NO_ACTIVITY,
    ...takings.get(store.storeId),
    ...leadCounts.get(store.storeId),
    ...followUpCounts.get(store.storeId),
  }));
}
