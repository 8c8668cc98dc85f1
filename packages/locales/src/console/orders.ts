import { defineMessages } from '../messages';

export const orders = defineMessages({
  description: ['Orders from your stores, updated live.', '各门店的订单，实时更新。'],
  empty: ['No orders yet', '暂无订单'],
  emptyHint: [
    'An order appears here as soon as a store converts an accepted quote.',
    '门店把已确认的报价转为订单后，会立即出现在这里。',
  ],
  status: ['Status', '状态'],
  store: ['Store', '门店'],
  quantity: ['Quantity', '数量'],
  summary: ['Summary', '订单信息'],
  series: ['Series', '系列'],
  colour: ['Colour', '颜色'],
  openings: ['Openings', '开启方式'],
  options: ['Options', '选配'],
  area: ['Billable area', '计价面积'],
  actualArea: ['Actual area', '实际面积'],
  bom: ['Bill of materials', '物料清单'],
  bomFrozen: ['Frozen when the order was accepted. Waste is included.', '接单时已冻结，含损耗。'],
  bomEmpty: [
    'These series had no materials when the order was accepted.',
    '接单时，所用系列尚未配置物料。',
  ],
  material: ['Material', '物料'],
  step: {
    accepted: ['Accept order', '接单'],
    in_production: ['Start production', '开始生产'],
    shipped: ['Ship order', '发货'],
  },
  stepHint: {
    accepted: [
      'Accepting freezes the bill of materials. The store and its customer see the date.',
      '接单后物料清单将冻结，门店和客户都能看到交货日期。',
    ],
    in_production: [
      'Once production starts, the store can no longer cancel.',
      '开始生产后，门店将不能再取消订单。',
    ],
    shipped: [
      'The store and its customer see at once that it is on its way.',
      '门店和客户会立即看到订单已发货。',
    ],
  },
  decline: ['Decline', '拒单'],
  declineOrder: ['Decline order', '确认拒单'],
  declineHint: [
    'This cancels the order. The store sees your reason.',
    '拒单后订单将被取消，门店会看到原因。',
  ],
  reason: ['Reason', '原因'],
});
