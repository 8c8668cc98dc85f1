import type { LeadStatus, OrderStatus, QuoteStatus } from '@windoor/domain';
import { radius, statusTones, type Tone } from '@windoor/presets/tokens';
import { View } from 'react-native';
import { useT } from '@/i18n';
import { useTheme } from '@/theme';
import { Text } from './text';

export function Pill({ tone, label, testID }: { tone: Tone; label: string; testID?: string }) {
  const { tint } = useTheme().tones[tone];
  return (
    <View
      testID={testID}
      style={{
        backgroundColor: tint,
        borderRadius: radius.sheet,
        paddingHorizontal: 10,
        paddingVertical: 3,
      }}
    >
      <Text variant="label" tone={tone}>
        {label}
      </Text>
    </View>
  );
}

type StatusPillProps =
  | { kind: 'lead'; status: LeadStatus }
  | { kind: 'quote'; status: QuoteStatus }
  | { kind: 'order'; status: OrderStatus };

export function StatusPill({ kind, status }: StatusPillProps) {
  const t = useT();
  const [tone, label] =
    kind === 'lead'
      ? [statusTones.lead[status], t(`terms.leadStatus.${status}`)]
      : kind === 'quote'
        ? [statusTones.quote[status], t(`terms.quoteStatus.${status}`)]
        : [statusTones.order[status], t(`terms.orderStatus.${status}`)];
  return <Pill tone={tone} label={label} testID={`${kind}-status`} />;
}
