import type { User } from '@windoor/contract';
import { formatPhone } from '@windoor/domain';
import { space } from '@windoor/presets/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useT } from '@/i18n';
import { Pill, Row, Text } from '@/ui';
import { Avatar } from './avatar';

export function Person({ user, action }: { user: User; action?: ReactNode }) {
  const t = useT();
  return (
    <Row gap={space.md}>
      <Avatar name={user.displayName} large />
      <View style={styles.identity}>
        <Text variant="heading">{user.displayName}</Text>
        <Text variant="caption" muted>
          {user.phone ? formatPhone(user.phone) : user.email}
        </Text>
        <Row wrap>
          {user.role && <Pill tone="blue" label={t(`terms.role.${user.role}`)} />}
          {!user.active && <Pill tone="red" label={t('staff.disabled')} />}
        </Row>
      </View>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({ identity: { flex: 1, gap: space.xs } });
