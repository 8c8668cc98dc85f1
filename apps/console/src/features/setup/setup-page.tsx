'use client';

import { useQuery } from '@tanstack/react-query';
import { ApiError, type AnswerOf } from '@windoor/client';
import { buttonClass } from '@windoor/web-ui/button';
import Link from 'next/link';
import { useSearchParams } from 'next/navigation';
import { useState } from 'react';
import { InviteCode } from '@/components/invite-code';
import { Loaded } from '@/components/loaded';
import { EntryCard } from '@/features/shell/entry-card';
import { api } from '@/lib/api';
import { useT } from '@/lib/i18n';
import { SetupWizard } from './setup-wizard';

async function isUsable(token: string): Promise<boolean> {
  if (!token) return false;
  try {
    await api.checkSetupLink({ params: { token } });
    return true;
  } catch (error) {
    if (error instanceof ApiError && error.problem.code === 'invalid_setup_link') return false;
    throw error;
  }
}

export function SetupPage() {
  const t = useT();
  const token = useSearchParams().get('token') ?? '';
  const link = useQuery({ queryKey: ['setup', token], queryFn: () => isUsable(token) });
  const [done, setDone] = useState<AnswerOf<'completeSetup'>>();
  const openConsole = (
    <Link href="/" className={buttonClass()}>
      {t('shell.setup.openConsole')}
    </Link>
  );

  if (done) {
    return (
      <EntryCard
        title={t('shell.setup.done')}
        description={t('stores.inviteHint', {
          store: done.store.name,
          address: `${location.origin}/app`,
        })}
      >
        <InviteCode invite={done.invite} timeZone={done.store.timeZone} />
        {openConsole}
      </EntryCard>
    );
  }
  return (
    <Loaded query={link}>
      {(usable) =>
        usable ? (
          <SetupWizard token={token} onDone={setDone} />
        ) : (
          <EntryCard
            title={t('shell.setup.unusable')}
            description={t('refusals.invalid_setup_link')}
          >
            {openConsole}
          </EntryCard>
        )
      }
    </Loaded>
  );
}
