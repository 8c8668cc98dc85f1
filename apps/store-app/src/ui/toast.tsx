import { radius, space, type Tone } from '@windoor/presets/tokens';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { create } from 'zustand';
import { useTheme } from '@/theme';
import { Text } from './text';

const VISIBLE_MS = { success: 2500, info: 5000, error: 5000 };
type Kind = keyof typeof VISIBLE_MS;

/** Held here, so that a toast outlives the sheet that raised it. */
const useLatest = create<{ kind: Kind; text: string; until: number }>(() => ({
  kind: 'info',
  text: '',
  until: 0,
}));

const show = (kind: Kind) => (text: string) =>
  useLatest.setState({ kind, text, until: Date.now() + VISIBLE_MS[kind] });

export const toast = { success: show('success'), info: show('info'), error: show('error') };

function Message({ tone, text, visible }: { tone: Tone; text?: string; visible: boolean }) {
  const colors = useTheme().tones[tone];
  if (!visible) return null;
  return (
    <View
      role="alert"
      style={[styles.toast, { backgroundColor: colors.tint, borderColor: colors.text }]}
    >
      <Text tone={tone} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const CONFIG: ToastConfig = {
  success: ({ text1, isVisible }) => <Message tone="green" text={text1} visible={isVisible} />,
  info: ({ text1, isVisible }) => <Message tone="blue" text={text1} visible={isVisible} />,
  error: ({ text1, isVisible }) => <Message tone="red" text={text1} visible={isVisible} />,
};

export function ToastHost() {
  const { top } = useSafeAreaInsets();
  const { kind, text, until } = useLatest();
  useEffect(() => {
    const visibilityTime = until - Date.now();
    if (visibilityTime > 0) Toast.show({ type: kind, text1: text, visibilityTime });
  }, [kind, text, until]);
  // A toast lets taps through, so that it never blocks the controls under it.
  return (
    <View pointerEvents="none" style={StyleSheet.absoluteFill}>
      <Toast config={CONFIG} topOffset={top + space.sm} swipeable={false} />
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    maxWidth: '90%',
    borderWidth: 1,
    borderRadius: radius.card,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    pointerEvents: 'none',
  },
  text: { fontWeight: '600' },
});
