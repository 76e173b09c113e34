import { defineRefusals } from '../http/refusal';

export const branchRefusal = defineRefusals({
  edited_elsewhere: {
    en: 'The pickup point was changed after you opened it.',
    ar: 'تم تعديل بيانات الفرع بعد أن فتحتها.',
  },
  slot_full: {
    en: 'Slot just filled, choose another',
    ar: 'هذا الموعد اكتمل للتو، اختر موعدًا آخر',
  },
  slot_unavailable: {
    en: 'That time can no longer be booked, choose another',
    ar: 'لم يعد هذا الموعد متاحًا، اختر موعدًا آخر',
  },
});
