import { followUpInput } from '@windoor/contract';
import { shiftDay } from '@windoor/domain';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { addFollowUp } from '@/data';
import { useT } from '@/i18n';
import { useToday } from '@/stores/session';
import { Button, Chips, DateField, Sheet, TextField, useSchemaForm } from '@/ui';

const QUICK_DAYS = [1, 3, 7];

/** The form outlives its sheet, so closing the sheet loses nothing that was typed. */
export function AddFollowUp({ leadId }: { leadId: string }) {
  const t = useT();
  const today = useToday();
  const [open, setOpen] = useState(false);
  const form = useSchemaForm(followUpInput, { note: '', nextFollowUp: null }, { guard: true });
  const { control } = form;
  const nextFollowUp = useWatch({ control, name: 'nextFollowUp' });
  const save = form.submit(async (values) => {
    await addFollowUp(leadId, values);
    setOpen(false);
    form.reset();
  });

  return (
    <>
      <Button grow kind="secondary" label={t('leads.followUp.add')} onPress={() => setOpen(true)} />
      <Sheet
        visible={open}
        title={t('leads.followUp.add')}
        onClose={() => setOpen(false)}
        footer={
          <Button label={t('common.save')} onPress={save} loading={form.formState.isSubmitting} />
        }
      >
        <TextField control={control} name="note" label={t('leads.followUp.note')} multiline />
        <DateField
          control={control}
          name="nextFollowUp"
          label={t('leads.followUp.next')}
          min={today}
        />
        <Chips
          wrap
          value={nextFollowUp ?? ''}
          onChange={(day) => form.setValue('nextFollowUp', day, { shouldValidate: true })}
          options={QUICK_DAYS.map((count) => ({
            value: shiftDay(today, count),
            label: t(count === 1 ? 'leads.followUp.tomorrow' : 'leads.followUp.inDays', { count }),
          }))}
        />
      </Sheet>
    </>
  );
}
