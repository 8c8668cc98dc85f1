import { defineMessages } from '../messages';

export const production = defineMessages({});
