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
  kit_edited_elsewhere: {
    code: 'edited_elsewhere',
    en: 'This kit was changed after you opened it.',
    ar: 'تم تعديل هذه الشنطة بعد أن فتحتها.',
  },
  price_edited_elsewhere: {
    code: 'edited_elsewhere',
    en: 'A price was changed after you saw it.',
    ar: 'تغيّر أحد الأسعار بعد أن رأيته.',
  },
  category_in_use: {
    en: 'It still holds products, discontinued ones included. Move them to another shelf first.',
    ar: 'ما زالت فيه منتجات، ولو كانت موقوفة. انقلها إلى رف آخر أولًا.',
  },
  unknown_photo: {
    en: 'One of the photographs is no longer stored. Remove it and add it again.',
    ar: 'إحدى الصور لم تعد محفوظة. احذفها وأضفها من جديد.',
  },
  unreadable_photo: {
    en: 'Choose a JPEG, PNG or WebP picture of up to {megapixels} megapixels.',
    ar: 'اختر صورة JPEG أو PNG أو WebP لا تزيد على {megapixels} ميجابكسل.',
  },
});
