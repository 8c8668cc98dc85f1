import { DISCOUNT_CAPS, formatInstant, formatMoney, whyNotInStatus } from '@windoor/domain';
import { useT } from '@/i18n';
import { useMember } from '@/stores/session';
import { Banner } from '@/ui';
import type { QuoteEditor } from './use-quote-editor';

/** What the user should know about the quote before acting on it. */
export function QuoteNotices({ editor }: { editor: QuoteEditor }) {
  const t = useT();
  const { timeZone } = useMember();
  const { quote } = editor;
  if (editor.isUnsaved) return <Banner tone="amber" message={t('quotes.changes.pending')} />;

  const unshareable = whyNotInStatus('share', quote.status);
  const approval = { max: DISCOUNT_CAPS.salesperson };
  return (
    <>
      {editor.isOvertaken && (
        <Banner
          tone="amber"
          message={t('quotes.changes.overtaken')}
          action={{ label: t('quotes.changes.discard'), onPress: editor.discard }}
        />
      )}
      {unshareable && <Banner tone="amber" message={t.explain(unshareable)} />}
      {quote.status === 'draft' && quote.awaitsApproval && (
        <Banner tone="amber" message={t('refusals.discount_needs_approval', approval)} />
      )}
      {quote.status === 'draft' && quote.savedTotal !== quote.total && (
        <Banner
          tone="blue"
          message={t('quotes.repriced', { total: formatMoney(quote.savedTotal) })}
        />
      )}
      {quote.status === 'accepted' && quote.acceptedAt && (
        <Banner
          tone="green"
          message={t(quote.acceptedByUserId ? 'quotes.acceptedByStaff' : 'quotes.acceptedBy', {
            name: quote.acceptedByName ?? quote.customerName,
            at: formatInstant(quote.acceptedAt, timeZone),
          })}
        />
      )}
    </>
  );
}
