import { expect, test } from 'vitest';
import type { HoursException } from '../branch/hours';
import { toMoment } from '../cairo';
import { holdingOf } from './holding';

const usual = [{ open: '09:00', close: '21:00' }];
const weeklyHours = [usual, usual, usual, usual, usual, [{ open: '14:00', close: '21:00' }], usual];
const MONDAY_TO_WEDNESDAY = { date: '2027-01-11', lastDate: '2027-01-13', spans: [] };

/** Days of January 2027, whose 10th is a Sunday. */
function holding(slot: string, exceptions: HoursException[] = [], ready?: string): string[] {
  const instant = (dayAndTime: string) => Date.parse(`2027-01-${dayAndTime.replace(' ', 'T')}+02:00`);
  const order = { slotStart: instant(slot), readyAt: ready ? instant(ready) : null };
  const { collectBy, noShowAt } = holdingOf({ weeklyHours, exceptions }, order);
  return [collectBy, noShowAt].map(toMoment).map(({ date, time }) => `${date.slice(8)} ${time}`);
}

test('a bag waits 24 hours from the end of its slot, or from a late Ready', () => {
  expect(holding('10 12:00', [], '10 09:00')).toEqual(['11 12:30', '11 12:30']);
  expect(holding('10 12:00', [], '10 15:10')).toEqual(['11 15:10', '11 15:10']);
});

test('the time to collect by is one at which the door is open', () => {
  expect(holding('14 12:00')).toEqual(['14 21:00', '15 12:30']);
});

test('closed dates do not count, whether the slot is on one or the 24 hours run into them', () => {
  expect(holding('11 12:00', [MONDAY_TO_WEDNESDAY])).toEqual(['14 21:00', '15 00:00']);
  expect(holding('10 15:00', [MONDAY_TO_WEDNESDAY])).toEqual(['14 15:30', '14 15:30']);
});

test('a holiday after a late night does not count, though the door is open in its first hours', () => {
  const lateNight = { date: '2027-01-10', spans: [{ open: '20:00', close: '02:00' }] };
  expect(holding('11 01:00', [lateNight, MONDAY_TO_WEDNESDAY])).toEqual(['14 21:00', '15 00:00']);
});

test('a bag that was ready after closing time waits until the door has been open', () => {
  const lateFriday = { date: '2027-01-15', spans: [{ open: '22:00', close: '23:30' }] };
  expect(holding('14 20:30', [lateFriday], '14 21:10')).toEqual(['15 23:30', '15 23:30']);
});

test('a branch that never opens keeps the bag for a year', () => {
  const slotStart = Date.parse('2027-01-10T12:00+02:00');
  const { noShowAt } = holdingOf({ weeklyHours: [], exceptions: [] }, { slotStart, readyAt: null });
  expect(toMoment(noShowAt).date).toBe('2028-01-12');
});
