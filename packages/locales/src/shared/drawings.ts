import { defineMessages } from '../messages';

export const drawings = defineMessages({});
