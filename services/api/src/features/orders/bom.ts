import { type Material, materialsFor, refuse, totalMaterials } from '@windoor/domain';
import { eq } from 'drizzle-orm';
import type { Tx } from '../../db/database';
import { one } from '../../db/queries';
import { orderBoms, orders } from '../../db/schema';
import { readBomItems } from '../catalogue/series';
import type { OrderRow } from './records';

export async function freezeBom(tx: Tx, { id, manufacturerId, lines }: OrderRow): Promise<void> {
  const items = await readBomItems(
    tx,
    lines.map(({ design }) => design.seriesId),
  );
  await tx.insert(orderBoms).values({
    orderId: id,
    manufacturerId,
    lines: lines.map((line) => ({
      lineId: line.id,
      materials: materialsFor(
        line,
        items.filter((item) => item.seriesId === line.design.seriesId),
      ),
    })),
  });
}

export async function readBom(tx: Tx, orderId: string): Promise<Material[]> {
  const { lines } = one(
    await tx
      .select({ lines: orderBoms.lines })
      .from(orders)
      .leftJoin(orderBoms, eq(orderBoms.orderId, orders.id))
      .where(eq(orders.id, orderId)),
  );
  return lines ? totalMaterials(lines.flatMap((line) => line.materials)) : refuse('bom_not_ready');
}
