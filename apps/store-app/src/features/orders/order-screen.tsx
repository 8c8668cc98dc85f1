import type { Order } from '@windoor/contract';
import { formatInstant, formatPhone } from '@windoor/domain';
import { statusTones } from '@windoor/presets/tokens';
import { router, useLocalSearchParams } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import User from 'lucide-react-native/icons/user';
import { useState } from 'react';
import { useApiQuery } from '@/data';
import { useT } from '@/i18n';
import { useMember } from '@/stores/session';
import { Button, Card, ListRow, Loaded, Screen, Timeline } from '@/ui';
import { LinesCard } from './lines-card';
import { CancelButton, InstalledButton } from './order-actions';
import { PaymentCard } from './payment-card';
import { type ReceiptKind, ReceiptSheet } from './receipt-sheet';
import { StatusCard } from './status-card';
import { useOrderRights } from './use-order-rights';

export function OrderScreen() {
  const t = useT();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery('getOrder', { params: { id } });
  if (query.data) return <OrderDetail order={query.data} onRefresh={query.refetch} />;
  return (
    <Screen title={t('production.order')}>
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}

function OrderDetail({ order, onRefresh }: { order: Order; onRefresh: () => Promise<unknown> }) {
  const t = useT();
  const may = useOrderRights(order);
  const [recording, setRecording] = useState<ReceiptKind | null>(null);
  const footer = (may.install || may.payment) && (
    <>
      {may.payment && (
        <Button
          label={t('orders.record.payment')}
          kind={may.install ? 'secondary' : 'primary'}
          onPress={() => setRecording('payment')}
        />
      )}
      {may.install && <InstalledButton orderId={order.id} />}
    </>
  );
  return (
    <Screen
      title={order.customer?.name ?? order.number}
      subtitle={order.number}
      footer={footer}
      onRefresh={onRefresh}
    >
      <StatusCard order={order} />
      <PaymentCard order={order} onRefund={may.refund ? () => setRecording('refund') : undefined} />
      <LinesCard order={order} />
      <Links order={order} />
      <History events={order.events} />
      {may.cancel && <CancelButton orderId={order.id} />}
      {recording && (
        <ReceiptSheet order={order} kind={recording} onClose={() => setRecording(null)} />
      )}
    </Screen>
  );
}

function Links({ order: { customer, quoteId } }: { order: Order }) {
  const t = useT();
  return (
    <Card>
      {customer && (
        <ListRow
          icon={User}
          title={`${customer.name} · ${formatPhone(customer.phone)}`}
          subtitle={customer.address || undefined}
          onPress={() => router.push(`/leads/${customer.leadId}`)}
        />
      )}
      <ListRow
        icon={FileText}
        title={t('orders.viewQuote')}
        onPress={() => router.push(`/quotes/${quoteId}`)}
      />
    </Card>
  );
}

function History({ events }: Pick<Order, 'events'>) {
  const t = useT();
  const { timeZone } = useMember();
  const entries = events.map(({ id, status, at, actorName }) => ({
    id,
    title: t(`terms.orderStatus.${status}`),
    caption: `${formatInstant(at, timeZone)} · ${actorName}`,
    tone: statusTones.order[status],
  }));
  return (
    <Card title={t('production.timeline')}>
      <Timeline entries={entries.reverse()} />
    </Card>
  );
}
