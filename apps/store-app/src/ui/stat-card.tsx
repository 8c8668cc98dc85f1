import type { Tone } from '@windoor/presets/tokens';
import type { LucideIcon } from 'lucide-react-native';
import { Card } from './card';
import { IconTile } from './icon-tile';
import { Row } from './row';
import { Text } from './text';

interface StatCardProps {
  label: string;
  value: string | number;
  icon?: LucideIcon;
  tone?: Tone;
  hint?: string;
}

export function StatCard({ label, value, icon, tone, hint }: StatCardProps) {
  return (
    <Card style={{ flexGrow: 1, flexShrink: 1, minWidth: '45%', alignSelf: 'stretch' }}>
      <Row spread>
        <Text variant="label" muted>
          {label}
        </Text>
        {icon && <IconTile icon={icon} tone={tone} size={32} />}
      </Row>
      <Text variant="figure">{value}</Text>
      {!!hint && (
        <Text variant="caption" muted>
          {hint}
        </Text>
      )}
    </Card>
  );
}
