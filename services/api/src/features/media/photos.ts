import { refuse } from '@windoor/domain';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { one } from '../../db/queries';
import { media } from '../../db/schema';
import type { MemberContext } from '../context';

const FORMATS = ['jpeg', 'png', 'webp'];
const MAX_EDGE_PX = 2048;
const MAX_PIXELS = 110_000_000;

/** Re-encoding proves that it is a whole picture, and drops its location and other metadata. */
export async function reencodePhoto(upload: Buffer): Promise<Buffer> {
  try {
    const image = sharp(upload, { limitInputPixels: MAX_PIXELS });
    if (FORMATS.includes((await image.metadata()).format)) {
      return await image
        .rotate()
        .resize(MAX_EDGE_PX, MAX_EDGE_PX, { fit: 'inside', withoutEnlargement: true })
        .flatten({ background: 'white' })
        .jpeg()
        .toBuffer();
    }
  } catch {
    // Undecodable bytes get the same answer as a format that is not allowed.
  }
  return refuse('not_an_image', { path: 'file' });
}

export const storePhoto = async ({ tx, caller }: MemberContext, jpeg: Buffer) =>
  one(await tx.insert(media).values({ orgId: caller.orgId, jpeg }).returning({ key: media.key }));

export const readPhoto = async ({ tx }: MemberContext, key: string): Promise<Buffer> =>
  one(await tx.select().from(media).where(eq(media.key, key))).jpeg;
