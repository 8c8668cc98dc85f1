import type { InputOf } from '@windoor/client';
import type { IssuedInvite } from '@windoor/contract';
import { Button } from '@windoor/web-ui/button';
import { Dialog } from '@windoor/web-ui/dialog';
import { UserPlus } from 'lucide-react';
import { useState } from 'react';
import { InviteCode } from '@/components/invite-code';
import { useAdmin } from '@/lib/account';
import { useT } from '@/lib/i18n';
import { useCommand } from '@/lib/queries';

interface InviteButtonProps extends Pick<InputOf<'createInvite'>, 'body'> {
  label: string;
  /** What to do with the code. */
  hint: string;
}

export function InviteButton({ label, hint, body }: InviteButtonProps) {
  const t = useT();
  const { timeZone } = useAdmin().manufacturer;
  const { run, busy } = useCommand();
  const [invite, setInvite] = useState<IssuedInvite>();
  return (
    <>
      <Button
        variant="secondary"
        busy={busy}
        onClick={() => void run((api) => api.createInvite({ body })).then(setInvite)}
      >
        {!busy && <UserPlus aria-hidden />}
        {label}
      </Button>
      {invite && (
        <Dialog
          title={label}
          description={hint}
          closeLabel={t('common.close')}
          onClose={() => setInvite(undefined)}
        >
          <InviteCode invite={invite} timeZone={timeZone} />
        </Dialog>
      )}
    </>
  );
}
