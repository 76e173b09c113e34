import { defineMessages } from '../define';

export const checkout = defineMessages(
  {
    pickupTitle: 'Pickup',
    chooseSlot: 'Choose a time to continue.',
    review: 'Review order',
    reviewTitle: 'Review and place',
    branch: 'Branch',
    time: 'Pickup time',
    payment: 'Payment',
    cash: 'Cash on pickup',
    place: 'Place order',
  },
  {
    pickupTitle: 'الاستلام',
    chooseSlot: 'اختر موعدًا للمتابعة.',
    review: 'راجع الطلب',
    reviewTitle: 'مراجعة الطلب',
    branch: 'الفرع',
    time: 'موعد الاستلام',
    payment: 'الدفع',
    cash: 'نقدًا عند الاستلام',
    place: 'تأكيد الطلب',
  },
);
