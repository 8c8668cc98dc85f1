import type { Operation } from '@windoor/domain';
import type { Scheme } from '@windoor/presets/tokens';
import { drawingPalettes } from './palette';
import { inset, type Picture, rectangle } from './shapes';
import { openingSymbol } from './symbols';

/** What a legend explains. The caption of each is the message `drawings.legend.<key>`. */
export const LEGEND = [
  { key: 'outward', opening: 'casement_left', swing: 'out' },
  { key: 'inward', opening: 'casement_left', swing: 'in' },
  { key: 'tilt', opening: 'tilt', swing: 'out' },
  { key: 'tiltTurn', opening: 'tilt_turn_left' },
  { key: 'sliding', opening: 'sliding', slide: 'right' },
] as const satisfies (Operation & { key: string })[];

/** The trade symbol of one way of opening, on a bare square of glass. */
export function drawSymbol(operation: Operation, size: number, scheme: Scheme = 'light'): Picture {
  const { glass: fill, outline: stroke, symbol } = drawingPalettes[scheme];
  const glass = inset({ left: 0, top: 0, width: size, height: size }, 1);
  return {
    width: size,
    height: size,
    shapes: [
      { kind: 'path', d: rectangle(glass), fill, stroke, strokeWidth: 1 },
      ...openingSymbol(operation, glass, symbol, 0.8),
    ],
  };
}
