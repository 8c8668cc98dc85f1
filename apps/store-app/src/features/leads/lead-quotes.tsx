import { formatMoney } from '@windoor/domain';
import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import { useQuotes } from '@/data';
import { useT } from '@/i18n';
import { Card, ListRow, StatusPill } from '@/ui';

export function LeadQuotes({ leadId }: { leadId: string }) {
  const t = useT();
  const { rows } = useQuotes({ leadId });
  if (rows.length === 0) return null;
  return (
    <Card title={t('leads.detail.quotes')}>
      {rows.map(({ id, number, total, status }) => (
        <ListRow
          key={id}
          icon={FileText}
          title={formatMoney(total)}
          subtitle={number || t('leads.detail.numberPending')}
          right={<StatusPill kind="quote" status={status} />}
          onPress={() => router.push(`/quotes/${id}`)}
        />
      ))}
    </Card>
  );
}
