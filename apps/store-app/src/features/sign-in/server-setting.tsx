import { orRefuse, text } from '@windoor/contract';
import Server from 'lucide-react-native/icons/server';
import { useState } from 'react';
import { z } from 'zod';
import { useT } from '@/i18n';
import { deviceFetch } from '@/platform/network';
import { setServer, useSession } from '@/stores/session';
import { Button, Sheet, TextField, useSchemaForm } from '@/ui';

const serverInput = z.object({
  server: text(200)
    .min(1)
    .transform((typed) => (typed.includes('://') ? typed : `https://${typed}`))
    .refine(
      (address) => z.url({ protocol: /^https?$/ }).safeParse(address).success,
      orRefuse({ code: 'invalid_value' }),
    )
    .transform((address) => new URL(address).origin),
});

const answers = (server: string) =>
  deviceFetch(`${server}/health`).then(
    (response) => response.ok,
    () => false,
  );

export function ServerSetting() {
  const t = useT();
  const current = useSession((state) => state.server);
  // A build that was made for no server asks for one first.
  const [open, setOpen] = useState(current === '');
  const form = useSchemaForm(serverInput, { server: current });
  const save = form.submit(async ({ server }) => {
    if (!(await answers(server)))
      return form.setError('server', { message: t('shell.server.silent') });
    await setServer(server);
    setOpen(false);
  });
  return (
    <>
      <Button
        kind="text"
        icon={Server}
        label={t('shell.server.title')}
        onPress={() => setOpen(true)}
      />
      <Sheet
        visible={open}
        title={t('shell.server.title')}
        onClose={() => setOpen(false)}
        footer={
          <Button label={t('common.save')} loading={form.formState.isSubmitting} onPress={save} />
        }
      >
        <TextField
          control={form.control}
          name="server"
          label={t('shell.server.address')}
          hint={t('shell.server.hint')}
          keyboardType="url"
          autoCapitalize="none"
          onSubmit={save}
        />
      </Sheet>
    </>
  );
}
