import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { StyleSheet } from 'react-native';
import { useT } from '@/i18n';
import { Button, Card, IconButton, Row, Text } from '@/ui';
import type { QuoteCommands } from './use-quote-commands';

interface Props {
  url: string;
  awaitsAnswer: boolean;
  commands: QuoteCommands;
}

export function LinkCard({ url, awaitsAnswer, commands }: Props) {
  const t = useT();
  return (
    <Card title={t('quotes.link')}>
      <Row>
        <Text muted selectable numberOfLines={1} testID="quote-link" style={styles.url}>
          {url}
        </Text>
        <IconButton icon={Copy} label={t('quotes.copyLink')} onPress={commands.copyLink} />
      </Row>
      {awaitsAnswer && (
        <Button
          kind="secondary"
          icon={Check}
          label={t('quotes.accept')}
          disabled={commands.busy}
          onPress={commands.accept}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ url: { flex: 1 } });
