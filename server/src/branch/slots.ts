import type { Branch, SlotDay, SlotTime } from '@dental/core/api/branch';
import { spansOn } from '@dental/core/branch/hours';
import { bookingWindow, isWithin, SLOT_LENGTH, slotStartsOn, type Period } from '@dental/core/branch/slots';
import { cairoDay, toMoment } from '@dental/core/cairo';
import type { Db } from '../db/tables';
import { found } from '../http/refusal';
import type { BranchTables } from '../db/tables/branch';

/** All that the slots of some days follow from. */
interface SlotFacts {
  branch: Branch;
  dates: string[];
  window: Period;
  rows: BranchTables['slots'][];
}

export function toSlotTime(start: number): SlotTime {
  const { at, date, time } = toMoment(start);
  return { start: at, date, time, endTime: toMoment(start + SLOT_LENGTH).time };
}

/** `dates` are consecutive. */
export async function readSlotFacts(
  db: Db,
  branch: Branch,
  dates: string[],
  now: number,
): Promise<SlotFacts> {
  const rows = await db
    .selectFrom('slots')
    .selectAll()
    .where('start', '>=', cairoDay(found(dates[0])).from)
    .where('start', '<', cairoDay(found(dates.at(-1))).until)
    .orderBy('start')
    .execute();
  return { branch, dates, window: bookingWindow(now), rows };
}

export function toSlotDays({ branch, dates, window, rows }: SlotFacts): SlotDay[] {
  const rowByStart = new Map(rows.map((row) => [row.start, row]));
  return dates.map((date) => ({
    date,
    closed: spansOn(branch, date).length === 0,
    slots: slotStartsOn(branch, date).map((start) => {
      const row = rowByStart.get(start);
      const capacity = row?.capacity ?? branch.slotCapacity;
      const booked = row?.booked ?? 0;
      return {
        ...toSlotTime(start),
        capacity,
        booked,
        bookable: booked < capacity && isWithin(window, start),
      };
    }),
  }));
}

export async function readSlotDays(db: Db, branch: Branch, dates: string[], now: number): Promise<SlotDay[]> {
  return toSlotDays(await readSlotFacts(db, branch, dates, now));
}
