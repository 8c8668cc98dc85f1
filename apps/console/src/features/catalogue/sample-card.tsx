import {
  type Design,
  formatMoney,
  materialsFor,
  type Opening,
  priceDesign,
  totalMaterials,
} from '@windoor/domain';
import { Card, CardBody, CardHeader } from '@windoor/web-ui/card';
import { DesignFigure } from '@windoor/web-ui/design-figure';
import { useTheme } from 'next-themes';
import { useWatch } from 'react-hook-form';
import { useT } from '@/lib/i18n';
import { BLANK_SERIES, type SeriesControl, seriesForm, type SeriesValues } from './series-form';

const SIZE = { width: 1500, height: 1450 };
const SASH_WIDTH = 600;

function sampleWindow(openings: Opening[]): Design {
  const sash = openings.find((opening) => opening !== 'fixed') ?? 'fixed';
  const rest = openings.includes('fixed') ? 'fixed' : sash;
  return {
    id: '',
    seriesId: '',
    colour: '',
    kind: 'window',
    optionIds: [],
    widthMm: SIZE.width,
    heightMm: SIZE.height,
    panes: [
      { x: 0, y: 0, w: SASH_WIDTH, h: SIZE.height, opening: sash },
      { x: SASH_WIDTH, y: 0, w: SIZE.width - SASH_WIDTH, h: SIZE.height, opening: rest },
    ],
  };
}

/** Prices the sample from the rates alone, so that a blank name or row does not hide it. */
function priceSample(design: Design, values: SeriesValues) {
  const { data: series } = seriesForm.safeParse({
    ...BLANK_SERIES,
    name: 'sample',
    colours: [{ name: 'sample', paint: '' }],
    unitPricePerM2: values.unitPricePerM2,
    minBillableM2: values.minBillableM2,
    openingSurcharges: values.openingSurcharges,
    bomItems: values.bomItems.filter((item) => item.material.trim()),
  });
  if (!series) return null;
  const { areaM2, linePrice } = priceDesign(design, 1, { ...series, id: '' });
  const materials = totalMaterials(materialsFor({ design, areaM2, qty: 1 }, series.bomItems));
  return { areaM2, linePrice, materials };
}

export function SampleCard({ control }: { control: SeriesControl }) {
  const t = useT();
  const { resolvedTheme } = useTheme();
  const values = useWatch({ control, compute: (all: SeriesValues) => all });
  const design = sampleWindow(values.openings);
  const sample = priceSample(design, values);
  return (
    <Card aria-label={t('catalogue.sample')}>
      <CardHeader title={t('catalogue.sample')} description={t('drawings.view.inside')} />
      <CardBody className="flex flex-col gap-3 text-sm">
        <DesignFigure
          line={{ design, swatch: values.colours.find((colour) => colour.paint)?.paint ?? null }}
          width={240}
          height={200}
          dimensions
          scheme={resolvedTheme === 'dark' ? 'dark' : 'light'}
          label={t('drawings.label', SIZE)}
          className="mx-auto"
        />
        {sample ? (
          <>
            <p className="flex flex-wrap items-baseline justify-between">
              <span className="text-muted">
                {sample.areaM2} {t('terms.bomUnit.m2')}
              </span>
              <span className="text-accent text-2xl font-bold">
                {formatMoney(sample.linePrice)}
              </span>
            </p>
            <ul className="max-h-44 overflow-y-auto">
              {sample.materials.map(({ material, unit, quantity }) => (
                <li key={unit + material} className="flex justify-between gap-3 border-t py-1.5">
                  <span className="truncate">{material}</span>
                  <span className="whitespace-nowrap tabular-nums">
                    {quantity} {t(`terms.bomUnit.${unit}`)}
                  </span>
                </li>
              ))}
            </ul>
          </>
        ) : (
          <p className="text-muted">{t('catalogue.sampleNeedsRates')}</p>
        )}
      </CardBody>
    </Card>
  );
}
