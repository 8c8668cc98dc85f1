import type { Refusal } from '../refusal';
import { type Geometry, MAX_SIZE_MM, MIN_PANE_MM, MIN_SIZE_MM, type Pane } from './model';

export function whyNotSize(millimetres: number): Refusal | null {
  const fits =
    Number.isInteger(millimetres) && millimetres >= MIN_SIZE_MM && millimetres <= MAX_SIZE_MM;
  return fits
    ? null
    : { code: 'size_out_of_range', params: { min: MIN_SIZE_MM, max: MAX_SIZE_MM } };
}

export function whyNotGeometry(geometry: Geometry): Refusal | null {
  for (const path of ['widthMm', 'heightMm'] as const) {
    const refusal = whyNotSize(geometry[path]);
    if (refusal) return { ...refusal, path };
  }
  const small = geometry.panes.findIndex(({ w, h }) => w < MIN_PANE_MM || h < MIN_PANE_MM);
  if (small >= 0)
    return { code: 'pane_too_small', params: { min: MIN_PANE_MM }, path: `panes.${small}` };
  return tilesExactly(geometry) ? null : { code: 'panes_do_not_tile', path: 'panes' };
}

const overlap = (a: Pane, b: Pane) =>
  a.x < b.x + b.w && b.x < a.x + a.w && a.y < b.y + b.h && b.y < a.y + a.h;

/** Panes that lie inside the frame, never overlap and add up to its area leave no gap. */
function tilesExactly({ widthMm, heightMm, panes }: Geometry): boolean {
  const isInside = ({ x, y, w, h }: Pane) =>
    [x, y, w, h].every(Number.isInteger) &&
    x >= 0 &&
    y >= 0 &&
    x + w <= widthMm &&
    y + h <= heightMm;
  return (
    panes.every(isInside) &&
    panes.reduce((area, { w, h }) => area + w * h, 0) === widthMm * heightMm &&
    panes.every((pane, i) => panes.every((other, j) => j <= i || !overlap(pane, other)))
  );
}
