import { storeInput } from '@windoor/contract';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { z } from 'zod';
import { TextField } from '@/components/fields';
import { useT } from '@/lib/i18n';

/** The contract's store, reading a blank phone as none. */
export const storeForm = storeInput.extend({
  phone: z
    .string()
    .transform((typed) => typed.trim() || null)
    .pipe(storeInput.shape.phone.unwrap()),
});

export const BLANK_STORE = { name: '', city: '', address: '', phone: '' };

interface StoreFieldsProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  /** Where each value sits in the form. */
  pathOf: (field: keyof typeof BLANK_STORE) => Path<Values>;
}

export function StoreFields<Values extends FieldValues, Output>({
  control,
  pathOf,
}: StoreFieldsProps<Values, Output>) {
  const t = useT();
  return (
    <>
      <TextField control={control} name={pathOf('name')} label={t('stores.name')} autoFocus />
      <div className="grid grid-cols-2 gap-4">
        <TextField control={control} name={pathOf('city')} label={t('stores.city')} />
        <TextField control={control} name={pathOf('phone')} label={t('stores.phone')} type="tel" />
      </div>
      <TextField
        control={control}
        name={pathOf('address')}
        label={t('stores.address')}
        hint={t('stores.contactHint')}
      />
    </>
  );
}
