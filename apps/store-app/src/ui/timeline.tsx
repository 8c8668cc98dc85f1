import { space, type Tone } from '@windoor/presets/tokens';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/theme';
import { Text } from './text';

export interface TimelineItem {
  id: string;
  title: string;
  caption?: string;
  body?: string;
  tone?: Tone;
}

export function Timeline({ entries }: { entries: readonly TimelineItem[] }) {
  const theme = useTheme();
  return (
    <View role="list">
      {entries.map(({ id, title, caption, body, tone }, index) => (
        <View key={id} role="listitem" style={styles.entry}>
          <View style={styles.rail}>
            <View
              style={[
                styles.dot,
                { backgroundColor: tone ? theme.tones[tone].text : theme.accent },
              ]}
            />
            {index < entries.length - 1 && (
              <View style={[styles.line, { backgroundColor: theme.border }]} />
            )}
          </View>
          <View style={styles.words}>
            <Text style={styles.title}>{title}</Text>
            {!!body && <Text>{body}</Text>}
            {!!caption && (
              <Text variant="caption" muted>
                {caption}
              </Text>
            )}
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', gap: space.md },
  rail: { alignItems: 'center', gap: space.xs, paddingTop: 6 },
  dot: { width: 10, height: 10, borderRadius: 5 },
  line: { flex: 1, width: 2 },
  words: { flex: 1, gap: 2, paddingBottom: space.md },
  title: { fontWeight: '600' },
});
