import { MIN_TOUCH_TARGET, radius } from '@windoor/presets/tokens';
import type { LucideIcon } from 'lucide-react-native';
import { Pressable, StyleSheet } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';
import { useTheme } from '@/theme';

const MODES = {
  primary: 'contained',
  secondary: 'contained-tonal',
  text: 'text',
  danger: 'contained-tonal',
} as const;

/** A handler may be async, and then deals with its own failures. */
export type PressHandler = () => unknown;

interface ButtonProps {
  label: string;
  onPress: PressHandler;
  kind?: keyof typeof MODES;
  icon?: LucideIcon;
  loading?: boolean;
  disabled?: boolean;
  /** Shares a row's width with its neighbours. */
  grow?: boolean;
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon: Icon,
  loading,
  disabled,
  grow,
}: ButtonProps) {
  const { red } = useTheme().tones;
  return (
    <PaperButton
      mode={MODES[kind]}
      compact
      accessibilityLabel={label}
      onPress={loading ? undefined : () => void onPress()}
      icon={Icon && (({ color }) => <Icon color={color} size={18} />)}
      loading={loading}
      disabled={disabled}
      {...(kind === 'danger' && { buttonColor: red.tint, textColor: red.text })}
      style={[styles.button, grow && styles.grow]}
      contentStyle={styles.content}
      labelStyle={styles.label}
    >
      {label}
    </PaperButton>
  );
}

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: PressHandler;
  disabled?: boolean;
  filled?: boolean;
}

export function IconButton({ icon: Icon, label, onPress, disabled, filled }: IconButtonProps) {
  const theme = useTheme();
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => void onPress()}
      style={({ pressed }) => [
        styles.icon,
        filled && { backgroundColor: theme.accent },
        { opacity: disabled ? 0.3 : pressed ? 0.6 : 1 },
      ]}
    >
      <Icon size={22} color={filled ? theme.onAccent : theme.text} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radius.card },
  grow: { flexGrow: 1, flexShrink: 1 },
  content: { minHeight: 48, paddingHorizontal: 8 },
  label: { fontSize: 15, fontWeight: '700' },
  icon: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    borderRadius: radius.card,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
