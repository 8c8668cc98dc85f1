'use client';

import { ORDER_STATUSES } from '@windoor/domain';
import { Button } from '@windoor/web-ui/button';
import { Card } from '@windoor/web-ui/card';
import { EmptyState } from '@windoor/web-ui/empty-state';
import { Tabs } from '@windoor/web-ui/tabs';
import { ClipboardList } from 'lucide-react';
import { useRouter, useSearchParams } from 'next/navigation';
import { Loaded, LoadMore } from '@/components/loaded';
import { Page } from '@/components/page';
import { useT } from '@/lib/i18n';
import { usePagedQuery } from '@/lib/queries';
import { OrderTable } from './order-table';

export function OrdersPage() {
  const t = useT();
  const router = useRouter();
  // The filter lives in the address, so that going back from an order keeps it.
  const chosen = useSearchParams().get('status');
  const status = ORDER_STATUSES.find((known) => known === chosen);
  const show = (value: string) => router.replace(value ? `/orders?status=${value}` : '/orders');
  const orders = usePagedQuery('listOrders', { query: { status } });

  const empty = status ? (
    <EmptyState
      icon={ClipboardList}
      title={t('production.noneInStatus')}
      action={
        <Button variant="secondary" onClick={() => show('')}>
          {t('production.showAll')}
        </Button>
      }
    />
  ) : (
    <EmptyState
      icon={ClipboardList}
      title={t('orders.empty')}
      description={t('orders.emptyHint')}
    />
  );

  return (
    <Page title={t('production.orders')} description={t('orders.description')}>
      <Card>
        <div className="border-b p-2">
          <Tabs
            label={t('orders.status')}
            tabs={[
              { value: '', label: t('common.all') },
              ...ORDER_STATUSES.map((value) => ({ value, label: t(`terms.orderStatus.${value}`) })),
            ]}
            value={status ?? ''}
            onChange={show}
          />
        </div>
        <Loaded query={orders}>
          {(rows) => (rows.length > 0 ? <OrderTable orders={rows} /> : empty)}
        </Loaded>
        <LoadMore query={orders} />
      </Card>
    </Page>
  );
}
