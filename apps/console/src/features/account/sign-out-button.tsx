import { Button } from '@windoor/web-ui/button';
import { LogOut } from 'lucide-react';
import { signOut } from '@/lib/account';
import { useT } from '@/lib/i18n';
import { mayLeave } from '@/lib/leave-guard';
import { useCommand } from '@/lib/queries';

export function SignOutButton() {
  const t = useT();
  const { run, busy } = useCommand();
  return (
    <Button
      variant="ghost"
      className="px-3 font-medium"
      disabled={busy}
      onClick={() => mayLeave() && void run(signOut)}
    >
      <LogOut aria-hidden />
      {t('shell.signOut')}
    </Button>
  );
}
