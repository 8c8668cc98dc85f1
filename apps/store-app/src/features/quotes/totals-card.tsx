import { exact, formatMoney, formatPercent } from '@windoor/domain';
import Percent from 'lucide-react-native/icons/percent';
import { useState } from 'react';
import { useT } from '@/i18n';
import { Button, Card, Detail, Text } from '@/ui';
import { TermsSheet } from './terms-sheet';
import type { QuoteEditor } from './use-quote-editor';

export function TotalsCard({ editor }: { editor: QuoteEditor }) {
  const t = useT();
  const [isEditing, setIsEditing] = useState(false);
  const { priced, draft } = editor;
  return (
    <Card>
      {priced.charges.map((charge) => (
        <Detail key={charge.id} label={charge.name}>
          {formatMoney(charge.linePrice)}
        </Detail>
      ))}
      <Detail label={t('quoteSheet.subtotal')}>{formatMoney(priced.subtotal)}</Detail>
      <Detail label={`${t('quoteSheet.discount')} ${formatPercent(priced.discountPct)}`}>
        {formatMoney(exact(priced.discountAmount).neg().toFixed())}
      </Detail>
      <Detail label={t('quoteSheet.validUntil')}>{draft.validUntil}</Detail>
      {draft.note !== '' && <Text muted>{draft.note}</Text>}
      {editor.may('edit') && (
        <Button
          kind="secondary"
          icon={Percent}
          label={t('quotes.terms.title')}
          onPress={() => setIsEditing(true)}
        />
      )}
      {isEditing && <TermsSheet editor={editor} onClose={() => setIsEditing(false)} />}
    </Card>
  );
}
