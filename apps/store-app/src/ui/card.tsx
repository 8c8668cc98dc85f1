import { radius, space } from '@windoor/presets/tokens';
import type { ReactNode } from 'react';
import { Pressable, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useTheme } from '@/theme';
import type { PressHandler } from './button';
import { Row } from './row';
import { Text } from './text';

interface CardProps {
  title?: string;
  /** Stands opposite the title. */
  action?: ReactNode;
  onPress?: PressHandler;
  label?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children?: ReactNode;
}

export function Card({ title, action, onPress, label, style, testID, children }: CardProps) {
  const theme = useTheme();
  const look = [styles.card, { backgroundColor: theme.surface, borderColor: theme.border }, style];
  const content = (
    <>
      {title !== undefined && (
        <Row spread>
          <Text variant="heading" role="heading">
            {title}
          </Text>
          {action}
        </Row>
      )}
      {children}
    </>
  );
  if (!onPress)
    return (
      <View aria-label={label} testID={testID} style={look}>
        {content}
      </View>
    );
  return (
    <Pressable
      role="button"
      aria-label={label}
      testID={testID}
      onPress={() => void onPress()}
      style={({ pressed }) => [look, pressed && { backgroundColor: theme.tint }]}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: radius.card, padding: space.lg, gap: space.sm },
});
