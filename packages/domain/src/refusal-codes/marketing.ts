export const marketingCodes = {
  consent_required: 'invalid',
} as const;
