import type { Geometry, Opening, Pane } from './model';

/** How a pane opens, apart from where it is. */
export type Operation = Pick<Pane, 'opening' | 'swing' | 'slide'>;

export function hingeSide(opening: Opening): 'left' | 'right' | null {
  if (opening.endsWith('_left')) return 'left';
  return opening.endsWith('_right') ? 'right' : null;
}

/** A tilt-and-turn sash can only open inward; the others may go either way. */
export const hasSwingChoice = (opening: Opening): boolean =>
  opening === 'tilt' || opening.startsWith('casement');

export const swingOf = ({ opening, swing }: Operation): 'in' | 'out' =>
  hasSwingChoice(opening) ? (swing ?? 'out') : 'in';

export const slideOf = ({ slide }: Operation): 'left' | 'right' => slide ?? 'right';

const MIRRORED: Record<Opening, Opening> = {
  fixed: 'fixed',
  casement_left: 'casement_right',
  casement_right: 'casement_left',
  tilt: 'tilt',
  sliding: 'sliding',
  tilt_turn_left: 'tilt_turn_right',
  tilt_turn_right: 'tilt_turn_left',
};

export const mirror = <T extends Geometry>(geometry: T): T => ({
  ...geometry,
  panes: geometry.panes.map((pane) => ({
    ...pane,
    x: geometry.widthMm - pane.x - pane.w,
    opening: MIRRORED[pane.opening],
    ...(pane.opening === 'sliding' && { slide: slideOf(pane) === 'left' ? 'right' : 'left' }),
  })),
});
