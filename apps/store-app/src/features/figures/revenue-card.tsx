import { type Decimal, formatMoney } from '@windoor/domain';
import JapaneseYen from 'lucide-react-native/icons/japanese-yen';
import { useT } from '@/i18n';
import { Row, StatCard } from '@/ui';

export function RevenueCard({ revenue, hint }: { revenue: Decimal; hint: string }) {
  const t = useT();
  return (
    <Row>
      <StatCard
        label={t('figures.revenue')}
        value={formatMoney(revenue)}
        icon={JapaneseYen}
        tone="green"
        hint={hint}
      />
    </Row>
  );
}
