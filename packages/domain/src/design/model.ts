export const OPENINGS = [
  'fixed',
  'casement_left',
  'casement_right',
  'tilt',
  'sliding',
  'tilt_turn_left',
  'tilt_turn_right',
] as const;
export type Opening = (typeof OPENINGS)[number];

export const SWINGS = ['in', 'out'] as const;
export const SLIDES = ['left', 'right'] as const;
export const DESIGN_KINDS = ['window', 'door'] as const;
export type DesignKind = (typeof DESIGN_KINDS)[number];

export const MIN_SIZE_MM = 300;
export const MAX_SIZE_MM = 6000;
export const MIN_PANE_MM = 200;
export const MAX_PANES = (MAX_SIZE_MM / MIN_PANE_MM) ** 2;

/** Whole millimetres from the top left, as seen from inside. */
export interface Pane {
  x: number;
  y: number;
  w: number;
  h: number;
  opening: Opening;
  swing?: (typeof SWINGS)[number];
  slide?: (typeof SLIDES)[number];
}

export interface Geometry {
  widthMm: number;
  heightMm: number;
  panes: Pane[];
}

export interface Design extends Geometry {
  id: string;
  kind: DesignKind;
  seriesId: string;
  colour: string;
  optionIds: string[];
}

export const sashCount = ({ panes }: Geometry): number =>
  panes.filter((pane) => pane.opening !== 'fixed').length;
