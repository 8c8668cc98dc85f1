import type { SeriesRecord } from '@windoor/contract';
import { buttonClass } from '@windoor/web-ui/button';
import { Card } from '@windoor/web-ui/card';
import { EmptyState } from '@windoor/web-ui/empty-state';
import { Table } from '@windoor/web-ui/table';
import { Layers, Plus } from 'lucide-react';
import Link from 'next/link';
import type { ComponentType, ReactNode } from 'react';
import { Loaded } from '@/components/loaded';
import { useT } from '@/lib/i18n';
import { useApiQuery } from '@/lib/queries';

export function NewSeriesLink() {
  const t = useT();
  return (
    <Link href="/series/edit" className={buttonClass()}>
      <Plus aria-hidden />
      {t('catalogue.add')}
    </Link>
  );
}

interface SeriesTableProps {
  Row: ComponentType<{ series: SeriesRecord }>;
  /** The header cells. */
  children: ReactNode;
}

export function SeriesTable({ Row, children }: SeriesTableProps) {
  const t = useT();
  return (
    <Card>
      <Loaded query={useApiQuery('listSeries', {})}>
        {(catalogue) =>
          catalogue.length === 0 ? (
            <EmptyState icon={Layers} title={t('catalogue.empty')} action={<NewSeriesLink />} />
          ) : (
            <Table>
              <thead>
                <tr>{children}</tr>
              </thead>
              <tbody>
                {catalogue.map((series) => (
                  <Row key={series.id} series={series} />
                ))}
              </tbody>
            </Table>
          )
        }
      </Loaded>
    </Card>
  );
}
