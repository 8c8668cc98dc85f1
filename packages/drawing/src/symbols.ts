import { hingeSide, type Operation, slideOf, swingOf } from '@windoor/domain';
import { type Box, line, type PathShape, pointIn, polyline, tidy } from './shapes';

/** By Chinese drawing practice a triangle points at the hinge: solid opens outward, dashed inward. */
export function openingSymbol(
  pane: Operation,
  glass: Box,
  ink: string,
  weight: number,
): PathShape[] {
  const { opening } = pane;
  if (opening === 'fixed') return [];
  if (opening === 'sliding') return [line(arrow(glass, slideOf(pane)), ink, weight * 1.2)];

  const opensIn = swingOf(pane) === 'in';
  const side = hingeSide(opening);
  const turn = side ? turnTriangle(glass, side) : '';
  const tilt = opening.startsWith('tilt') ? tiltTriangle(glass, opensIn ? 'bottom' : 'top') : '';
  const dashes = opensIn ? { strokeDasharray: `${tidy(weight * 5)} ${tidy(weight * 3)}` } : {};
  return [{ ...line(turn + tilt, ink, weight), ...dashes }];
}

function turnTriangle(box: Box, hinge: 'left' | 'right'): string {
  const apex = hinge === 'left' ? 0 : 1;
  return polyline(pointIn(box, 1 - apex, 0), pointIn(box, apex, 0.5), pointIn(box, 1 - apex, 1));
}

function tiltTriangle(box: Box, hinge: 'top' | 'bottom'): string {
  const apex = hinge === 'top' ? 0 : 1;
  return polyline(pointIn(box, 0, 1 - apex), pointIn(box, 0.5, apex), pointIn(box, 1, 1 - apex));
}

function arrow(box: Box, towards: 'left' | 'right'): string {
  const [x, y] = pointIn(box, 0.5, 0.5);
  const reach = Math.min(box.width * 0.28, 24) * (towards === 'right' ? 1 : -1);
  const barb = Math.min(Math.abs(reach) * 0.4, box.height / 3);
  const tip = x + reach;
  const barbX = tip - reach * 0.5;
  return (
    polyline([x - reach, y], [tip, y]) + polyline([barbX, y - barb], [tip, y], [barbX, y + barb])
  );
}
