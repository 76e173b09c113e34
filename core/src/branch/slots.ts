import { cairoDate, cairoDay, cairoInstant } from '../cairo';
import { addDays } from '../calendar';
import { HOUR, MINUTE } from '../duration';
import { BOOKING_DAYS, LEAD_HOURS, SLOT_MINUTES, slotMinutesOf, spansOn, type OpeningHours } from './hours';

export const SLOT_LENGTH = SLOT_MINUTES * MINUTE;

export interface Period {
  from: number;
  until: number;
}

export function isWithin({ from, until }: Period, instant: number): boolean {
  return from <= instant && instant < until;
}

/** When the door is open for a date, which may be until after midnight. */
export function openPeriods(hours: OpeningHours, date: string): Period[] {
  return spansOn(hours, date).map((span) => {
    const { from, until } = slotMinutesOf(span);
    return { from: cairoInstant(date, from), until: cairoInstant(date, until) };
  });
}

function periodsAround(hours: OpeningHours, date: string): Period[] {
  return [...openPeriods(hours, addDays(date, -1)), ...openPeriods(hours, date)];
}

/** Every slot that starts on a Cairo date, those of the evening before's late span included. */
export function slotStartsOn(hours: OpeningHours, date: string): number[] {
  const periods = periodsAround(hours, date);
  const day = cairoDay(date);
  const starts: number[] = [];
  for (let start = day.from; start < day.until; start += SLOT_LENGTH) {
    if (periods.some((period) => isWithin(period, start))) starts.push(start);
  }
  return starts;
}

export function isSlotStart(hours: OpeningHours, start: number): boolean {
  return (
    start % SLOT_LENGTH === 0 &&
    periodsAround(hours, cairoDate(start)).some((period) => isWithin(period, start))
  );
}

/** Takings and handovers belong to the date on which the hours began, so a day ends once its evening has. */
export function workingDay(hours: OpeningHours, date: string): Period {
  const endOf = (day: string): number =>
    Math.max(cairoDay(day).until, ...openPeriods(hours, day).map(({ until }) => until));
  return { from: endOf(addDays(date, -1)), until: endOf(date) };
}

export function workingDate(hours: OpeningHours, instant: number): string {
  const date = cairoDate(instant);
  return instant < workingDay(hours, date).from ? addDays(date, -1) : date;
}

export function bookingDates(now: number): string[] {
  const today = cairoDate(now);
  return Array.from({ length: BOOKING_DAYS }, (_, days) => addDays(today, days));
}

/** When the slots that can be booked start. It moves only on the half hour. */
export function bookingWindow(now: number): Period {
  return {
    from: Math.ceil((now + LEAD_HOURS * HOUR) / SLOT_LENGTH) * SLOT_LENGTH,
    until: cairoInstant(addDays(cairoDate(now), BOOKING_DAYS), 0),
  };
}

export function isInBookingWindow(start: number, now: number): boolean {
  return isWithin(bookingWindow(now), start);
}
