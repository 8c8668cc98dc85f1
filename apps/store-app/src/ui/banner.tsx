import { MIN_TOUCH_TARGET, radius, space, type Tone } from '@windoor/presets/tokens';
import { Pressable, StyleSheet } from 'react-native';
import { useTheme } from '@/theme';
import type { PressHandler } from './button';
import { Row } from './row';
import { Text } from './text';

interface BannerProps {
  message: string;
  tone?: Tone;
  action?: { label: string; onPress: PressHandler };
}

export function Banner({ message, tone = 'amber', action }: BannerProps) {
  const { tint } = useTheme().tones[tone];
  return (
    <Row role="status" spread style={[styles.banner, { backgroundColor: tint }]}>
      <Text variant="caption" tone={tone} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Pressable
          role="button"
          onPress={() => void action.onPress()}
          style={({ pressed }) => [styles.action, pressed && { opacity: 0.6 }]}
        >
          <Text variant="label" tone={tone} style={styles.link}>
            {action.label}
          </Text>
        </Pressable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: radius.card, paddingHorizontal: space.md },
  message: { paddingVertical: space.md, fontSize: 14 },
  action: {
    minHeight: MIN_TOUCH_TARGET,
    minWidth: MIN_TOUCH_TARGET,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  link: { fontSize: 14, textDecorationLine: 'underline' },
});
