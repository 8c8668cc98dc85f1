import { radius, space } from '@windoor/presets/tokens';
import type { LucideIcon } from 'lucide-react-native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { explain, isOffline } from '@/data/errors';
import type { Reading } from '@/data/reads';
import { useT } from '@/i18n';
import { useTheme } from '@/theme';
import { Button, type PressHandler } from './button';
import { Card } from './card';
import { IconTile } from './icon-tile';
import { Text } from './text';

interface EmptyProps {
  icon: LucideIcon;
  message: string;
  action?: { label: string; onPress: PressHandler };
}

export function Empty({ icon, message, action }: EmptyProps) {
  return (
    <View style={styles.empty}>
      <IconTile icon={icon} size={64} />
      <Text muted style={styles.message}>
        {message}
      </Text>
      {action && <Button kind="secondary" {...action} />}
    </View>
  );
}

export function Failure({ error, onRetry }: { error: unknown; onRetry: PressHandler }) {
  const t = useT();
  return (
    <Empty
      icon={isOffline(error) ? CloudOff : TriangleAlert}
      message={explain(error, t)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

export function Skeleton() {
  const t = useT();
  const bar = [styles.bar, { backgroundColor: useTheme().tones.grey.tint }];
  return (
    <View role="progressbar" aria-label={t('common.loading')} style={styles.skeleton}>
      {[1, 2, 3].map((card) => (
        <Card key={card}>
          <View style={[bar, { width: '45%' }]} />
          <View style={[bar, { width: '80%' }]} />
        </Card>
      ))}
    </View>
  );
}

/** Shows what was read, even from the cache, or else why there is nothing yet. */
export function Loaded<T>({
  query,
  children,
}: {
  query: Reading<T>;
  children: (data: T) => ReactNode;
}) {
  if (query.data !== undefined) return children(query.data);
  return query.error ? (
    <Failure error={query.error} onRetry={() => query.refetch()} />
  ) : (
    <Skeleton />
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', gap: space.lg, paddingVertical: 48, paddingHorizontal: space.xl },
  message: { textAlign: 'center' },
  skeleton: { gap: space.md },
  bar: { height: 16, borderRadius: radius.control },
});
