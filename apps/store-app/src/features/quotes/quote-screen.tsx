import type { Quote } from '@windoor/contract';
import { router, useLocalSearchParams } from 'expo-router';
import FileDown from 'lucide-react-native/icons/file-down';
import Plus from 'lucide-react-native/icons/plus';
import User from 'lucide-react-native/icons/user';
import { useQuote } from '@/data';
import { useT } from '@/i18n';
import { Button, IconButton, Loaded, Row, Screen, StatusPill, SyncMark, Text } from '@/ui';
import { LineCard } from './line-card';
import { LinkCard } from './link-card';
import { QuoteFooter } from './quote-footer';
import { QuoteNotices } from './quote-notices';
import { TotalsCard } from './totals-card';
import { useQuoteCommands } from './use-quote-commands';
import { useQuoteEditor } from './use-quote-editor';

export function QuoteScreen() {
  const t = useT();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useQuote(id);
  if (query.data) return <Editor quote={query.data} />;
  return (
    <Screen title={t('quotes.quote')}>
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}

function Editor({ quote }: { quote: Quote }) {
  const t = useT();
  const editor = useQuoteEditor(quote);
  const commands = useQuoteCommands(quote);
  const isSaved = !editor.isUnsaved;
  const isLive = quote.status === 'sent' || quote.status === 'accepted';

  return (
    <Screen
      title={quote.customerName}
      subtitle={quote.number || t('quotes.numberPending')}
      actions={
        <>
          <IconButton
            icon={User}
            label={t('quotes.openLead')}
            onPress={() => router.push(`/leads/${quote.leadId}`)}
          />
          <IconButton
            icon={FileDown}
            label={t('quotes.pdf')}
            disabled={!isSaved || quote.lines.length === 0}
            onPress={commands.printSheet}
          />
        </>
      }
      footer={<QuoteFooter editor={editor} commands={commands} />}
    >
      <Row wrap>
        <StatusPill kind="quote" status={quote.status} />
        <Text variant="caption" muted>
          {t('quoteSheet.version', { version: quote.version })}
        </Text>
        <SyncMark id={quote.id} />
      </Row>
      <QuoteNotices editor={editor} />
      {editor.priced.lines.map((line) => (
        <LineCard key={line.id} line={line} editor={editor} />
      ))}
      {editor.may('edit') && (
        <Button
          kind="secondary"
          icon={Plus}
          label={t('quotes.line.add')}
          onPress={() => editor.drawLine()}
        />
      )}
      <TotalsCard editor={editor} />
      {isSaved && isLive && quote.shareUrl && (
        <LinkCard
          url={quote.shareUrl}
          awaitsAnswer={quote.status === 'sent' && editor.may('accept')}
          commands={commands}
        />
      )}
      {quote.status !== 'void' && editor.may('void') && (
        <Button kind="text" label={t('quotes.void')} onPress={commands.withdraw} />
      )}
    </Screen>
  );
}
