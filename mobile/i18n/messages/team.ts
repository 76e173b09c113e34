import { defineMessages } from '../define';

export const team = defineMessages({}, {});
