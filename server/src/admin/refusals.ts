import { defineRefusals } from '../http/refusal';

export const adminRefusal = defineRefusals({
  sku_taken: {
    en: 'Another size or shade already has the SKU {sku}.',
    ar: 'الكود {sku} مستخدم لمقاس أو لون آخر.',
  },
  edited_elsewhere: {
    en: 'This product was changed after you opened it.',
    ar: 'تم تعديل هذا المنتج بعد أن فتحته.',
  },
  unknown_photo: {
    en: 'One of the photographs is no longer stored. Remove it and add it again.',
    ar: 'إحدى الصور لم تعد محفوظة. احذفها وأضفها من جديد.',
  },
  unreadable_photo: {
    en: 'Choose a JPEG, PNG or WebP picture of up to {megapixels} megapixels.',
    ar: 'اختر صورة JPEG أو PNG أو WebP لا تزيد على {megapixels} ميجابكسل.',
  },
  invalid_csv: {
    en: 'Nothing was imported. {firstProblem}',
    ar: 'لم يتم استيراد أي شيء. {firstProblem}',
  },
});
