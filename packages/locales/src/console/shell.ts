import { defineMessages } from '../messages';

export const shell = defineMessages({});
