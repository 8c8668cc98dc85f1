import { type Decimal, formatMoney } from '@windoor/domain';
import type { Tone } from '@windoor/presets/tokens';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { fontFamily, useTheme } from '@/theme';

const variants = StyleSheet.create({
  title: { fontSize: 24, lineHeight: 32, fontWeight: '800' },
  figure: { fontSize: 24, lineHeight: 32, fontWeight: '800', fontVariant: ['tabular-nums'] },
  heading: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  body: { fontSize: 15, lineHeight: 22 },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18 },
});

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof variants;
  muted?: boolean;
  tone?: Tone | 'accent';
}

export function Text({ variant = 'body', muted, tone, style, ...props }: TextProps) {
  const theme = useTheme();
  const plain = muted ? theme.muted : theme.text;
  const color = tone === 'accent' ? theme.accent : tone ? theme.tones[tone].text : plain;
  return (
    <NativeText
      {...props}
      style={[variants[variant], { color, fontFamily, flexShrink: 1 }, style]}
    />
  );
}

export function Money({
  amount,
  variant = 'heading',
  style,
  ...props
}: TextProps & { amount: Decimal }) {
  return (
    <Text
      {...props}
      variant={variant}
      style={[{ fontVariant: ['tabular-nums'], flexShrink: 0 }, style]}
    >
      {formatMoney(amount)}
    </Text>
  );
}
