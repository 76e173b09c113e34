import { defineMessages } from '../define';

export const home = defineMessages(
  {
    greeting: 'Hello, {{name}}',
  },
  {
    greeting: 'أهلًا، {{name}}',
  },
);
