import type { Actor, Role } from './accounts';
import type { Day } from './calendar';
import { type Owned, whyNotChange } from './lead';
import { type Decimal, exact, round2 } from './money';
import type { Refusal } from './refusal';

/** The steps of an order that is not cancelled. None is skipped. */
export const ORDER_TRACK = [
  'submitted',
  'accepted',
  'in_production',
  'shipped',
  'installed',
] as const;
export const ORDER_STATUSES = [...ORDER_TRACK, 'cancelled'] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

export const PAYMENT_METHODS = ['wechat', 'alipay', 'bank_transfer', 'card', 'cash'] as const;

/** For each status, the roles that may set it and the statuses that they may set it from. */
const MOVES: Record<OrderStatus, Partial<Record<Role, OrderStatus[]>>> = {
  submitted: {},
  accepted: { mfr_admin: ['submitted'] },
  in_production: { mfr_admin: ['accepted'] },
  shipped: { mfr_admin: ['in_production'] },
  installed: { salesperson: ['shipped'], store_manager: ['shipped'] },
  cancelled: { store_manager: ['submitted', 'accepted'], mfr_admin: ['submitted'] },
};

export interface OrderState extends Owned {
  status: OrderStatus;
}

export function whyNotMoveOrder(actor: Actor, order: OrderState, to: OrderStatus): Refusal | null {
  if (to === 'submitted') return { code: 'order_step_not_allowed' };
  const from = MOVES[to][actor.role];
  if (!from) return { code: 'wrong_role' };
  const notTheirs = actor.role === 'mfr_admin' ? null : whyNotChange(actor, order);
  if (notTheirs || from.includes(order.status)) return notTheirs;
  return { code: to === 'cancelled' ? 'order_not_cancellable' : 'order_step_not_allowed' };
}

export const whyNotPromise = (today: Day, deliveryDate: Day | undefined): Refusal | null =>
  deliveryDate && deliveryDate < today
    ? { code: 'delivery_date_has_passed', path: 'deliveryDate' }
    : null;

/** Whether the promised day is over and the factory has still not shipped. */
export const isOverdue = (
  today: Day,
  { status, deliveryDate }: { status: OrderStatus; deliveryDate: Day | null },
): boolean =>
  (status === 'accepted' || status === 'in_production') && !!deliveryDate && deliveryDate < today;

export interface OrderAccount {
  status: OrderStatus;
  total: Decimal;
  paidAmount: Decimal;
}

export function balanceOf({ status, total, paidAmount }: OrderAccount): {
  due: Decimal;
  refundDue: Decimal;
} {
  const balance = exact(status === 'cancelled' ? 0 : total).minus(paidAmount);
  return {
    due: round2(balance.gt(0) ? balance : '0'),
    refundDue: round2(balance.lt(0) ? balance.abs() : '0'),
  };
}

/** A negative amount is a reversal or a refund, which only a manager records. */
export function whyNotRecordReceipt(
  actor: Actor,
  order: OrderAccount & Owned,
  amount: Decimal,
): Refusal | null {
  const isReversal = exact(amount).lt(0);
  if (isReversal && actor.role !== 'store_manager') return { code: 'wrong_role' };
  if (!isReversal && order.status === 'cancelled') return { code: 'order_is_closed' };
  const max = isReversal ? order.paidAmount : balanceOf(order).due;
  const fits = !exact(amount).eq(0) && exact(amount).abs().lte(max);
  return (
    whyNotChange(actor, order) ??
    (fits ? null : { code: 'paid_out_of_range', params: { max }, path: 'amount' })
  );
}
