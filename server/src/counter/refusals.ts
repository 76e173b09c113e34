import { defineRefusals } from '../http/refusal';

export const counterRefusal = defineRefusals({
  nothing_left: {
    code: 'wrong_status',
    en: 'Nothing is left in this order. Cancel it instead.',
    ar: 'لم يتبقَّ شيء في هذا الطلب. ألغِه بدلًا من ذلك.',
  },
  slot_not_over: {
    code: 'wrong_status',
    en: 'The pickup time has not ended yet.',
    ar: 'لم ينتهِ موعد الاستلام بعد.',
  },
  confirmation_required: {
    en: 'The customer still has time to collect. Confirm that they have said they aren’t coming.',
    ar: 'ما زال أمام العميل وقت للاستلام. أكّد أنه أبلغكم بعدم حضوره.',
  },
  cash_required: {
    code: 'invalid_input',
    en: 'Enter the cash taken.',
    ar: 'أدخل المبلغ المحصَّل.',
  },
  cash_mismatch: {
    en: 'The cash differs from the total. Add a note that says why.',
    ar: 'المبلغ يختلف عن الإجمالي. اكتب ملاحظة بالسبب.',
  },
  line_changed: {
    en: 'This line has just been changed. Look at it again.',
    ar: 'تم تعديل هذا الصنف للتو. راجعه مرة أخرى.',
  },
  order_changed: {
    code: 'line_changed',
    en: 'The items of this order have just been changed. Look at them again.',
    ar: 'تم تعديل أصناف هذا الطلب للتو. راجعها مرة أخرى.',
  },
  short_too_large: {
    code: 'invalid_input',
    en: 'At most {most} can be marked on this line.',
    ar: 'أقصى عدد يمكن تسجيله لهذا الصنف هو {most}.',
  },
});
