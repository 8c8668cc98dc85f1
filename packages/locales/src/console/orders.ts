import { defineMessages } from '../messages';

export const orders = defineMessages({});
