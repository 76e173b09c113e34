import { endsNextDay, type HoursException, type OpeningSpan } from '@dental/core/branch/hours';
import type { Locale } from '@/i18n/use-locale';

/** The Egyptian week starts on Saturday. */
export const WEEK = [6, 0, 1, 2, 3, 4, 5];

export function describeSpans({ t, time }: Locale, spans: OpeningSpan[]): string {
  if (spans.length === 0) return t('branch.closed');
  return spans
    .map((span) =>
      t(endsNextDay(span) ? 'branch.lateSpan' : 'branch.span', {
        open: time(span.open),
        close: time(span.close),
      }),
    )
    .join('\n');
}

export function describeDate({ day, number }: Locale, date: string): string {
  return `${day(date)} ${number(date.slice(0, 4))}`;
}

export function describeDates(locale: Locale, { date, lastDate = date }: HoursException): string {
  const last = describeDate(locale, lastDate);
  return date === lastDate ? last : locale.t('branch.range', { first: locale.day(date), last });
}
