import type { Lead } from '@windoor/contract';
import { useState } from 'react';
import { useCommand } from '@/data';
import { useT } from '@/i18n';
import { Button, Sheet } from '@/ui';
import { AssigneeChips } from './assignee-chips';

export function AssignLead({ lead }: { lead: Lead }) {
  const t = useT();
  const run = useCommand();
  const [open, setOpen] = useState(false);
  const assign = (assigneeId: string | null) => {
    setOpen(false);
    if (assigneeId === lead.assigneeId) return;
    const input = { params: { id: lead.id }, body: { assigneeId } };
    void run((api) => api.assignLead(input), { flush: lead.id });
  };
  return (
    <>
      <Button
        grow
        kind="secondary"
        label={t('leads.detail.assign')}
        loading={run.busy}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} title={t('leads.field.assignee')} onClose={() => setOpen(false)}>
        <AssigneeChips assigneeId={lead.assigneeId} onChange={assign} />
      </Sheet>
    </>
  );
}
