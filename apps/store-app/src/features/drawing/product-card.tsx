import {
  type Design,
  formatMoney,
  type Series,
  type SeriesOption,
  swatchOf,
} from '@windoor/domain';
import { StyleSheet, View } from 'react-native';
import { useT } from '@/i18n';
import { useTheme } from '@/theme';
import { Card, Chip, Row, Text, toast } from '@/ui';
import { inSeries } from './sketch';
import { type Editor, onDesign } from './use-editor';

interface Props {
  editor: Editor;
  series: Series;
  catalogue: Series[];
}

export function ProductCard({ editor, series, catalogue }: Props) {
  const t = useT();
  const theme = useTheme();
  const { design } = editor.sketch;
  const set = (change: Partial<Design>) =>
    editor.edit(onDesign((current) => ({ ...current, ...change })));
  const isChosen = ({ id }: SeriesOption) => design.optionIds.includes(id);
  const options = series.options.filter((option) => option.active || isChosen(option));

  function switchTo(next: Series) {
    editor.edit(onDesign((current) => inSeries(current, next)));
    if (design.panes.some((pane) => !next.openings.includes(pane.opening))) {
      toast.error(t('drawing.openingsChanged', { series: next.name }));
    }
  }

  function toggle(option: SeriesOption) {
    const others = design.optionIds.filter((id) => id !== option.id);
    set({ optionIds: isChosen(option) ? others : [...others, option.id] });
  }

  return (
    <Card>
      <Text variant="label" muted>
        {t('drawing.series')}
      </Text>
      <Row wrap>
        {catalogue
          .filter(({ id, active }) => active || id === series.id)
          .map((other) => (
            <Chip
              key={other.id}
              label={other.name}
              selected={other.id === series.id}
              onPress={() => switchTo(other)}
            />
          ))}
      </Row>
      <Text variant="label" muted>
        {t('drawing.colour')}
      </Text>
      <Row wrap>
        {series.colours.map((colour) => {
          const backgroundColor = swatchOf(series, colour);
          return (
            <Chip
              key={colour}
              label={colour}
              selected={colour === design.colour}
              leading={
                backgroundColor && (
                  <View style={[styles.swatch, { backgroundColor, borderColor: theme.muted }]} />
                )
              }
              onPress={() => set({ colour })}
            />
          );
        })}
      </Row>
      {options.length > 0 && (
        <>
          <Text variant="label" muted>
            {t('drawing.options')}
          </Text>
          <Row wrap>
            {options.map((option) => (
              <Chip
                key={option.id}
                label={`${option.name} +${formatMoney(option.price)} ${t(`terms.basis.${option.basis}`)}`}
                selected={isChosen(option)}
                onPress={() => toggle(option)}
              />
            ))}
          </Row>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 18, height: 18, borderRadius: 9, borderWidth: StyleSheet.hairlineWidth },
});
