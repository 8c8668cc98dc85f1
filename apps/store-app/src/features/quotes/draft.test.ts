import { v4 as newId } from 'uuid';
import { emptyDraft, isSameDraft, withCopyOf, withLine, withoutLine } from './draft';

const line = {
  id: newId(),
  qty: 1,
  room: '',
  design: {
    id: newId(),
    kind: 'window',
    widthMm: 800,
    heightMm: 900,
    panes: [{ x: 0, y: 0, w: 800, h: 900, opening: 'fixed' }],
    seriesId: newId(),
    colour: 'White',
    optionIds: [],
  },
};
const draft = withLine(emptyDraft(newId()), line);

test('a line with a known id is replaced in its place', () => {
  const two = withCopyOf(draft, line.id, newId);
  expect(withLine(two, { ...line, qty: 3 }).lines.map(({ qty }) => qty)).toEqual([3, 1]);
});

test('a copy shares no id with its original', () => {
  const [, copy] = withCopyOf(draft, line.id, newId).lines;
  expect(copy.design.panes).toEqual(line.design.panes);
  expect(new Set([line.id, line.design.id, copy.id, copy.design.id]).size).toBe(4);
});

test('an edit that is taken back leaves nothing to save', () => {
  const two = withCopyOf(draft, line.id, newId);
  expect(isSameDraft(two, draft)).toBe(false);
  expect(isSameDraft(withoutLine(two, two.lines[1].id), draft)).toBe(true);
});
