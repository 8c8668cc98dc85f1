export const orderCodes = {
  order_step_not_allowed: 'conflict',
  order_not_cancellable: 'conflict',
  order_is_closed: 'conflict',
  bom_not_ready: 'conflict',
  delivery_date_has_passed: 'invalid',
  paid_out_of_range: 'invalid',
} as const;
