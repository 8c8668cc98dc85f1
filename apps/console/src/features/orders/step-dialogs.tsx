import { type Order, orderStatusInput } from '@windoor/contract';
import { shiftDay } from '@windoor/domain';
import { Dialog } from '@windoor/web-ui/dialog';
import type { z } from 'zod';
import { TextField } from '@/components/fields';
import { Form, Submit } from '@/components/form';
import { useToday } from '@/lib/account';
import { api } from '@/lib/api';
import { useT } from '@/lib/i18n';
import { useSchemaForm } from '@/lib/use-schema-form';

export const FACTORY_STEPS = ['accepted', 'in_production', 'shipped'] as const;
export type FactoryStep = (typeof FACTORY_STEPS)[number];

/** Suggested when the store has asked for no date. */
const USUAL_LEAD_DAYS = 20;

interface DialogProps {
  order: Order;
  onClose: () => void;
}

function useMoveForm({ order, onClose }: DialogProps, move: z.input<typeof orderStatusInput>) {
  const { control, submit } = useSchemaForm(orderStatusInput, move);
  const save = submit(async (body) => {
    await api.setOrderStatus({ params: { id: order.id }, body });
    onClose();
  });
  return { control, save };
}

/** No step can be undone, so each is confirmed, and each is a chance to correct the date. */
export function StepDialog({ step, ...props }: DialogProps & { step: FactoryStep }) {
  const t = useT();
  const today = useToday();
  const { deliveryDate, wantedDate } = props.order;
  const suggested = deliveryDate ?? wantedDate ?? shiftDay(today, USUAL_LEAD_DAYS);
  const { control, save } = useMoveForm(props, {
    status: step,
    deliveryDate: suggested < today ? today : suggested,
  });
  return (
    <Dialog
      title={t(`orders.step.${step}`)}
      description={t(`orders.stepHint.${step}`)}
      closeLabel={t('common.close')}
      onClose={props.onClose}
    >
      <Form onSubmit={save}>
        <TextField
          control={control}
          name="deliveryDate"
          type="date"
          min={today}
          label={t('production.deliveryDate')}
          hint={wantedDate ? `${t('production.wantedDate')} ${wantedDate}` : undefined}
        />
        <Submit control={control}>{t(`orders.step.${step}`)}</Submit>
      </Form>
    </Dialog>
  );
}

export function DeclineDialog(props: DialogProps) {
  const t = useT();
  const { control, save } = useMoveForm(props, { status: 'cancelled', reason: '' });
  return (
    <Dialog
      title={t('orders.decline')}
      description={t('orders.declineHint')}
      closeLabel={t('common.close')}
      onClose={props.onClose}
    >
      <Form onSubmit={save}>
        <TextField control={control} name="reason" label={t('orders.reason')} multiline />
        <Submit control={control} variant="danger">
          {t('orders.declineOrder')}
        </Submit>
      </Form>
    </Dialog>
  );
}
