import type { RefusalBody } from '@dental/core/api/route';
import { formatDigits } from '@dental/core/digits';
import type { Bilingual, Language } from '@dental/core/language';

type Details = Record<string, unknown>;

/** `{name}` in a message stands for the detail of that name. `code` replaces the entry's key on the wire. */
type Wording = Bilingual & { status: number; code?: string };

export class Refusal extends Error {
  readonly status: number;

  constructor(
    readonly code: string,
    private readonly wording: Wording,
    readonly details: Details,
  ) {
    super();
    this.status = wording.status;
    this.message = this.bodyIn('en').message;
  }

  bodyIn(language: Language): RefusalBody {
    const message = this.wording[language].replace(/\{(\w+)\}/g, (_, name: string) => {
      const value = this.details[name];
      return typeof value === 'number' ? formatDigits(value, language) : String(value);
    });
    return { ...this.details, error: this.code, message };
  }
}

export function defineRefusals<Key extends string>(
  wordings: Record<Key, Wording>,
): (key: Key, details?: Details) => Refusal {
  return (key, details = {}) => new Refusal(wordings[key].code ?? key, wordings[key], details);
}

export const refusal = defineRefusals({
  invalid_input: {
    status: 400,
    en: 'Check what you entered for: {fields}.',
    ar: 'راجع ما أدخلته في: {fields}.',
  },
  unreadable_request: {
    status: 400,
    code: 'invalid_input',
    en: 'The request could not be read.',
    ar: 'تعذّرت قراءة الطلب.',
  },
  unauthorized: { status: 401, en: 'Sign in to continue.', ar: 'سجّل الدخول للمتابعة.' },
  forbidden: {
    status: 403,
    en: 'Your account is not allowed to do this.',
    ar: 'حسابك لا يملك صلاحية هذا الإجراء.',
  },
  not_found: { status: 404, en: 'We could not find that.', ar: 'لم نجد ما تبحث عنه.' },
  too_large: { status: 413, en: 'That is too large to send.', ar: 'الحجم أكبر من المسموح.' },
  json_too_large: {
    status: 413,
    code: 'too_large',
    en: 'That is too large to send. The limit is {kilobytes} KB.',
    ar: 'الحجم أكبر من المسموح. الحد الأقصى {kilobytes} كيلوبايت.',
  },
  file_too_large: {
    status: 413,
    code: 'too_large',
    en: 'The file is larger than the limit of {megabytes} MB.',
    ar: 'حجم الملف أكبر من الحد المسموح، وهو {megabytes} ميجابايت.',
  },
  too_many_calls: {
    status: 429,
    en: 'Too many requests from this account. Try again in {retryAfterSeconds} s.',
    ar: 'محاولات كثيرة من هذا الحساب. حاول مرة أخرى بعد {retryAfterSeconds} ث.',
  },
  unavailable: {
    status: 503,
    en: 'The branch’s records can’t be reached right now. Try again in a moment.',
    ar: 'تعذّر الوصول إلى بيانات الفرع الآن. حاول مرة أخرى بعد قليل.',
  },
  server_error: {
    status: 500,
    en: 'Something went wrong on our side. Try again.',
    ar: 'حدث خطأ من جانبنا. حاول مرة أخرى.',
  },
});

/** For a row that must exist. */
export function found<Row>(row: Row | undefined): Row {
  if (row === undefined) throw refusal('not_found');
  return row;
}
