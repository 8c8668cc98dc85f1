import { defineMessages } from '../messages';

export const inbox = defineMessages({});
