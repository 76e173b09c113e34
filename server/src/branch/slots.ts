import type { Branch, SlotDay, SlotTime } from '@dental/core/api/branch';
import { isInBookingWindow, SLOT_LENGTH, slotStartsOn } from '@dental/core/branch/slots';
import { toMoment } from '@dental/core/cairo';
import type { Db } from '../db/tables';

export function toSlotTime(start: number): SlotTime {
  const { at, date, time } = toMoment(start);
  return { start: at, date, time, endTime: toMoment(start + SLOT_LENGTH).time };
}

/** `dates` are consecutive. */
export async function readSlotDays(db: Db, branch: Branch, dates: string[], now: number): Promise<SlotDay[]> {
  const days = dates.map((date) => ({ date, starts: slotStartsOn(branch, date) }));
  const starts = days.flatMap((day) => day.starts);
  const rows = await db
    .selectFrom('slots')
    .selectAll()
    .where('start', '>=', starts[0] ?? 0)
    .where('start', '<=', starts.at(-1) ?? 0)
    .execute();
  const rowByStart = new Map(rows.map((row) => [row.start, row]));
  return days.map(({ date, starts }) => ({
    date,
    slots: starts.map((start) => {
      const row = rowByStart.get(start);
      const capacity = row?.capacity ?? branch.slotCapacity;
      const booked = row?.booked ?? 0;
      return {
        ...toSlotTime(start),
        capacity,
        booked,
        bookable: booked < capacity && isInBookingWindow(start, now),
      };
    }),
  }));
}
