import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/theme';
import { Text } from '@/ui';

/** The first character of a name, which in Chinese is the surname. */
export function Avatar({ name, large = false }: { name: string; large?: boolean }) {
  const { tint } = useTheme();
  const [initial = ''] = name;
  const size = large ? 52 : 40;
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor: tint }]}>
      <Text variant="heading" tone="accent" maxFontSizeMultiplier={1.2}>
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: 999 },
});
