import type { PublicQuote } from '@windoor/contract';
import { formatMoney } from '@windoor/domain';
import { ContactCard } from '../../components/contact-card';
import { Frame } from '../../components/frame';
import { getTranslator } from '../../lib/language';
import { AcceptForm } from './accept-form';
import { AcceptedCard } from './accepted-card';
import { Legend } from './legend';
import { LineCard } from './line-card';
import { LiveUpdates } from './live-updates';
import { OrderCard } from './order-card';
import { Summary } from './summary';

export async function QuotePage({ quote, token }: { quote: PublicQuote; token: string }) {
  const t = await getTranslator();
  const isAccepted = quote.status === 'accepted';
  const total = formatMoney(quote.total);
  const hero = (
    <>
      <p className="text-accent text-sm font-semibold">
        {t('quote.preparedFor', { name: quote.customerName })}
      </p>
      <h1 className="mt-1 text-xl font-bold">{t('quote.title')}</h1>
      <p className="text-accent mt-3 text-4xl font-extrabold tabular-nums">{total}</p>
      <p className="text-grey mt-3 flex flex-wrap justify-between gap-x-4 text-sm">
        <span>{t('quote.reference', { number: quote.number, version: quote.version })}</span>
        {!isAccepted && <span>{t('quote.validUntil', { day: quote.validUntil })}</span>}
      </p>
    </>
  );
  return (
    <Frame brand={quote.brand} hero={hero}>
      <LiveUpdates shareToken={token} />
      {quote.order && <OrderCard order={quote.order} timeZone={quote.brand.timeZone} />}
      {isAccepted && <AcceptedCard quote={quote} />}
      <h2 className="-mb-2 text-lg font-bold">{t('quote.lines')}</h2>
      {quote.lines.map((line) => (
        <LineCard key={line.id} line={line} />
      ))}
      <Legend />
      <Summary quote={quote} />
      <ContactCard store={quote.store} />
      {quote.status === 'sent' && (
        <AcceptForm
          token={token}
          total={total}
          words={{
            name: t('quote.yourName'),
            hint: t('quote.acceptHint'),
            total: t('quote.total'),
            accept: t('quote.accept'),
            unreachable: t('common.unreachable'),
          }}
        />
      )}
    </Frame>
  );
}
