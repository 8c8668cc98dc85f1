import { defineMessages } from '../messages';

export const leads = defineMessages({});
