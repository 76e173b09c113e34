import { defineMessages } from '../define';

export const profile = defineMessages({}, {});
