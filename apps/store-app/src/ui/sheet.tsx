import { radius, space } from '@windoor/presets/tokens';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useTheme as usePaperTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useT } from '@/i18n';
import { useTheme } from '@/theme';
import { IconButton } from './button';
import { Overlays } from './overlays';
import { Row } from './row';
import { Text } from './text';

interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => unknown;
  footer?: ReactNode;
  children?: ReactNode;
}

export function Sheet({ visible, title, onClose, footer, children }: SheetProps) {
  const t = useT();
  const theme = useTheme();
  const { backdrop } = usePaperTheme().colors;
  const insets = useSafeAreaInsets();
  if (!visible) return null;
  const close = () => void onClose();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={close}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.stage, { backgroundColor: backdrop }]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={close}
          style={{ flexGrow: 1, minHeight: insets.top + space.xl }}
        />
        <View
          style={[
            styles.sheet,
            { backgroundColor: theme.surface, paddingBottom: insets.bottom + space.lg },
          ]}
        >
          <Row spread style={styles.header}>
            <Text variant="heading" role="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton icon={X} label={t('common.close')} onPress={close} />
          </Row>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {!!footer && <View style={styles.content}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
      <Overlays />
    </Modal>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1 },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 640,
    alignSelf: 'center',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  header: { paddingLeft: space.lg, paddingRight: space.sm, paddingTop: space.md },
  title: { fontSize: 18 },
  content: { gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.sm },
});
