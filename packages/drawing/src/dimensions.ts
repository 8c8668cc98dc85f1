import type { Geometry } from '@windoor/domain';
import type { Layout } from './layout';
import type { DrawingPalette } from './palette';
import { line, type Point, polyline, type Shape, tidy } from './shapes';

type Side = 'top' | 'left';

const DIGIT_WIDTH_EM = 0.6;
const TICK = 3;

const rowHeight = (fontSize: number) => fontSize * 1.8;

/** The pane edges along one side. Inner edges add a chain beneath the overall size. */
function chainsOf({ panes, widthMm, heightMm }: Geometry, side: Side): number[][] {
  const total = side === 'top' ? widthMm : heightMm;
  const edges = new Set([...panes.map((pane) => (side === 'top' ? pane.x : pane.y)), total]);
  const overall = [0, total];
  return edges.size > 2 ? [[...edges].sort((a, b) => a - b), overall] : [overall];
}

/** The room that the chains need beside the frame. */
export const dimensionMargin = (geometry: Geometry, side: Side, fontSize: number): number =>
  chainsOf(geometry, side).length * rowHeight(fontSize) + fontSize / 2;

export function drawDimensions(
  geometry: Geometry,
  { frame, scale }: Layout,
  palette: DrawingPalette,
  fontSize: number,
): Shape[] {
  const drawChain = (side: Side, edges: number[], row: number, isOverall: boolean): Shape[] => {
    const distance = row * rowHeight(fontSize) + fontSize * 0.8;
    const at = (mm: number, outward = 0): Point =>
      side === 'top'
        ? [frame.left + mm * scale, frame.top - distance - outward]
        : [frame.left - distance - outward, frame.top + mm * scale];
    const rule = polyline(at(0), at(Math.max(...edges)));
    const ticks = edges.map((edge) => polyline(at(edge, -TICK), at(edge, TICK))).join('');

    const labels = edges.slice(1).flatMap((end, index): Shape[] => {
      const start = edges[index] ?? 0;
      const text = String(end - start);
      // A label shrinks to its span, so that it never runs into its neighbour.
      const fitting = ((end - start) * scale - 2) / (text.length * DIGIT_WIDTH_EM);
      const size = isOverall ? fontSize : Math.min(fontSize * 0.9, fitting);
      if (size < fontSize / 2) return [];
      const [x, y] = at((start + end) / 2, TICK);
      return [
        {
          kind: 'text',
          text,
          x: tidy(x),
          y: tidy(y),
          fill: isOverall ? palette.text : palette.dimension,
          fontSize: tidy(size),
          fontWeight: isOverall ? 700 : 400,
          ...(side === 'left' && { transform: `rotate(-90 ${tidy(x)} ${tidy(y)})` }),
        },
      ];
    });
    return [line(rule + ticks, palette.dimension, 0.7), ...labels];
  };

  return (['top', 'left'] as const).flatMap((side) =>
    chainsOf(geometry, side).flatMap((edges, row, chains) =>
      drawChain(side, edges, row, row === chains.length - 1),
    ),
  );
}
