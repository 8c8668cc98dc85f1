import type { QuoteSummary } from '@windoor/contract';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { useT } from '@/i18n';
import { Card, Money, Row, StatusPill, SyncMark, Text } from '@/ui';

export function QuoteCard({ quote }: { quote: QuoteSummary }) {
  const t = useT();
  const number = quote.number || t('quotes.numberPending');
  return (
    <Card
      label={`${quote.customerName}, ${number}`}
      onPress={() => router.push(`/quotes/${quote.id}`)}
    >
      <Row spread>
        <Text variant="heading" numberOfLines={1} style={styles.shrink}>
          {quote.customerName}
        </Text>
        <StatusPill kind="quote" status={quote.status} />
      </Row>
      <Row spread>
        <Text variant="caption" muted style={styles.shrink}>
          {number} · {t('quotes.lineCount', { count: quote.lineCount })}
          {'\n'}
          {t('quotes.validUntil', { day: quote.validUntil })}
        </Text>
        <Money amount={quote.total} variant="heading" />
      </Row>
      <SyncMark id={quote.id} />
    </Card>
  );
}

const styles = StyleSheet.create({ shrink: { flexShrink: 1 } });
