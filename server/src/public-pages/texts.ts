import { DAYS_UNTIL_PURGE } from '@dental/core/accounts';
import { formatDigits } from '@dental/core/digits';
import { DAY } from '@dental/core/duration';
import type { Language } from '@dental/core/language';
import type { PublicPage } from '@dental/core/public-pages';
import { TOKEN_LIFETIME } from '../auth/tokens';
import { DAILY_BACKUPS_KEPT } from '../backups/daily';
import { DAYS_SCANS_ARE_KEPT } from '../scans/upkeep';

export interface PageText {
  title: string;
  /** Each heading, with its points. */
  sections: Record<string, string[]>;
}

interface Texts extends Record<PublicPage, PageText> {
  appName: string;
  languageName: string;
  contact: string;
  openProfile: string;
}

const TOKEN_DAYS = TOKEN_LIFETIME / DAY;

function ar(days: number): string {
  return formatDigits(days, 'ar');
}

/** The customer's view of docs/privacy.md. Change the two together. */
export const TEXTS: Record<Language, Texts> = {
  en: {
    appName: 'Dental Supplies',
    languageName: 'English',
    contact: 'Who keeps your data, and whom to ask',
    openProfile: 'Open my profile in the browser',
    privacy: {
      title: 'Privacy policy',
      sections: {
        'In short': [
          'The branch keeps your data in its own database, to sign you in and prepare your orders.',
          'The app has no analytics or advertising. You pay in cash, so it holds no card details.',
        ],
        'What the branch keeps': [
          'Your name, mobile number or e-mail address, role, study year, faculty and language, until your account is erased. Staff see your name and your number or address on your orders.',
          'Your saved lists, until you delete them or your account. Only you see them.',
          `Photos of lists that you scan, and what was read from them, for ${DAYS_SCANS_ARE_KEPT} days. They are read on the branch’s server, and only you see them.`,
          'Your orders: items, prices, times, cash paid and the staff’s notes. You and the staff see the orders. They stay in the branch’s records, without your details once your account is erased.',
          'Whether the branch has stopped your account from ordering.',
          `A record of each sign-in, until you sign out or for ${TOKEN_DAYS} days after its last use.`,
          'The number or address that asked for a sign-in code, for an hour, and a hash of its IP address, for 10 minutes.',
          'The answer to each change that you make, for a day, so that a repeated request counts once.',
        ],
        'Who else receives data': [
          'The branch’s SMS or e-mail provider gets your number or address, and the text of each message to you.',
          'The Android app includes Google’s ML Kit, with which staff read QR codes. It reports diagnostics to Google, and never gets your lists.',
        ],
        'On your device': [
          'The app keeps your sign-in, profile, cart, recent orders, lists and searches in its own storage, which it does not encrypt. Signing out removes the sign-in, profile, past orders and lists.',
          'The camera opens only when you ask for it. From your gallery the app gets only the photo that you choose.',
        ],
        'Your choices': ['You can change your details, or delete your account, in Profile.'],
      },
    },
    'delete-account': {
      title: 'Deleting your account',
      sections: {
        'How to ask': [
          'Sign in with your mobile number or e-mail address, in the app or in a browser. You need not install anything.',
          'Open Profile, choose “Delete my account”, and confirm.',
        ],
        'At once': [
          'You are signed out on every device.',
          'Orders that the branch has not started preparing are cancelled. Those being prepared, or ready, stay with the branch.',
        ],
        [`After ${DAYS_UNTIL_PURGE} days`]: [
          'Your profile, number or address, sign-in records, lists, scans and photos are erased, with the staff’s notes on your orders.',
          'Until then, you can sign in and choose to keep the account.',
        ],
        'What stays': [
          'Your orders’ items, prices, times and cash stay in the branch’s records for good, with no link to you.',
          `Backups are not changed. The daily ones are gone after ${DAILY_BACKUPS_KEPT} more days; any others stay until the branch deletes them.`,
        ],
      },
    },
  },
  ar: {
    appName: 'مستلزمات الأسنان',
    languageName: 'العربية',
    contact: 'من يحفظ بياناتك، ومن تسأل عنها',
    openProfile: 'افتح حسابي في المتصفح',
    privacy: {
      title: 'سياسة الخصوصية',
      sections: {
        باختصار: [
          'يحفظ الفرع بياناتك في قاعدة بياناته، لتسجيل دخولك وتجهيز طلباتك.',
          'ليس في التطبيق تحليلات ولا إعلانات. الدفع نقدًا، فلا يحفظ بيانات أي بطاقة.',
        ],
        'ما يحفظه الفرع': [
          'اسمك ورقم موبايلك أو بريدك وصفتك وسنتك الدراسية وكليتك ولغتك، إلى أن يُمحى حسابك. يرى الموظفون اسمك ورقمك أو بريدك على طلباتك.',
          'قوائمك المحفوظة، إلى أن تحذفها أو تحذف حسابك. لا يراها غيرك.',
          `صور القوائم التي تصوّرها وما قُرئ منها، لمدة ${ar(DAYS_SCANS_ARE_KEPT)} أيام. تُقرأ على خادم الفرع، ولا يراها غيرك.`,
          'طلباتك: الأصناف والأسعار والمواعيد والمبلغ المدفوع وملاحظات الموظفين. ترى الطلبات أنت والموظفون، وتبقى في سجلات الفرع بدون بياناتك بعد محو حسابك.',
          'ما إذا كان الفرع قد أوقف الطلب من حسابك.',
          `سجل لكل تسجيل دخول، إلى أن تسجّل الخروج أو يمر ${ar(TOKEN_DAYS)} يومًا على آخر استخدام.`,
          'الرقم أو البريد الذي طلب رمز دخول، لمدة ساعة، وبصمة لعنوان الإنترنت الذي طلبه، لمدة ١٠ دقائق.',
          'الرد على كل تغيير تجريه، لمدة يوم، حتى لا يُنفَّذ مرتين إذا تكرر إرساله.',
        ],
        'من تصله بيانات غير الفرع': [
          'مزوّد الرسائل النصية أو البريد الذي يستخدمه الفرع يصله رقمك أو بريدك ونص كل رسالة إليك.',
          'يتضمن تطبيق أندرويد مكتبة ML Kit من جوجل، وبها يقرأ الموظفون رموز الطلبات. ترسل المكتبة بيانات تشخيصية إلى جوجل، ولا تصلها قوائمك.',
        ],
        'على جهازك': [
          'يحفظ التطبيق تسجيل دخولك وبياناتك وسلتك وآخر طلباتك وقوائمك وعمليات بحثك في مساحته الخاصة، ولا يشفّرها. تسجيل الخروج يزيل تسجيل الدخول وبياناتك وطلباتك السابقة وقوائمك.',
          'لا تُفتح الكاميرا إلا بطلبك، ولا يصل إلى التطبيق من معرض صورك إلا الصورة التي تختارها.',
        ],
        اختياراتك: ['يمكنك تعديل بياناتك أو حذف حسابك من صفحة «حسابي».'],
      },
    },
    'delete-account': {
      title: 'حذف حسابك',
      sections: {
        'كيف تطلب الحذف': [
          'سجّل الدخول برقم موبايلك أو بريدك، من التطبيق أو من المتصفح. لا تحتاج إلى تثبيت أي شيء.',
          'افتح «حسابي»، واختر «حذف حسابي»، ثم أكّد.',
        ],
        'في الحال': [
          'نسجّل خروجك من كل الأجهزة.',
          'تُلغى الطلبات التي لم يبدأ الفرع تجهيزها. ما كان قيد التجهيز أو جاهزًا يبقى لدى الفرع.',
        ],
        [`بعد ${ar(DAYS_UNTIL_PURGE)} يومًا`]: [
          'نمحو بياناتك ورقمك أو بريدك وسجلات دخولك وقوائمك وصورك وما قُرئ منها، وملاحظات الموظفين على طلباتك.',
          'قبل ذلك يمكنك تسجيل الدخول واختيار الاحتفاظ بالحساب.',
        ],
        'ما يبقى': [
          'تبقى أصناف طلباتك وأسعارها ومواعيدها ومبالغها في سجلات الفرع دائمًا، بلا أي صلة بك.',
          `لا تتغير النسخ الاحتياطية. تزول اليومية منها بعد ${ar(DAILY_BACKUPS_KEPT)} يومًا أخرى، ويبقى غيرها إلى أن يحذفه الفرع.`,
        ],
      },
    },
  },
};
