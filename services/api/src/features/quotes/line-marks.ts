import type { Quote } from '@windoor/contract';
import { enforce, LIMITS, refuse, whyNotChange } from '@windoor/domain';
import { and, eq } from 'drizzle-orm';
import { one } from '../../db/queries';
import { linePhotos, media } from '../../db/schema';
import type { MemberContext } from '../context';
import { getQuote } from './read';
import { announceQuote, lockQuote, type QuoteRow, updateQuote } from './records';

interface LineAddress {
  id: string;
  lineId: string;
}

/** Photos and the final-measurement mark change in any state, and bump neither version nor revision. */
async function mark(
  context: MemberContext,
  id: string,
  change: (quote: QuoteRow) => Promise<unknown>,
): Promise<Quote> {
  const { quote } = await lockQuote(context, id);
  enforce(whyNotChange(context.caller, quote));
  await change(quote);
  announceQuote(context, quote);
  return getQuote(context, id);
}

const photosOf = ({ id, lineId }: LineAddress) =>
  and(eq(linePhotos.quoteId, id), eq(linePhotos.lineId, lineId));

export const attachPhoto = (context: MemberContext, photo: LineAddress & { key: string }) =>
  mark(context, photo.id, async ({ id, storeId }) => {
    const { tx } = context;
    one(await tx.select({ key: media.key }).from(media).where(eq(media.key, photo.key)));
    await tx
      .insert(linePhotos)
      .values({ storeId, quoteId: id, lineId: photo.lineId, mediaKey: photo.key })
      .onConflictDoNothing();
    const max = LIMITS.photosPerDesign;
    if ((await tx.$count(linePhotos, photosOf(photo))) > max)
      refuse('too_many_items', { params: { max } });
  });

export const detachPhoto = (context: MemberContext, photo: LineAddress & { key: string }) =>
  mark(context, photo.id, () =>
    context.tx.delete(linePhotos).where(and(photosOf(photo), eq(linePhotos.mediaKey, photo.key))),
  );

export const confirmMeasurement = (
  context: MemberContext,
  { id, lineId }: LineAddress,
  confirmed: boolean,
) =>
  mark(context, id, (quote) => {
    const others = quote.confirmedLineIds.filter((other) => other !== lineId);
    return updateQuote(context, quote, {
      confirmedLineIds: confirmed ? [...others, lineId] : others,
    });
  });
