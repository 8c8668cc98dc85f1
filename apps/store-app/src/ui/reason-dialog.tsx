import { note } from '@windoor/contract';
import { z } from 'zod';
import { useT } from '@/i18n';
import { Button } from './button';
import { TextField } from './fields';
import { useSchemaForm } from './form';
import { Sheet } from './sheet';

const reasonInput = z.object({ reason: note.min(1) });

interface ReasonDialogProps {
  visible: boolean;
  title: string;
  confirmLabel: string;
  onClose: () => void;
  /** If this throws, the dialog stays open with what was typed. */
  onConfirm: (reason: string) => unknown;
}

export function ReasonDialog({
  visible,
  title,
  confirmLabel,
  onClose,
  onConfirm,
}: ReasonDialogProps) {
  const t = useT();
  const form = useSchemaForm(reasonInput, { reason: '' });
  const submit = form.submit(({ reason }) => onConfirm(reason));
  return (
    <Sheet
      visible={visible}
      title={title}
      onClose={onClose}
      footer={
        <Button
          kind="danger"
          label={confirmLabel}
          loading={form.formState.isSubmitting}
          onPress={submit}
        />
      }
    >
      <TextField control={form.control} name="reason" label={t('shell.reason')} multiline />
    </Sheet>
  );
}
