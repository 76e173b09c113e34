import { defineMessages } from '../define';

export const team = defineMessages(
  {
    title: 'Team',
    add: 'Add to the team',
    addHint: 'They sign in with this number or address.',
    role: 'Role',
    staffMay: 'Prepares orders and takes cash.',
    managerMay: 'Also edits the catalog, the pickup point and the team.',
    notSignedIn: 'Not signed in yet',
    leaving: 'Has asked to delete their account',
    saved: 'Role saved',
    remove: 'Remove from the team',
    removed: 'Removed from the team. Their account stays.',
  },
  {
    title: 'فريق العمل',
    add: 'إضافة إلى الفريق',
    addHint: 'سيسجّل الدخول بهذا الرقم أو البريد.',
    role: 'الصلاحية',
    staffMay: 'يجهّز الطلبات ويستلم النقدية.',
    managerMay: 'يعدّل أيضًا الكتالوج وبيانات الفرع والفريق.',
    notSignedIn: 'لم يسجّل الدخول بعد',
    leaving: 'طلب حذف حسابه',
    saved: 'تم حفظ الصلاحية',
    remove: 'إزالة من الفريق',
    removed: 'تمت الإزالة من الفريق، وحسابه باقٍ.',
  },
);
