import { drawDesign, withGrid } from '@windoor/drawing';
import { radius, space } from '@windoor/presets/tokens';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useTheme } from '@/theme';
import { CanvasTargets } from './canvas-targets';
import { PictureView } from './picture-view';
import { useDividerDrag } from './use-divider-drag';
import type { Editor } from './use-editor';

export function Canvas({ editor, swatch }: { editor: Editor; swatch: string | null }) {
  const theme = useTheme();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const drawing = drawDesign(
    { design: editor.sketch.design, swatch },
    { width, height, dimensions: true, padding: space.sm, scheme: theme.dark ? 'dark' : 'light' },
  );
  const drag = useDividerDrag(editor, drawing);

  return (
    <View style={[styles.card, { backgroundColor: theme.surface, borderColor: theme.border }]}>
      <GestureDetector gesture={drag}>
        <View
          testID="canvas"
          collapsable={false}
          style={StyleSheet.absoluteFill}
          onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
        >
          {drawing.scale > 0 && (
            <>
              <PictureView picture={withGrid(drawing, theme.border)} />
              <CanvasTargets editor={editor} layout={drawing} />
            </>
          )}
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, borderWidth: 1, borderRadius: radius.card, overflow: 'hidden' },
});
