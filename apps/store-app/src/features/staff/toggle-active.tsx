import type { User } from '@windoor/contract';
import { useCommand } from '@/data';
import { useT } from '@/i18n';
import { Button, confirm } from '@/ui';

export function ToggleActive({ user: { id, active, displayName } }: { user: User }) {
  const t = useT();
  const run = useCommand();
  const confirmDisabling = () =>
    confirm({
      title: t('staff.confirmDisable', { name: displayName }),
      message: t('staff.disableEffect'),
      confirmLabel: t('staff.disable'),
      danger: true,
    });
  const toggle = async () => {
    if (active && !(await confirmDisabling())) return;
    await run((api) => api.setStaffActive({ params: { id }, body: { active: !active } }));
  };
  return (
    <Button
      kind="text"
      label={t(active ? 'staff.disable' : 'staff.enable')}
      loading={run.busy}
      onPress={() => void toggle()}
    />
  );
}
