import type { Quote } from '@windoor/contract';
import { enforce, LIMITS, whyNotActOnQuote, whyNotInStatus } from '@windoor/domain';
import { addPhoto, saveQuote, useWorkingCopy } from '@/data';
import type { PickedPhoto } from '@/platform/photos';
import { useMember } from '@/stores/session';
import { type Draft, draftOf, hasLine, isSameDraft } from './draft';

export interface LinePhoto {
  lineId: string;
  photo: PickedPhoto;
}

interface WorkingCopy {
  draft: Draft;
  baseRevision: number;
  /** Photos of lines that the server will only know after Save. */
  photos: LinePhoto[];
}

/**
 * Edits to a draft are queued at once. Saving a quote that the customer already has would end
 * their link, so those edits wait in a working copy on the device.
 */
export function useQuoteDraft(id: string, quote: Quote | undefined) {
  const { actor } = useMember();
  const [stored, setCopy] = useWorkingCopy<WorkingCopy>(`quote:${id}`);
  const isClosed = quote !== undefined && whyNotInStatus('edit', quote.status) !== null;
  const copy = isClosed ? undefined : stored;

  async function attach(photos: LinePhoto[]) {
    for (const { lineId, photo } of photos) await addPhoto(id, lineId, photo);
  }

  async function change(draft: Draft, photos: LinePhoto[] = []) {
    enforce(quote ? whyNotActOnQuote(actor, quote, 'edit') : null);
    if (draft.lines.length + draft.charges.length > LIMITS.linesPerQuote) {
      enforce({ code: 'too_many_items', params: { max: LIMITS.linesPerQuote } });
    }
    if (!quote || (quote.status === 'draft' && !copy)) {
      await saveQuote(id, draft);
      return attach(photos);
    }
    const waiting = [...(copy?.photos ?? []), ...photos].filter(
      ({ lineId }) => hasLine(draft, lineId) && !hasLine(quote, lineId),
    );
    const baseRevision = copy?.baseRevision ?? quote.revision;
    setCopy(
      isSameDraft(draft, draftOf(quote)) ? undefined : { draft, baseRevision, photos: waiting },
    );
    return attach(photos.filter(({ lineId }) => hasLine(quote, lineId)));
  }

  async function save() {
    if (!copy) return;
    await saveQuote(id, { ...copy.draft, baseRevision: copy.baseRevision });
    await attach(copy.photos);
    setCopy(undefined);
  }

  return {
    /** The working copy, while there is one. */
    unsaved: copy?.draft,
    /** The quote was accepted or voided while a working copy waited. */
    isOvertaken: isClosed && stored !== undefined,
    change,
    save,
    discard: () => setCopy(undefined),
  };
}
