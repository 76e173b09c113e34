import { defineMessages } from '../define';

export const profile = defineMessages(
  {
    edit: 'Edit my details',
    saved: 'Details saved',
    branch: 'Pickup point and hours',
    privacy: 'Privacy policy',
    aboutDeleting: 'How deletion works',
    delete: 'Delete my account',
    deleteQuestion: 'Delete your account?',
    deleteHint:
      'You are signed out on every device now, and orders that we haven’t started preparing are cancelled.\n\nAfter {{days}} days we erase your details, lists and scans. Past orders stay in the branch’s records without your name or number.\n\nSign in before then to keep the account.',
    deleted: 'Your account will be erased on {{date}}',
    deletedHint: 'If you change your mind, sign in before then.',
    deleteUnconfirmed: 'We couldn’t confirm the deletion',
    deleteFailed: 'Your account was not deleted',
  },
  {
    edit: 'تعديل بياناتي',
    saved: 'تم حفظ البيانات',
    branch: 'الفرع ومواعيده',
    privacy: 'سياسة الخصوصية',
    aboutDeleting: 'كيف يُحذف الحساب',
    delete: 'حذف حسابي',
    deleteQuestion: 'هل تريد حذف حسابك؟',
    deleteHint:
      'سنسجّل خروجك الآن من كل الأجهزة، ونلغي الطلبات التي لم نبدأ تجهيزها.\n\nبعد {{days}} يومًا نمحو بياناتك وقوائمك وصورك. تبقى طلباتك السابقة في سجلات الفرع بدون اسمك أو رقمك.\n\nللاحتفاظ بالحساب، سجّل الدخول قبل ذلك.',
    deleted: 'سيُمحى حسابك يوم {{date}}',
    deletedHint: 'إن غيّرت رأيك، سجّل الدخول قبل هذا اليوم.',
    deleteUnconfirmed: 'تعذّر التأكد من حذف الحساب',
    deleteFailed: 'لم يُحذف حسابك',
  },
);
