import { expect, test } from 'vitest';
import type { Branch } from '../api/branch';
import { rebaseEdit } from './edits';

const usual = [{ open: '09:00', close: '21:00' }];
const holiday = (date: string) => ({ date, spans: [] });
const seen: Branch = {
  nameAr: 'الأزاريطة',
  nameEn: 'Azarita',
  addressAr: 'الإسكندرية',
  addressEn: 'Alexandria',
  phone: '',
  slotCapacity: 10,
  newCustomerLimitEgp: '200000.00',
  weeklyHours: Array(7).fill(usual),
  exceptions: [holiday('2027-01-07')],
};

test('edits of different holidays, weekdays and fields all stand', () => {
  const latest = {
    ...seen,
    phone: '03 1234567',
    weeklyHours: seen.weeklyHours.with(5, []),
    exceptions: [...seen.exceptions, holiday('2027-01-25')],
  };
  const edit = {
    ...seen,
    nameEn: 'Raml',
    weeklyHours: seen.weeklyHours.with(6, []),
    exceptions: [holiday('2027-04-25')],
  };

  expect(rebaseEdit(seen, edit, latest)).toEqual({
    edit: {
      ...latest,
      nameEn: 'Raml',
      weeklyHours: latest.weeklyHours.with(6, []),
      exceptions: [holiday('2027-01-25'), holiday('2027-04-25')],
    },
    collisions: [],
  });
});

test('edits of one part collide, unless they agree', () => {
  const edit = { slotCapacity: 5, exceptions: [{ date: '2027-01-07', spans: usual }] };
  expect(rebaseEdit(seen, edit, { ...seen, ...edit }).collisions).toEqual([]);
  expect(rebaseEdit(seen, edit, { ...seen, slotCapacity: 8, exceptions: [] })).toEqual({
    edit: { ...seen, ...edit },
    collisions: [{ theirs: { field: 'slotCapacity', value: 8 } }, { theirs: undefined }],
  });
});
