import type { PublicQuote } from '@windoor/contract';
import { exact, formatMoney, formatPercent, round2, sum } from '@windoor/domain';
import { Card, CardBody, CardHeader } from '@windoor/web-ui/card';
import { getTranslator } from '../../lib/language';
import { Fact } from './fact';

export async function Summary({ quote }: { quote: PublicQuote }) {
  const t = await getTranslator();
  const linesTotal = round2(sum(quote.lines.map((line) => line.linePrice)));
  return (
    <Card>
      <CardHeader title={t('quote.summary')} />
      <CardBody>
        <dl className="space-y-2">
          <Fact label={t('quote.lines')}>{formatMoney(linesTotal)}</Fact>
          {quote.charges.map(({ id, name, linePrice }) => (
            <Fact key={id} label={name}>
              {formatMoney(linePrice)}
            </Fact>
          ))}
          {quote.charges.length > 0 && (
            <Fact label={t('quote.subtotal')}>{formatMoney(quote.subtotal)}</Fact>
          )}
          {exact(quote.discountAmount).gt(0) && (
            <Fact label={t('quote.discount', { percent: formatPercent(quote.discountPct) })}>
              −{formatMoney(quote.discountAmount)}
            </Fact>
          )}
          <Fact label={t('quote.total')}>
            <strong className="text-accent text-2xl">{formatMoney(quote.total)}</strong>
          </Fact>
        </dl>
        {quote.note && (
          <div className="mt-4 border-t pt-4 text-sm">
            <h3 className="font-semibold">{t('quote.note')}</h3>
            <p className="text-grey mt-1 whitespace-pre-line">{quote.note}</p>
          </div>
        )}
      </CardBody>
    </Card>
  );
}
