import { defineRefusals } from '../http/refusal';

export const orderRefusal = defineRefusals({
  stock_short: {
    en: 'There is not enough stock for some items.',
    ar: 'الكمية المتاحة من بعض الأصناف لا تكفي.',
  },
  discontinued: { en: 'Some items are no longer sold.', ar: 'بعض الأصناف لم تعد تُباع.' },
  price_changed: {
    en: 'Prices have changed. Check the new total.',
    ar: 'تغيّرت الأسعار. راجع الإجمالي الجديد.',
  },
  line_repriced: {
    code: 'price_changed',
    en: 'The price of an item has changed since it was ordered, so no more of it can be added to this order.',
    ar: 'تغيّر سعر أحد الأصناف بعد طلبه، فلا يمكن زيادته في هذا الطلب.',
  },
  order_changed: {
    code: 'edited_elsewhere',
    en: 'This order has just been changed. Look at it again.',
    ar: 'تم تعديل هذا الطلب للتو. راجعه مرة أخرى.',
  },
  too_many_open_orders: {
    en: 'You have {limit} open orders. Collect or cancel one first.',
    ar: 'لديك {limit} طلبات مفتوحة. استلم أحدها أو ألغِه أولًا.',
  },
  order_too_large: {
    en: 'Until you have collected an order, your open orders can come to EGP {pounds} at most. For more, call the branch{onPhone}.',
    ar: 'قبل استلام أول طلب، لا يمكن أن يزيد إجمالي طلباتك المفتوحة على {pounds} ج.م. لطلب أكبر اتصل بالفرع{onPhone}.',
  },
  account_blocked: {
    en: 'This account can’t place orders. Please call the branch{onPhone}.',
    ar: 'هذا الحساب موقوف عن الطلب. من فضلك اتصل بالفرع{onPhone}.',
  },
  id_reused: {
    en: 'An earlier attempt at this order already went through.',
    ar: 'تم تسجيل هذا الطلب بالفعل في محاولة سابقة.',
  },
  wrong_status: {
    en: 'The order has moved on, so this can no longer be done.',
    ar: 'تغيّرت حالة الطلب، ولم يعد هذا الإجراء ممكنًا.',
  },
  reason_required: {
    code: 'invalid_input',
    en: 'Give the customer a reason for the cancellation.',
    ar: 'اكتب للعميل سبب الإلغاء.',
  },
});
