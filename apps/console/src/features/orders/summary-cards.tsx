import type { Order } from '@windoor/contract';
import { formatInstant, formatMoney } from '@windoor/domain';
import { Card, CardBody, CardHeader } from '@windoor/web-ui/card';
import { useAdmin } from '@/lib/account';
import { useT } from '@/lib/i18n';
import { Facts } from './facts';
import { DeliveryDate, OrderStatusPill } from './order-marks';

export function SummaryCard({ order }: { order: Order }) {
  const t = useT();
  return (
    <Card>
      <CardHeader
        title={t('orders.summary')}
        action={
          <span data-testid="order-status" aria-live="polite">
            <OrderStatusPill status={order.status} />
          </span>
        }
      />
      <CardBody>
        <Facts
          facts={[
            [t('production.total'), formatMoney(order.total)],
            [t('orders.quantity'), t('production.units', { count: order.windowCount })],
            [t('production.wantedDate'), order.wantedDate],
            [t('production.deliveryDate'), <DeliveryDate order={order} />],
          ]}
        />
      </CardBody>
    </Card>
  );
}

export function TimelineCard({ events }: Pick<Order, 'events'>) {
  const t = useT();
  const { timeZone } = useAdmin().manufacturer;
  return (
    <Card>
      <CardHeader title={t('production.timeline')} />
      <CardBody>
        <ol className="ml-1 flex flex-col gap-4 border-l text-sm">
          {[...events].reverse().map(({ id, status, at, actorName }) => (
            <li key={id} className="relative pl-5">
              <span className="bg-accent absolute top-1.5 -left-[4.5px] size-2 rounded-full" />
              <p className="font-medium">{t(`terms.orderStatus.${status}`)}</p>
              <p className="text-muted wrap-anywhere">
                {formatInstant(at, timeZone)} · {actorName}
              </p>
            </li>
          ))}
        </ol>
      </CardBody>
    </Card>
  );
}
