import { type DesignKind, hingeSide, type Pane, slideOf, swingOf } from '@windoor/domain';
import { type Layout, paneBox } from './layout';
import type { DrawingPalette } from './palette';
import {
  type Box,
  clamp,
  inset,
  line,
  pointIn,
  polyline,
  rectangle,
  type Shape,
  tidy,
} from './shapes';
import { openingSymbol } from './symbols';

const FRAME_MM = 56;
const SASH_MM = 44;
const HANDLE_MM = 150;
const DOOR_HANDLE_HEIGHT_MM = 1050;

interface Finish {
  kind: DesignKind;
  paint: string;
  palette: DrawingPalette;
}

/** The frame with its panes. Profiles are to scale until they would vanish or swamp the glass. */
export function drawJoinery(panes: Pane[], layout: Layout, finish: Finish): Shape[] {
  const { frame, scale } = layout;
  const { kind, paint, palette } = finish;
  const profile = clamp(FRAME_MM * scale, 2.5, 14);
  const weight = clamp(profile / 9, 0.6, 1.1);
  const solid = (box: Box, fill: string): Shape => ({
    kind: 'path',
    d: rectangle(box),
    fill,
    stroke: palette.outline,
    strokeWidth: tidy(weight * 0.7),
  });

  const drawPane = (pane: Pane): Shape[] => {
    const aperture = inset(
      intersect(paneBox(pane, layout), inset(frame, profile / 2)),
      profile / 2,
    );
    if (pane.opening === 'fixed') {
      return [
        solid(aperture, palette.glass),
        line(glint(aperture), palette.glint, tidy(weight * 1.6)),
      ];
    }
    const glass = inset(aperture, (profile * SASH_MM) / FRAME_MM);
    return [
      solid(aperture, paint),
      solid(glass, palette.glass),
      ...openingSymbol(pane, glass, palette.symbol, tidy(weight)),
      solid(handle(pane, aperture, glass, layout, kind), palette.metal),
    ];
  };

  const sill = profile / 2;
  const threshold = { ...frame, top: frame.top + frame.height - sill, height: sill };
  return [
    solid(frame, paint),
    ...panes.flatMap(drawPane),
    ...(kind === 'door' ? [solid(threshold, palette.metal)] : []),
  ];
}

function intersect(a: Box, b: Box): Box {
  const left = Math.max(a.left, b.left);
  const top = Math.max(a.top, b.top);
  return {
    left,
    top,
    width: Math.max(0, Math.min(a.left + a.width, b.left + b.width) - left),
    height: Math.max(0, Math.min(a.top + a.height, b.top + b.height) - top),
  };
}

function glint(glass: Box): string {
  const size = Math.min(glass.width * 0.3, glass.height * 0.3, 26);
  const [x, y] = [glass.left + size * 0.4, glass.top + size * 0.4];
  return (
    polyline([x, y + size * 0.55], [x + size * 0.55, y]) + polyline([x, y + size], [x + size, y])
  );
}

/** The handle sits on the sash, opposite its hinges or at the edge that slides shut. */
function handle(pane: Pane, sash: Box, glass: Box, layout: Layout, kind: DesignKind): Box {
  const stile = glass.left - sash.left;
  const rail = inset(sash, stile / 2);
  const thickness = stile * 0.6;
  const length = Math.min(HANDLE_MM * layout.scale, stile * 4, glass.height / 2, glass.width);

  if (pane.opening === 'tilt') {
    const [x, y] = pointIn(rail, 0.5, swingOf(pane) === 'in' ? 0 : 1);
    return { left: x - length / 2, top: y - thickness / 2, width: length, height: thickness };
  }
  const farSide = hingeSide(pane.opening) ?? slideOf(pane);
  const [x, middle] = pointIn(rail, farSide === 'left' ? 1 : 0, 0.5);
  const atHand = layout.frame.top + layout.frame.height - DOOR_HANDLE_HEIGHT_MM * layout.scale;
  const isWithinReach = atHand > glass.top + length && atHand < glass.top + glass.height - length;
  const y = kind === 'door' && isWithinReach ? atHand : middle;
  return { left: x - thickness / 2, top: y - length / 2, width: thickness, height: length };
}
