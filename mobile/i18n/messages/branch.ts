import { defineMessages } from '../define';

export const branch = defineMessages({}, {});
