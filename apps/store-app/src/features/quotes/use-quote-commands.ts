import type { Quote } from '@windoor/contract';
import { renderQuoteSheet } from '@windoor/documents/quote-sheet';
import { formatMoney } from '@windoor/domain';
import { router } from 'expo-router';
import { useCommand, useExplain } from '@/data';
import { useT } from '@/i18n';
import { sharePdf } from '@/platform/print';
import { copyText, shareLink } from '@/platform/share';
import { useMember } from '@/stores/session';
import { confirm, toast } from '@/ui';

/** The steps of a quote's life. Each sends the quote's queued edits first, so none overtakes them. */
export function useQuoteCommands(quote: Quote) {
  const t = useT();
  const explain = useExplain();
  const run = useCommand();
  const { organisation: store, manufacturer: brand } = useMember();
  const params = { id: quote.id };
  const queued = { flush: quote.id };
  const total = formatMoney(quote.total);

  const pressed = (action: () => Promise<unknown>) => () =>
    void action().catch((error: unknown) => toast.error(explain(error)));

  async function share() {
    const body = { expectedTotal: quote.total };
    const sent = await run((api) => api.shareQuote({ params, body }), queued);
    if (!sent?.shareUrl) return;
    const message = t('quotes.shareMessage', { store: store.name, total });
    const outcome = await shareLink(sent.shareUrl, message);
    if (outcome === 'copied') toast.success(t('quotes.linkCopied'));
  }

  async function copyLink() {
    if (!quote.shareUrl) return;
    await copyText(quote.shareUrl);
    toast.success(t('quotes.linkCopied'));
  }

  function printSheet() {
    const fileName = `${t('quoteSheet.title')} ${quote.number}`.trim();
    return sharePdf(renderQuoteSheet({ quote, brand, store }, t), fileName);
  }

  async function accept() {
    const isSure = await confirm({
      title: t('quotes.accept'),
      message: t('quotes.acceptWarning', { name: quote.customerName, total }),
      confirmLabel: t('quotes.acceptConfirm'),
    });
    const body = { version: quote.version };
    if (isSure) await run((api) => api.acceptQuote({ params, body }), queued);
  }

  async function withdraw() {
    const isSure = await confirm({
      title: t('quotes.void'),
      message: t('quotes.voidWarning'),
      confirmLabel: t('quotes.voidConfirm'),
      danger: true,
    });
    if (isSure) await run((api) => api.voidQuote({ params }), queued);
  }

  async function convert() {
    const order = await run((api) => api.convertQuote({ params, body: {} }), queued);
    if (order) router.push(`/orders/${order.id}`);
  }

  return {
    busy: run.busy,
    share: pressed(share),
    copyLink: pressed(copyLink),
    printSheet: pressed(printSheet),
    accept: pressed(accept),
    withdraw: pressed(withdraw),
    convert: pressed(convert),
  };
}

export type QuoteCommands = ReturnType<typeof useQuoteCommands>;
