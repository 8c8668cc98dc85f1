import type { Quote } from '@windoor/contract';
import { type PricedLine, priceQuote, type QuoteAction, whyNotActOnQuote } from '@windoor/domain';
import { router } from 'expo-router';
import { newId, useExplain, usePriceList } from '@/data';
import { useT } from '@/i18n';
import { useMember } from '@/stores/session';
import { confirm, toast } from '@/ui';
import { type Draft, draftOf, withCopyOf, withoutLine } from './draft';
import { useQuoteDraft } from './use-quote-draft';

/** What the editor shows, unsaved changes included, and the edits that it offers. */
export function useQuoteEditor(quote: Quote) {
  const t = useT();
  const explain = useExplain();
  const { actor } = useMember();
  const priceList = usePriceList();
  const { unsaved, isOvertaken, change, save, discard } = useQuoteDraft(quote.id, quote);
  const draft = unsaved ?? draftOf(quote);
  const priced = unsaved && priceList ? priceQuote(unsaved, priceList) : quote;
  const report = (error: unknown) => toast.error(explain(error));

  async function deleteLine({ id, mark }: PricedLine) {
    const isSure = await confirm({
      title: t('quotes.line.delete', { mark }),
      message: t('quotes.line.deleteWarning'),
      confirmLabel: t('common.delete'),
      danger: true,
    });
    if (isSure) await change(withoutLine(draft, id));
  }

  async function saveVersion() {
    const isSure = await confirm({
      title: t('quotes.changes.saveTitle'),
      message: t('quotes.changes.saveWarning'),
      confirmLabel: t('quotes.changes.saveConfirm'),
    });
    if (isSure) await save();
  }

  async function discardChanges() {
    const isSure = await confirm({
      title: t('quotes.changes.discard'),
      message: t('quotes.changes.discardWarning'),
      confirmLabel: t('quotes.changes.discardConfirm'),
      danger: true,
    });
    if (isSure) discard();
  }

  return {
    quote,
    draft,
    priced,
    isUnsaved: unsaved !== undefined,
    isOvertaken,
    may: (action: QuoteAction) => whyNotActOnQuote(actor, quote, action) === null,
    drawLine: (lineId?: string) =>
      router.push({
        pathname: '/draw',
        params: { leadId: quote.leadId, quoteId: quote.id, ...(lineId && { lineId }) },
      }),
    duplicateLine: (lineId: string) => void change(withCopyOf(draft, lineId, newId)).catch(report),
    deleteLine: (line: PricedLine) => void deleteLine(line).catch(report),
    changeTerms: (terms: Pick<Draft, 'discountPct' | 'validUntil' | 'note'>) =>
      change({ ...draft, ...terms }),
    save: () => void saveVersion().catch(report),
    discard: () => void discardChanges(),
  };
}

export type QuoteEditor = ReturnType<typeof useQuoteEditor>;
