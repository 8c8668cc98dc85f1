import { defineMessages } from '../../messages';

export const designRefusals = defineMessages({
  size_out_of_range: [
    'Enter a size from {{min}} to {{max}} mm.',
    '请输入 {{min}} 至 {{max}} 毫米之间的尺寸。',
  ],
  pane_too_small: [
    'A pane must be at least {{min}} mm on each side.',
    '每个分格的边长不能小于 {{min}} 毫米。',
  ],
  panes_do_not_tile: [
    'The panes must fill the opening with no gap or overlap.',
    '分格必须铺满洞口，不能有空隙或重叠。',
  ],
  layout_needs_room: [
    'These panes need at least {{min}} mm. Enter more, or remove a divider.',
    '当前分格至少需要 {{min}} 毫米，请加大尺寸或删除中梃。',
  ],
  divider_holds_others: ['Remove the dividers next to this one first.', '请先删除与它相邻的中梃。'],
});
