'use client';

import type { HealthScore } from '@windoor/contract';
import { HEALTH_FACTORS, HEALTH_TONES, healthBandOf, monthOf, shiftMonth } from '@windoor/domain';
import { factorBasisText, rateText } from '@windoor/locales';
import { Button } from '@windoor/web-ui/button';
import { Card } from '@windoor/web-ui/card';
import { StatusPill } from '@windoor/web-ui/status-pill';
import { Table, Td, Th } from '@windoor/web-ui/table';
import { ChevronLeft, ChevronRight } from 'lucide-react';
import { useState } from 'react';
import { Loaded } from '@/components/loaded';
import { Page } from '@/components/page';
import { useToday } from '@/lib/account';
import { useT } from '@/lib/i18n';
import { useApiQuery } from '@/lib/queries';
import { Meter } from './meter';

function ScoreRow({ health }: { health: HealthScore }) {
  const t = useT();
  const band = healthBandOf(health.score);
  return (
    <tr>
      <Td className="min-w-32 font-semibold">{health.storeName}</Td>
      <Td>
        <div className="flex items-center gap-3">
          <span className="min-w-8 text-2xl font-bold tabular-nums">{health.score}</span>
          <StatusPill tone={HEALTH_TONES[band]}>{t(`figures.band.${band}`)}</StatusPill>
        </div>
      </Td>
      {HEALTH_FACTORS.map((factor) => (
        <Td key={factor} className="w-1/5 align-top">
          <p className="font-semibold">{rateText(health[factor], t)}</p>
          <Meter rate={health[factor]} />
          {health[factor] !== null && (
            <p className="text-muted text-xs">{factorBasisText(factor, health, t)}</p>
          )}
        </Td>
      ))}
    </tr>
  );
}

export function HealthPage() {
  const t = useT();
  const thisMonth = monthOf(useToday());
  const [period, setPeriod] = useState(thisMonth);
  const query = useApiQuery('listHealthScores', { query: { period } });
  return (
    <Page
      title={t('figures.health')}
      description={t('figures.scoring')}
      actions={
        <>
          <Button
            variant="secondary"
            size="icon"
            aria-label={t('figures.previousMonth')}
            onClick={() => setPeriod(shiftMonth(period, -1))}
          >
            <ChevronLeft aria-hidden />
          </Button>
          <output className="px-2 font-semibold tabular-nums">{period}</output>
          <Button
            variant="secondary"
            size="icon"
            aria-label={t('figures.nextMonth')}
            disabled={period >= thisMonth}
            onClick={() => setPeriod(shiftMonth(period, 1))}
          >
            <ChevronRight aria-hidden />
          </Button>
        </>
      }
    >
      <Card>
        <Loaded query={query}>
          {(scores) => (
            <Table>
              <thead>
                <tr>
                  {(['store', 'score', ...HEALTH_FACTORS] as const).map((column) => (
                    <Th key={column}>{t(`figures.${column}`)}</Th>
                  ))}
                </tr>
              </thead>
              <tbody>
                {scores.map((health) => (
                  <ScoreRow key={health.storeId} health={health} />
                ))}
              </tbody>
            </Table>
          )}
        </Loaded>
      </Card>
    </Page>
  );
}
