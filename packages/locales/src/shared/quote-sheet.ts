import { defineMessages } from '../messages';

export const quoteSheet = defineMessages({});
