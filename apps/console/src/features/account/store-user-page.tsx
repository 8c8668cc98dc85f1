import { buttonClass } from '@windoor/web-ui/button';
import { EntryCard } from '@/features/shell/entry-card';
import { useT } from '@/lib/i18n';
import { SignOutButton } from './sign-out-button';

export function StoreUserPage() {
  const t = useT();
  return (
    <EntryCard title={t('shell.storeUser')} description={t('shell.storeUserHint')}>
      <a href="/app" className={buttonClass()}>
        {t('shell.openApp')}
      </a>
      <SignOutButton />
    </EntryCard>
  );
}
