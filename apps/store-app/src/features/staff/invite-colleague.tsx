import type { IssuedInvite } from '@windoor/contract';
import { formatInstant, type Role, STORE_ROLES } from '@windoor/domain';
import Copy from 'lucide-react-native/icons/copy';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useCommand } from '@/data';
import { useT } from '@/i18n';
import { copyText } from '@/platform/share';
import { useMember } from '@/stores/session';
import { Button, Card, Chips, Sheet, Text, toast } from '@/ui';

export function InviteColleague() {
  const t = useT();
  const run = useCommand();
  const [open, setOpen] = useState(false);
  const [role, setRole] = useState<Role>('salesperson');
  const [invite, setInvite] = useState<IssuedInvite>();

  const start = () => {
    setInvite(undefined);
    setRole('salesperson');
    setOpen(true);
  };
  const create = async () => setInvite(await run((api) => api.createInvite({ body: { role } })));

  return (
    <>
      <Button icon={UserPlus} label={t('staff.invite.title')} onPress={start} />
      <Sheet visible={open} title={t('staff.invite.title')} onClose={() => setOpen(false)}>
        {invite ? (
          <InviteCode invite={invite} />
        ) : (
          <>
            <Text muted>{t('staff.invite.role')}</Text>
            <Chips<Role>
              wrap
              value={role}
              onChange={setRole}
              options={STORE_ROLES.map((value) => ({ value, label: t(`terms.role.${value}`) }))}
            />
            <Button
              label={t('staff.invite.create')}
              loading={run.busy}
              onPress={() => void create()}
            />
          </>
        )}
      </Sheet>
    </>
  );
}

function InviteCode({ invite: { code, expiresAt } }: { invite: IssuedInvite }) {
  const t = useT();
  const { timeZone } = useMember();
  const copy = () => void copyText(code).then(() => toast.success(t('common.copied')));
  return (
    <>
      <Card>
        <Text testID="invite-code" variant="figure" tone="accent" selectable style={styles.code}>
          {code}
        </Text>
      </Card>
      <Text muted>{t('staff.invite.howToUse', { until: formatInstant(expiresAt, timeZone) })}</Text>
      <Button icon={Copy} label={t('common.copy')} onPress={copy} />
    </>
  );
}

const styles = StyleSheet.create({ code: { textAlign: 'center', letterSpacing: 2 } });
