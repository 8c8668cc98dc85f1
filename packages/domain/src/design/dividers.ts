import { enforce, type Refusal, refuse } from '../refusal';
import { ACROSS, type Axis, endOf, FRAME_SIZE, spanning } from './axis';
import { resize } from './edits';
import { type Geometry, MIN_PANE_MM, type Pane } from './model';

/** One unbroken mullion or transom. It is derived from the panes and never stored. */
export interface Divider {
  axis: Axis;
  at: number;
  /** Where it starts and ends along its own length. */
  from: number;
  to: number;
}

export function findDividers({ panes }: Geometry): Divider[] {
  return (['x', 'y'] as const).flatMap((axis) => {
    const along = ACROSS[axis];
    const dividers: Divider[] = [];
    const following = panes
      .filter((pane) => pane[axis] > 0)
      .sort((a, b) => a[axis] - b[axis] || a[along] - b[along]);
    for (const pane of following) {
      const last = dividers.at(-1);
      const to = endOf(pane, along);
      if (last?.at === pane[axis] && last.to === pane[along]) last.to = to;
      else dividers.push({ axis, at: pane[axis], from: pane[along], to });
    }
    return dividers;
  });
}

function sidesOf({ panes }: Geometry, { axis, at, from, to }: Divider) {
  const beside = panes.filter((pane) => pane[ACROSS[axis]] >= from && pane[ACROSS[axis]] < to);
  return {
    before: beside.filter((pane) => endOf(pane, axis) === at),
    after: beside.filter((pane) => pane[axis] === at),
  };
}

/** How far a divider can travel before a pane beside it reaches the minimum. */
export function dividerRange(design: Geometry, divider: Divider): { min: number; max: number } {
  const { before, after } = sidesOf(design, divider);
  return {
    min: Math.max(...before.map((pane) => pane[divider.axis])) + MIN_PANE_MM,
    max: Math.min(...after.map((pane) => endOf(pane, divider.axis))) - MIN_PANE_MM,
  };
}

export function whyNotMoveDivider(design: Geometry, divider: Divider, to: number): Refusal | null {
  const range = dividerRange(design, divider);
  const fits = Number.isInteger(to) && to >= range.min && to <= range.max;
  return fits ? null : { code: 'size_out_of_range', params: range };
}

function shiftEdge<T extends Geometry>(design: T, divider: Divider, to: number): T {
  const { axis } = divider;
  const { before, after } = sidesOf(design, divider);
  const panes = design.panes.map((pane) => {
    if (before.includes(pane)) return spanning(pane, axis, pane[axis], to);
    return after.includes(pane) ? spanning(pane, axis, to, endOf(pane, axis)) : pane;
  });
  return { ...design, panes };
}

export function moveDivider<T extends Geometry>(design: T, divider: Divider, to: number): T {
  enforce(whyNotMoveDivider(design, divider, to));
  return shiftEdge(design, divider, to);
}

/** The far edge of the side that gives way: it must be a rectangle, and the plainer side goes first. */
function edgeOfYieldingSide(design: Geometry, divider: Divider): number | undefined {
  const { before, after } = sidesOf(design, divider);
  const detail = (panes: Pane[]) =>
    panes.length + panes.filter((pane) => pane.opening !== 'fixed').length;
  return [
    { detail: detail(after), edges: after.map((pane) => endOf(pane, divider.axis)) },
    { detail: detail(before), edges: before.map((pane) => pane[divider.axis]) },
  ]
    .sort((a, b) => a.detail - b.detail)
    .find(({ edges }) => new Set(edges).size === 1)?.edges[0];
}

export const whyNotRemoveDivider = (design: Geometry, divider: Divider): Refusal | null =>
  edgeOfYieldingSide(design, divider) === undefined ? { code: 'divider_holds_others' } : null;

export function removeDivider<T extends Geometry>(design: T, divider: Divider): T {
  const edge = edgeOfYieldingSide(design, divider) ?? refuse('divider_holds_others');
  const { panes } = shiftEdge(design, divider, edge);
  return { ...design, panes: panes.filter(({ w, h }) => w > 0 && h > 0) };
}

/** Sets a pane's size by moving the divider after it, or the one before it if it touches the frame. */
export function resizePane<T extends Geometry>(
  design: T,
  index: number,
  axis: Axis,
  size: number,
): T {
  const pane = design.panes[index] ?? refuse('not_found');
  const [start, end, side] = [pane[axis], endOf(pane, axis), pane[ACROSS[axis]]];
  const isLast = end === design[FRAME_SIZE[axis]];
  const divider = findDividers(design).find(
    (other) =>
      other.axis === axis &&
      other.at === (isLast ? start : end) &&
      other.from <= side &&
      side < other.to,
  );
  if (!divider) return resize(design, axis, size);
  const { min, max } = dividerRange(design, divider);
  const params = isLast
    ? { min: end - max, max: end - min }
    : { min: min - start, max: max - start };
  const to = isLast ? end - size : start + size;
  if (whyNotMoveDivider(design, divider, to)) refuse('size_out_of_range', { params });
  return shiftEdge(design, divider, to);
}
