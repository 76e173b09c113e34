import { expect, test } from 'vitest';
import { personName } from './api/accounts';
import { formatDigits, parseWholeNumber } from './digits';
import { formatIdentifier, parseIdentifier } from './identifier';

test.for([
  '01012345678',
  '+20 101 234 5678',
  '00201012345678',
  '٠١٠١٢٣٤٥٦٧٨',
  '۰۱۰۱۲۳۴۵۶۷۸',
  '010-1234-5678',
  '+20 010 1234 5678',
  '+20 (0) 10 1234 5678',
  '\u202a+20\u00a010\u20111234\u20115678\u202c',
  '010\u20601234\u00ad5678\ufe0f',
  '\u200f01012345678\u200e\n',
])('%j is one account', (typed) => {
  expect(parseIdentifier(typed)).toBe('+201012345678');
});

test('the mobile prefixes are 010, 011, 012 and 015', () => {
  const prefixes = Array.from({ length: 10 }, (_, digit) => `01${digit}`);
  expect(prefixes.filter((prefix) => parseIdentifier(`${prefix}12345678`))).toEqual([
    '010',
    '011',
    '012',
    '015',
  ]);
});

test('an address ignores case and outer spaces', () => {
  expect(parseIdentifier('  Test.Student+kit@Example.COM ')).toBe('test.student+kit@example.com');
});

test.for([
  '',
  '0101234567',
  '010123456789',
  '034841234',
  '+441012345678',
  'student@example',
  'a@example.com, b@example.com',
  'a@example.com\r\nbcc: b@example.com',
  `${'a'.repeat(65)}@example.com`,
])('%j is refused', (typed) => {
  expect(parseIdentifier(typed)).toBeNull();
});

test('a number is shown as Egyptians write it, and an address as it is', () => {
  expect(['+201012345678', 'a@example.com'].map(formatIdentifier)).toEqual([
    '010 1234 5678',
    'a@example.com',
  ]);
});

test('a whole number is read in either set of digits, and shown in the language’s own', () => {
  expect(['١٢', ' 7\u200f', '1,000', '1,5', '1.5', '-1', ''].map(parseWholeNumber)).toEqual([
    12,
    7,
    1000,
    null,
    null,
    null,
    null,
  ]);
  expect([formatDigits(120, 'ar'), formatDigits(120, 'en')]).toEqual(['١٢٠', '120']);
});

test.for(['\u200b', '\u2060 \u00ad', '\u3164', '\u2800\ufe0f', '\u064e'])('%j is no name', (typed) => {
  expect(personName.safeParse(typed).success).toBe(false);
  expect(personName.parse(`منى${typed}`)).toContain('منى');
});
