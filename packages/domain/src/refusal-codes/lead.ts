export const leadCodes = {
  not_your_lead: 'forbidden',
  only_manager_assigns: 'forbidden',
  lead_status_is_automatic: 'conflict',
  lead_is_won: 'conflict',
  reason_required: 'invalid',
  not_a_spreadsheet: 'invalid',
  headings_not_found: 'invalid',
  unclosed_quote: 'invalid',
  too_many_rows: 'too_large',
} as const;
