import { MIN_TOUCH_TARGET, radius, space } from '@windoor/presets/tokens';
import type { ReactNode } from 'react';
import { Platform, Pressable, ScrollView, StyleSheet } from 'react-native';
import { useTheme } from '@/theme';
import type { PressHandler } from './button';
import { Row } from './row';
import { Text } from './text';

interface ChipProps {
  label: string;
  onPress: PressHandler;
  selected?: boolean;
  count?: number;
  leading?: ReactNode;
}

export function Chip({ label, onPress, selected, count, leading }: ChipProps) {
  const theme = useTheme();
  return (
    <Pressable
      role="button"
      {...(Platform.OS === 'web' ? { 'aria-pressed': selected } : { 'aria-selected': selected })}
      onPress={() => void onPress()}
      style={styles.target}
    >
      {({ pressed }) => (
        <Row
          gap={6}
          style={[
            styles.chip,
            {
              backgroundColor: selected || pressed ? theme.tint : theme.surface,
              borderColor: selected ? theme.accent : theme.border,
            },
          ]}
        >
          {leading}
          <Text variant="label" tone={selected ? 'accent' : undefined} style={styles.label}>
            {label}
          </Text>
          {count !== undefined && (
            <Text variant="caption" muted>
              {count}
            </Text>
          )}
        </Row>
      )}
    </Pressable>
  );
}

export interface Choice<Value> {
  value: Value;
  label: string;
  count?: number;
}

interface ChipsProps<Value> {
  options: readonly Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** Takes more lines in place of scrolling sideways. */
  wrap?: boolean;
}

export function Chips<const Value>({ options, value, onChange, wrap }: ChipsProps<Value>) {
  const chips = (
    <Row wrap={wrap} style={styles.row}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          count={option.count}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
  if (wrap) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_TARGET, maxWidth: '100%', justifyContent: 'center' },
  chip: { minHeight: 36, paddingHorizontal: space.md, borderWidth: 1, borderRadius: radius.sheet },
  label: { fontSize: 14 },
  row: { rowGap: 0 },
  scroller: { flexGrow: 0, flexShrink: 0 },
});
