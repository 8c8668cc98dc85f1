'use client';

import type { Cockpit } from '@windoor/contract';
import { COCKPIT_SPANS, type CockpitSpan, formatMoney, spanEnding } from '@windoor/domain';
import { growthText, moneyText, rateText } from '@windoor/locales';
import { StatCard } from '@windoor/web-ui/stat-card';
import { Tabs } from '@windoor/web-ui/tabs';
import { JapaneseYen, Package, ReceiptText, Target } from 'lucide-react';
import { useState } from 'react';
import { Loaded } from '@/components/loaded';
import { Page } from '@/components/page';
import { useToday } from '@/lib/account';
import { useT } from '@/lib/i18n';
import { useApiQuery } from '@/lib/queries';
import { RankingCard } from './ranking-card';
import { TrendCard } from './trend-card';

function Headlines({ cockpit }: { cockpit: Cockpit }) {
  const t = useT();
  const cards = [
    { figure: 'revenue', value: formatMoney(cockpit.revenue), icon: JapaneseYen, tone: 'green' },
    { figure: 'orderCount', value: String(cockpit.orderCount), icon: Package, tone: 'blue' },
    {
      figure: 'conversionRate',
      value: rateText(cockpit.conversionRate, t),
      icon: Target,
      tone: 'violet',
    },
    {
      figure: 'avgOrderValue',
      value: moneyText(cockpit.avgOrderValue, t),
      icon: ReceiptText,
      tone: 'amber',
    },
  ] as const;
  return (
    <div className="grid gap-4 sm:grid-cols-2 xl:grid-cols-4">
      {cards.map(({ figure, ...card }) => (
        <StatCard key={figure} label={t(`figures.${figure}`)} {...card}>
          {growthText(cockpit[figure], cockpit.previous[figure], t)}
        </StatCard>
      ))}
    </div>
  );
}

export function CockpitPage() {
  const t = useT();
  const [span, setSpan] = useState<CockpitSpan>('month');
  const period = spanEnding(span, useToday());
  const query = useApiQuery('getCockpit', { query: period }, { keepPrevious: true });
  const tabs = COCKPIT_SPANS.map((value) => ({ value, label: t(`figures.span.${value}`) }));
  return (
    <Page
      title={t('figures.cockpit')}
      description={`${period.from} – ${period.to}`}
      actions={<Tabs label={t('figures.period')} tabs={tabs} value={span} onChange={setSpan} />}
    >
      <Loaded query={query}>
        {(cockpit) => (
          <>
            <Headlines cockpit={cockpit} />
            <TrendCard cockpit={cockpit} />
            <RankingCard stores={cockpit.stores} />
          </>
        )}
      </Loaded>
    </Page>
  );
}
