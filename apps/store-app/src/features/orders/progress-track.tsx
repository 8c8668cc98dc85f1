import { ORDER_TRACK } from '@windoor/domain';
import { space } from '@windoor/presets/tokens';
import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { useT } from '@/i18n';
import { useTheme } from '@/theme';
import { Text } from '@/ui';

const DOT = 22;

export function ProgressTrack({ status }: { status: (typeof ORDER_TRACK)[number] }) {
  const t = useT();
  const { accent, onAccent, border } = useTheme();
  const current = ORDER_TRACK.indexOf(status);
  const paint = (index: number) => ({ backgroundColor: index <= current ? accent : border });
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t(`terms.orderStatus.${status}`)}
      aria-valuemin={0}
      aria-valuemax={ORDER_TRACK.length}
      aria-valuenow={current + 1}
      style={styles.track}
    >
      {ORDER_TRACK.map((step, index) => (
        <View key={step} style={styles.step}>
          <View style={styles.rail}>
            <View style={[styles.link, index > 0 && paint(index)]} />
            <View style={[styles.dot, paint(index)]}>
              {index <= current && <Check size={14} strokeWidth={3} color={onAccent} />}
            </View>
            <View style={[styles.link, index < ORDER_TRACK.length - 1 && paint(index + 1)]} />
          </View>
          <Text variant="caption" muted={index !== current} style={styles.label}>
            {t(`terms.orderStatus.${step}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', marginHorizontal: -space.sm, paddingVertical: space.xs },
  step: { flex: 1, gap: space.xs },
  rail: { flexDirection: 'row', alignItems: 'center' },
  link: { flex: 1, height: 3 },
  dot: {
    width: DOT,
    height: DOT,
    borderRadius: DOT / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: { textAlign: 'center', fontSize: 12 },
});
