import type { Lead } from '@windoor/contract';
import { LEAD_STATUSES, type LeadStatus, whyNotSetLeadStatus } from '@windoor/domain';
import { useState } from 'react';
import { setLeadStatus, useExplain } from '@/data';
import { useT } from '@/i18n';
import { useMember } from '@/stores/session';
import { Button, Chips, ReasonDialog, Sheet, Text, toast } from '@/ui';

export function ChangeStatus({ lead }: { lead: Lead }) {
  const t = useT();
  const explain = useExplain();
  const { actor } = useMember();
  const [asking, setAsking] = useState<'status' | 'reason' | null>(null);
  const close = () => setAsking(null);
  const allowed = LEAD_STATUSES.filter((status) => !whyNotSetLeadStatus(actor, lead, status));
  if (allowed.length === 0) return null;

  const save = (status: LeadStatus, reason?: string) =>
    void setLeadStatus(lead.id, { status, reason }).then(close, (error: unknown) =>
      toast.error(explain(error)),
    );
  const choose = (status: LeadStatus) => {
    if (status === lead.status) close();
    else if (status === 'lost') setAsking('reason');
    else save(status);
  };

  return (
    <>
      <Button
        grow
        kind="secondary"
        label={t('leads.detail.setStatus')}
        onPress={() => setAsking('status')}
      />
      <Sheet visible={asking === 'status'} title={t('leads.field.status')} onClose={close}>
        <Chips
          wrap
          value={lead.status}
          onChange={choose}
          options={allowed.map((value) => ({ value, label: t(`terms.leadStatus.${value}`) }))}
        />
        <Text variant="caption" muted>
          {t('leads.detail.automaticStatuses')}
        </Text>
      </Sheet>
      <ReasonDialog
        visible={asking === 'reason'}
        title={t('leads.field.lostReason')}
        confirmLabel={t('leads.detail.markLost')}
        onClose={close}
        onConfirm={(reason) => save('lost', reason)}
      />
    </>
  );
}
