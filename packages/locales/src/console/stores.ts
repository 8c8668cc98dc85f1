import { defineMessages } from '../messages';

export const stores = defineMessages({});
