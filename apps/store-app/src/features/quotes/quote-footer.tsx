import { formatMoney } from '@windoor/domain';
import { router } from 'expo-router';
import Share from 'lucide-react-native/icons/share-2';
import { useT } from '@/i18n';
import { Button, Row, Text } from '@/ui';
import type { QuoteCommands } from './use-quote-commands';
import type { QuoteEditor } from './use-quote-editor';

interface Props {
  editor: QuoteEditor;
  commands: QuoteCommands;
}

export function QuoteFooter({ editor, commands }: Props) {
  const t = useT();
  return (
    <>
      <Row spread>
        <Text variant="label" muted>
          {t('quoteSheet.total')}
        </Text>
        <Text variant="figure" tone="accent" testID="quote-total">
          {formatMoney(editor.priced.total)}
        </Text>
      </Row>
      {editor.isUnsaved ? (
        <Row>
          <Button kind="secondary" label={t('quotes.changes.discard')} onPress={editor.discard} />
          <Button grow label={t('common.save')} onPress={editor.save} />
        </Row>
      ) : (
        <NextSteps editor={editor} commands={commands} />
      )}
    </>
  );
}

function NextSteps({ editor, commands }: Props) {
  const t = useT();
  const { orderId, status } = editor.quote;
  const isAccepted = status === 'accepted';
  return (
    <Row>
      <Button
        grow={!isAccepted}
        kind={isAccepted ? 'secondary' : 'primary'}
        icon={Share}
        label={t('quotes.share')}
        disabled={commands.busy || !editor.may('share')}
        onPress={commands.share}
      />
      {orderId ? (
        <Button
          grow
          label={t('quotes.viewOrder')}
          onPress={() => router.push(`/orders/${orderId}`)}
        />
      ) : (
        <Button
          grow={isAccepted}
          kind={isAccepted ? 'primary' : 'secondary'}
          label={t('quotes.convert')}
          disabled={commands.busy || !editor.may('convert')}
          onPress={commands.convert}
        />
      )}
    </Row>
  );
}
