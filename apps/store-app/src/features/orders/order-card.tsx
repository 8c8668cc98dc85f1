import type { OrderSummary } from '@windoor/contract';
import { balanceOf, exact, formatMoney, isOverdue } from '@windoor/domain';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { useT } from '@/i18n';
import { useToday } from '@/stores/session';
import { Card, Money, Row, StatusPill, Text } from '@/ui';

export function OrderCard({ order }: { order: OrderSummary }) {
  const t = useT();
  const overdue = isOverdue(useToday(), order);
  const { id, number, status, customer, deliveryDate } = order;
  return (
    <Card
      label={[customer?.name, number, t(`terms.orderStatus.${status}`)].join(', ')}
      onPress={() => router.push(`/orders/${id}`)}
    >
      <Row spread>
        <Text variant="heading" numberOfLines={1} style={styles.shrink}>
          {customer?.name}
        </Text>
        <StatusPill kind="order" status={status} />
      </Row>
      <Row spread wrap>
        <Text variant="caption" muted>
          {number} · {t('production.units', { count: order.windowCount })}
        </Text>
        {deliveryDate && status !== 'cancelled' && (
          <Text variant="caption" muted={!overdue} tone={overdue ? 'red' : undefined}>
            {overdue && `${t('production.overdue')} · `}
            {t('orders.delivery', { date: deliveryDate })}
          </Text>
        )}
      </Row>
      <Row spread wrap>
        <Money amount={order.total} variant="heading" />
        <Balance order={order} />
      </Row>
    </Card>
  );
}

function Balance({ order }: { order: OrderSummary }) {
  const t = useT();
  const { due, refundDue } = balanceOf(order);
  if (exact(refundDue).gt(0)) {
    return (
      <Text variant="label" tone="red">
        {t('orders.refundDueAmount', { amount: formatMoney(refundDue) })}
      </Text>
    );
  }
  if (order.status === 'cancelled') return null;
  const isPaid = exact(due).eq(0);
  return (
    <Text variant="label" tone={isPaid ? 'green' : 'amber'}>
      {isPaid ? t('orders.paidInFull') : t('orders.dueAmount', { amount: formatMoney(due) })}
    </Text>
  );
}

const styles = StyleSheet.create({ shrink: { flexShrink: 1 } });
