import { ACROSS, type Divider, dividerRange, findDividers, moveDivider } from '@windoor/domain';
import type { Layout } from '@windoor/drawing';
import { MIN_TOUCH_TARGET } from '@windoor/presets/tokens';
import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { type Editor, onDesign } from './use-editor';

const SNAP_MM = 10;
const DRAG_AFTER_PX = 6;

interface Touch {
  x: number;
  y: number;
}

/** Dragging moves the divider nearest to the finger. It snaps, and stops at the smallest pane. */
export function useDividerDrag(editor: Editor, { frame, scale }: Layout) {
  const [held, setHeld] = useState<Divider>();
  const inMillimetres = ({ x, y }: Touch) => ({
    x: (x - frame.left) / scale,
    y: (y - frame.top) / scale,
  });

  function grab(touch: Touch) {
    const point = inMillimetres(touch);
    const distance = ({ axis, at, from, to }: Divider) => {
      const along = point[ACROSS[axis]];
      return Math.hypot(point[axis] - at, Math.max(from - along, along - to, 0)) * scale;
    };
    const [nearest] = findDividers(editor.sketch.design)
      .filter((divider) => distance(divider) <= MIN_TOUCH_TARGET / 2)
      .sort((a, b) => distance(a) - distance(b));
    setHeld(nearest);
  }

  function drag(touch: Touch) {
    if (!held) return;
    const snapped = Math.round(inMillimetres(touch)[held.axis] / SNAP_MM) * SNAP_MM;
    const move = onDesign((design) => {
      const { min, max } = dividerRange(design, held);
      return moveDivider(design, held, Math.min(Math.max(snapped, min), max));
    });
    editor.edit(move, 'drag');
  }

  function release() {
    setHeld(undefined);
    editor.endGesture();
  }

  return Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .minDistance(DRAG_AFTER_PX)
    .onBegin(grab)
    .onUpdate(drag)
    .onFinalize(release);
}
