import { router } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Users from 'lucide-react-native/icons/users';
import { useSignOut } from '@/data';
import { Person } from '@/features/staff/person';
import { useT } from '@/i18n';
import { useMember } from '@/stores/session';
import { Button, Card, Detail, LanguageSwitch, ListRow, Screen } from '@/ui';

export function MeScreen() {
  const t = useT();
  const signOut = useSignOut();
  const { user, organisation, manufacturer } = useMember();
  const inStore = organisation.type === 'store';

  return (
    <Screen title={t('staff.me.title')} back={false}>
      <Card>
        <Person user={user} />
        {inStore && <Detail label={t('staff.me.store')}>{organisation.name}</Detail>}
        <Detail label={t('staff.me.manufacturer')}>{manufacturer.name}</Detail>
      </Card>
      {inStore && (
        <Card>
          {user.role === 'store_manager' && (
            <ListRow
              icon={Users}
              title={t('staff.title')}
              subtitle={t('staff.hint')}
              onPress={() => router.push('/staff')}
            />
          )}
          <ListRow
            icon={RefreshCw}
            title={t('staff.me.sync')}
            subtitle={t('staff.me.syncHint')}
            onPress={() => router.push('/sync')}
          />
        </Card>
      )}
      <Card title={t('common.language')}>
        <LanguageSwitch />
      </Card>
      <Button
        kind="secondary"
        icon={LogOut}
        label={t('staff.me.signOut')}
        onPress={() => void signOut()}
      />
    </Screen>
  );
}
