import { cairoDate, cairoDay, cairoInstant } from '../cairo';
import { addDays } from '../calendar';
import { HOUR, MINUTE } from '../duration';
import { BOOKING_DAYS, LEAD_HOURS, SLOT_MINUTES, slotMinutesOf, spansOn, type OpeningHours } from './hours';

export const SLOT_LENGTH = SLOT_MINUTES * MINUTE;

function openPeriods(hours: OpeningHours, date: string): { from: number; until: number }[] {
  return spansOn(hours, date).map((span) => {
    const { from, until } = slotMinutesOf(span);
    return { from: cairoInstant(date, from), until: cairoInstant(date, until) };
  });
}

/** Every slot that starts on a Cairo date, those of the evening before's late span included. */
export function slotStartsOn(hours: OpeningHours, date: string): number[] {
  const periods = [...openPeriods(hours, addDays(date, -1)), ...openPeriods(hours, date)];
  const day = cairoDay(date);
  const starts: number[] = [];
  for (let start = day.from; start < day.until; start += SLOT_LENGTH) {
    if (periods.some(({ from, until }) => from <= start && start < until)) starts.push(start);
  }
  return starts;
}

export function isSlotStart(hours: OpeningHours, start: number): boolean {
  return slotStartsOn(hours, cairoDate(start)).includes(start);
}

export function bookingDates(now: number): string[] {
  const today = cairoDate(now);
  return Array.from({ length: BOOKING_DAYS }, (_, days) => addDays(today, days));
}

export function isInBookingWindow(start: number, now: number): boolean {
  return start >= now + LEAD_HOURS * HOUR && start < cairoInstant(addDays(cairoDate(now), BOOKING_DAYS), 0);
}
