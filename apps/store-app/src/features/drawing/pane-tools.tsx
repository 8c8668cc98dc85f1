import {
  hasSwingChoice,
  type Opening,
  OPENINGS,
  type Operation,
  type Series,
  setOperation,
  slideOf,
  SLIDES,
  swingOf,
  SWINGS,
} from '@windoor/domain';
import { drawSymbol } from '@windoor/drawing';
import { space } from '@windoor/presets/tokens';
import { ScrollView, StyleSheet } from 'react-native';
import { useT } from '@/i18n';
import { useTheme } from '@/theme';
import { Chips } from '@/ui';
import { PictureView } from './picture-view';
import { PaneSizeInputs } from './size-inputs';
import { Tile } from './tile';
import { type Editor, onDesign } from './use-editor';

const SYMBOL_SIZE = 32;

/** The factory must never guess a direction, so the one that is drawn is also stored. */
function withDirection(opening: Opening, current: Operation): Operation {
  const operation = { ...current, opening };
  if (opening === 'sliding') return { opening, slide: slideOf(operation) };
  return hasSwingChoice(opening) ? { opening, swing: swingOf(operation) } : { opening };
}

export function PaneTools({ editor, series }: { editor: Editor; series: Series }) {
  const t = useT();
  const scheme = useTheme().dark ? 'dark' : 'light';
  const pane = editor.sketch.design.panes[editor.paneIndex];
  if (!pane || editor.divider) return null;

  const choose = (operation: Operation) =>
    editor.edit(onDesign((design) => setOperation(design, editor.paneIndex, operation)));

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.strip}
      >
        {OPENINGS.filter((opening) => series.openings.includes(opening)).map((opening) => (
          <Tile
            key={opening}
            label={t(`terms.opening.${opening}`)}
            selected={opening === pane.opening}
            onPress={() => choose(withDirection(opening, pane))}
          >
            <PictureView picture={drawSymbol(withDirection(opening, pane), SYMBOL_SIZE, scheme)} />
          </Tile>
        ))}
      </ScrollView>
      {hasSwingChoice(pane.opening) && (
        <Chips
          options={SWINGS.map((value) => ({ value, label: t(`drawing.swing.${value}`) }))}
          value={swingOf(pane)}
          onChange={(swing) => choose({ opening: pane.opening, swing })}
          wrap
        />
      )}
      {pane.opening === 'sliding' && (
        <Chips
          options={SLIDES.map((value) => ({ value, label: t(`drawing.slide.${value}`) }))}
          value={slideOf(pane)}
          onChange={(slide) => choose({ opening: pane.opening, slide })}
          wrap
        />
      )}
      <PaneSizeInputs editor={editor} pane={pane} />
    </>
  );
}

const styles = StyleSheet.create({ strip: { gap: space.sm } });
