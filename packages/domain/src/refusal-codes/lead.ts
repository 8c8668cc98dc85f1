export const leadCodes = {
  not_your_lead: 'forbidden',
  only_manager_assigns: 'forbidden',
  lead_status_is_automatic: 'conflict',
  lead_is_won: 'conflict',
  reason_required: 'invalid',
} as const;
