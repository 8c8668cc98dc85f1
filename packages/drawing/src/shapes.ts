/** A rectangle in pixels. Only panes and designs are in millimetres. */
export interface Box {
  left: number;
  top: number;
  width: number;
  height: number;
}

export type Point = readonly [x: number, y: number];

export interface PathShape {
  kind: 'path';
  d: string;
  fill: string;
  stroke?: string;
  strokeWidth?: number;
  strokeDasharray?: string;
}

/** Centred on `x`, with its baseline at `y`. */
export interface TextShape {
  kind: 'text';
  text: string;
  x: number;
  y: number;
  fill: string;
  fontSize: number;
  fontWeight: number;
  transform?: string;
}

/** Fields are named after SVG's attributes, so that a renderer can pass them straight on. */
export type Shape = PathShape | TextShape;

export interface Picture {
  width: number;
  height: number;
  shapes: Shape[];
}

export const tidy = (pixels: number): number => Math.round(pixels * 10) / 10;

export const clamp = (value: number, min: number, max: number): number =>
  Math.min(Math.max(value, min), max);

export const polyline = (...points: Point[]): string =>
  `M${points.map(([x, y]) => `${tidy(x)} ${tidy(y)}`).join(' ')}`;

export const rectangle = ({ left, top, width, height }: Box): string =>
  `M${tidy(left)} ${tidy(top)}h${tidy(width)}v${tidy(height)}h${tidy(-width)}z`;

export function inset(box: Box, by: number): Box {
  const margin = Math.min(by, box.width / 4, box.height / 4);
  return {
    left: box.left + margin,
    top: box.top + margin,
    width: box.width - 2 * margin,
    height: box.height - 2 * margin,
  };
}

/** The point at the given fractions of a box's width and height. */
export const pointIn = (box: Box, across: number, down: number): Point => [
  box.left + box.width * across,
  box.top + box.height * down,
];

export const line = (d: string, stroke: string, strokeWidth: number): PathShape => ({
  kind: 'path',
  d,
  fill: 'none',
  stroke,
  strokeWidth,
});
