import { radius, type Tone } from '@windoor/presets/tokens';
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { useTheme } from '@/theme';

export function IconTile({
  icon: Icon,
  tone,
  size = 36,
}: {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}) {
  const theme = useTheme();
  const { text, tint } = tone ? theme.tones[tone] : { text: theme.accent, tint: theme.tint };
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: radius.card,
        backgroundColor: tint,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon size={size / 2} color={text} />
    </View>
  );
}
