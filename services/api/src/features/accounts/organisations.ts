import { customAlphabet } from 'nanoid';
import { pinyin } from 'pinyin-pro';
import type { Tx } from '../../db/database';
import { one } from '../../db/queries';
import { organisations } from '../../db/schema';

const slugSuffix = customAlphabet('23456789abcdefghjkmnpqrstuvwxyz', 5);

function slugOf(name: string): string {
  const words =
    pinyin(name, { toneType: 'none', nonZh: 'consecutive', v: true })
      .toLowerCase()
      .match(/[a-z\d]+/g) ?? [];
  return [...words.slice(0, 4).map((word) => word.slice(0, 15)), slugSuffix()].join('-');
}

export const createOrganisation = async (
  tx: Tx,
  organisation: Omit<typeof organisations.$inferInsert, 'slug'>,
) =>
  one(
    await tx
      .insert(organisations)
      .values({ ...organisation, slug: slugOf(organisation.name) })
      .returning(),
  );
