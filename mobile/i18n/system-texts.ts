/** What the phone itself shows: the name under the icon, and why a permission is asked for. */
export const systemTexts = {
  en: {
    name: 'Dental Supplies',
    camera: 'The camera photographs your supply list, and lets staff scan an order’s QR code.',
    photos: 'Choose a photo of your supply list to build a cart from it.',
  },
  ar: {
    name: 'مستلزمات الأسنان',
    camera: 'نستخدم الكاميرا لتصوير قائمة مستلزماتك، وليمسح الموظف رمز الطلب.',
    photos: 'اختر صورة لقائمة مستلزماتك لنجهّز منها السلة.',
  },
};
