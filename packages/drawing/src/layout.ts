import type { Geometry, Pane } from '@windoor/domain';
import type { Box } from './shapes';

/** Where a design stands in its picture. */
export interface Layout {
  frame: Box;
  /** Pixels per millimetre. */
  scale: number;
}

/** The largest true-to-scale frame that fits, centred. */
export function fitInto({ widthMm, heightMm }: Geometry, room: Box): Layout {
  const scale = Math.max(0, Math.min(room.width / widthMm, room.height / heightMm));
  const [width, height] = [widthMm * scale, heightMm * scale];
  const left = room.left + (room.width - width) / 2;
  const top = room.top + (room.height - height) / 2;
  return { scale, frame: { left, top, width, height } };
}

export const paneBox = ({ x, y, w, h }: Pane, { frame, scale }: Layout): Box => ({
  left: frame.left + x * scale,
  top: frame.top + y * scale,
  width: w * scale,
  height: h * scale,
});
