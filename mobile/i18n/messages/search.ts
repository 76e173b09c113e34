import { defineMessages } from '../define';

export const search = defineMessages({}, {});
