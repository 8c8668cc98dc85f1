import type { Cockpit } from '@windoor/contract';
import { formatMoney, rateOf } from '@windoor/domain';
import { moneyText, rateText } from '@windoor/locales';
import { Card, CardHeader } from '@windoor/web-ui/card';
import { Table, Td, Th } from '@windoor/web-ui/table';
import { useT } from '@/lib/i18n';
import { Meter } from './meter';

export function RankingCard({ stores }: Pick<Cockpit, 'stores'>) {
  const t = useT();
  const best = stores[0]?.revenue ?? 0;
  return (
    <Card>
      <CardHeader title={t('figures.ranking')} />
      <Table>
        <thead>
          <tr>
            <Th className="w-16">{t('figures.rank')}</Th>
            <Th>{t('figures.store')}</Th>
            <Th numeric>{t('figures.revenue')}</Th>
            <Th numeric>{t('figures.orderCount')}</Th>
            <Th numeric>{t('figures.conversionRate')}</Th>
            <Th numeric>{t('figures.avgOrderValue')}</Th>
          </tr>
        </thead>
        <tbody>
          {stores.map((store, index) => (
            <tr key={store.storeId}>
              <Td className="text-muted font-semibold">{index + 1}</Td>
              <Td className="w-1/3 font-semibold">
                {store.storeName}
                <Meter rate={rateOf(store.revenue, best)} />
              </Td>
              <Td numeric className="font-semibold">
                {formatMoney(store.revenue)}
              </Td>
              <Td numeric>{store.orderCount}</Td>
              <Td numeric>{rateText(store.conversionRate, t)}</Td>
              <Td numeric>{moneyText(store.avgOrderValue, t)}</Td>
            </tr>
          ))}
        </tbody>
      </Table>
    </Card>
  );
}
