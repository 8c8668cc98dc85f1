import { space } from '@windoor/presets/tokens';
import { View, type ViewProps } from 'react-native';

interface RowProps extends ViewProps {
  gap?: number;
  /** Pushes the first and last child to the edges. */
  spread?: boolean;
  wrap?: boolean;
}

export function Row({ gap = space.sm, spread, wrap, style, ...props }: RowProps) {
  return (
    <View
      {...props}
      style={[
        { flexDirection: 'row', alignItems: 'center', gap },
        spread && { justifyContent: 'space-between' },
        wrap && { flexWrap: 'wrap' },
        style,
      ]}
    />
  );
}
