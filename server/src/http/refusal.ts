import { REFUSALS, type RefusalCode, type RefusalDetails } from '@dental/core/api/refusals';
import { formatDigits } from '@dental/core/digits';
import type { Bilingual, Language } from '@dental/core/language';

/** The contract's details, and any others that the message mentions. */
type Details = Record<string, unknown>;

export class Refusal extends Error {
  readonly status: number;

  /** `{name}` in the wording stands for the detail of that name. */
  constructor(
    readonly code: RefusalCode,
    private readonly wording: Bilingual,
    readonly details: Details,
  ) {
    super();
    this.status = REFUSALS[code].status;
    this.message = this.bodyIn('en').message;
  }

  bodyIn(language: Language): Details & { error: RefusalCode; message: string } {
    const message = this.wording[language].replace(/\{(\w+)\}/g, (_, name: string) => {
      const value = this.details[name];
      return typeof value === 'number' ? formatDigits(value, language) : String(value);
    });
    return { ...this.details, error: this.code, message };
  }
}

/** A wording is keyed by its code. A second wording for one code has a key of its own, and names the `code`. */
type Wordings<Table> = {
  [Key in keyof Table]: Bilingual &
    (Key extends RefusalCode ? { code?: RefusalCode } : { code: RefusalCode });
};
type DetailsOf<Table, Key extends keyof Table> = RefusalDetails<
  (Table[Key] extends { code: infer Code } ? Code : Key) & RefusalCode
>;
type DetailsArgument<Declared> = object extends Declared
  ? [details?: Declared & Details]
  : [details: Declared & Details];

export function defineRefusals<const Table extends Wordings<Table>>(
  wordings: Table,
): <Key extends keyof Table>(key: Key, ...details: DetailsArgument<DetailsOf<Table, Key>>) => Refusal {
  return (key, ...[details]) => {
    const wording: Bilingual & { code?: RefusalCode } = wordings[key];
    return new Refusal(wording.code ?? (key as RefusalCode), wording, details ?? {});
  };
}

export const refusal = defineRefusals({
  invalid_input: {
    en: 'Check what you entered for: {fields}.',
    ar: 'راجع ما أدخلته في: {fields}.',
  },
  unreadable_request: {
    code: 'invalid_input',
    en: 'The request could not be read.',
    ar: 'تعذّرت قراءة الطلب.',
  },
  unauthorized: { en: 'Sign in to continue.', ar: 'سجّل الدخول للمتابعة.' },
  forbidden: {
    en: 'Your account is not allowed to do this.',
    ar: 'حسابك لا يملك صلاحية هذا الإجراء.',
  },
  not_found: { en: 'We could not find that.', ar: 'لم نجد ما تبحث عنه.' },
  key_reused: {
    code: 'id_reused',
    en: 'An earlier attempt with other contents already went through.',
    ar: 'تم تسجيل محاولة سابقة ببيانات مختلفة.',
  },
  too_large: { en: 'That is too large to send.', ar: 'الحجم أكبر من المسموح.' },
  json_too_large: {
    code: 'too_large',
    en: 'That is too large to send. The limit is {kilobytes} KB.',
    ar: 'الحجم أكبر من المسموح. الحد الأقصى {kilobytes} كيلوبايت.',
  },
  file_too_large: {
    code: 'too_large',
    en: 'The file is larger than the limit of {megabytes} MB.',
    ar: 'حجم الملف أكبر من الحد المسموح، وهو {megabytes} ميجابايت.',
  },
  app_outdated: {
    en: 'This version of the app is too old. Update the app to continue.',
    ar: 'هذا الإصدار من التطبيق قديم. حدّث التطبيق للمتابعة.',
  },
  too_many_calls: {
    en: 'Too many requests from this account. Try again in {retryAfterSeconds} s.',
    ar: 'محاولات كثيرة من هذا الحساب. حاول مرة أخرى بعد {retryAfterSeconds} ث.',
  },
  unavailable: {
    en: 'The branch’s records can’t be reached right now. Try again in a moment.',
    ar: 'تعذّر الوصول إلى بيانات الفرع الآن. حاول مرة أخرى بعد قليل.',
  },
  server_error: {
    en: 'Something went wrong on our side. Try again.',
    ar: 'حدث خطأ من جانبنا. حاول مرة أخرى.',
  },
});

/** For a row that must exist. */
export function found<Row>(row: Row | undefined): Row {
  if (row === undefined) throw refusal('not_found');
  return row;
}
