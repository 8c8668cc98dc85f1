import { defineMessages } from '../messages';

export const quotes = defineMessages({});
