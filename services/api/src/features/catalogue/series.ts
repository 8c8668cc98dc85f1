import type { seriesInput, SeriesRecord } from '@windoor/contract';
import { refuse, type SeriesOption } from '@windoor/domain';
import { and, desc, eq, inArray } from 'drizzle-orm';
import type { z } from 'zod';
import type { Tx } from '../../db/database';
import { bomItems, series } from '../../db/schema';
import { one } from '../../db/queries';
import { type MemberContext, rooms } from '../context';

export type SeriesInput = z.output<typeof seriesInput>;

export const readBomItems = (tx: Tx, seriesIds: string[]) =>
  tx
    .select()
    .from(bomItems)
    .where(inArray(bomItems.seriesId, seriesIds))
    .orderBy(bomItems.position);

export async function listSeries(
  { tx, caller }: MemberContext,
  id?: string,
): Promise<SeriesRecord[]> {
  const rows = await tx
    .select()
    .from(series)
    .where(
      and(eq(series.manufacturerId, caller.manufacturerId), id ? eq(series.id, id) : undefined),
    )
    .orderBy(desc(series.createdAt), series.unitPricePerM2, series.id);
  if (caller.role !== 'mfr_admin') return rows;
  const items = await readBomItems(
    tx,
    rows.map((row) => row.id),
  );
  return rows.map((row) => ({
    ...row,
    bomItems: items.filter((item) => item.seriesId === row.id),
  }));
}

export const getSeries = async (context: MemberContext, id: string) =>
  one(await listSeries(context, id));

const withRetired = (options: SeriesOption[], before: SeriesOption[]) => [
  ...options,
  ...before
    .filter((old) => !options.some(({ id }) => id === old.id))
    .map((old) => ({ ...old, active: false })),
];

export async function writeSeries(
  tx: Tx,
  manufacturerId: string,
  id: string,
  input: SeriesInput,
): Promise<void> {
  const { bomItems: items, baseRevision, ...fields } = input;
  const [saved] = await tx.select().from(series).where(eq(series.id, id)).for('no key update');
  if (saved) {
    if (baseRevision !== undefined && baseRevision !== saved.revision) refuse('stale_revision');
    const options = withRetired(fields.options ?? saved.options, saved.options);
    await tx
      .update(series)
      .set({ ...fields, options, revision: saved.revision + 1 })
      .where(eq(series.id, id));
  } else {
    await tx.insert(series).values({ ...fields, id, manufacturerId });
  }
  if (!items) return;
  await tx.delete(bomItems).where(eq(bomItems.seriesId, id));
  if (items.length > 0)
    await tx
      .insert(bomItems)
      .values(items.map((item, position) => ({ ...item, position, manufacturerId, seriesId: id })));
}

export async function saveSeries(
  context: MemberContext,
  id: string,
  input: SeriesInput,
): Promise<SeriesRecord> {
  const { tx, caller, outbox } = context;
  await writeSeries(tx, caller.orgId, id, input);
  outbox.changed([rooms.network(caller.orgId)], { resource: 'catalogue', id });
  return getSeries(context, id);
}
