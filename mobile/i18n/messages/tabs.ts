import { defineMessages } from '../define';

export const tabs = defineMessages(
  {
    home: 'Home',
    kits: 'Kits',
    cart: 'Cart',
    orders: 'Orders',
    profile: 'Profile',
    queue: 'Queue',
    catalog: 'Catalog',
  },
  {
    home: 'الرئيسية',
    kits: 'الشنط',
    cart: 'السلة',
    orders: 'طلباتي',
    profile: 'حسابي',
    queue: 'الطلبات',
    catalog: 'الكتالوج',
  },
);
