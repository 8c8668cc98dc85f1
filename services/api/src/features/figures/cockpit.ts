import type { Cockpit, Headline } from '@windoor/contract';
import {
  type Activity,
  averageOrder,
  conversionOf,
  exact,
  type Period,
  periodBefore,
  refuse,
  spanEnding,
  totalTakings,
  trendPeriods,
} from '@windoor/domain';
import { orders } from '../../db/schema';
import type { MemberContext } from '../context';
import { readActivity } from './activity';
import { periodIndex } from './periods';
import { countedOrders, TAKINGS } from './takings';

function headlineOf(activities: Activity[]): Headline {
  const takings = totalTakings(activities);
  return {
    ...takings,
    conversionRate: conversionOf(activities),
    avgOrderValue: averageOrder(takings),
  };
}

async function readTrend({ tx, caller }: MemberContext, period: Period) {
  const points = trendPeriods(period);
  const rows = await tx
    .select({ index: periodIndex(orders.createdAt, points, caller.timeZone), ...TAKINGS })
    .from(orders)
    .where(countedOrders(caller, period))
    .groupBy(({ index }) => index);
  return points.map((point, index) => ({
    ...point,
    ...totalTakings(rows.filter((row) => row.index === index)),
  }));
}

export async function readCockpit(
  context: MemberContext,
  asked: Partial<Period>,
): Promise<Cockpit> {
  const to = asked.to ?? context.today;
  const period = { from: asked.from ?? spanEnding('month', to).from, to };
  if (period.from > period.to) refuse('invalid_value', { path: 'from' });

  const stores = await readActivity(context, period);
  return {
    ...period,
    ...headlineOf(stores),
    previous: headlineOf(await readActivity(context, periodBefore(period))),
    trend: await readTrend(context, period),
    stores: stores
      .map((store) => ({
        storeId: store.storeId,
        storeName: store.storeName,
        ...headlineOf([store]),
      }))
      .sort((a, b) => exact(b.revenue).cmp(a.revenue)),
  };
}
