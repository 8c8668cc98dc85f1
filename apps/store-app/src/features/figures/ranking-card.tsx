import type { Decimal } from '@windoor/domain';
import { Card, ListRow, Money } from '@/ui';

interface RankingCardProps {
  title: string;
  /** Highest revenue first. */
  entries: { id: string; name: string; detail: string; revenue: Decimal }[];
}

export function RankingCard({ title, entries }: RankingCardProps) {
  return (
    <Card title={title}>
      {entries.map(({ id, name, detail, revenue }, index) => (
        <ListRow
          key={id}
          title={`${index + 1}. ${name}`}
          subtitle={detail}
          right={<Money amount={revenue} />}
        />
      ))}
    </Card>
  );
}
