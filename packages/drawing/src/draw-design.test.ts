import { setOperation, singlePane, splitPane } from '@windoor/domain';
import { expect, it } from 'vitest';
import { drawDesign, drawSymbol, toSvg } from '.';

const lineOf = (geometry, swatch = '#334455') => ({
  design: { ...geometry, kind: 'window' },
  swatch,
});
const labels = ({ shapes }) => shapes.filter((shape) => shape.kind === 'text');
const SHEET = { width: 300, height: 240, dimensions: true };

it.each([
  [300, 6000],
  [6000, 300],
  [800, 900],
])('draws %d × %d to scale inside the picture', (width, height) => {
  const picture = drawDesign(lineOf(singlePane(width, height)), SHEET);
  const { frame } = picture;
  expect(frame.width / frame.height).toBeCloseTo(width / height);
  expect(frame.left + frame.width).toBeLessThan(SHEET.width);
  expect(frame.top + frame.height).toBeLessThan(SHEET.height);
  expect(labels(picture).map(({ text }) => text)).toEqual([String(width), String(height)]);
});

it('chains the pane sizes, in reverse from outside', () => {
  const line = lineOf(splitPane(singlePane(1000, 900), 0, 'x', 3));
  const chain = (view) => labels(drawDesign(line, { ...SHEET, view })).map(({ text }) => text);
  expect(chain('inside')).toEqual(['333', '333', '334', '1000', '900']);
  expect(chain('outside')).toEqual(['334', '333', '333', '1000', '900']);
});

it('points the triangle at the hinge, dashed when the sash opens inward', () => {
  const symbol = (operation) => drawSymbol(operation, 22).shapes[1];
  expect(symbol({ opening: 'casement_left', swing: 'in' })).toMatchObject({
    d: 'M21 1 1 11 21 21',
    strokeDasharray: expect.any(String),
  });
  expect(symbol({ opening: 'casement_right', swing: 'out' }).d).toBe('M1 1 21 11 1 21');
  expect(symbol({ opening: 'casement_right', swing: 'out' }).strokeDasharray).toBeUndefined();
});

it('keeps text as text in SVG', () => {
  const design = setOperation(singlePane(800, 900), 0, { opening: 'tilt' });
  const svg = toSvg(drawDesign(lineOf(design, '"><script>'), SHEET), '<b>"主卧"</b>');
  expect(svg).not.toMatch(/<script|<b>/);
  expect(svg).toContain('aria-label="&#60;b&#62;&#34;主卧');
});
