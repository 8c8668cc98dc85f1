import { type Design, type Geometry, mirror } from '@windoor/domain';
import type { Scheme } from '@windoor/presets/tokens';
import { dimensionMargin, drawDimensions } from './dimensions';
import { drawJoinery } from './joinery';
import { fitInto, type Layout } from './layout';
import { drawingPalettes } from './palette';
import { clamp, type Picture, tidy } from './shapes';

/** What a drawing needs to know. Any priced line fits. */
export interface Drawable {
  design: Geometry & Pick<Design, 'kind'>;
  swatch: string | null;
}

export interface DrawOptions {
  /** The size of the picture in pixels. The design is centred in it, to scale. */
  width: number;
  height: number;
  /** Adds dimension chains above and to the left. They need about 140 pixels each way. */
  dimensions?: boolean;
  view?: 'inside' | 'outside';
  scheme?: Scheme;
  /** Clear space on every side. */
  padding?: number;
}

export function drawDesign(
  { design, swatch }: Drawable,
  {
    width,
    height,
    dimensions = false,
    view = 'inside',
    scheme = 'light',
    padding = 1,
  }: DrawOptions,
): Picture & Layout {
  const palette = drawingPalettes[scheme];
  const geometry = view === 'inside' ? design : mirror(design);
  const fontSize = tidy(clamp(Math.min(width, height) / 20, 9, 13));
  const left = padding + (dimensions ? dimensionMargin(geometry, 'left', fontSize) : 0);
  const top = padding + (dimensions ? dimensionMargin(geometry, 'top', fontSize) : 0);
  // The overall size of a slim frame is wider than the frame itself.
  const end = padding + (dimensions ? fontSize / 2 : 0);
  const layout = fitInto(geometry, {
    left,
    top,
    width: width - left - end,
    height: height - top - end,
  });
  const finish = { kind: design.kind, paint: swatch ?? palette.frame, palette };
  const shapes = [
    ...drawJoinery(geometry.panes, layout, finish),
    ...(dimensions ? drawDimensions(geometry, layout, palette, fontSize) : []),
  ];
  return { width, height, shapes, ...layout };
}
