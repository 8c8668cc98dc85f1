'use client';

import { registerInput } from '@windoor/contract';
import { buttonClass } from '@windoor/web-ui/button';
import Link from 'next/link';
import { useRouter } from 'next/navigation';
import { Form, Submit } from '@/components/form';
import { EntryCard } from '@/features/shell/entry-card';
import { api, setAccount } from '@/lib/api';
import { useT } from '@/lib/i18n';
import { useSchemaForm } from '@/lib/use-schema-form';
import { AccountFields, BLANK_ACCOUNT } from './account-fields';

export function RegisterPage() {
  const t = useT();
  const router = useRouter();
  const { control, submit } = useSchemaForm(registerInput, BLANK_ACCOUNT);
  const register = submit(async (body) => {
    setAccount(await api.register({ body }));
    router.replace('/');
  });
  return (
    <EntryCard title={t('shell.register')} description={t('shell.registerHint')}>
      <Form onSubmit={register}>
        <AccountFields control={control} pathOf={(field) => field} />
        <Submit control={control}>{t('shell.register')}</Submit>
        <Link href="/" className={buttonClass({ variant: 'ghost' })}>
          {t('shell.backToSignIn')}
        </Link>
      </Form>
    </EntryCard>
  );
}
