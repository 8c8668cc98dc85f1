'use client';

import { Notice } from '@windoor/web-ui/notice';
import { useSearchParams } from 'next/navigation';
import { Loaded } from '@/components/loaded';
import { Page } from '@/components/page';
import { useT } from '@/lib/i18n';
import { useApiQuery } from '@/lib/queries';
import { BomCard } from './bom-card';
import { LinesCard } from './lines-card';
import { OrderActions } from './order-actions';
import { SummaryCard, TimelineCard } from './summary-cards';

export function OrderPage() {
  const t = useT();
  const id = useSearchParams().get('id') ?? '';
  const query = useApiQuery('getOrder', { params: { id } });
  const cancellation = query.data?.events.find(({ status }) => status === 'cancelled');
  return (
    <Page
      title={query.data?.number ?? t('production.order')}
      description={query.data?.storeName}
      back={{ href: '/orders', label: t('production.orders') }}
      actions={query.data && <OrderActions order={query.data} />}
    >
      {cancellation && (
        <Notice tone="red" className="wrap-anywhere">
          {t('production.cancelledBecause', { reason: cancellation.reason })}
        </Notice>
      )}
      <Loaded query={query}>
        {(order) => (
          <div className="grid items-start gap-6 xl:grid-cols-[minmax(0,1fr)_22rem]">
            <div className="flex min-w-0 flex-col gap-6">
              {order.factoryNote && (
                <Notice tone="amber" className="wrap-anywhere whitespace-pre-line">
                  <strong className="block">{t('production.factoryNote')}</strong>
                  {order.factoryNote}
                </Notice>
              )}
              <LinesCard lines={order.lines} />
              <BomCard order={order} />
            </div>
            <div className="flex min-w-0 flex-col gap-6">
              <SummaryCard order={order} />
              <TimelineCard events={order.events} />
            </div>
          </div>
        )}
      </Loaded>
    </Page>
  );
}
