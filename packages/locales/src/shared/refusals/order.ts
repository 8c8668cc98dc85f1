import { defineMessages } from '../../messages';

export const orderRefusals = defineMessages({
  order_step_not_allowed: [
    'The order is not at the step before this one.',
    '订单当前状态不能执行此步骤。',
  ],
  order_not_cancellable: ['This order can no longer be cancelled.', '该订单已不能取消。'],
  order_is_closed: ['This order is closed.', '该订单已关闭。'],
  bom_not_ready: [
    'Materials are worked out when the order is accepted.',
    '接单后才会生成物料清单。',
  ],
  delivery_date_has_passed: ['Choose today or a later day.', '请选择今天或之后的日期。'],
  paid_out_of_range: [
    'Enter an amount above 0 and up to {{max}}.',
    '请输入大于 0 且不超过 {{max}} 的金额。',
  ],
});
