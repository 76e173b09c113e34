import { defineMessages } from '../define';

export const orders = defineMessages(
  {
    title: 'Orders',
    empty: 'Your orders appear here',
    order: 'Order {{code}}',
    qr: 'QR code of the order',
    cancel: 'Cancel order',
    cancelQuestion: 'Cancel this order?',
    keep: 'Keep order',
  },
  {
    title: 'طلباتي',
    empty: 'ستظهر طلباتك هنا',
    order: 'طلب {{code}}',
    qr: 'رمز QR للطلب',
    cancel: 'إلغاء الطلب',
    cancelQuestion: 'هل تريد إلغاء هذا الطلب؟',
    keep: 'الإبقاء على الطلب',
  },
);
