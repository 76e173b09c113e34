import { MINUTE, SECOND } from '@dental/core/duration';
import { defineRefusals } from '../http/refusal';

export function waitDetails(wait: number): { retryAfterSeconds: number; minutes: number } {
  return { retryAfterSeconds: Math.ceil(wait / SECOND), minutes: Math.ceil(wait / MINUTE) };
}

export const accountRefusal = defineRefusals({
  deletion_pending: {
    en: 'This account is being deleted. Choose to keep it first.',
    ar: 'هذا الحساب في انتظار الحذف. اختر الاحتفاظ به أولًا.',
  },
  staff_not_blocked: {
    code: 'invalid_input',
    en: 'This account is on the team. Withdraw its role first.',
    ar: 'هذا الحساب ضمن فريق العمل. اسحب صلاحيته أولًا.',
  },
  last_manager: {
    en: 'The branch needs a manager. Make someone else a manager first.',
    ar: 'لا بد للفرع من مدير. عيّن مديرًا آخر أولًا.',
  },
});

export const signInRefusal = defineRefusals({
  wrong_code: { en: 'Wrong code', ar: 'الرمز غير صحيح' },
  code_expired: {
    code: 'wrong_code',
    en: 'Wrong code: it has expired. Ask for a new one.',
    ar: 'الرمز غير صحيح: انتهت صلاحيته. اطلب رمزًا جديدًا.',
  },
  codes_spent: {
    code: 'wrong_code',
    en: 'Wrong code, too many times. Ask for a new one in {minutes} min.',
    ar: 'محاولات خاطئة كثيرة. اطلب رمزًا جديدًا بعد {minutes} د.',
  },
  locked_out: {
    en: 'Too many tries. Ask for a new code in {minutes} min.',
    ar: 'محاولات كثيرة. اطلب رمزًا جديدًا بعد {minutes} د.',
  },
  too_soon: {
    en: 'A code was just sent. Ask for another in {retryAfterSeconds} s.',
    ar: 'أرسلنا رمزًا منذ لحظات. اطلب غيره بعد {retryAfterSeconds} ث.',
  },
  too_many_codes: {
    en: 'We’ve sent you many codes. Use the last one, or ask again in {minutes} min.',
    ar: 'أرسلنا لك رموزًا كثيرة. استخدم آخر رمز، أو اطلب غيره بعد {minutes} د.',
  },
  network_busy: {
    en: 'Too many sign-ins from this network. Switch to mobile data, or try in {minutes} min.',
    ar: 'طلبات دخول كثيرة من هذه الشبكة. استخدم بيانات الموبايل، أو حاول بعد {minutes} د.',
  },
  no_sms: {
    code: 'channel_unavailable',
    en: 'We can’t send text messages. Sign in with your e-mail address.',
    ar: 'الرسائل النصية غير متاحة. سجّل الدخول ببريدك الإلكتروني.',
  },
  no_email: {
    code: 'channel_unavailable',
    en: 'We can’t send e-mail. Sign in with your mobile number.',
    ar: 'البريد الإلكتروني غير متاح. سجّل الدخول برقم موبايلك.',
  },
  send_failed: {
    en: 'The code could not be sent. Try again.',
    ar: 'تعذّر إرسال الرمز. حاول مرة أخرى.',
  },
});
