import { whyNotChange } from '@windoor/domain';
import { router, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { useLead } from '@/data';
import { useT } from '@/i18n';
import { useMember } from '@/stores/session';
import { Banner, Button, IconButton, Loaded, Row, Screen } from '@/ui';
import { AddFollowUp } from './add-follow-up';
import { ContactCard } from './contact-card';
import { DuplicateWarning } from './duplicate-warning';
import { LeadQuotes } from './lead-quotes';
import { LeadTimeline } from './lead-timeline';

export function LeadScreen() {
  const t = useT();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { actor } = useMember();
  const query = useLead(id);
  const refusal = query.data && whyNotChange(actor, query.data);
  const mayChange = refusal === null;

  const edit = () => router.push(`/leads/edit/${id}`);
  const newQuote = () => router.push({ pathname: '/draw', params: { leadId: id } });

  return (
    <Screen
      title={t('leads.detail.title')}
      actions={
        mayChange && <IconButton icon={Pencil} label={t('leads.form.edit')} onPress={edit} />
      }
      footer={
        mayChange && (
          <Row>
            <AddFollowUp leadId={id} />
            <Button grow label={t('leads.detail.newQuote')} onPress={newQuote} />
          </Row>
        )
      }
    >
      <Loaded query={query}>
        {(lead) => (
          <>
            {refusal && <Banner tone="blue" message={t.explain(refusal)} />}
            {lead.duplicateOf && <DuplicateWarning existingId={lead.duplicateOf} />}
            <ContactCard lead={lead} mayChange={mayChange} />
            <LeadQuotes leadId={id} />
            <LeadTimeline leadId={id} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
