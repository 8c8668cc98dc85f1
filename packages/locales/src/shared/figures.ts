import { defineMessages } from '../messages';

export const figures = defineMessages({});
