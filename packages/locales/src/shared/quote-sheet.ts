import { defineMessages } from '../messages';

export const quoteSheet = defineMessages({
  title: ['Quotation', '报价单'],
  version: ['Version {{version}}', '第 {{version}} 版'],
  customer: ['Prepared for', '客户'],
  status: ['Status', '状态'],
  validUntil: ['Valid until', '有效期至'],
  item: ['Item', '产品明细'],
  area: ['Area', '计价面积'],
  quantity: ['Qty', '数量'],
  amount: ['Amount', '金额'],
  subtotal: ['Subtotal', '小计'],
  discount: ['Discount', '优惠'],
  total: ['Total', '合计'],
  note: ['Note', '备注'],
  areaNote: [
    'Areas are for one unit, and never less than the minimum of its series.',
    '面积为单樘计价面积，不足起算面积的按起算面积计。',
  ],
  scan: [
    'Scan to view and accept this quote, and to follow your order.',
    '扫码查看并确认报价，随时了解订单进度。',
  ],
});
