import { useT } from '@/i18n';
import { endSession } from '@/stores/session';
import { confirm } from '@/ui/confirm';
import { api } from './api';
import { useWaitingWrites } from './queue/store';

export function useSignOut(): () => Promise<void> {
  const t = useT();
  const count = useWaitingWrites().length;
  return async () => {
    const question = {
      title: t('sync.signOut.title'),
      message: t('sync.signOut.message', { count }),
      confirmLabel: t('shell.signOut'),
    };
    if (count > 0 && !(await confirm(question))) return;
    // Signing out must work offline too. The device forgets the token either way.
    api.logout().catch(() => undefined);
    await endSession();
  };
}
