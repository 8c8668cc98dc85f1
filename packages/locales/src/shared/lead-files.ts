import { defineMessages } from '../messages';

export const leadFiles = defineMessages({});
