import { expect, test } from 'vitest';
import { parseSpans } from './typed-spans';
import { parseDate, parseTime } from './typed-times';

test.for([
  ['09:00', ['9', '09', '9:00', '900', '0900', '9am', '9 A.M.', '٩', '۹:۰۰', '٩ صباحًا', '\u200f٩:٠٠\u00a0ص']],
  [
    '21:30',
    [
      '21:30',
      '2130',
      '21.30',
      '21:30:00',
      '9:30pm',
      '930 PM',
      '21:30 pm',
      '٩٫٣٠ م',
      '٩:٣٠ مساءً',
      '9:30 بالليل',
    ],
  ],
  ['00:00', ['0', '24', '24:00', '12 am', 'Midnight', '١٢ ص', '١٢ ليلاً', 'منتصف الليل']],
  ['12:00', ['12', '12pm', 'noon', '١٢ ظهرًا']],
  [null, ['', '25', '9:60', '9:5', '13 am', '0 pm', 'nine', '9 to 5', '12345', '-9', 'constructor']],
] as const)('times typed for %s', ([time, spellings]) => {
  expect(spellings.filter((typed) => parseTime(typed) !== time)).toEqual([]);
});

test.for([
  ['2027-02-08', ['8/2', '8/2/27', '08-02-2027', '8.2.2027', '2027-02-08', '٨/٢/٢٠٢٧', '٢٠٢٧/٢/٨']],
  ['2027-01-07', ['7/1']],
  ['2026-12-30', ['30/12']],
  ['2027-10-06', ['6/10']],
  [null, ['', '8', '31/2', '2/13', '8/2/1999', '2027/2', 'Monday']],
] as const)('dates typed on 10 January 2027 for %s', ([date, spellings]) => {
  expect(spellings.filter((typed) => parseDate(typed, '2027-01-10') !== date)).toEqual([]);
});

test("a day's spans are sorted, or refused with the reason", () => {
  const parse = (...spans: [string, string][]) => parseSpans(spans.map(([open, close]) => ({ open, close })));
  expect(parse(['8pm', '1am'], ['10', '15'])).toEqual([
    { open: '10:00', close: '15:00' },
    { open: '20:00', close: '01:00' },
  ]);
  expect(parse(['9', '9'])).toBe('sameTime');
  expect([parse(['9', '5']), parse(['١٠ ص', '٢:٣٠'])]).toEqual(['amOrPm', 'amOrPm']);
  for (const close of ['01:00', '1 am', '١ ص'])
    expect(parse(['10', close])).toEqual([{ open: '10:00', close: '01:00' }]);
  expect(parse(['20', '1'])).toEqual([{ open: '20:00', close: '01:00' }]);
  expect(parse(['9:10', '9:50'])).toBe('tooShort');
  expect(parse(['9', '15'], ['14', '18'])).toBe('overlap');
  expect(parse(['9', ''])).toBe('notATime');
});
