import { defineRefusals } from '../http/refusal';

export const signInRefusal = defineRefusals({
  wrong_code: { status: 400, en: 'Wrong code', ar: 'الرمز غير صحيح' },
  codes_spent: {
    status: 400,
    code: 'wrong_code',
    en: 'Wrong code, too many times. Ask for a new one in {minutes} min.',
    ar: 'محاولات خاطئة كثيرة. اطلب رمزًا جديدًا بعد {minutes} د.',
  },
  locked_out: {
    status: 429,
    code: 'too_soon',
    en: 'Too many tries. Ask for a new code in {minutes} min.',
    ar: 'محاولات كثيرة. اطلب رمزًا جديدًا بعد {minutes} د.',
  },
  too_soon: {
    status: 429,
    en: 'A code was just sent. Ask for another in {retryAfterSeconds} s.',
    ar: 'أرسلنا رمزًا منذ لحظات. اطلب غيره بعد {retryAfterSeconds} ث.',
  },
  no_sms: {
    status: 400,
    code: 'channel_unavailable',
    en: 'We can’t send text messages. Sign in with your e-mail address.',
    ar: 'الرسائل النصية غير متاحة. سجّل الدخول ببريدك الإلكتروني.',
  },
  no_email: {
    status: 400,
    code: 'channel_unavailable',
    en: 'We can’t send e-mail. Sign in with your mobile number.',
    ar: 'البريد الإلكتروني غير متاح. سجّل الدخول برقم موبايلك.',
  },
  send_failed: {
    status: 503,
    en: 'The code could not be sent. Try again.',
    ar: 'تعذّر إرسال الرمز. حاول مرة أخرى.',
  },
});
