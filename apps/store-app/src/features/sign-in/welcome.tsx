import { space } from '@windoor/presets/tokens';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme } from '@/theme';
import { LanguageSwitch, Text } from '@/ui';

/** A window with one casement, as a drawing shows it. */
function Logo() {
  const { accent, onAccent } = useTheme();
  return (
    <Svg width={64} height={64} viewBox="0 0 64 64" aria-hidden>
      <Rect width={64} height={64} rx={16} fill={accent} />
      <Path
        d="M15 15h34v34H15zM32 15v34M32 17l16 15-16 15"
        fill="none"
        stroke={onAccent}
        strokeWidth={3}
        strokeLinejoin="round"
      />
    </Svg>
  );
}

interface WelcomeProps {
  title: string;
  message: string;
  children: ReactNode;
}

/** The frame of the screens before the tabs. */
export function Welcome({ title, message, children }: WelcomeProps) {
  const { surface } = useTheme();
  return (
    <SafeAreaView style={[styles.fill, { backgroundColor: surface }]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.page}>
          <View style={styles.language}>
            <LanguageSwitch />
          </View>
          <View style={styles.body}>
            <Logo />
            <View style={styles.words}>
              <Text variant="title" role="heading" style={styles.title}>
                {title}
              </Text>
              <Text muted>{message}</Text>
            </View>
            {children}
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { flexGrow: 1, width: '100%', maxWidth: 460, alignSelf: 'center', padding: space.xl },
  language: { alignItems: 'flex-end' },
  body: { flexGrow: 1, justifyContent: 'center', gap: space.md, paddingVertical: space.xl },
  words: { gap: space.xs, marginVertical: space.md },
  title: { fontSize: 30, lineHeight: 38 },
});
