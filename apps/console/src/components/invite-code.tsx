import type { IssuedInvite } from '@windoor/contract';
import { formatInstant } from '@windoor/domain';
import { useT } from '@/lib/i18n';

export function InviteCode({ invite, timeZone }: { invite: IssuedInvite; timeZone: string }) {
  const t = useT();
  return (
    <div className="rounded-card bg-tint p-5 text-center">
      <output
        aria-label={t('shell.inviteCode')}
        className="text-accent block font-mono text-3xl font-bold tracking-widest wrap-anywhere select-all"
      >
        {invite.code}
      </output>
      <p className="text-grey mt-2 text-sm">
        {t('shell.inviteExpires', { time: formatInstant(invite.expiresAt, timeZone) })}
      </p>
    </div>
  );
}
