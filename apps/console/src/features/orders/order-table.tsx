import type { OrderSummary } from '@windoor/contract';
import { formatInstant, formatMoney } from '@windoor/domain';
import { Table, Td, Th } from '@windoor/web-ui/table';
import Link from 'next/link';
import { useAdmin } from '@/lib/account';
import { useT } from '@/lib/i18n';
import { DeliveryDate, OrderStatusPill } from './order-marks';

export function OrderTable({ orders }: { orders: OrderSummary[] }) {
  const t = useT();
  const { timeZone } = useAdmin().manufacturer;
  return (
    <Table>
      <thead>
        <tr>
          <Th>{t('production.order')}</Th>
          <Th>{t('orders.store')}</Th>
          <Th>{t('orders.status')}</Th>
          <Th>{t('production.placed')}</Th>
          <Th>{t('production.deliveryDate')}</Th>
          <Th numeric>{t('orders.quantity')}</Th>
          <Th numeric>{t('production.total')}</Th>
        </tr>
      </thead>
      <tbody>
        {orders.map((order) => (
          <tr key={order.id} className="hover:bg-page relative">
            <Td>
              <Link
                href={`/orders/view?id=${order.id}`}
                prefetch={false}
                className="text-accent font-semibold whitespace-nowrap after:absolute after:inset-0"
              >
                {order.number}
              </Link>
            </Td>
            <Td className="min-w-32">{order.storeName}</Td>
            <Td>
              <OrderStatusPill status={order.status} />
            </Td>
            <Td className="text-muted whitespace-nowrap tabular-nums">
              {formatInstant(order.createdAt, timeZone)}
            </Td>
            <Td>
              <DeliveryDate order={order} />
            </Td>
            <Td numeric>{order.windowCount}</Td>
            <Td numeric className="font-semibold">
              {formatMoney(order.total)}
            </Td>
          </tr>
        ))}
      </tbody>
    </Table>
  );
}
