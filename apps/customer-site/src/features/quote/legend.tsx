import { drawSymbol, LEGEND } from '@windoor/drawing';
import { PictureFigure } from '@windoor/web-ui/design-figure';
import { getTranslator } from '../../lib/language';

export async function Legend() {
  const t = await getTranslator();
  return (
    <section className="rounded-card bg-page p-5 text-sm">
      <h2 className="font-semibold">{t('drawings.legendTitle')}</h2>
      <ul className="mt-3 grid grid-cols-2 gap-3 sm:grid-cols-3">
        {LEGEND.map((entry) => (
          <li key={entry.key} className="flex items-center gap-2">
            <PictureFigure picture={drawSymbol(entry, 28)} className="shrink-0" />
            {t(`drawings.legend.${entry.key}`)}
          </li>
        ))}
      </ul>
      <p className="text-muted mt-3 text-xs">{t('drawings.legendNote')}</p>
    </section>
  );
}
