import type { Order } from '@windoor/contract';
import { balanceOf, type Decimal, exact } from '@windoor/domain';
import { View } from 'react-native';
import { useT } from '@/i18n';
import { Button, Card, ListRow, Money, Row, Text } from '@/ui';

export function PaymentCard({ order, onRefund }: { order: Order; onRefund?: () => void }) {
  const t = useT();
  const { due, refundDue } = balanceOf(order);
  return (
    <Card title={t('orders.payment')}>
      <Row spread wrap>
        <Figure testID="order-paid" label={t('orders.received')} amount={order.paidAmount} />
        {exact(refundDue).gt(0) ? (
          <Figure testID="order-refund-due" label={t('orders.refundDue')} amount={refundDue} />
        ) : (
          <Figure testID="order-due" label={t('orders.due')} amount={due} />
        )}
      </Row>
      {order.receipts?.map(({ id, amount, method, receivedOn, note }) => (
        <ListRow
          key={id}
          title={t(`terms.paymentMethod.${method}`)}
          subtitle={note ? `${receivedOn} · ${note}` : receivedOn}
          right={<Money amount={amount} tone={exact(amount).lt(0) ? 'red' : 'green'} />}
        />
      ))}
      {onRefund && <Button kind="text" label={t('orders.record.refund')} onPress={onRefund} />}
    </Card>
  );
}

function Figure({ testID, label, amount }: { testID: string; label: string; amount: Decimal }) {
  return (
    <View testID={testID} style={{ flexGrow: 1 }}>
      <Text variant="caption" muted>
        {label}
      </Text>
      <Money amount={amount} variant="heading" />
    </View>
  );
}
