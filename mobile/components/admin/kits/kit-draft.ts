import type { Sent } from '@dental/core/api/contract';
import type { Line } from '@dental/core/orders/lines';
import { studyYearName } from '@/i18n/study-year';
import { LOCALES, type Locale } from '@/i18n/use-locale';

export interface KitDraft {
  /** 0 until it is chosen. */
  studyYear: number;
  faculty: string;
  titleAr: string;
  titleEn: string;
  items: Line[];
  /** Of an offered kit, the kinds that the manager has yet to find something for. */
  missingKinds: string[];
  stamp?: string;
}

export type KitStart = Partial<Omit<KitDraft, 'faculty'> & { faculty: string | null }>;

export function draftOf(start: KitStart = {}, stamp?: string): KitDraft {
  const { studyYear = 0, faculty, titleAr = '', titleEn = '', items = [], missingKinds = [] } = start;
  return { studyYear, faculty: faculty ?? '', titleAr, titleEn, items, missingKinds, stamp };
}

/** One title serves both languages, and a kit with none is named after its year. */
export function bodyOf(draft: KitDraft, active: boolean): Sent<'POST /admin/kits'>['body'] {
  const { missingKinds: _missingKinds, ...kit } = draft;
  const [titleAr, titleEn] = [kit.titleAr.trim(), kit.titleEn.trim()];
  const byYear = (locale: Locale): string =>
    locale.t('admin.yearKit', { year: studyYearName(locale, kit.studyYear) });
  return {
    ...kit,
    active,
    titleAr: titleAr || titleEn || byYear(LOCALES.ar),
    titleEn: titleEn || titleAr || byYear(LOCALES.en),
  };
}
