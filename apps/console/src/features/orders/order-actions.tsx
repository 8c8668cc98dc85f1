import type { Order } from '@windoor/contract';
import { type OrderStatus, whyNotMoveOrder } from '@windoor/domain';
import { Button } from '@windoor/web-ui/button';
import { useState } from 'react';
import { useAdmin } from '@/lib/account';
import { useT } from '@/lib/i18n';
import { DeclineDialog, FACTORY_STEPS, type FactoryStep, StepDialog } from './step-dialogs';

export function OrderActions({ order }: { order: Order }) {
  const t = useT();
  const { id } = useAdmin().user;
  const [chosen, setChosen] = useState<FactoryStep | 'cancelled' | null>(null);
  const close = () => setChosen(null);
  const allows = (to: OrderStatus) =>
    !whyNotMoveOrder({ id, role: 'mfr_admin' }, { status: order.status, assigneeId: null }, to);
  const next = FACTORY_STEPS.find(allows);
  return (
    <>
      {allows('cancelled') && (
        <Button variant="danger" onClick={() => setChosen('cancelled')}>
          {t('orders.decline')}
        </Button>
      )}
      {next && <Button onClick={() => setChosen(next)}>{t(`orders.step.${next}`)}</Button>}
      {chosen === 'cancelled' && <DeclineDialog order={order} onClose={close} />}
      {chosen && chosen !== 'cancelled' && (
        <StepDialog order={order} step={chosen} onClose={close} />
      )}
    </>
  );
}
