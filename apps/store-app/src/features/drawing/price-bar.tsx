import { enforce, priceDesign, type Series, whyNotOffered } from '@windoor/domain';
import { space } from '@windoor/presets/tokens';
import { useState } from 'react';
import { View } from 'react-native';
import { useExplain } from '@/data';
import { useT } from '@/i18n';
import { Button, Money, Row, Text, toast } from '@/ui';
import type { Sketch } from './sketch';
import type { Editor } from './use-editor';

interface Props {
  editor: Editor;
  series: Series;
  label: string;
  onSave: (sketch: Sketch) => Promise<void>;
}

export function PriceBar({ editor: { sketch, hasRejections }, series, label, onSave }: Props) {
  const t = useT();
  const explain = useExplain();
  const [saving, setSaving] = useState(false);
  const { areaM2: area, actualAreaM2, linePrice } = priceDesign(sketch.design, sketch.qty, series);

  async function save() {
    if (hasRejections) return toast.error(t('drawing.checkFields'));
    setSaving(true);
    try {
      enforce(whyNotOffered(sketch.design, series));
      await onSave(sketch);
    } catch (error) {
      toast.error(explain(error));
      setSaving(false);
    }
  }

  return (
    <Row gap={space.lg}>
      <View testID="drawing-price">
        {hasRejections ? (
          <Text variant="heading" muted>
            —
          </Text>
        ) : (
          <Money amount={linePrice} variant="heading" />
        )}
        <Text variant="caption" muted>
          {t(area === actualAreaM2 ? 'drawing.area' : 'drawing.minimumArea', { area })}
          {sketch.qty > 1 && ` × ${sketch.qty}`}
        </Text>
      </View>
      <Button label={label} onPress={() => void save()} loading={saving} grow />
    </Row>
  );
}
