import { registerInput } from '@windoor/contract';
import { api } from '@/data';
import { useT } from '@/i18n';
import { startSession } from '@/stores/session';
import { Button, goBack, TextField, useSchemaForm } from '@/ui';
import { Welcome } from './welcome';

export function RegisterScreen() {
  const t = useT();
  const form = useSchemaForm(registerInput, { displayName: '', identifier: '', password: '' });
  const register = form.submit(async (body) => startSession(await api.register({ body })));
  return (
    <Welcome title={t('shell.register.title')} message={t('shell.register.message')}>
      <TextField
        control={form.control}
        name="displayName"
        label={t('shell.register.name')}
        autoComplete="name"
      />
      <TextField
        control={form.control}
        name="identifier"
        label={t('shell.identifier')}
        keyboardType="email-address"
        autoCapitalize="none"
        autoComplete="username"
      />
      <TextField
        control={form.control}
        name="password"
        label={t('shell.password')}
        secure
        autoComplete="new-password"
        onSubmit={register}
      />
      <Button
        label={t('shell.register.submit')}
        loading={form.formState.isSubmitting}
        onPress={register}
      />
      <Button kind="text" label={t('common.back')} onPress={goBack} />
    </Welcome>
  );
}
