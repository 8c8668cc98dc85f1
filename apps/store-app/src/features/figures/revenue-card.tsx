import { formatMoney, type Takings } from '@windoor/domain';
import { growthText } from '@windoor/locales';
import JapaneseYen from 'lucide-react-native/icons/japanese-yen';
import { useT } from '@/i18n';
import { Row, StatCard } from '@/ui';

export function RevenueCard({ now, before }: { now: Takings; before: Takings }) {
  const t = useT();
  return (
    <Row>
      <StatCard
        label={t('figures.revenue')}
        value={formatMoney(now.revenue)}
        icon={JapaneseYen}
        tone="green"
        hint={growthText(now.revenue, before.revenue, t)}
      />
    </Row>
  );
}
