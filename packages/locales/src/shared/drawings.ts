import { defineMessages } from '../messages';

/** The words that go with a drawing wherever it is shown. */
export const drawings = defineMessages({
  view: {
    inside: ['Seen from inside', '内视图'],
    outside: ['Seen from outside', '外视图'],
  },
  label: ['Drawing, {{width}} × {{height}} mm', '大样图，{{width}} × {{height}} 毫米'],
  legendTitle: ['Legend', '图例'],
  legendNote: ['A triangle points at the hinge.', '三角形尖端指向合页一侧。'],
  legend: {
    outward: ['Opens outward', '外开'],
    inward: ['Opens inward', '内开'],
    tilt: ['Top-hung', '上悬'],
    tiltTurn: ['Tilt and turn', '内开内倒'],
    sliding: ['Sliding', '推拉'],
  },
});
