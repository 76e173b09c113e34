import { defineMessages } from '../define';

export const browse = defineMessages({}, {});
