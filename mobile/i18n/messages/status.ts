import { defineMessages } from '../define';

export const status = defineMessages(
  {
    placed: 'Placed',
    preparing: 'Preparing',
    ready: 'Ready',
    collected: 'Collected',
    cancelled: 'Cancelled',
    no_show: 'No-show',
  },
  {
    placed: 'تم الطلب',
    preparing: 'قيد التجهيز',
    ready: 'جاهز',
    collected: 'تم الاستلام',
    cancelled: 'ملغي',
    no_show: 'لم يُستلم',
  },
);
