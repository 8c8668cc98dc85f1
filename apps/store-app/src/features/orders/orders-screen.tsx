import { ORDER_STATUSES, type OrderStatus } from '@windoor/domain';
import { router } from 'expo-router';
import Package from 'lucide-react-native/icons/package';
import { useState } from 'react';
import { usePagedQuery } from '@/data';
import { useT } from '@/i18n';
import { Chips, Empty, PagedList, Screen } from '@/ui';
import { OrderCard } from './order-card';

export function OrdersScreen() {
  const t = useT();
  const [filter, setFilter] = useState<OrderStatus | 'all'>('all');
  const status = filter === 'all' ? undefined : filter;
  const orders = usePagedQuery('listOrders', { query: { status } });
  return (
    <Screen title={t('production.orders')} back={false} scroll={false}>
      <PagedList
        query={orders}
        header={
          <Chips
            options={[
              { value: 'all' as const, label: t('common.all') },
              ...ORDER_STATUSES.map((value) => ({ value, label: t(`terms.orderStatus.${value}`) })),
            ]}
            value={filter}
            onChange={setFilter}
          />
        }
        renderItem={(order) => <OrderCard order={order} />}
        empty={
          <Empty
            icon={Package}
            message={t(status ? 'production.noneInStatus' : 'orders.empty')}
            action={
              status
                ? { label: t('production.showAll'), onPress: () => setFilter('all') }
                : { label: t('orders.toQuotes'), onPress: () => router.navigate('/quotes') }
            }
          />
        }
      />
    </Screen>
  );
}
