import { space } from '@windoor/presets/tokens';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useTheme } from '@/theme';
import type { PressHandler } from './button';
import { IconTile } from './icon-tile';
import { Row } from './row';
import { Text } from './text';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  right?: ReactNode;
  onPress?: PressHandler;
}

export function ListRow({ title, subtitle, icon, right, onPress }: ListRowProps) {
  const theme = useTheme();
  const content = (
    <Row gap={space.md} style={{ minHeight: 48 }}>
      {icon && <IconTile icon={icon} />}
      <View style={{ flex: 1 }}>
        <Text style={{ fontWeight: '600' }}>{title}</Text>
        {!!subtitle && (
          <Text variant="caption" muted>
            {subtitle}
          </Text>
        )}
      </View>
      {right}
      {onPress && <ChevronRight size={18} color={theme.muted} />}
    </Row>
  );
  if (!onPress) return content;
  return (
    <Pressable
      role="button"
      onPress={() => void onPress()}
      style={({ pressed }) => pressed && { opacity: 0.6 }}
    >
      {content}
    </Pressable>
  );
}

/** A label and its value on one line. */
export function Detail({ label, children }: { label: string; children: ReactNode }) {
  const isText = [children].flat().every((child) => typeof child !== 'object');
  return (
    <Row spread gap={space.lg}>
      <Text muted style={{ flexShrink: 0, maxWidth: '60%' }}>
        {label}
      </Text>
      {isText ? <Text style={{ textAlign: 'right' }}>{children}</Text> : children}
    </Row>
  );
}
