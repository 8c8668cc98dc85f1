import type { HealthScore } from '@windoor/contract';
import {
  averageOrder,
  daysOfMonth,
  healthFactorsOf,
  healthScoreOf,
  type Month,
  monthOf,
  totalTakings,
} from '@windoor/domain';
import { and, eq, getTableColumns } from 'drizzle-orm';
import { healthScores, organisations } from '../../db/schema';
import type { MemberContext } from '../context';
import { readActivity } from './activity';

async function scoreMonth(context: MemberContext, period: Month): Promise<HealthScore[]> {
  const stores = await readActivity(context, daysOfMonth(period));
  const allStores = totalTakings(stores);
  return stores.map((store) => {
    const factors = healthFactorsOf(store, allStores);
    const score = healthScoreOf(factors);
    return { ...store, ...factors, period, score, avgOrderValue: averageOrder(store) };
  });
}

async function readClosedMonth(context: MemberContext, period: Month): Promise<HealthScore[]> {
  const { tx, caller } = context;
  const readStored = () =>
    tx
      .select({ ...getTableColumns(healthScores), storeName: organisations.name })
      .from(healthScores)
      .innerJoin(organisations, eq(organisations.id, healthScores.storeId))
      .where(and(eq(healthScores.manufacturerId, caller.orgId), eq(healthScores.period, period)))
      .orderBy(organisations.createdAt, organisations.id);

  const stored = await readStored();
  if (stored.length > 0) return stored;
  const scores = await scoreMonth(context, period);
  if (scores.length === 0) return [];
  await tx
    .insert(healthScores)
    .values(scores.map((score) => ({ ...score, manufacturerId: caller.orgId })))
    .onConflictDoNothing();
  return readStored();
}

export async function listHealthScores(
  context: MemberContext,
  period = monthOf(context.today),
): Promise<HealthScore[]> {
  const read = period < monthOf(context.today) ? readClosedMonth : scoreMonth;
  return (await read(context, period)).sort((a, b) => b.score - a.score);
}
