import { describe, expect, it } from 'vitest';
import {
  isOverdue,
  balanceOf,
  ORDER_STATUSES,
  whyNotMoveOrder,
  whyNotRecordReceipt,
} from './order';
import { colleague, factory, manager, salesperson } from './testing/fixtures';

const order = {
  assigneeId: salesperson.id,
  status: 'accepted',
  total: '1000.00',
  paidAmount: '300.10',
};

const movesOf = (actor) =>
  ORDER_STATUSES.flatMap((status) =>
    ORDER_STATUSES.filter((to) => !whyNotMoveOrder(actor, { ...order, status }, to)).map(
      (to) => `${status} → ${to}`,
    ),
  );

describe('whyNotMoveOrder', () => {
  it('lets the factory accept, decline, produce and ship, a step at a time', () => {
    expect(movesOf(factory)).toEqual([
      'submitted → accepted',
      'submitted → cancelled',
      'accepted → in_production',
      'in_production → shipped',
    ]);
  });

  it('lets a manager cancel only before production', () => {
    expect(movesOf(manager)).toEqual([
      'submitted → cancelled',
      'accepted → cancelled',
      'shipped → installed',
    ]);
  });

  it('lets a salesperson mark only their own order installed', () => {
    expect(movesOf(salesperson)).toEqual(['shipped → installed']);
    expect(movesOf(colleague)).toEqual([]);
  });
});

describe('payments', () => {
  it('turns what was paid into a refund when the order is cancelled', () => {
    expect(balanceOf(order)).toEqual({ due: '699.90', refundDue: '0.00' });
    expect(balanceOf({ ...order, status: 'cancelled' })).toEqual({
      due: '0.00',
      refundDue: '300.10',
    });
  });

  it.each([
    [salesperson, '699.90', undefined],
    [salesperson, '699.91', 'paid_out_of_range'],
    [salesperson, '0', 'paid_out_of_range'],
    [salesperson, '-1', 'wrong_role'],
    [colleague, '1', 'not_your_lead'],
    [manager, '-300.10', undefined],
    [manager, '-300.11', 'paid_out_of_range'],
  ])('answers %o recording %s with %s', (actor, amount, code) => {
    expect(whyNotRecordReceipt(actor, order, amount)?.code).toBe(code);
  });
});

describe('isOverdue', () => {
  it.each([
    ['in_production', '2027-01-05', true],
    ['in_production', '2027-01-06', false],
    ['shipped', '2027-01-05', false],
    ['accepted', null, false],
  ] as const)('%s and promised for %s gives %s on 6 January', (status, deliveryDate, expected) => {
    expect(isOverdue('2027-01-06', { status, deliveryDate })).toBe(expected);
  });
});
