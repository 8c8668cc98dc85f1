import type { Order } from '@windoor/contract';
import { drawSymbol, LEGEND } from '@windoor/drawing';
import type { Scheme } from '@windoor/presets/tokens';
import { Card, CardHeader } from '@windoor/web-ui/card';
import { DesignFigure, PictureFigure } from '@windoor/web-ui/design-figure';
import { useTheme } from 'next-themes';
import { useT } from '@/lib/i18n';
import { Facts } from './facts';

export function LinesCard({ lines }: Pick<Order, 'lines'>) {
  const t = useT();
  const scheme = useTheme().resolvedTheme === 'dark' ? 'dark' : 'light';
  return (
    <Card>
      <CardHeader title={t('production.lines')} description={t('drawings.view.inside')} />
      <ul>
        {lines.map((line) => (
          <Line key={line.id} line={line} scheme={scheme} />
        ))}
      </ul>
      <div className="text-muted flex flex-wrap items-center gap-x-5 gap-y-2 px-5 py-3 text-xs">
        {LEGEND.map((entry) => (
          <span key={entry.key} className="flex items-center gap-1.5">
            <PictureFigure picture={drawSymbol(entry, 20, scheme)} />
            {t(`drawings.legend.${entry.key}`)}
          </span>
        ))}
        {t('drawings.legendNote')}
      </div>
    </Card>
  );
}

function Line({ line, scheme }: { line: Order['lines'][number]; scheme: Scheme }) {
  const t = useT();
  const { widthMm: width, heightMm: height, panes, colour } = line.design;
  const openings = new Set(panes.map(({ opening }) => t(`terms.opening.${opening}`)));
  return (
    <li className="flex flex-wrap gap-6 border-b p-5">
      <DesignFigure
        line={line}
        width={280}
        height={220}
        dimensions
        label={t('drawings.label', { width, height })}
        scheme={scheme}
        className="max-w-full"
      />
      <div className="min-w-56 flex-1">
        <h3 className="font-semibold wrap-anywhere">
          {line.mark} {line.room}
        </h3>
        <p className="mb-3 text-lg font-bold tabular-nums">
          {t('production.size', { width, height })}
        </p>
        <Facts
          facts={[
            [t('orders.quantity'), t('production.units', { count: line.qty })],
            [t('orders.series'), line.seriesName],
            [t('orders.colour'), colour],
            [t('orders.openings'), [...openings].join(' · ')],
            [t('orders.options'), line.options.map(({ name }) => name).join(' · ')],
            [t('orders.area'), `${line.areaM2} m²`],
            [t('orders.actualArea'), `${line.actualAreaM2} m²`],
          ]}
        />
      </div>
    </li>
  );
}
