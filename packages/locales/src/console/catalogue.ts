import { defineMessages } from '../messages';

export const catalogue = defineMessages({});
