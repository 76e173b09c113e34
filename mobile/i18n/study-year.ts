import type { Locale } from './use-locale';

export function studyYearName({ t }: Locale, year: number): string {
  return t('account.years').split(',')[year - 1] ?? '';
}
