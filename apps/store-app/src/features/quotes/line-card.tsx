import type { PricedLine } from '@windoor/domain';
import { space } from '@windoor/presets/tokens';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import { StyleSheet, View } from 'react-native';
import { DesignThumbnail } from '@/features/drawing/design-thumbnail';
import { useT } from '@/i18n';
import { Card, IconButton, Money, Row, Text } from '@/ui';
import type { QuoteEditor } from './use-quote-editor';

export function LineCard({ line, editor }: { line: PricedLine; editor: QuoteEditor }) {
  const t = useT();
  const { mark, design } = line;
  return (
    <Card testID="quote-line">
      <Row gap={space.lg}>
        <DesignThumbnail line={line} size={84} />
        <View style={styles.facts}>
          <Text variant="heading">
            {mark} {line.room || t(`terms.designKind.${design.kind}`)}
          </Text>
          <Text>
            {design.widthMm} × {design.heightMm} mm
          </Text>
          <Text variant="caption" muted>
            {line.seriesName} · {design.colour}
          </Text>
          <Text variant="caption" muted>
            {line.areaM2} m² · {t('quotes.line.quantity', { qty: line.qty })}
          </Text>
        </View>
      </Row>
      <Row spread wrap>
        <Money amount={line.linePrice} variant="heading" />
        {editor.may('edit') && (
          <Row gap={0}>
            <IconButton
              icon={Pencil}
              label={t('quotes.line.edit', { mark })}
              onPress={() => editor.drawLine(line.id)}
            />
            <IconButton
              icon={Copy}
              label={t('quotes.line.duplicate', { mark })}
              onPress={() => editor.duplicateLine(line.id)}
            />
            <IconButton
              icon={Trash}
              label={t('quotes.line.delete', { mark })}
              onPress={() => editor.deleteLine(line)}
            />
          </Row>
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ facts: { flex: 1, gap: 2 } });
