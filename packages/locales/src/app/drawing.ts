import { defineMessages } from '../messages';

export const drawing = defineMessages({});
