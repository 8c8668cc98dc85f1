import type { Sales, SalesPeriod } from '@windoor/contract';
import { exact, formatMoney, PERIOD_UNITS, type PeriodUnit } from '@windoor/domain';
import { monthName } from '@windoor/locales';
import { space } from '@windoor/presets/tokens';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import FileText from 'lucide-react-native/icons/file-text';
import Package from 'lucide-react-native/icons/package';
import { useState } from 'react';
import { useApiQuery } from '@/data';
import { useT } from '@/i18n';
import { useMember } from '@/stores/session';
import { Card, Chips, Empty, Loaded, Row, Screen, StatCard } from '@/ui';
import { BarChart } from './bar-chart';
import { RankingCard } from './ranking-card';
import { RevenueCard } from './revenue-card';

const MEASURES = ['revenue', 'orderCount', 'quoteCount'] as const;

interface FiguresProps {
  periods: SalesPeriod[];
  unit: PeriodUnit;
}

function CurrentFigures({ periods, unit }: FiguresProps) {
  const t = useT();
  const [before, now] = periods.slice(-2);
  if (!before || !now) return null;
  // This period is not over, so a percentage against the whole of the last would mislead.
  const previously = (figure: string | number) => t(`sales.previous.${unit}`, { figure });
  return (
    <>
      <RevenueCard revenue={now.revenue} hint={previously(formatMoney(before.revenue))} />
      <Row gap={space.md}>
        <StatCard
          label={t('figures.quoteCount')}
          value={now.quoteCount}
          icon={FileText}
          tone="violet"
          hint={previously(before.quoteCount)}
        />
        <StatCard
          label={t('figures.orderCount')}
          value={now.orderCount}
          icon={Package}
          tone="blue"
          hint={previously(before.orderCount)}
        />
      </Row>
    </>
  );
}

function HistoryCard({ periods, unit }: FiguresProps) {
  const t = useT();
  const [measure, setMeasure] = useState<(typeof MEASURES)[number]>('revenue');
  const points = periods.map((period) => ({
    label: unit === 'week' ? period.from.slice(5) : monthName(period.from, t.language),
    value: Number(period[measure]),
  }));
  return (
    <Card title={t(`sales.history.${unit}`)}>
      <Chips
        options={MEASURES.map((value) => ({ value, label: t(`figures.${value}`) }))}
        value={measure}
        onChange={setMeasure}
      />
      {points.some((point) => point.value > 0) ? (
        <BarChart title={t(`figures.${measure}`)} points={points} />
      ) : (
        <Empty icon={ChartColumn} message={t('sales.nothingYet')} />
      )}
    </Card>
  );
}

function TeamCard({ people }: Pick<Sales, 'people'>) {
  const t = useT();
  const entries = people.flatMap(({ userId, name, periods }) =>
    periods.slice(-1).map(({ revenue, quoteCount, orderCount }) => ({
      id: userId,
      name,
      revenue,
      detail: `${t('sales.quotes', { count: quoteCount })} · ${t('figures.orders', { count: orderCount })}`,
    })),
  );
  entries.sort((a, b) => exact(b.revenue).cmp(a.revenue));
  return <RankingCard title={t('sales.team')} entries={entries} />;
}

export function SalesScreen() {
  const t = useT();
  const isManager = useMember().actor.role === 'store_manager';
  const [unit, setUnit] = useState<PeriodUnit>('month');
  const [personId, setPersonId] = useState<string | null>(null);
  const query = useApiQuery('getSales', { query: { unit } });
  return (
    <Screen
      title={t('sales.title')}
      subtitle={t(`sales.current.${unit}`)}
      back={false}
      onRefresh={query.refetch}
    >
      <Chips
        options={PERIOD_UNITS.map((value) => ({ value, label: t(`sales.unit.${value}`) }))}
        value={unit}
        onChange={setUnit}
      />
      <Loaded query={query}>
        {(sales) => {
          const { periods } = sales.people.find(({ userId }) => userId === personId) ?? sales;
          return (
            <>
              {isManager && (
                <Chips
                  options={[
                    { value: null, label: t('sales.wholeStore') },
                    ...sales.people.map(({ userId, name }) => ({ value: userId, label: name })),
                  ]}
                  value={personId}
                  onChange={setPersonId}
                />
              )}
              <CurrentFigures periods={periods} unit={unit} />
              <HistoryCard periods={periods} unit={unit} />
              {isManager && <TeamCard people={sales.people} />}
            </>
          );
        }}
      </Loaded>
    </Screen>
  );
}
