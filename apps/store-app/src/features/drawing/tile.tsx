import { MIN_TOUCH_TARGET, radius, space } from '@windoor/presets/tokens';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useTheme } from '@/theme';
import { Text } from '@/ui';

interface Props {
  label: string;
  /** Given only when the tile is one of a set of choices. */
  selected?: boolean;
  onPress: () => void;
  children: ReactNode;
}

/** A picture over its name, to tap. */
export function Tile({ label, selected, onPress, children }: Props) {
  const theme = useTheme();
  return (
    <Pressable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [
        styles.tile,
        {
          backgroundColor: selected || pressed ? theme.tint : theme.surface,
          borderColor: selected ? theme.accent : theme.border,
        },
      ]}
    >
      {children}
      <Text variant="caption" tone={selected ? 'accent' : undefined}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_TARGET + space.xl,
    minHeight: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs / 2,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderRadius: radius.card,
  },
});
