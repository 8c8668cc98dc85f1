import type { Cockpit } from '@windoor/contract';
import { formatMoney } from '@windoor/domain';
import { axisText, trendLabel } from '@windoor/locales';
import { Card, CardBody, CardHeader } from '@windoor/web-ui/card';
import { EmptyState } from '@windoor/web-ui/empty-state';
import { ChartColumn } from 'lucide-react';
import { Bar, BarChart, CartesianGrid, Tooltip, XAxis, YAxis } from 'recharts';
import { useT } from '@/lib/i18n';

const AXIS = { axisLine: false, tickLine: false, tick: { fill: 'var(--muted)', fontSize: 12 } };
const TOOLTIP_BOX = {
  background: 'var(--surface)',
  borderColor: 'var(--border)',
  borderRadius: 'var(--control-radius)',
};

export function TrendCard({ cockpit }: { cockpit: Cockpit }) {
  const t = useT();
  const points = cockpit.trend.map((point) => ({
    label: trendLabel(point, cockpit),
    revenue: Number(point.revenue),
  }));
  return (
    <Card>
      <CardHeader title={t('figures.trend')} />
      {cockpit.orderCount === 0 ? (
        <EmptyState icon={ChartColumn} title={t('figures.noOrders')} />
      ) : (
        <CardBody>
          <BarChart responsive width="100%" height={240} data={points} title={t('figures.trend')}>
            <CartesianGrid vertical={false} stroke="var(--border)" />
            <XAxis dataKey="label" minTickGap={24} {...AXIS} />
            <YAxis
              width="auto"
              niceTicks="snap125"
              tickFormatter={(value: number) => axisText(value, t)}
              {...AXIS}
            />
            <Tooltip
              cursor={{ fill: 'var(--tint)' }}
              contentStyle={TOOLTIP_BOX}
              formatter={(value) => formatMoney(String(value))}
            />
            <Bar
              dataKey="revenue"
              name={t('figures.revenue')}
              fill="var(--accent)"
              radius={[4, 4, 0, 0]}
              maxBarSize={48}
              isAnimationActive={false}
            />
          </BarChart>
        </CardBody>
      )}
    </Card>
  );
}
