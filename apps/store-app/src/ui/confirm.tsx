import { radius, space } from '@windoor/presets/tokens';
import { StyleSheet, View } from 'react-native';
import { Dialog } from 'react-native-paper';
import { create } from 'zustand';
import { useT } from '@/i18n';
import { Button } from './button';
import { Row } from './row';
import { Text } from './text';

interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  danger?: boolean;
}

const useQuestion = create<{ open?: Question & { resolve: (yes: boolean) => void } }>(() => ({}));

function answer(yes: boolean) {
  useQuestion.getState().open?.resolve(yes);
  useQuestion.setState({ open: undefined });
}

export function confirm(question: Question): Promise<boolean> {
  answer(false);
  return new Promise((resolve) => useQuestion.setState({ open: { ...question, resolve } }));
}

export function ConfirmHost() {
  const t = useT();
  const question = useQuestion((state) => state.open);
  if (!question) return null;
  return (
    <Dialog visible onDismiss={() => answer(false)} style={styles.dialog}>
      <View role="alertdialog" aria-label={question.title} style={styles.body}>
        <Text variant="heading" style={styles.title}>
          {question.title}
        </Text>
        {!!question.message && <Text muted>{question.message}</Text>}
        <Row wrap style={styles.actions}>
          <Button kind="text" grow label={t('common.cancel')} onPress={() => answer(false)} />
          <Button
            kind={question.danger ? 'danger' : 'primary'}
            grow
            label={question.confirmLabel}
            onPress={() => answer(true)}
          />
        </Row>
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  dialog: { borderRadius: radius.dialog, width: '88%', maxWidth: 420, alignSelf: 'center' },
  body: { gap: space.sm, paddingHorizontal: space.xl, paddingBottom: space.lg },
  title: { fontSize: 18 },
  actions: { marginTop: space.md },
});
