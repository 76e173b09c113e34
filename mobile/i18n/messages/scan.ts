import { defineMessages } from '../define';

export const scan = defineMessages({}, {});
