import { space } from '@windoor/presets/tokens';
import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useT } from '@/i18n';
import { useTheme } from '@/theme';
import { IconButton } from './button';
import { ConnectionBar } from './connection-bar';
import { useRefreshControl } from './refresh-control';
import { Row } from './row';
import { Text } from './text';

interface ScreenProps {
  title: string;
  subtitle?: string;
  /** False on a tab, which has no way back and a tab bar below it. */
  back?: boolean;
  actions?: ReactNode;
  /** The main actions, kept under the thumb and above the keyboard. */
  footer?: ReactNode;
  /** False when the content scrolls by itself. */
  scroll?: boolean;
  onRefresh?: () => unknown;
  children?: ReactNode;
}

/** A screen that was opened by a link has nothing behind it. */
export const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));

export function Screen(props: ScreenProps) {
  const {
    title,
    subtitle,
    back = true,
    actions,
    footer,
    scroll = true,
    onRefresh,
    children,
  } = props;
  const t = useT();
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const homeBar = back ? insets.bottom : 0;
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor: theme.page }]}>
      <View
        style={[
          styles.column,
          { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
        ]}
      >
        <Row gap={space.xs} style={[styles.header, back && { paddingLeft: space.xs }]}>
          {back && <IconButton icon={ChevronLeft} label={t('common.back')} onPress={goBack} />}
          <View style={styles.fill}>
            <Text
              variant="title"
              role="heading"
              numberOfLines={1}
              style={back && styles.smallTitle}
            >
              {title}
            </Text>
            {!!subtitle && (
              <Text variant="caption" muted numberOfLines={1}>
                {subtitle}
              </Text>
            )}
          </View>
          {actions}
        </Row>
        <ConnectionBar />
        {scroll ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={[
              styles.content,
              { paddingBottom: space.xl + (footer ? 0 : homeBar) },
            ]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {!!footer && (
          <View
            style={[
              styles.footer,
              {
                backgroundColor: theme.surface,
                borderColor: theme.border,
                paddingBottom: space.md + homeBar,
              },
            ]}
          >
            {footer}
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, width: '100%', maxWidth: 840, alignSelf: 'center' },
  header: { minHeight: 60, paddingHorizontal: space.lg, paddingVertical: space.sm },
  smallTitle: { fontSize: 19, lineHeight: 26 },
  content: { flexGrow: 1, gap: space.md, paddingHorizontal: space.lg, paddingTop: space.xs },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.md, borderTopWidth: 1 },
});
