import type { HealthScore } from '@windoor/contract';
import { HEALTH_FACTORS, HEALTH_TONES, healthBandOf, monthOf, shiftMonth } from '@windoor/domain';
import { factorBasisText, rateText } from '@windoor/locales';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useApiQuery } from '@/data';
import { useT } from '@/i18n';
import { useToday } from '@/stores/session';
import { Card, IconButton, ListRow, Loaded, Pill, Row, Screen, Text } from '@/ui';

function ScoreCard({ health }: { health: HealthScore }) {
  const t = useT();
  const band = healthBandOf(health.score);
  const tone = HEALTH_TONES[band];
  return (
    <Card
      title={health.storeName}
      action={
        <Row>
          <Pill tone={tone} label={t(`figures.band.${band}`)} />
          <Text variant="figure" tone={tone}>
            {health.score}
          </Text>
        </Row>
      }
    >
      {HEALTH_FACTORS.map((factor) => (
        <ListRow
          key={factor}
          title={t(`figures.${factor}`)}
          subtitle={health[factor] === null ? undefined : factorBasisText(factor, health, t)}
          right={<Text>{rateText(health[factor], t)}</Text>}
        />
      ))}
    </Card>
  );
}

export function HealthScreen() {
  const t = useT();
  const thisMonth = monthOf(useToday());
  const [period, setPeriod] = useState(thisMonth);
  const query = useApiQuery('listHealthScores', { query: { period } });
  return (
    <Screen title={t('figures.health')} back={false} onRefresh={query.refetch}>
      <Row spread>
        <IconButton
          icon={ChevronLeft}
          label={t('figures.previousMonth')}
          onPress={() => setPeriod(shiftMonth(period, -1))}
        />
        <Text variant="heading">{period}</Text>
        <IconButton
          icon={ChevronRight}
          label={t('figures.nextMonth')}
          disabled={period >= thisMonth}
          onPress={() => setPeriod(shiftMonth(period, 1))}
        />
      </Row>
      <Text variant="caption" muted>
        {t('figures.scoring')}
      </Text>
      <Loaded query={query}>
        {(scores) => scores.map((health) => <ScoreCard key={health.storeId} health={health} />)}
      </Loaded>
    </Screen>
  );
}
