import type { Slot, SlotDay } from '../api/branch';
import { BOOKING_DAYS, spansOn, type OpeningHours, type OpeningSpan } from '../branch/hours';
import { addDays } from '../calendar';
import { groupBy } from '../group-by';

const NEARLY_FULL = 3;

export type DayState = 'open' | 'closed' | 'full' | 'over';
export type PartOfDay = 'night' | 'morning' | 'afternoon' | 'evening';

export function isFull({ booked, capacity }: Slot): boolean {
  return booked >= capacity;
}

/** Slots pass in order, so a day is over once its last slot has room and still can't be booked. */
export function dayState({ slots, closed }: SlotDay): DayState {
  const last = slots.at(-1);
  if (closed || !last) return 'closed';
  if (slots.some((slot) => slot.bookable)) return 'open';
  return isFull(last) ? 'full' : 'over';
}

/** The places that remain, where they are few enough to mention. */
export function fewPlacesLeft(slot: Slot): number | undefined {
  const left = slot.capacity - slot.booked;
  return slot.bookable && slot.booked > 0 && left <= NEARLY_FULL ? left : undefined;
}

function partOfDay({ time }: Slot): PartOfDay {
  if (time < '05:00') return 'night';
  if (time < '12:00') return 'morning';
  return time < '17:00' ? 'afternoon' : 'evening';
}

export function byPartOfDay(slots: readonly Slot[]): [PartOfDay, Slot[]][] {
  return [...groupBy(slots, partOfDay)];
}

export function earliestSlot(days: readonly SlotDay[]): Slot | undefined {
  return days.flatMap((day) => day.slots).find((slot) => slot.bookable);
}

/** Whether a slot that was chosen a while ago can still be had and, if not, why. */
export function standingOf(start: string, days: readonly SlotDay[]): 'bookable' | 'filled' | 'gone' {
  const slot = days.flatMap((day) => day.slots).find((candidate) => candidate.start === start);
  if (slot?.bookable) return 'bookable';
  return slot && isFull(slot) ? 'filled' : 'gone';
}

export interface HoursRun {
  date: string;
  lastDate: string;
  spans: OpeningSpan[];
}

/** The hours that apply over the seven days from a date. Neighbouring days with the same hours share a line. */
export function hoursInRuns(hours: OpeningHours, firstDate: string): HoursRun[] {
  const runs: HoursRun[] = [];
  for (let days = 0; days < BOOKING_DAYS; days += 1) {
    const date = addDays(firstDate, days);
    const spans = spansOn(hours, date);
    const run = runs.at(-1);
    if (run && JSON.stringify(run.spans) === JSON.stringify(spans)) run.lastDate = date;
    else runs.push({ date, lastDate: date, spans });
  }
  return runs;
}
