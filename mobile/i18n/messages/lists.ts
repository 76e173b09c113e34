import { defineMessages } from '../define';

export const lists = defineMessages({}, {});
