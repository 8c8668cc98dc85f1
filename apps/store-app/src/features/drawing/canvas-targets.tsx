import { type Divider, findDividers } from '@windoor/domain';
import { type Box, type Layout, paneBox } from '@windoor/drawing';
import { MIN_TOUCH_TARGET } from '@windoor/presets/tokens';
import { Pressable, StyleSheet, View } from 'react-native';
import { useT } from '@/i18n';
import { useTheme } from '@/theme';
import type { Editor } from './use-editor';

const GRIP = { x: { width: 10, height: 26 }, y: { width: 26, height: 10 } };

function gripBox({ axis, at, from, to }: Divider, { frame, scale }: Layout): Box {
  const middle = (from + to) / 2;
  const [x, y] = axis === 'x' ? [at, middle] : [middle, at];
  return {
    left: frame.left + x * scale - MIN_TOUCH_TARGET / 2,
    top: frame.top + y * scale - MIN_TOUCH_TARGET / 2,
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
  };
}

const isSame = (a: Divider, b?: Divider) =>
  a.axis === b?.axis && a.at === b.at && a.from === b.from;

/** What can be tapped, as a layer above the drawing. */
export function CanvasTargets({ editor, layout }: { editor: Editor; layout: Layout }) {
  const t = useT();
  const theme = useTheme();
  const { design } = editor.sketch;

  return (
    <>
      {design.panes.map((pane, index) => {
        const selected = !editor.divider && index === editor.paneIndex;
        const opening = t(`terms.opening.${pane.opening}`);
        return (
          <Pressable
            key={index}
            role="radio"
            aria-checked={selected}
            aria-label={t('drawing.pane', { number: index + 1, opening, w: pane.w, h: pane.h })}
            onPress={() => editor.selectPane(index)}
            style={[styles.target, paneBox(pane, layout)]}
          >
            {selected && design.panes.length > 1 && (
              <>
                <View
                  style={[StyleSheet.absoluteFill, styles.wash, { backgroundColor: theme.accent }]}
                />
                <View
                  style={[StyleSheet.absoluteFill, styles.ring, { borderColor: theme.accent }]}
                />
              </>
            )}
          </Pressable>
        );
      })}
      {findDividers(design).map((divider, index) => {
        const selected = isSame(divider, editor.divider);
        const backgroundColor = selected ? theme.accent : theme.surface;
        return (
          <Pressable
            key={index}
            role="radio"
            aria-checked={selected}
            aria-label={t(`drawing.divider.${divider.axis}`, { at: divider.at })}
            onPress={() => editor.selectDivider(divider)}
            style={[styles.target, gripBox(divider, layout)]}
          >
            <View
              style={[
                styles.ring,
                GRIP[divider.axis],
                { backgroundColor, borderColor: theme.accent },
              ]}
            />
          </Pressable>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  target: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  wash: { opacity: 0.12 },
  ring: { borderWidth: 2, borderRadius: 5 },
});
