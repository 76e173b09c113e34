import { defineMessages } from '../define';

export const home = defineMessages(
  {
    greeting: 'Hello, {{name}}',
    question: 'What do you need today?',
    scan: 'Scan a list',
    scanHint: 'Photograph a college or clinic list, and review the cart it makes.',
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
    scan: 'صوّر قائمة',
    scanHint: 'صوّر قائمة الكلية أو العيادة، وراجع أصنافها قبل إضافتها للسلة.',
    categories: 'تسوّق حسب القسم',
    emptyShop: 'لا توجد أصناف للبيع بعد',
    emptyShopHint: 'الفرع يجهّز أصنافه. عُد إلينا قريبًا.',
    newRelease: 'إصدار جديد من التطبيق جاهز.',
    update: 'تحديث',
    collectBy: 'استلمه قبل {{when}}',
  },
);
