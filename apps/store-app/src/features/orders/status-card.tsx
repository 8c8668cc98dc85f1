import type { Order } from '@windoor/contract';
import { isOverdue } from '@windoor/domain';
import { statusTones } from '@windoor/presets/tokens';
import { useLive, useOnline } from '@/data';
import { useT } from '@/i18n';
import { useToday } from '@/stores/session';
import { Banner, Card, Detail, Pill, Row, Text } from '@/ui';
import { ProgressTrack } from './progress-track';

export function StatusCard({ order }: { order: Order }) {
  const t = useT();
  const today = useToday();
  const isOnline = useOnline();
  const isLive = useLive();
  const { status, wantedDate, deliveryDate, factoryNote } = order;
  const cancellation = order.events.find((event) => event.status === 'cancelled');
  return (
    <Card>
      <Row spread>
        <Text
          testID="order-status"
          aria-live="polite"
          variant="title"
          tone={statusTones.order[status]}
        >
          {t(`terms.orderStatus.${status}`)}
        </Text>
        {isOverdue(today, order) && <Pill tone="red" label={t('production.overdue')} />}
      </Row>
      {status === 'cancelled' ? (
        <Text>{cancellation?.reason}</Text>
      ) : (
        <>
          <ProgressTrack status={status} />
          <Detail label={t('production.deliveryDate')}>
            {deliveryDate ?? t('production.notPromised')}
          </Detail>
          {wantedDate && <Detail label={t('production.wantedDate')}>{wantedDate}</Detail>}
        </>
      )}
      {factoryNote !== '' && <Detail label={t('production.factoryNote')}>{factoryNote}</Detail>}
      {isOnline && !isLive && <Banner tone="amber" message={t('orders.notLive')} />}
    </Card>
  );
}
