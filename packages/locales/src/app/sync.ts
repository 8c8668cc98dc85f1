import { defineMessages } from '../messages';

export const sync = defineMessages({});
