import { defineMessages } from '../define';

export const counter = defineMessages(
  {
    queue: 'Order queue',
    empty: 'No orders here',
    start: 'Start',
    ready: 'Mark ready',
    collect: 'Confirm cash and hand over',
    cash: 'Cash taken',
  },
  {
    queue: 'طلبات الفرع',
    empty: 'لا توجد طلبات هنا',
    start: 'ابدأ التجهيز',
    ready: 'جاهز للاستلام',
    collect: 'أكّد المبلغ وسلّم الطلب',
    cash: 'المبلغ المحصَّل',
  },
);
