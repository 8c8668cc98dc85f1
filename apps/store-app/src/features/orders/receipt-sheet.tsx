import { type Order, receiptInput } from '@windoor/contract';
import { balanceOf, exact, formatMoney, PAYMENT_METHODS } from '@windoor/domain';
import { useState } from 'react';
import { command, newId } from '@/data';
import { useT } from '@/i18n';
import { useToday } from '@/stores/session';
import {
  Button,
  ChoiceField,
  confirm,
  DateField,
  Sheet,
  TextField,
  toast,
  useSchemaForm,
} from '@/ui';

export type ReceiptKind = 'payment' | 'refund';

interface ReceiptSheetProps {
  order: Order;
  kind: ReceiptKind;
  onClose: () => void;
}

export function ReceiptSheet({ order, kind, onClose }: ReceiptSheetProps) {
  const t = useT();
  // One id for the life of the sheet, so that saving again after a lost answer counts once.
  const [receiptId] = useState(() => newId());
  const { control, formState, submit } = useSchemaForm(receiptInput, {
    amount: '',
    method: 'wechat',
    receivedOn: useToday(),
    note: '',
  });
  const save = submit(async (receipt) => {
    // A refund is typed without a sign, since decimal keypads have no minus.
    const amount = kind === 'refund' ? exact(receipt.amount).abs().neg().toFixed() : receipt.amount;
    await command((api) =>
      api.recordReceipt({ params: { id: order.id, receiptId }, body: { ...receipt, amount } }),
    );
    toast.success(t('common.saved'));
    onClose();
  });
  const { isDirty } = formState;

  async function close() {
    const question = {
      title: t('shell.leave.title'),
      message: t('shell.leave.message'),
      confirmLabel: t('shell.leave.confirm'),
      danger: true,
    };
    if (!isDirty || (await confirm(question))) onClose();
  }

  const most = kind === 'refund' ? order.paidAmount : balanceOf(order).due;
  return (
    <Sheet
      visible
      title={t(`orders.record.${kind}`)}
      onClose={close}
      footer={<Button label={t('common.save')} loading={formState.isSubmitting} onPress={save} />}
    >
      <TextField
        control={control}
        name="amount"
        label={t('orders.amount')}
        hint={t('orders.atMost', { amount: formatMoney(most) })}
        keyboardType="decimal-pad"
      />
      <ChoiceField
        control={control}
        name="method"
        label={t('orders.method')}
        options={PAYMENT_METHODS.map((value) => ({
          value,
          label: t(`terms.paymentMethod.${value}`),
        }))}
      />
      <DateField control={control} name="receivedOn" label={t('orders.date')} />
      <TextField control={control} name="note" label={t('orders.note')} />
    </Sheet>
  );
}
