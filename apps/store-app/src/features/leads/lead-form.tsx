import { leadInput } from '@windoor/contract';
import { LEAD_SOURCES, normalisePhone } from '@windoor/domain';
import { Controller, useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { saveLead } from '@/data';
import { useT } from '@/i18n';
import { Button, ChoiceField, FieldFrame, Screen, Text, TextField, useSchemaForm } from '@/ui';
import { AssigneeChips } from './assignee-chips';
import { DuplicateCheck } from './duplicate-warning';

interface Props {
  leadId: string;
  title: string;
  /** The form offers an assignee only when these hold one; later changes are a command of their own. */
  initial: z.input<typeof leadInput>;
  onSaved: () => void;
}

export function LeadForm({ leadId, title, initial, onSaved }: Props) {
  const t = useT();
  const form = useSchemaForm(leadInput, initial, { guard: true });
  const { control } = form;
  const e164 = normalisePhone(useWatch({ control, name: 'phone' }));
  const save = form.submit(async (values) => {
    await saveLead(leadId, values);
    onSaved();
  });

  return (
    <Screen
      title={title}
      footer={
        <Button label={t('common.save')} onPress={save} loading={form.formState.isSubmitting} />
      }
    >
      <TextField control={control} name="name" label={t('leads.field.name')} />
      <TextField
        control={control}
        name="phone"
        label={t('leads.field.phone')}
        keyboardType="phone-pad"
        hint={t('leads.form.privacy')}
      />
      {e164 && <DuplicateCheck leadId={leadId} e164={e164} />}
      <TextField control={control} name="address" label={t('leads.field.address')} />
      <ChoiceField
        control={control}
        name="source"
        label={t('leads.field.source')}
        options={LEAD_SOURCES.map((value) => ({ value, label: t(`terms.leadSource.${value}`) }))}
      />
      <TextField control={control} name="notes" label={t('leads.field.notes')} multiline />
      {'assigneeId' in initial && (
        <FieldFrame>
          <Text variant="label" muted>
            {t('leads.field.assignee')}
          </Text>
          <Controller
            control={control}
            name="assigneeId"
            render={({ field }) => (
              <AssigneeChips assigneeId={field.value ?? null} onChange={field.onChange} />
            )}
          />
        </FieldFrame>
      )}
    </Screen>
  );
}
