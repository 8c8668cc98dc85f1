import { formatPhone } from '@windoor/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useLead } from '@/data';
import { useT } from '@/i18n';
import { Loaded, Screen } from '@/ui';
import { LeadForm } from './lead-form';

export function EditLeadScreen() {
  const t = useT();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useLead(id);
  const title = t('leads.form.edit');
  if (!query.data) {
    return (
      <Screen title={title}>
        <Loaded query={query}>{() => null}</Loaded>
      </Screen>
    );
  }
  const { name, phone, address, source, notes, revision } = query.data;
  // A lead that the server has not seen yet is at revision 0.
  const baseRevision = revision || undefined;
  return (
    <LeadForm
      leadId={id}
      title={title}
      initial={{ name, phone: formatPhone(phone), address, source, notes, baseRevision }}
      onSaved={() => router.dismissTo(`/leads/${id}`)}
    />
  );
}
