import CloudCheck from 'lucide-react-native/icons/cloud-check';
import { useWaitingWrites } from '@/data/queue/store';
import { useT } from '@/i18n';
import { Empty, Screen } from '@/ui';
import { EntryCard } from './entry-card';

export function SyncScreen() {
  const t = useT();
  const waiting = useWaitingWrites();
  return (
    <Screen title={t('sync.title')}>
      {waiting.length === 0 && <Empty icon={CloudCheck} message={t('sync.allSent')} />}
      {waiting.map((entry) => (
        <EntryCard key={entry.id} entry={entry} />
      ))}
    </Screen>
  );
}
