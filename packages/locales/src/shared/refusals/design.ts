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
});
