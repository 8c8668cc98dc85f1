import { space } from '@windoor/presets/tokens';
import { router, useRoute } from 'expo-router';
import { View } from 'react-native';
import { useWaitingWrites } from '@/data/queue/store';
import { useT } from '@/i18n';
import { useOnline } from '@/stores/connection';
import { useArea } from '@/stores/session';
import { Banner } from './banner';

/** Says on every screen that the app is offline, or that the server has refused a saved change. */
export function ConnectionBar() {
  const t = useT();
  const online = useOnline();
  const waiting = useWaitingWrites();
  const area = useArea();
  const isSyncScreen = useRoute().name === 'sync';
  const refused = isSyncScreen ? 0 : waiting.filter((entry) => entry.refusal).length;
  if (area === 'signed_out' || (online && refused === 0)) return null;

  const offline =
    waiting.length > 0 ? t('sync.offlineWaiting', { count: waiting.length }) : t('sync.offline');
  const view = { label: t('sync.view'), onPress: () => router.push('/sync') };
  return (
    <View style={{ paddingHorizontal: space.lg, paddingBottom: space.sm }}>
      <Banner
        tone={refused > 0 ? 'red' : 'amber'}
        message={refused > 0 ? t('sync.refused', { count: refused }) : offline}
        action={waiting.length > 0 && !isSyncScreen ? view : undefined}
      />
    </View>
  );
}
