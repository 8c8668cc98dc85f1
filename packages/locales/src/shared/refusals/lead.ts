import { defineMessages } from '../../messages';

export const leadRefusals = defineMessages({
  not_your_lead: ['This customer is assigned to a colleague.', '该客户由其他同事负责。'],
  only_manager_assigns: [
    'Only a manager assigns leads to others.',
    '只有店长可以把线索分配给他人。',
  ],
  lead_status_is_automatic: [
    'Sharing a quote or creating an order sets this status.',
    '该状态在分享报价或下单时自动更新。',
  ],
  lead_is_won: ['This lead has an order, so it stays won.', '该线索已有订单，状态保持为已成交。'],
  reason_required: ['Give a reason.', '请填写原因。'],
});
