import type { PublicQuote } from '@windoor/contract';
import { balanceOf, exact, formatInstant, formatMoney, ORDER_TRACK } from '@windoor/domain';
import { statusTones } from '@windoor/presets/tokens';
import { Card, CardBody, CardHeader } from '@windoor/web-ui/card';
import { cn } from '@windoor/web-ui/cn';
import { Notice } from '@windoor/web-ui/notice';
import { StatusPill } from '@windoor/web-ui/status-pill';
import { Check, X } from 'lucide-react';
import { getTranslator } from '../../lib/language';
import { Fact } from './fact';

interface OrderProps {
  order: NonNullable<PublicQuote['order']>;
  timeZone: string;
}

export async function OrderCard({ order, timeZone }: OrderProps) {
  const t = await getTranslator();
  const { due, refundDue } = balanceOf(order);
  const isCancelled = order.status === 'cancelled';
  const status = (
    <span role="status" data-testid="order-status">
      <StatusPill tone={statusTones.order[order.status]}>
        {t(`terms.orderStatus.${order.status}`)}
      </StatusPill>
    </span>
  );
  return (
    <Card>
      <CardHeader title={t('order.title')} description={order.number} action={status} />
      <CardBody className="space-y-4">
        {isCancelled && <Notice tone="red">{t('order.cancelled')}</Notice>}
        <Track order={order} timeZone={timeZone} />
        <dl className="space-y-2 border-t pt-4">
          {order.deliveryDate && !isCancelled && (
            <Fact label={t('order.delivery')}>{order.deliveryDate}</Fact>
          )}
          <Fact label={t('order.paid')}>{formatMoney(order.paidAmount)}</Fact>
          {!isCancelled && <Fact label={t('order.due')}>{formatMoney(due)}</Fact>}
          {exact(refundDue).gt(0) && (
            <Fact label={t('order.refundDue')}>{formatMoney(refundDue)}</Fact>
          )}
        </dl>
      </CardBody>
    </Card>
  );
}

/** The steps taken and, unless the order was cancelled, those still to come. */
async function Track({ order, timeZone }: OrderProps) {
  const t = await getTranslator();
  const takenAt = new Map(order.steps.map(({ status, at }) => [status, at]));
  const steps =
    order.status === 'cancelled'
      ? [...ORDER_TRACK.filter((status) => takenAt.has(status)), order.status]
      : ORDER_TRACK;
  return (
    <ol>
      {steps.map((status) => {
        const at = takenAt.get(status);
        const Icon = status === 'cancelled' ? X : Check;
        return (
          <li
            key={status}
            aria-current={status === order.status && 'step'}
            className="group relative flex items-center gap-3 pt-5 first:pt-0"
          >
            <span
              className={cn(
                'absolute top-0 left-[11px] h-5 w-0.5 group-first:hidden',
                at ? 'bg-accent' : 'bg-border',
              )}
            />
            <span
              className={cn(
                'grid size-6 shrink-0 place-items-center rounded-full',
                at ? 'bg-accent text-on-accent' : 'border-2',
              )}
            >
              {at && <Icon aria-hidden className="size-3.5" strokeWidth={3} />}
            </span>
            <span className={cn('flex-1', at ? 'font-semibold' : 'text-muted')}>
              {t(`terms.orderStatus.${status}`)}
            </span>
            {at && (
              <time dateTime={at} className="text-muted text-xs tabular-nums">
                {formatInstant(at, timeZone)}
              </time>
            )}
          </li>
        );
      })}
    </ol>
  );
}
