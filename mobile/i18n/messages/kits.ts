import { defineMessages } from '../define';

export const kits = defineMessages(
  {
    title: 'Year kits',
    add: 'Add kit',
  },
  {
    title: 'شنط السنوات',
    add: 'أضف الشنطة',
  },
);
