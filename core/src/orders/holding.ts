import { spansOn, type OpeningHours } from '../branch/hours';
import { openPeriods, SLOT_LENGTH, type Period } from '../branch/slots';
import { cairoDate, cairoDay } from '../cairo';
import { addDays } from '../calendar';
import { HOUR } from '../duration';

const HOLDING_TIME = 24 * HOUR;
/** Ends the search for a day on which the branch opens again. */
const LONGEST_WAIT_DAYS = 366;

export interface Holding {
  /** The last time at which the door is open for the order. */
  collectBy: number;
  /** When a Ready order becomes a no-show. */
  noShowAt: number;
}

/** The end of 24 hours, in which a date on which the branch is closed doesn't count. */
function endOfHoldingTime(hours: OpeningHours, start: number): number {
  let left = HOLDING_TIME;
  for (let date = cairoDate(start), days = 0; ; date = addDays(date, 1), days += 1) {
    if (days < LONGEST_WAIT_DAYS && spansOn(hours, date).length === 0) continue;
    const day = cairoDay(date);
    const from = Math.max(start, day.from);
    if (from + left <= day.until) return from + left;
    left -= day.until - from;
  }
}

/** Up to the first that opens at or after `end`. */
function openingsBetween(hours: OpeningHours, start: number, end: number): Period[] {
  const periods: Period[] = [];
  const lastDate = addDays(cairoDate(start), LONGEST_WAIT_DAYS);
  for (let date = addDays(cairoDate(start), -1); date <= lastDate; date = addDays(date, 1)) {
    periods.push(...openPeriods(hours, date).filter(({ until }) => until > start));
    if (periods.length > 0 && cairoDay(date).until >= end) break;
  }
  return periods.sort((a, b) => a.from - b.from);
}

/** How long a bag waits: from the slot's end or, if the branch was late, from Ready. */
export function holdingOf(
  hours: OpeningHours,
  { slotStart, readyAt }: { slotStart: number; readyAt: number | null },
): Holding {
  const end = endOfHoldingTime(hours, Math.max(slotStart + SLOT_LENGTH, readyAt ?? 0));
  const openings = openingsBetween(hours, Math.max(slotStart, readyAt ?? 0), end);
  const last = openings.findLast(({ from }) => from < end);
  if (last) return { collectBy: Math.min(last.until, end), noShowAt: end };
  // Nobody is a no-show before the door has been open to them.
  const firstChance = openings[0]?.until ?? end;
  return { collectBy: firstChance, noShowAt: firstChance };
}
