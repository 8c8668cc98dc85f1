import type { Lead } from '@windoor/contract';
import { formatPhone } from '@windoor/domain';
import { space } from '@windoor/presets/tokens';
import { openURL } from 'expo-linking';
import Phone from 'lucide-react-native/icons/phone';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/features/staff/avatar';
import { useT } from '@/i18n';
import { Card, Detail, IconButton, Row, StatusPill, SyncMark, Text, toast } from '@/ui';
import { AssignLead } from './assign-lead';
import { ChangeStatus } from './change-status';
import { FollowUpDue } from './follow-up-due';
import { useStaffName } from './use-staff-name';

export function ContactCard({ lead, mayChange }: { lead: Lead; mayChange: boolean }) {
  const t = useT();
  const nameOf = useStaffName();
  const call = () =>
    void openURL(`tel:${lead.phone}`).catch(() => toast.error(t('leads.detail.cannotCall')));
  const details = [
    [t('leads.field.lostReason'), lead.lostReason],
    [t('leads.field.assignee'), nameOf(lead.assigneeId)],
    [t('leads.field.source'), t(`terms.leadSource.${lead.source}`)],
    [t('leads.field.address'), lead.address],
    [t('leads.field.notes'), lead.notes],
  ] as const;

  return (
    <Card>
      <Row gap={space.md}>
        <Avatar name={lead.name} large />
        <View style={styles.identity}>
          <Text variant="heading">{lead.name}</Text>
          <Text muted selectable>
            {formatPhone(lead.phone)}
          </Text>
        </View>
        <IconButton
          filled
          icon={Phone}
          label={t('leads.detail.call', { name: lead.name })}
          onPress={call}
        />
      </Row>
      <Row wrap>
        <StatusPill kind="lead" status={lead.status} />
        <FollowUpDue lead={lead} />
        <SyncMark id={lead.id} />
      </Row>
      {details.map(([label, value]) =>
        value ? (
          <Detail key={label} label={label}>
            {value}
          </Detail>
        ) : null,
      )}
      {mayChange && (
        <Row>
          <ChangeStatus lead={lead} />
          <AssignLead lead={lead} />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ identity: { flex: 1, gap: space.xs } });
