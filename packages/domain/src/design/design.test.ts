import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { RefusalError } from '../refusal';
import {
  dividerRange,
  findDividers,
  type Geometry,
  limitOpenings,
  mirror,
  moveDivider,
  record,
  redo,
  removeDivider,
  resize,
  resizePane,
  setOperation,
  singlePane,
  splitPane,
  startHistory,
  undo,
  whyNotGeometry,
  whyNotRemoveDivider,
  whyNotResize,
  whyNotSize,
} from '.';

const tiling = (widthMm: number, heightMm: number, boxes: number[][]) =>
  ({
    widthMm,
    heightMm,
    panes: boxes.map(([x, y, w, h]) => ({ x, y, w, h, opening: 'fixed' })),
  }) as Geometry;

const pinwheel = tiling(900, 900, [
  [0, 0, 600, 300],
  [600, 0, 300, 600],
  [300, 600, 600, 300],
  [0, 300, 300, 600],
  [300, 300, 300, 300],
]);
const widths = ({ panes }: Geometry) => panes.map((pane) => pane.w);

describe('validation', () => {
  it.each([300, 6000])('accepts %d mm', (size) => expect(whyNotSize(size)).toBeNull());

  it.each([250, 299, 6001, 800.5, NaN])('refuses %d mm', (size) =>
    expect(whyNotSize(size)?.code).toBe('size_out_of_range'),
  );

  it('accepts a tiling that no straight cuts produce', () =>
    expect(whyNotGeometry(pinwheel)).toBeNull());

  it.each([
    [
      'a gap',
      [
        [0, 0, 400, 500],
        [500, 0, 500, 500],
      ],
      'panes_do_not_tile',
    ],
    [
      'an overlap as large as the gap',
      [
        [0, 0, 500, 500],
        [400, 0, 500, 500],
      ],
      'panes_do_not_tile',
    ],
    ['a pane outside the frame', [[100, 0, 1000, 500]], 'panes_do_not_tile'],
    ['no panes', [], 'panes_do_not_tile'],
    [
      'a narrow pane',
      [
        [0, 0, 199, 500],
        [199, 0, 801, 500],
      ],
      'pane_too_small',
    ],
  ])('refuses %s', (_, boxes, code) =>
    expect(whyNotGeometry(tiling(1000, 500, boxes))?.code).toBe(code),
  );
});

describe('edits', () => {
  const thirds = splitPane(singlePane(1000, 1000), 0, 'x', 3);

  it('gives the remainder of a split to the last pane', () =>
    expect(widths(thirds)).toEqual([333, 333, 334]));

  it('shrinks a layout down to the minimum pane, and says what it needs below that', () => {
    const uneven = moveDivider(thirds, findDividers(thirds)[0], 200);
    expect(widths(resize(uneven, 'x', 600))).toEqual([200, 200, 200]);
    expect(whyNotResize(uneven, 'x', 599)).toEqual({
      code: 'layout_needs_room',
      params: { min: 600 },
    });
  });

  it('takes the size of a pane from its neighbour', () => {
    expect(widths(resizePane(thirds, 0, 'x', 400))).toEqual([400, 266, 334]);
    expect(widths(resizePane(thirds, 2, 'x', 400))).toEqual([333, 267, 400]);
    expect(() => resizePane(thirds, 2, 'x', 468)).toThrow('size_out_of_range');
  });

  it('keeps the sash when a divider goes', () => {
    const design = setOperation(thirds, 1, { opening: 'tilt' });
    expect(removeDivider(design, findDividers(design)[0]).panes[0]).toMatchObject({
      x: 0,
      w: 666,
      opening: 'tilt',
    });
  });

  it('keeps a divider that others depend on', () => {
    const stepped = tiling(1200, 400, [
      [0, 0, 600, 200],
      [600, 0, 600, 200],
      [0, 200, 300, 200],
      [300, 200, 300, 200],
      [600, 200, 300, 200],
      [900, 200, 300, 200],
    ]);
    expect(whyNotRemoveDivider(stepped, { axis: 'x', at: 600, from: 0, to: 400 })?.code).toBe(
      'divider_holds_others',
    );
  });

  it('moves hinges to the other side in a mirror', () => {
    const design = setOperation(thirds, 0, { opening: 'casement_left', swing: 'in' });
    expect(mirror(design).panes[0]).toMatchObject({
      x: 667,
      opening: 'casement_right',
      swing: 'in',
    });
  });

  it('fixes a pane whose opening is not offered', () => {
    const design = setOperation(thirds, 0, { opening: 'sliding', slide: 'left' });
    expect(limitOpenings(design, ['tilt', 'fixed'])).toEqual(thirds);
  });

  it('makes one undo step of a gesture, starting each time from where it began', () => {
    let history = startHistory(thirds);
    for (const size of [600, 6000])
      history = record(history, (design) => resize(design, 'x', size), 'typing');
    expect(widths(history.present)).toEqual([1998, 1998, 2004]);
    expect(undo(history).present).toBe(thirds);
    expect(redo(undo(history)).present).toBe(history.present);
  });
});

describe('any sequence of edits', () => {
  const step = fc.record({
    name: fc.constantFrom('split', 'resize', 'move', 'remove', 'mirror'),
    axis: fc.constantFrom('x', 'y'),
    pick: fc.nat(),
    amount: fc.integer({ min: 300, max: 6000 }),
  });

  function apply(design, { name, axis, pick, amount }) {
    const dividers = findDividers(design);
    const divider = dividers[pick % dividers.length];
    if (name === 'split')
      return splitPane(design, pick % design.panes.length, axis, 2 + (amount % 3));
    if (name === 'resize') return resize(design, axis, amount);
    if (name === 'mirror' || !divider) return mirror(design);
    if (name === 'remove') return removeDivider(design, divider);
    const { min, max } = dividerRange(design, divider);
    return moveDivider(design, divider, min + (amount % (max - min + 1)));
  }

  it('keeps an exact tiling, and undoing it restores the start', () => {
    const starts = fc.constantFrom(singlePane(3000, 2400), pinwheel);
    const property = fc.property(
      starts,
      fc.array(step, { maxLength: 40, size: 'max' }),
      (start, steps) => {
        let history = startHistory(start);
        for (const next of steps) {
          try {
            history = record(history, (design) => apply(design, next));
          } catch (error) {
            if (!(error instanceof RefusalError)) throw error;
          }
          expect(whyNotGeometry(history.present)).toBeNull();
        }
        expect(steps.reduce((state) => undo(state), history).present).toBe(start);
      },
    );
    fc.assert(property, { seed: 20270106, numRuns: 300 });
  }, 60_000);
});
