export const designCodes = {
  size_out_of_range: 'invalid',
  pane_too_small: 'invalid',
  panes_do_not_tile: 'invalid',
  layout_needs_room: 'invalid',
  divider_holds_others: 'invalid',
} as const;
