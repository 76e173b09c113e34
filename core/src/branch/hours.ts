import { minutesOf, weekdayOf } from '../calendar';
import { DAY, MINUTE } from '../duration';

/** A `close` at or before `open` falls on the next day. */
export interface OpeningSpan {
  open: string;
  close: string;
}

/** Other hours for one date, or for every date up to `lastDate`. No spans means closed. */
export interface HoursException {
  date: string;
  lastDate?: string;
  spans: OpeningSpan[];
}

export interface OpeningHours {
  /** Seven days, Sunday first. */
  weeklyHours: OpeningSpan[][];
  exceptions: HoursException[];
}

export const SLOT_MINUTES = 30;
export const LEAD_HOURS = 2;
export const BOOKING_DAYS = 7;

export function lastDateOf({ date, lastDate = date }: HoursException): string {
  return lastDate;
}

export function datesKey(exception: HoursException): string {
  return `${exception.date} ${lastDateOf(exception)}`;
}

/** The shortest exception wins, so a holiday can fall inside Ramadan; of two alike, the later in the list. */
export function spansOn(hours: OpeningHours, date: string): OpeningSpan[] {
  const length = (exception: HoursException): number =>
    Date.parse(lastDateOf(exception)) - Date.parse(exception.date);
  let winner: HoursException | undefined;
  for (const exception of hours.exceptions) {
    const covers = exception.date <= date && date <= lastDateOf(exception);
    if (covers && (!winner || length(exception) <= length(winner))) winner = exception;
  }
  return winner?.spans ?? hours.weeklyHours[weekdayOf(date)] ?? [];
}

export function endsNextDay(span: OpeningSpan): boolean {
  return span.close <= span.open;
}

/** In minutes after the day's midnight, narrowed to whole slots. */
export function slotMinutesOf(span: OpeningSpan): { from: number; until: number } {
  const close = minutesOf(span.close) + (endsNextDay(span) ? DAY / MINUTE : 0);
  return {
    from: Math.ceil(minutesOf(span.open) / SLOT_MINUTES) * SLOT_MINUTES,
    until: Math.floor(close / SLOT_MINUTES) * SLOT_MINUTES,
  };
}

export type SpanFault = 'sameTime' | 'tooShort' | 'overlap';

export function findSpanFault(spans: OpeningSpan[]): SpanFault | null {
  // "9 to 9" is far more often a missing "pm" than a day and a night. Midnight to midnight is all day.
  if (spans.some(({ open, close }) => open === close && open !== '00:00')) return 'sameTime';
  const periods = spans.map(slotMinutesOf);
  if (periods.some(({ from, until }) => until <= from)) return 'tooShort';
  const [first, second] = periods;
  return first && second && first.from < second.until && second.from < first.until ? 'overlap' : null;
}
