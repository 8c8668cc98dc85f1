import { loginInput } from '@windoor/contract';
import { router } from 'expo-router';
import { api } from '@/data';
import { useT } from '@/i18n';
import { startSession } from '@/stores/session';
import { Button, TextField, useSchemaForm } from '@/ui';
import { ServerSetting } from './server-setting';
import { Welcome } from './welcome';

export function SignInScreen() {
  const t = useT();
  const form = useSchemaForm(loginInput, { identifier: '', password: '' });
  const signIn = form.submit(async (body) => startSession(await api.login({ body })));
  return (
    <Welcome title={t('common.productName')} message={t('shell.tagline')}>
      <TextField
        control={form.control}
        name="identifier"
        label={t('shell.identifier')}
        keyboardType="email-address"
        autoCapitalize="none"
        autoComplete="username"
        onSubmit={() => form.setFocus('password')}
      />
      <TextField
        control={form.control}
        name="password"
        label={t('shell.password')}
        secure
        autoComplete="current-password"
        onSubmit={signIn}
      />
      <Button label={t('shell.signIn')} loading={form.formState.isSubmitting} onPress={signIn} />
      <Button
        kind="secondary"
        label={t('shell.register.title')}
        onPress={() => router.push('/register')}
      />
      <ServerSetting />
    </Welcome>
  );
}
