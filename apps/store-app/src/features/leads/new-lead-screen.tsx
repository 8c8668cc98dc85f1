import { router } from 'expo-router';
import { useState } from 'react';
import { newId } from '@/data';
import { useT } from '@/i18n';
import { useMember } from '@/stores/session';
import { LeadForm } from './lead-form';

const BLANK = { name: '', phone: '', address: '', notes: '', source: 'walk_in' } as const;

export function NewLeadScreen() {
  const t = useT();
  const { user } = useMember();
  const [id] = useState(() => newId());
  return (
    <LeadForm
      leadId={id}
      title={t('leads.form.new')}
      initial={{ ...BLANK, assigneeId: user.id }}
      onSaved={() => router.replace(`/leads/${id}`)}
    />
  );
}
