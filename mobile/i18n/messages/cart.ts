import { defineMessages } from '../define';

export const cart = defineMessages(
  {
    title: 'Cart',
    empty: 'Your cart is empty',
    browseKits: 'See the year kits',
    subtotal: 'Subtotal',
    onlyAvailable: 'Only {{available}} available',
    overStock: 'Reduce the marked items to continue.',
    choosePickup: 'Choose pickup time',
    view: 'View cart',
    added: 'Added to the cart: {{items}}',
    skipped: 'No longer sold, so left out: {{names}}',
    capped: 'Stopped at {{most}}: {{names}}',
  },
  {
    title: 'السلة',
    empty: 'سلتك فارغة',
    browseKits: 'تصفّح شنط السنوات',
    subtotal: 'المجموع',
    onlyAvailable: 'المتاح {{available}} فقط',
    overStock: 'قلّل الأصناف المحدّدة للمتابعة.',
    choosePickup: 'اختر موعد الاستلام',
    view: 'عرض السلة',
    added: 'أُضيف إلى السلة: {{items}}',
    skipped: 'لم نُضف ما لم يعد يُباع: {{names}}',
    capped: 'توقفنا عند {{most}}: {{names}}',
  },
);
