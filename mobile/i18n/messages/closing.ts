import { defineMessages } from '../define';

export const closing = defineMessages({}, {});
