import type { QuoteLine } from '@windoor/domain';
import { useState } from 'react';
import { newId, removePhoto, useQuote } from '@/data';
import type { PickedPhoto } from '@/platform/photos';
import { draftOf, emptyDraft, withLine } from './draft';
import { useQuoteDraft } from './use-quote-draft';

interface Target {
  leadId?: string;
  quoteId?: string;
  lineId?: string;
}

/** Where a drawing goes: into a quote, or a new one for the lead. Undefined until that is loaded. */
export function useDrawnLine({ leadId, quoteId, lineId }: Target) {
  const [freshId] = useState(() => newId());
  const id = quoteId ?? freshId;
  const { data: quote } = useQuote(quoteId);
  const { unsaved, change } = useQuoteDraft(id, quote);
  const fresh = leadId && !quoteId ? emptyDraft(leadId) : undefined;
  const draft = unsaved ?? (quote ? draftOf(quote) : fresh);
  if (!draft) return undefined;

  const save = async (line: QuoteLine, newPhotos: PickedPhoto[], removedKeys: string[]) => {
    const photos = newPhotos.map((photo) => ({ lineId: line.id, photo }));
    for (const key of removedKeys) await removePhoto(id, line.id, key);
    await change(withLine(draft, line), photos);
    return id;
  };

  return {
    lines: draft.lines,
    photoKeys: quote?.lines.find((line) => line.id === lineId)?.design.photoKeys ?? [],
    save,
  };
}
