import { Redirect } from 'expo-router';
import { useApiQuery } from '@/data';
import { useT } from '@/i18n';
import { useMember } from '@/stores/session';
import { Card, Loaded, Screen } from '@/ui';
import { InviteColleague } from './invite-colleague';
import { Person } from './person';
import { ToggleActive } from './toggle-active';

export function StaffScreen() {
  const t = useT();
  const { actor, organisation } = useMember();
  const staff = useApiQuery('listStaff', {});
  if (actor.role !== 'store_manager') return <Redirect href="/me" />;
  return (
    <Screen title={t('staff.title')} subtitle={organisation.name} footer={<InviteColleague />}>
      <Loaded query={staff}>
        {(users) =>
          users.map((user) => (
            <Card key={user.id}>
              <Person user={user} action={user.id !== actor.id && <ToggleActive user={user} />} />
            </Card>
          ))
        }
      </Loaded>
    </Screen>
  );
}
