import type { OrderSummary } from '@windoor/contract';
import { isOverdue } from '@windoor/domain';
import { statusTones } from '@windoor/presets/tokens';
import { StatusPill } from '@windoor/web-ui/status-pill';
import { useToday } from '@/lib/account';
import { useT } from '@/lib/i18n';

export function OrderStatusPill({ status }: Pick<OrderSummary, 'status'>) {
  const t = useT();
  return (
    <StatusPill tone={statusTones.order[status]}>{t(`terms.orderStatus.${status}`)}</StatusPill>
  );
}

export function DeliveryDate({ order }: { order: OrderSummary }) {
  const t = useT();
  const today = useToday();
  return (
    <span className="inline-flex items-center gap-2 whitespace-nowrap tabular-nums">
      {order.deliveryDate ?? '—'}
      {isOverdue(today, order) && <StatusPill tone="red">{t('production.overdue')}</StatusPill>}
    </span>
  );
}
