import type { Sales, SalesPeriod } from '@windoor/contract';
import {
  countOf,
  type Period,
  type PeriodUnit,
  recentPeriods,
  totalTakings,
} from '@windoor/domain';
import { and, count, eq, sql } from 'drizzle-orm';
import { leads, orders, quotes, quoteVersions, users } from '../../db/schema';
import type { MemberContext } from '../context';
import { during, periodIndex, spanOf } from './periods';
import { countedOrders, TAKINGS } from './takings';

const PERIODS_SHOWN = 6;

const readTakings = ({ tx, caller }: MemberContext, periods: Period[]) =>
  tx
    .select({
      userId: orders.creditedUserId,
      index: periodIndex(orders.createdAt, periods, caller.timeZone),
      ...TAKINGS,
    })
    .from(orders)
    .where(countedOrders(caller, spanOf(periods)))
    .groupBy(({ userId, index }) => [userId, index]);

/** A quote counts once, when it is first sent, for its lead's assignee or else its sender. */
const countQuotes = ({ tx, caller }: MemberContext, periods: Period[]) =>
  tx
    .select({
      userId: sql<string>`coalesce(${leads.assigneeId}, ${quoteVersions.sentById})`,
      index: periodIndex(quoteVersions.sentAt, periods, caller.timeZone),
      quoteCount: count(),
    })
    .from(quotes)
    .innerJoin(leads, eq(leads.id, quotes.leadId))
    .innerJoin(quoteVersions, eq(quoteVersions.quoteId, quotes.id))
    .where(
      and(
        eq(quotes.storeId, caller.orgId),
        eq(quoteVersions.version, 1),
        during(quoteVersions.sentAt, spanOf(periods), caller.timeZone),
      ),
    )
    .groupBy(({ userId, index }) => [userId, index]);

export async function readSales(context: MemberContext, unit: PeriodUnit): Promise<Sales> {
  const { tx, caller, today } = context;
  const periods = recentPeriods(unit, PERIODS_SHOWN, today);
  const staff = await tx
    .select({ userId: users.id, name: users.displayName, active: users.active })
    .from(users)
    .where(
      caller.role === 'store_manager' ? eq(users.orgId, caller.orgId) : eq(users.id, caller.id),
    )
    .orderBy(users.createdAt);
  const takings = await readTakings(context, periods);
  const sent = await countQuotes(context, periods);

  const figuresOf = (userIds: string[]): SalesPeriod[] =>
    periods.map((period, index) => {
      const isTheirs = (row: { userId: string; index: number }) =>
        row.index === index && userIds.includes(row.userId);
      return {
        ...period,
        ...totalTakings(takings.filter(isTheirs)),
        quoteCount: countOf(sent.filter(isTheirs), (row) => row.quoteCount),
      };
    });

  const withFigures = new Set([...takings, ...sent].map((row) => row.userId));
  return {
    periods: figuresOf(staff.map((person) => person.userId)),
    people: staff
      .filter(({ userId, active }) => active || withFigures.has(userId))
      .map(({ userId, name }) => ({ userId, name, periods: figuresOf([userId]) })),
  };
}
