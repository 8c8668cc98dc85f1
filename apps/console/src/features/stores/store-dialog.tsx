import { Dialog } from '@windoor/web-ui/dialog';
import { toast } from 'sonner';
import { Form, Submit } from '@/components/form';
import { api } from '@/lib/api';
import { useT } from '@/lib/i18n';
import { mayLeave } from '@/lib/leave-guard';
import { useSchemaForm } from '@/lib/use-schema-form';
import { type BLANK_STORE, StoreFields, storeForm } from './store-fields';

export interface StoreDraft {
  id: string;
  title: string;
  values: typeof BLANK_STORE;
}

export function StoreDialog({ id, title, values, onClose }: StoreDraft & { onClose: () => void }) {
  const t = useT();
  const { control, submit } = useSchemaForm(storeForm, values, { guard: true });
  const save = submit(async (body) => {
    await api.saveStore({ params: { id }, body });
    toast.success(t('common.saved'));
    onClose();
  });
  return (
    <Dialog title={title} closeLabel={t('common.close')} onClose={() => mayLeave() && onClose()}>
      <Form onSubmit={save}>
        <StoreFields control={control} pathOf={(field) => field} />
        <Submit control={control}>{t('common.save')}</Submit>
      </Form>
    </Dialog>
  );
}
