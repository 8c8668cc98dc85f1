import type { PublicQuote } from '@windoor/contract';
import { formatMoney } from '@windoor/domain';
import { Card } from '@windoor/web-ui/card';
import { DesignFigure } from '@windoor/web-ui/design-figure';
import { getTranslator } from '../../lib/language';
import { Fact } from './fact';

export async function LineCard({ line }: { line: PublicQuote['lines'][number] }) {
  const t = await getTranslator();
  const { widthMm: width, heightMm: height, kind, colour } = line.design;
  return (
    <Card className="overflow-hidden sm:grid sm:grid-cols-2">
      <figure className="bg-page flex flex-col items-center justify-center px-2 py-3">
        <DesignFigure
          line={line}
          width={320}
          height={230}
          dimensions
          label={t('drawings.label', { width, height })}
          className="h-auto max-w-full"
        />
        <figcaption className="text-muted text-xs">{t('drawings.view.inside')}</figcaption>
      </figure>
      <div className="p-5">
        <div className="flex items-baseline gap-2">
          <span className="bg-tint text-accent shrink-0 rounded-full px-2 py-0.5 text-xs font-bold">
            {line.mark}
          </span>
          <h3 className="flex-1 font-semibold">{line.room || t(`terms.designKind.${kind}`)}</h3>
          <p className="text-accent shrink-0 font-bold tabular-nums">
            {formatMoney(line.linePrice)}
          </p>
        </div>
        <dl className="mt-3 space-y-1.5">
          <Fact label={t('quote.series')}>{line.seriesName}</Fact>
          <Fact label={t('quote.colour')}>{colour}</Fact>
          <Fact label={t('quote.size')}>{`${width} × ${height} mm`}</Fact>
          <Fact label={t('quote.area')}>
            {line.areaM2 === line.actualAreaM2
              ? `${line.areaM2} m²`
              : t('quote.minimumArea', { area: line.areaM2, actual: line.actualAreaM2 })}
          </Fact>
          <Fact label={t('quote.rate')}>{`${formatMoney(line.unitPricePerM2)} / m²`}</Fact>
          {line.surcharges.map(({ opening, count, price }) => (
            <Fact key={opening} label={t(`terms.opening.${opening}`)}>
              {`${count} × ${formatMoney(price)}`}
            </Fact>
          ))}
          {line.options.map(({ id, name, units, price }) => (
            <Fact key={id} label={name}>{`${units} × ${formatMoney(price)}`}</Fact>
          ))}
          <Fact label={t('quote.quantity')}>{line.qty}</Fact>
        </dl>
      </div>
    </Card>
  );
}
