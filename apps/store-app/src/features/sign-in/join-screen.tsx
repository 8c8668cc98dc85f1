import { joinInput } from '@windoor/contract';
import { api, useSignOut } from '@/data';
import { useT } from '@/i18n';
import { setAccount } from '@/stores/session';
import { Button, TextField, useSchemaForm } from '@/ui';
import { Welcome } from './welcome';

export function JoinScreen() {
  const t = useT();
  const signOut = useSignOut();
  const form = useSchemaForm(joinInput, { code: '' });
  const join = form.submit(async (body) => setAccount(await api.join({ body })));
  return (
    <Welcome title={t('shell.join.title')} message={t('shell.join.message')}>
      <TextField
        control={form.control}
        name="code"
        label={t('shell.join.code')}
        autoCapitalize="characters"
        onSubmit={join}
      />
      <Button label={t('shell.join.submit')} loading={form.formState.isSubmitting} onPress={join} />
      <Button kind="text" label={t('shell.signOut')} onPress={signOut} />
    </Welcome>
  );
}
