export const catalogueCodes = {
  colour_not_offered: 'invalid',
  opening_not_offered: 'invalid',
  option_not_offered: 'invalid',
  no_longer_sold: 'conflict',
} as const;
