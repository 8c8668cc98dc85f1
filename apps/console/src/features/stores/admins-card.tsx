import type { User } from '@windoor/contract';
import { formatPhone } from '@windoor/domain';
import { Button } from '@windoor/web-ui/button';
import { Card, CardHeader } from '@windoor/web-ui/card';
import { StatusPill } from '@windoor/web-ui/status-pill';
import { Loaded } from '@/components/loaded';
import { useAdmin } from '@/lib/account';
import { useT } from '@/lib/i18n';
import { useApiQuery, useCommand } from '@/lib/queries';
import { InviteButton } from './invite-button';

function AdminRow({ admin: { id, displayName, email, phone, active } }: { admin: User }) {
  const t = useT();
  const isMe = useAdmin().user.id === id;
  const { run, busy } = useCommand();
  const toggle = () =>
    run((api) => api.setStaffActive({ params: { id }, body: { active: !active } }));
  return (
    <li className="flex items-center gap-3 px-5 py-3 text-sm">
      <div className="min-w-0 flex-1">
        <p className="truncate font-semibold">{displayName}</p>
        <p className="text-muted truncate">{phone ? formatPhone(phone) : email}</p>
      </div>
      {!active && <StatusPill tone="red">{t('stores.disabled')}</StatusPill>}
      {isMe ? (
        <StatusPill tone="grey">{t('stores.you')}</StatusPill>
      ) : (
        <Button variant="ghost" busy={busy} onClick={() => void toggle()}>
          {t(active ? 'stores.disable' : 'stores.enable')}
        </Button>
      )}
    </li>
  );
}

export function AdminsCard() {
  const t = useT();
  return (
    <Card>
      <CardHeader
        title={t('stores.admins')}
        action={
          <InviteButton
            label={t('stores.inviteAdmin')}
            hint={t('stores.adminInviteHint', { address: `${location.origin}/console` })}
            body={{ role: 'mfr_admin' }}
          />
        }
      />
      <Loaded query={useApiQuery('listStaff', {})}>
        {(admins) => (
          <ul className="divide-y">
            {admins.map((admin) => (
              <AdminRow key={admin.id} admin={admin} />
            ))}
          </ul>
        )}
      </Loaded>
    </Card>
  );
}
