import { defineMessages } from '../define';

export const home = defineMessages(
  {
    greeting: 'Hello, {{name}}',
    question: 'What do you need today?',
    scan: 'Paste or scan a list',
    scanHint: 'Turn a college or clinic list into a cart, from a message or a photo.',
    categories: 'Shop by category',
    emptyShop: 'Nothing is on sale yet',
    emptyShopHint: 'The branch is filling its shelves. Look again soon.',
    newRelease: 'A new version of the app is ready.',
    update: 'Update',
    collectBy: 'Collect by {{when}}',
  },
  {
    greeting: 'أهلًا، {{name}}',
    question: 'ماذا تحتاج اليوم؟',
    scan: 'الصق قائمة أو صوّرها',
    scanHint: 'حوّل قائمة الكلية أو العيادة إلى سلة، من رسالة أو صورة.',
    categories: 'تسوّق حسب القسم',
    emptyShop: 'لا توجد أصناف للبيع بعد',
    emptyShopHint: 'الفرع يجهّز أصنافه. عُد إلينا قريبًا.',
    newRelease: 'إصدار جديد من التطبيق جاهز.',
    update: 'تحديث',
    collectBy: 'استلمه قبل {{when}}',
  },
);
