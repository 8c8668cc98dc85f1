import { defineMessages } from '../messages';

/** The words that the store and the factory share about an order. */
export const production = defineMessages({
  orders: ['Orders', '订单'],
  order: ['Order', '订单'],
  lines: ['Windows and doors', '门窗明细'],
  units_one: ['{{count}} unit', '{{count}} 樘'],
  units_other: ['{{count}} units', '{{count}} 樘'],
  size: ['{{width}} × {{height}} mm', '{{width}} × {{height}} mm'],
  total: ['Order total', '订单金额'],
  placed: ['Placed', '下单时间'],
  wantedDate: ['Wanted by', '期望交期'],
  deliveryDate: ['Delivery date', '交货日期'],
  notPromised: ['Not promised yet', '待工厂确认'],
  overdue: ['Overdue', '已逾期'],
  factoryNote: ['Note to the factory', '工厂备注'],
  timeline: ['Timeline', '订单动态'],
  cancelledBecause: ['Cancelled: {{reason}}', '已取消：{{reason}}'],
  noneInStatus: ['No orders in this status', '该状态下暂无订单'],
  showAll: ['Show all orders', '查看全部订单'],
});
