import { defineMessages } from '../../messages';

export const marketingRefusals = defineMessages({
  consent_required: [
    'Tick the box so that the store may contact you.',
    '请勾选同意，门店才能联系您。',
  ],
});
