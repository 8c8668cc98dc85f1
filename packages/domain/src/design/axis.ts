import type { Pane } from './model';

/** `x` runs along the width, so it is the axis on which a vertical divider moves. */
export type Axis = 'x' | 'y';

export const PANE_SIZE = { x: 'w', y: 'h' } as const;
export const FRAME_SIZE = { x: 'widthMm', y: 'heightMm' } as const;
export const ACROSS = { x: 'y', y: 'x' } as const;

export const endOf = (pane: Pane, axis: Axis): number => pane[axis] + pane[PANE_SIZE[axis]];

export const spanning = (pane: Pane, axis: Axis, start: number, end: number): Pane => ({
  ...pane,
  [axis]: start,
  [PANE_SIZE[axis]]: end - start,
});
