import { defineMessages } from '../messages';

export const staff = defineMessages({});
