import { defineMessages } from '../../messages';

export const quoteRefusals = defineMessages({
  discount_over_cap: ['The maximum discount is {{max}}%.', '最高优惠为 {{max}}%。'],
  discount_needs_approval: [
    'A discount above {{max}}% needs a manager’s approval for these lines.',
    '优惠超过 {{max}}%，需店长按当前明细审批。',
  ],
  target_total_out_of_range: [
    'Enter a total from 0 to {{subtotal}}.',
    '请输入 0 至 {{subtotal}} 之间的总价。',
  ],
  quote_is_empty: ['Add a window or door before sharing.', '请先添加门窗再分享。'],
  quote_is_locked: [
    'An accepted quote cannot be edited. Start a new quote.',
    '已确认的报价不能修改，请新建报价。',
  ],
  quote_is_void: ['This quote has been withdrawn.', '该报价已作废。'],
  quote_is_converted: ['This quote has become an order.', '该报价已转为订单。'],
  quote_expired: [
    'This quote expired before it was accepted. It needs renewing.',
    '该报价未确认即已过期，需要续期。',
  ],
  quote_not_sent: ['Share the quote before accepting it.', '请先分享报价再确认。'],
  quote_not_accepted: ['The customer has not accepted this quote yet.', '客户尚未确认该报价。'],
  quote_updated: ['This quote has been updated', '该报价已更新'],
  quote_lead_is_fixed: [
    'A quote stays with its customer. Start a new quote.',
    '报价不能更换客户，请新建报价。',
  ],
  validity_has_passed: [
    'The validity date has passed. Pick a later one.',
    '有效期已过，请选择更晚的日期。',
  ],
  total_changed: [
    'The total is now {{total}}. Check it and try again.',
    '总价已变为 {{total}}，请核对后重试。',
  ],
});
