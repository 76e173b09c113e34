import { CODE_LIFETIME_MINUTES } from '@dental/core/accounts';
import type { Language } from '@dental/core/language';
import type { Notice } from './code-sender';

/** A text message in Unicode holds 70 characters. The code keeps Latin digits, which phones offer to fill in. */
export function codeMessage(code: string, language: Language): Notice {
  return language === 'ar'
    ? {
        subject: 'رمز الدخول إلى مستلزمات الأسنان',
        text: `رمز دخولك لمستلزمات الأسنان: ${code}\nصالح ${CODE_LIFETIME_MINUTES} دقائق. لا تعطه لأحد.`,
      }
    : {
        subject: 'Your Dental Supplies sign-in code',
        text: `Your Dental Supplies code: ${code}\nIt lasts ${CODE_LIFETIME_MINUTES} minutes. Tell no one.`,
      };
}
