import { enforce, type Refusal } from '../refusal';
import { type Axis, endOf, FRAME_SIZE, PANE_SIZE, spanning } from './axis';
import { type Geometry, MIN_PANE_MM, type Opening, type Pane } from './model';
import type { Operation } from './operation';
import { whyNotSize } from './validate';

export const singlePane = (widthMm: number, heightMm: number): Geometry => ({
  widthMm,
  heightMm,
  panes: [{ x: 0, y: 0, w: widthMm, h: heightMm, opening: 'fixed' }],
});

const withOperation = ({ x, y, w, h }: Pane, operation: Operation): Pane => ({
  x,
  y,
  w,
  h,
  ...operation,
});

export const setOperation = <T extends Geometry>(
  design: T,
  index: number,
  operation: Operation,
): T => ({
  ...design,
  panes: design.panes.map((pane, i) => (i === index ? withOperation(pane, operation) : pane)),
});

/** Gives every pane that opens in some other way the first of the offered openings. */
export function limitOpenings<T extends Geometry>(design: T, offered: readonly Opening[]): T {
  const opening = offered.includes('fixed') ? 'fixed' : (offered[0] ?? 'fixed');
  return {
    ...design,
    panes: design.panes.map((pane) =>
      offered.includes(pane.opening) ? pane : withOperation(pane, { opening }),
    ),
  };
}

export const whyNotSplit = (pane: Pane, axis: Axis, parts: number): Refusal | null =>
  pane[PANE_SIZE[axis]] >= parts * MIN_PANE_MM
    ? null
    : { code: 'pane_too_small', params: { min: MIN_PANE_MM } };

/** Cuts a pane into equal parts. The last part takes the odd millimetres. */
export function splitPane<T extends Geometry>(
  design: T,
  index: number,
  axis: Axis,
  parts: number,
): T {
  const panes = design.panes.flatMap((pane, i) => {
    if (i !== index) return [pane];
    enforce(whyNotSplit(pane, axis, parts));
    const step = Math.floor(pane[PANE_SIZE[axis]] / parts);
    return Array.from({ length: parts }, (_, part) => {
      const start = pane[axis] + part * step;
      return spanning(pane, axis, start, part === parts - 1 ? endOf(pane, axis) : start + step);
    });
  });
  return { ...design, panes };
}

/** For each pane edge, in rising order, the least room that the panes beyond it need. */
function roomBeyondEdges({ panes }: Geometry, axis: Axis): Map<number, number> {
  const edges = new Set(panes.flatMap((pane) => [pane[axis], endOf(pane, axis)]));
  const room = new Map<number, number>();
  let needed = 0;
  for (const edge of [...edges].sort((a, b) => b - a)) {
    for (const pane of panes.filter((candidate) => candidate[axis] === edge)) {
      needed = Math.max(needed, MIN_PANE_MM + (room.get(endOf(pane, axis)) ?? 0));
    }
    room.set(edge, needed);
  }
  return new Map([...room].reverse());
}

export function whyNotResize(design: Geometry, axis: Axis, size: number): Refusal | null {
  const min = roomBeyondEdges(design, axis).get(0) ?? 0;
  return whyNotSize(size) ?? (size < min ? { code: 'layout_needs_room', params: { min } } : null);
}

/** Scales the layout, holding back any edge that would squeeze a pane under the minimum. */
export function resize<T extends Geometry>(design: T, axis: Axis, size: number): T {
  enforce(whyNotResize(design, axis, size));
  const ratio = size / design[FRAME_SIZE[axis]];
  const moved = new Map<number, number>();
  const placeOf = (edge: number) => moved.get(edge) ?? edge;
  let previous = 0;
  for (const [edge, roomBeyond] of roomBeyondEdges(design, axis)) {
    const earliest = design.panes
      .filter((pane) => endOf(pane, axis) === edge)
      .map((pane) => placeOf(pane[axis]) + MIN_PANE_MM);
    previous = Math.min(
      Math.max(Math.round(edge * ratio), previous, ...earliest),
      size - roomBeyond,
    );
    moved.set(edge, previous);
  }
  return {
    ...design,
    [FRAME_SIZE[axis]]: size,
    panes: design.panes.map((pane) =>
      spanning(pane, axis, placeOf(pane[axis]), placeOf(endOf(pane, axis))),
    ),
  };
}
