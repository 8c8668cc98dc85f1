import type { PublicQuote } from '@windoor/contract';
import { formatInstant } from '@windoor/domain';
import { Notice } from '@windoor/web-ui/notice';
import { CircleCheck } from 'lucide-react';
import { getTranslator } from '../../lib/language';

export async function AcceptedCard({ quote }: { quote: PublicQuote }) {
  const t = await getTranslator();
  const when = quote.acceptedAt && formatInstant(quote.acceptedAt, quote.brand.timeZone);
  return (
    <Notice tone="green" className="rounded-card flex gap-3 p-5">
      <CircleCheck aria-hidden className="size-6 shrink-0" />
      <div>
        <h2 className="text-base font-bold">{t('quote.accepted')}</h2>
        <p>{[quote.acceptedByName, when].filter(Boolean).join(' · ')}</p>
        {!quote.order && <p className="mt-2">{t('quote.acceptedNext')}</p>}
      </div>
    </Notice>
  );
}
