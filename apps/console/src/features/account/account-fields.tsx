import type { Control, FieldValues, Path } from 'react-hook-form';
import { TextField } from '@/components/fields';
import { useT } from '@/lib/i18n';

export const BLANK_ACCOUNT = { displayName: '', identifier: '', password: '' };

interface AccountFieldsProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  /** Where each value sits in the form. */
  pathOf: (field: keyof typeof BLANK_ACCOUNT) => Path<Values>;
}

export function AccountFields<Values extends FieldValues, Output>({
  control,
  pathOf,
}: AccountFieldsProps<Values, Output>) {
  const t = useT();
  return (
    <>
      <TextField
        control={control}
        name={pathOf('displayName')}
        label={t('shell.yourName')}
        autoComplete="name"
        autoFocus
      />
      <TextField
        control={control}
        name={pathOf('identifier')}
        label={t('shell.identifier')}
        autoComplete="username"
      />
      <TextField
        control={control}
        name={pathOf('password')}
        label={t('shell.password')}
        type="password"
        autoComplete="new-password"
      />
    </>
  );
}
