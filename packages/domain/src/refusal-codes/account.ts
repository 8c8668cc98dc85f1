export const accountCodes = {
  not_signed_in: 'unauthenticated',
  wrong_credentials: 'unauthenticated',
  wrong_role: 'forbidden',
  no_organisation: 'forbidden',
  already_joined: 'conflict',
  identifier_taken: 'conflict',
  password_too_short: 'invalid',
  password_too_long: 'invalid',
  invalid_invite: 'invalid',
  invalid_setup_link: 'missing',
  last_manager: 'conflict',
  store_has_manager: 'forbidden',
} as const;
