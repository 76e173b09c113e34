import { weekdayOf } from '../calendar';

/** A `close` at or before `open` falls on the next day. */
export interface OpeningSpan {
  open: string;
  close: string;
}

export interface OpeningHours {
  /** Seven days, Sunday first. */
  weeklyHours: OpeningSpan[][];
  exceptions: { date: string; spans: OpeningSpan[] }[];
}

export const SLOT_MINUTES = 30;
export const LEAD_HOURS = 2;
export const BOOKING_DAYS = 7;

export function spansOn(hours: OpeningHours, date: string): OpeningSpan[] {
  const exception = hours.exceptions.find((candidate) => candidate.date === date);
  return exception?.spans ?? hours.weeklyHours[weekdayOf(date)] ?? [];
}
