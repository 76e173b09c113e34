import { expect, test } from 'vitest';
import type { Slot } from '../api/branch';
import { byPartOfDay, dayState, earliestSlot, fewPlacesLeft, hoursInRuns, standingOf } from './pickup';

const date = '2027-01-10';

function slot(time: string, booked = 0, bookable = booked < 10): Slot {
  return { start: time, date, time, endTime: time, capacity: 10, booked, bookable };
}

const [past, full, free] = [slot('09:00', 2, false), slot('12:00', 10), slot('17:00')];

test('a day is open, closed, full or over', () => {
  const days = [[past, full, free], [], [past, full], [full, { ...free, bookable: false }]];
  expect(days.map((slots) => dayState({ date, slots }))).toEqual(['open', 'closed', 'full', 'over']);
});

test('only a nearly full slot that can be booked says how many places remain', () => {
  const slots = [slot('12:00', 6), slot('12:00', 7), slot('12:00', 9), full, slot('09:00', 9, false)];
  expect(slots.map(fewPlacesLeft)).toEqual([undefined, 3, 1, undefined, undefined]);
});

test('slots after midnight are a group of their own', () => {
  const groups = byPartOfDay(['00:30', '11:30', '12:00', '16:30', '17:00'].map((time) => slot(time)));
  expect(groups.map(([part, slots]) => `${part} ${slots.length}`)).toEqual([
    'night 1',
    'morning 1',
    'afternoon 2',
    'evening 1',
  ]);
});

test('a slot chosen earlier is still there, has filled, or is gone', () => {
  const days = [{ date, slots: [past, full, free] }];
  expect(earliestSlot(days)).toBe(free);
  expect([free.start, full.start, past.start, 'last week'].map((start) => standingOf(start, days))).toEqual([
    'bookable',
    'filled',
    'gone',
    'gone',
  ]);
});

test('the week reads from Saturday, with like days on one line', () => {
  const usual = [{ open: '09:00', close: '21:00' }];
  expect(hoursInRuns([usual, usual, usual, usual, usual, [], usual], [6, 0, 1, 2, 3, 4, 5])).toEqual([
    { first: 6, last: 4, spans: usual },
    { first: 5, last: 5, spans: [] },
  ]);
});
