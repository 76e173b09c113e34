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
  expect(days.map((slots) => dayState({ date, slots, closed: false }))).toEqual([
    'open',
    'closed',
    'full',
    'over',
  ]);
  expect(dayState({ date, slots: [slot('00:30')], closed: true })).toBe('closed');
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
  const days = [{ date, slots: [past, full, free], closed: false }];
  expect(earliestSlot(days)).toBe(free);
  expect([free.start, full.start, past.start, 'last week'].map((start) => standingOf(start, days))).toEqual([
    'bookable',
    'filled',
    'gone',
    'gone',
  ]);
});

test('the week shows the hours that really apply, with like days on one line', () => {
  const [usual, late] = [[{ open: '09:00', close: '21:00' }], [{ open: '20:00', close: '02:00' }]];
  const exceptions = [
    { date: '2027-01-12', lastDate: '2027-02-10', spans: late },
    { date: '2027-01-14', spans: [] },
  ];
  expect(hoursInRuns({ weeklyHours: Array(7).fill(usual), exceptions }, date)).toEqual([
    { date, lastDate: '2027-01-11', spans: usual },
    { date: '2027-01-12', lastDate: '2027-01-13', spans: late },
    { date: '2027-01-14', lastDate: '2027-01-14', spans: [] },
    { date: '2027-01-15', lastDate: '2027-01-16', spans: late },
  ]);
});
