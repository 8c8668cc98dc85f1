import { useState } from 'react';
import { command, useCommand } from '@/data';
import { useT } from '@/i18n';
import { Button, confirm, ReasonDialog } from '@/ui';

export function InstalledButton({ orderId: id }: { orderId: string }) {
  const t = useT();
  const run = useCommand();

  async function markInstalled() {
    const isSure = await confirm({
      title: t('orders.installedQuestion'),
      message: t('orders.installedHint'),
      confirmLabel: t('terms.orderStatus.installed'),
    });
    if (isSure)
      await run((api) => api.setOrderStatus({ params: { id }, body: { status: 'installed' } }));
  }

  return (
    <Button
      label={t('orders.markInstalled')}
      loading={run.busy}
      onPress={() => void markInstalled()}
    />
  );
}

export function CancelButton({ orderId: id }: { orderId: string }) {
  const t = useT();
  const [isAsking, setAsking] = useState(false);

  async function cancel(reason: string) {
    await command((api) =>
      api.setOrderStatus({ params: { id }, body: { status: 'cancelled', reason } }),
    );
    setAsking(false);
  }

  return (
    <>
      <Button kind="danger" label={t('orders.cancel')} onPress={() => setAsking(true)} />
      <ReasonDialog
        visible={isAsking}
        title={t('orders.cancelQuestion')}
        confirmLabel={t('orders.confirmCancel')}
        onClose={() => setAsking(false)}
        onConfirm={cancel}
      />
    </>
  );
}
