import { defineMessages } from '../messages';

export const marketing = defineMessages({});
