import type { Order } from '@windoor/contract';
import { balanceOf, exact, whyNotMoveOrder, whyNotRecordReceipt } from '@windoor/domain';
import { useMember } from '@/stores/session';

/** What the signed-in user may do with this order now, by the rules that the server enforces. */
export function useOrderRights(order: Order) {
  const { actor } = useMember();
  const owned = { ...order, assigneeId: order.customer?.assigneeId ?? null };
  return {
    install: !whyNotMoveOrder(actor, owned, 'installed'),
    cancel: !whyNotMoveOrder(actor, owned, 'cancelled'),
    payment: !whyNotRecordReceipt(actor, owned, balanceOf(order).due),
    refund: !whyNotRecordReceipt(actor, owned, exact(order.paidAmount).neg().toFixed()),
  };
}
