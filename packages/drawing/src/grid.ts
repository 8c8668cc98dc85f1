import type { Layout } from './layout';
import { line, type Picture, polyline } from './shapes';

const SMALLEST_CELL_PX = 12;
const CELLS_MM = [50, 100, 200, 500, 1000];

/** Lays a drawing on squared paper whose cells are a round number of millimetres. */
export function withGrid(
  { width, height, shapes, frame, scale }: Picture & Layout,
  ink: string,
): Picture {
  const cell = CELLS_MM.map((mm) => mm * scale).find((pixels) => pixels >= SMALLEST_CELL_PX);
  if (!cell) return { width, height, shapes };
  const stops = (origin: number, length: number) =>
    Array.from({ length: Math.ceil(length / cell) }, (_, index) => (origin % cell) + index * cell);
  const rules = [
    ...stops(frame.left, width).map((x) => polyline([x, 0], [x, height])),
    ...stops(frame.top, height).map((y) => polyline([0, y], [width, y])),
  ];
  return { width, height, shapes: [line(rules.join(''), ink, 0.5), ...shapes] };
}
