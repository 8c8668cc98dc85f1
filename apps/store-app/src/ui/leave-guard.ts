import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useT } from '@/i18n';
import { confirm } from './confirm';

/** Asks before a screen with unsaved work closes. Navigate through the result to skip the question. */
export function useLeaveGuard(dirty: boolean): (navigate: () => void) => void {
  const t = useT();
  const navigation = useNavigation();
  const leaving = useRef(false);

  usePreventRemove(dirty, ({ data }) => {
    const go = (yes: boolean) => yes && navigation.dispatch(data.action);
    if (leaving.current) return void go(true);
    void confirm({
      title: t('shell.leave.title'),
      message: t('shell.leave.message'),
      confirmLabel: t('shell.leave.confirm'),
      danger: true,
    }).then(go);
  });

  return (navigate) => {
    leaving.current = true;
    navigate();
  };
}
