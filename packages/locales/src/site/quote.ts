import { defineMessages } from '../messages';

export const quote = defineMessages({
  title: ['Your window and door quote', '门窗报价单'],
  preparedFor: ['Prepared for {{name}}', '客户：{{name}}'],
  reference: ['{{number}} · Version {{version}}', '{{number}} · 第 {{version}} 版'],
  validUntil: ['Valid until {{day}}', '有效期至 {{day}}'],
  lines: ['Windows and doors', '门窗明细'],
  size: ['Width × height', '宽 × 高'],
  series: ['Series', '系列'],
  colour: ['Colour', '颜色'],
  area: ['Billable area', '计价面积'],
  minimumArea: ['{{area}} m² (minimum; actual {{actual}})', '{{area}} m²（起算，实际 {{actual}}）'],
  rate: ['Unit price', '单价'],
  quantity: ['Quantity', '数量'],
  summary: ['Summary', '费用合计'],
  subtotal: ['Subtotal', '小计'],
  discount: ['Discount {{percent}}', '优惠 {{percent}}'],
  total: ['Total', '总价'],
  note: ['Note from the store', '门店备注'],
  yourName: ['Your name (optional)', '确认人姓名（选填）'],
  acceptHint: [
    'By accepting you confirm these sizes, openings and prices. Nothing is paid on this page.',
    '确认即表示您认可以上尺寸、开启方式和价格。本页面不收取任何费用。',
  ],
  accept: ['Accept', '确认报价'],
  accepted: ['Quote accepted', '报价已确认'],
  acceptedNext: [
    'The store will now place your order. Keep this link to follow it.',
    '门店将为您向工厂下单。请保存此链接，随时查看进度。',
  ],
});

export const order = defineMessages({
  title: ['Your order', '订单进度'],
  delivery: ['Expected delivery', '预计交付'],
  paid: ['Paid', '已付款'],
  due: ['Balance', '待付尾款'],
  refundDue: ['Refund due', '应退款'],
  cancelled: [
    'This order was cancelled. Contact the store with any questions.',
    '订单已取消，如有疑问请联系门店。',
  ],
});

export const notice = defineMessages({
  updated: {
    title: ['This quote has been updated', '该报价已更新'],
    text: ['Ask the store for the link to the latest version.', '请联系门店获取最新报价链接。'],
  },
  expired: {
    title: ['This quote has expired', '该报价已过期'],
    text: ['Ask the store to renew it with today’s prices.', '请联系门店按最新价格重新报价。'],
  },
  void: {
    title: ['This quote has been withdrawn', '该报价已作废'],
    text: ['Contact the store if you would like a new one.', '如需重新报价，请联系门店。'],
  },
  unknown: {
    title: ['This link does not work', '链接无效'],
    text: [
      'Check that you have the whole link, or ask the store to send it again.',
      '请检查链接是否完整，或请门店重新发送。',
    ],
  },
  unavailable: {
    title: ['This page cannot be shown right now', '页面暂时无法打开'],
    text: ['Wait a minute, then open the link again.', '请稍后重新打开链接。'],
  },
});
