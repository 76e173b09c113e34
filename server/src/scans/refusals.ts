import type { ScanFailure } from '@dental/core/api/scans';
import { formatDigits } from '@dental/core/digits';
import type { Bilingual } from '@dental/core/language';
import { MAX_LINES } from '@dental/core/orders/lines';
import { defineRefusals } from '../http/refusal';

export const SCAN_FAILURES: Record<ScanFailure, Bilingual> = {
  bad_image: {
    en: 'That photo can’t be opened. Send an undamaged JPEG, PNG or WebP of 50 megapixels at most.',
    ar: 'تعذّر فتح الصورة. أرسل صورة سليمة بصيغة JPEG أو PNG أو WebP لا تزيد على ٥٠ ميجابكسل.',
  },
  no_text: {
    en: 'We found no list in this photo. Take it again, closer and in good light.',
    ar: 'لم نجد قائمة في هذه الصورة. صوّرها من قريب وفي إضاءة جيدة.',
  },
  too_slow: {
    en: 'Reading took too long. Try again, or crop the photo to the list.',
    ar: 'استغرقت القراءة وقتًا طويلًا. حاول مرة أخرى أو قصّ الصورة على القائمة فقط.',
  },
  busy: {
    en: 'Many lists are being read right now. Try again in a minute.',
    ar: 'نقرأ قوائم كثيرة الآن. حاول بعد دقيقة.',
  },
  interrupted: {
    en: 'Reading was interrupted. Try again.',
    ar: 'توقفت القراءة قبل أن تكتمل. حاول مرة أخرى.',
  },
};

export const scanRefusal = defineRefusals({
  too_many_scans: {
    en: 'You can scan {most} lists an hour. Try again later, or search for the items.',
    ar: 'الحد الأقصى {most} قائمة في الساعة. حاول لاحقًا أو ابحث عن الأصناف.',
  },
  still_reading: {
    en: 'Your earlier photos are still being read. Try again in a minute.',
    ar: 'ما زلنا نقرأ صورك السابقة. حاول بعد دقيقة.',
  },
  list_too_long: {
    code: 'too_large',
    en: `That list is too long. Send it in parts of ${MAX_LINES} lines at most.`,
    ar: `القائمة طويلة جدًا. أرسلها على أجزاء لا يزيد كل منها على ${formatDigits(MAX_LINES, 'ar')} سطر.`,
  },
  bad_image: SCAN_FAILURES.bad_image,
});
