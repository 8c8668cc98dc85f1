import type { Cockpit } from '@windoor/contract';
import { COCKPIT_SPANS, type CockpitSpan, spanEnding } from '@windoor/domain';
import { growthText, rateText, trendLabel } from '@windoor/locales';
import { space } from '@windoor/presets/tokens';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Package from 'lucide-react-native/icons/package';
import Target from 'lucide-react-native/icons/target';
import { useState } from 'react';
import { useApiQuery } from '@/data';
import { useT } from '@/i18n';
import { useMember, useToday } from '@/stores/session';
import { Card, Chips, Empty, Loaded, Row, Screen, StatCard } from '@/ui';
import { BarChart } from './bar-chart';
import { RankingCard } from './ranking-card';
import { RevenueCard } from './revenue-card';

function Figures({ cockpit }: { cockpit: Cockpit }) {
  const t = useT();
  const { previous, revenue, orderCount, conversionRate } = cockpit;
  return (
    <>
      <RevenueCard revenue={revenue} hint={growthText(revenue, previous.revenue, t)} />
      <Row gap={space.md}>
        <StatCard
          label={t('figures.orderCount')}
          value={orderCount}
          icon={Package}
          tone="blue"
          hint={growthText(orderCount, previous.orderCount, t)}
        />
        <StatCard
          label={t('figures.conversionRate')}
          value={rateText(conversionRate, t)}
          icon={Target}
          tone="violet"
          hint={growthText(conversionRate, previous.conversionRate, t)}
        />
      </Row>
      <Card title={t('figures.trend')}>
        {orderCount === 0 ? (
          <Empty icon={ChartColumn} message={t('figures.noOrders')} />
        ) : (
          <BarChart
            title={t('figures.trend')}
            points={cockpit.trend.map((point) => ({
              label: trendLabel(point, cockpit),
              value: Number(point.revenue),
            }))}
          />
        )}
      </Card>
      <RankingCard
        title={t('figures.ranking')}
        entries={cockpit.stores.map((store) => ({
          id: store.storeId,
          name: store.storeName,
          revenue: store.revenue,
          detail: t('figures.orders', { count: store.orderCount }),
        }))}
      />
    </>
  );
}

export function CockpitScreen() {
  const t = useT();
  const { manufacturer } = useMember();
  const [span, setSpan] = useState<CockpitSpan>('month');
  const query = useApiQuery('getCockpit', { query: spanEnding(span, useToday()) });
  return (
    <Screen
      title={t('figures.cockpit')}
      subtitle={manufacturer.name}
      back={false}
      onRefresh={query.refetch}
    >
      <Chips
        options={COCKPIT_SPANS.map((value) => ({ value, label: t(`figures.span.${value}`) }))}
        value={span}
        onChange={setSpan}
      />
      <Loaded query={query}>{(cockpit) => <Figures cockpit={cockpit} />}</Loaded>
    </Screen>
  );
}
