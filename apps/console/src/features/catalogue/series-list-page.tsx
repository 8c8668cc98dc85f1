'use client';

import type { SeriesRecord } from '@windoor/contract';
import { formatMoney, swatchOf } from '@windoor/domain';
import { buttonClass } from '@windoor/web-ui/button';
import { StatusPill } from '@windoor/web-ui/status-pill';
import { Td, Th } from '@windoor/web-ui/table';
import { Copy } from 'lucide-react';
import Link from 'next/link';
import { Page } from '@/components/page';
import { useT } from '@/lib/i18n';
import { NewSeriesLink, SeriesTable } from './series-table';

function SeriesRow({ series }: { series: SeriesRecord }) {
  const t = useT();
  return (
    <tr>
      <Td>
        <Link
          href={`/series/edit?id=${series.id}`}
          className="text-accent inline-flex min-h-11 items-center font-semibold hover:underline"
        >
          {series.name}
        </Link>
      </Td>
      <Td>
        <ul className="flex flex-wrap gap-x-4 gap-y-1">
          {series.colours.map((colour) => (
            <li key={colour} className="flex items-center gap-1.5">
              <span
                className="border-muted/40 size-3.5 shrink-0 rounded-full border"
                style={{ background: swatchOf(series, colour) ?? undefined }}
              />
              {colour}
            </li>
          ))}
        </ul>
      </Td>
      <Td numeric>{formatMoney(series.unitPricePerM2)}</Td>
      <Td numeric>{series.bomItems?.length}</Td>
      <Td>
        <StatusPill tone={series.active ? 'green' : 'grey'}>
          {t(series.active ? 'catalogue.onSale' : 'catalogue.retired')}
        </StatusPill>
      </Td>
      <Td numeric>
        <Link href={`/series/edit?copy=${series.id}`} className={buttonClass({ variant: 'ghost' })}>
          <Copy aria-hidden />
          {t('common.copy')}
        </Link>
      </Td>
    </tr>
  );
}

export function SeriesListPage() {
  const t = useT();
  return (
    <Page
      title={t('shell.nav.series')}
      description={t('catalogue.description')}
      actions={<NewSeriesLink />}
    >
      <SeriesTable Row={SeriesRow}>
        <Th>{t('catalogue.name')}</Th>
        <Th>{t('catalogue.colours')}</Th>
        <Th numeric>{t('catalogue.unitPrice')}</Th>
        <Th numeric>{t('catalogue.materials')}</Th>
        <Th>{t('catalogue.status')}</Th>
        <td />
      </SeriesTable>
    </Page>
  );
}
