import { joinInput } from '@windoor/contract';
import { TextField } from '@/components/fields';
import { Form, Submit } from '@/components/form';
import { EntryCard } from '@/features/shell/entry-card';
import { api, setAccount } from '@/lib/api';
import { useT } from '@/lib/i18n';
import { useSchemaForm } from '@/lib/use-schema-form';
import { SignOutButton } from './sign-out-button';

export function JoinPage() {
  const t = useT();
  const { control, submit } = useSchemaForm(joinInput, { code: '' });
  return (
    <EntryCard title={t('shell.join')} description={t('refusals.no_organisation')}>
      <Form onSubmit={submit(async (body) => setAccount(await api.join({ body })))}>
        <TextField control={control} name="code" label={t('shell.inviteCode')} autoFocus />
        <Submit control={control}>{t('shell.join')}</Submit>
        <SignOutButton />
      </Form>
    </EntryCard>
  );
}
