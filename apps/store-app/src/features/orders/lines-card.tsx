import type { Order } from '@windoor/contract';
import { exact, round2, sum } from '@windoor/domain';
import { space } from '@windoor/presets/tokens';
import { StyleSheet, View } from 'react-native';
import { DesignThumbnail } from '@/features/drawing/design-thumbnail';
import { useT } from '@/i18n';
import { Card, Detail, Money, Row, Text } from '@/ui';

export function LinesCard({ order: { lines, charges = [], total } }: { order: Order }) {
  const t = useT();
  const subtotal = sum([...lines, ...charges].map(({ linePrice }) => linePrice));
  return (
    <Card
      title={t('production.lines')}
      action={
        <Text variant="caption" muted>
          {t('drawings.view.inside')}
        </Text>
      }
    >
      {lines.map((line) => (
        <Line key={line.id} line={line} />
      ))}
      {charges.map(({ id, name, linePrice }) => (
        <Detail key={id} label={name}>
          <Money amount={linePrice} />
        </Detail>
      ))}
      {subtotal.gt(total) && (
        <Detail label={t('orders.discount')}>
          <Money amount={round2(exact(total).minus(subtotal))} />
        </Detail>
      )}
      <Detail label={t('production.total')}>
        <Money amount={total} variant="heading" />
      </Detail>
    </Card>
  );
}

function Line({ line }: { line: Order['lines'][number] }) {
  const t = useT();
  const { widthMm: width, heightMm: height, colour } = line.design;
  return (
    <Row gap={space.md}>
      <DesignThumbnail line={line} size={84} />
      <View style={styles.words}>
        <Text variant="label">
          {line.mark} {line.room}
        </Text>
        <Text variant="caption" muted>
          {t('production.size', { width, height })} · {line.areaM2} m²
        </Text>
        <Text variant="caption" muted>
          {[line.seriesName, colour, ...line.options.map(({ name }) => name)].join(' · ')}
        </Text>
        <Row spread>
          <Text variant="caption">{t('production.units', { count: line.qty })}</Text>
          <Money amount={line.linePrice} />
        </Row>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({ words: { flex: 1, gap: 2 } });
