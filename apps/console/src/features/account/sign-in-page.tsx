import { loginInput } from '@windoor/contract';
import { buttonClass } from '@windoor/web-ui/button';
import Link from 'next/link';
import { TextField } from '@/components/fields';
import { Form, Submit } from '@/components/form';
import { EntryCard } from '@/features/shell/entry-card';
import { api, setAccount } from '@/lib/api';
import { useT } from '@/lib/i18n';
import { useSchemaForm } from '@/lib/use-schema-form';

export function SignInPage() {
  const t = useT();
  const { control, submit } = useSchemaForm(loginInput, { identifier: '', password: '' });
  return (
    <EntryCard title={t('shell.signIn')} description={t('shell.signInHint')}>
      <Form onSubmit={submit(async (body) => setAccount(await api.login({ body })))}>
        <TextField
          control={control}
          name="identifier"
          label={t('shell.identifier')}
          autoComplete="username"
          autoFocus
        />
        <TextField
          control={control}
          name="password"
          label={t('shell.password')}
          type="password"
          autoComplete="current-password"
        />
        <Submit control={control}>{t('shell.signIn')}</Submit>
        <Link href="/register" className={buttonClass({ variant: 'ghost' })}>
          {t('shell.invited')}
        </Link>
      </Form>
    </EntryCard>
  );
}
