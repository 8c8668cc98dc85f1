import type { Lead } from '@windoor/contract';
import { formatPhone } from '@windoor/domain';
import { space } from '@windoor/presets/tokens';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/features/staff/avatar';
import { Card, Row, StatusPill, SyncMark, Text } from '@/ui';
import { FollowUpDue } from './follow-up-due';
import { useStaffName } from './use-staff-name';

export function LeadCard({ lead }: { lead: Lead }) {
  const nameOf = useStaffName();
  return (
    <Card testID="lead-row" onPress={() => router.push(`/leads/${lead.id}`)}>
      <Row gap={space.md} style={styles.top}>
        <Avatar name={lead.name} />
        <View style={styles.body}>
          <Row spread>
            <Text variant="heading" numberOfLines={1} style={styles.shrink}>
              {lead.name}
            </Text>
            <StatusPill kind="lead" status={lead.status} />
          </Row>
          <Text muted numberOfLines={1}>
            {formatPhone(lead.phone)} · {nameOf(lead.assigneeId)}
          </Text>
          {lead.address !== '' && (
            <Text variant="caption" muted numberOfLines={1}>
              {lead.address}
            </Text>
          )}
          <FollowUpDue lead={lead} />
          <SyncMark id={lead.id} />
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { alignItems: 'flex-start' },
  body: { flex: 1, gap: space.xs },
  shrink: { flexShrink: 1 },
});
