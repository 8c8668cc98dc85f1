import { FONT_STACK, radius, space } from '@windoor/presets/tokens';
import { useTheme } from '@/theme';
import type { DayPickerProps } from './day-picker';

export function DayPicker({ label, value, onChange, min, invalid }: DayPickerProps) {
  const theme = useTheme();
  return (
    <label
      style={{ display: 'grid', gap: space.xs, font: `600 13px ${FONT_STACK}`, color: theme.muted }}
    >
      {label}
      <input
        type="date"
        value={value ?? ''}
        min={min}
        aria-invalid={invalid}
        onChange={(event) => onChange(event.target.value || null)}
        style={{
          height: 54,
          padding: `0 ${space.lg}px`,
          border: `1px solid ${invalid ? theme.danger : theme.outline}`,
          borderRadius: radius.card,
          background: theme.surface,
          color: theme.text,
          colorScheme: theme.dark ? 'dark' : 'light',
          font: `16px ${FONT_STACK}`,
        }}
      />
    </label>
  );
}
