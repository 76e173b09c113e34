import fc from 'fast-check';
import { DateTime } from 'luxon';
import { expect, test } from 'vitest';
import { toMoment } from '../cairo';
import { addDays } from '../calendar';
import { HOUR, MINUTE } from '../duration';
import { findSpanFault, spansOn, type OpeningHours, type OpeningSpan } from './hours';
import { bookingDates, isInBookingWindow, isSlotStart, SLOT_LENGTH, slotStartsOn } from './slots';

const SEEDED = { seed: 20270430, numRuns: 150 };
const inCairo = (instant: number) => DateTime.fromMillis(instant, { zone: 'Africa/Cairo' });
const everyDay = (...spans: OpeningSpan[]): OpeningHours => ({
  weeklyHours: Array(7).fill(spans),
  exceptions: [],
});
const timesOn = (hours: OpeningHours, date: string) =>
  slotStartsOn(hours, date).map((start) => toMoment(start).time);

const time = fc.nat(95).map((quarters) => new Date(quarters * 15 * MINUTE).toISOString().slice(11, 16));
const spans = fc
  .array(fc.record({ open: time, close: time }), { maxLength: 2 })
  .filter((day) => !findSpanFault(day));
const nearAClockChange = fc
  .tuple(fc.constantFrom('2027-04-30', '2027-10-28'), fc.integer({ min: -1, max: 1 }))
  .map(([date, days]) => addDays(date, days));
const hours = fc.record({
  weeklyHours: fc.array(spans, { minLength: 7, maxLength: 7 }),
  exceptions: fc.array(fc.record({ date: nearAClockChange, spans }), { maxLength: 2 }),
});

/** Says it another way, by comparing wall clocks as text, with Luxon's own arithmetic. */
function isOpenAt(opening: OpeningHours, instant: number): boolean {
  const wallClock = inCairo(instant).toFormat('yyyy-MM-dd HH:mm');
  const today = wallClock.slice(0, 10);
  return [addDays(today, -1), today].some((date) =>
    spansOn(opening, date).some(({ open, close }) => {
      const lastMinute = inCairo(instant + SLOT_LENGTH - MINUTE).toFormat('yyyy-MM-dd HH:mm');
      return (
        `${date} ${open}` <= wallClock && lastMinute < `${addDays(date, close <= open ? 1 : 0)} ${close}`
      );
    }),
  );
}

test('round both clock changes, the slots are exactly the half hours in which the branch is open', () => {
  fc.assert(
    fc.property(hours, nearAClockChange, (opening, date) => {
      const halfHours = Array.from({ length: 60 }, (_, at) => Date.parse(date) - 4 * HOUR + at * SLOT_LENGTH)
        .filter((instant) => inCairo(instant).toISODate() === date)
        // The hour that comes twice has a test of its own.
        .filter((instant) => inCairo(instant).getPossibleOffsets().length === 1);
      const offered = slotStartsOn(opening, date);
      expect(offered.filter((start) => halfHours.includes(start))).toEqual(
        halfHours.filter((start) => isOpenAt(opening, start)),
      );
      expect(
        offered.every((start) => inCairo(start).toISODate() === date && isSlotStart(opening, start)),
      ).toBe(true);
      expect(offered).toEqual([...new Set(offered)].sort());
    }),
    SEEDED,
  );
});

test('at any moment near a clock change, seven consecutive dates are offered, from two real hours ahead', () => {
  fc.assert(
    fc.property(nearAClockChange, fc.integer({ min: -7 * 24 * HOUR, max: 24 * HOUR }), (date, offset) => {
      const now = Date.parse(date) + offset;
      const dates = bookingDates(now);
      expect(dates).toEqual([0, 1, 2, 3, 4, 5, 6].map((days) => inCairo(now).plus({ days }).toISODate()));
      const starts = [...dates, addDays(dates[6]!, 1)].flatMap((day) =>
        slotStartsOn(everyDay({ open: '00:00', close: '00:00' }), day),
      );
      const bookable = starts.filter((start) => isInBookingWindow(start, now));
      expect(bookable[0]).toBe(Math.ceil((now + 2 * HOUR) / SLOT_LENGTH) * SLOT_LENGTH);
      expect(toMoment(bookable.at(-1)!)).toMatchObject({ date: dates[6], time: '23:30' });
    }),
    SEEDED,
  );
});

test('a late span loses the skipped hour in spring and gains the repeated one in autumn', () => {
  const late = everyDay({ open: '22:30', close: '01:30' });
  expect(timesOn(late, '2027-04-30')).toEqual(['01:00', '22:30', '23:00', '23:30']);
  expect(timesOn(late, '2027-10-28').slice(3)).toEqual(['22:30', '23:00', '23:30', '23:00', '23:30']);
  expect(timesOn(everyDay({ open: '22:00', close: '23:30' }), '2027-10-28')).toEqual([
    '22:00',
    '22:30',
    '23:00',
  ]);
});

test('a range of dates replaces the weekly hours, and a holiday inside it wins', () => {
  const opening = {
    ...everyDay({ open: '09:00', close: '10:00' }),
    exceptions: [
      { date: '2027-02-20', spans: [] },
      { date: '2027-02-08', lastDate: '2027-03-08', spans: [{ open: '23:30', close: '00:30' }] },
    ],
  };
  expect(
    ['02-07', '02-08', '02-20', '02-21', '03-08', '03-09'].map((day) => timesOn(opening, `2027-${day}`)),
  ).toEqual([
    ['09:00', '09:30'],
    ['23:30'],
    ['00:00'],
    ['23:30'],
    ['00:00', '23:30'],
    ['00:00', '09:00', '09:30'],
  ]);
});
