import { STUDY_YEARS } from '@dental/core/accounts';
import { expect, test } from 'vitest';
import { dictionary, listIn, readTable } from './dictionary';
import { spelledWords } from './glossary';
import { recogniseKind } from './recognise';

const { shelves, kinds, kindByCode, kits } = dictionary();
const repeated = (values: string[]) => values.filter((value, at) => values.indexOf(value) !== at);
const spelt = (text: string) => spelledWords(text).join(' ');

test('no two kinds or shelves share a code or a name', () => {
  for (const named of [kinds, shelves]) {
    expect(repeated(named.map(({ code }) => code))).toEqual([]);
    expect(repeated(named.map(({ nameEn }) => spelt(nameEn)))).toEqual([]);
    expect(repeated(named.map(({ nameAr }) => spelt(nameAr)))).toEqual([]);
  }
});

test('each kind has a plain code, and a name in the script of each language', () => {
  const odd = kinds.filter(
    ({ code, nameEn, nameAr }) => !/^[a-z\d-]+$/.test(code) || /[ء-ي]/.test(nameEn) || !/[ء-ي]/.test(nameAr),
  );
  expect(odd).toEqual([]);
});

test('every shelf follows its group and holds a kind, and every kind is on a shelf', () => {
  const strays = shelves.filter(
    ({ parent }, at) =>
      parent && !shelves.slice(0, at).some((group) => group.code === parent && !group.parent),
  );
  expect(strays).toEqual([]);
  expect(new Set(kinds.map(({ shelf }) => shelf))).toEqual(
    new Set(shelves.filter(({ parent }) => parent).map(({ code }) => code)),
  );
});

test('a kind is used with other kinds that exist, and has a size if it is worn or has a usual one', () => {
  const broken = kinds.filter(
    ({ code, usedWith, worn, usualSize, sizing }) =>
      usedWith.some((other) => other === code || !kindByCode.has(other)) ||
      ((worn || usualSize !== '') && sizing === 'none'),
  );
  expect(broken.map(({ code }) => code)).toEqual([]);
});

test('a trade name belongs to one kind, and a word to one row of the glossary', () => {
  expect(repeated(kinds.flatMap(({ tradeNames }) => tradeNames.map((name) => name.toLowerCase())))).toEqual(
    [],
  );
  const rows = ['words.csv', 'makers.csv'].flatMap(readTable<'english' | 'arabic' | 'also'>);
  const spellings = rows.flatMap(({ english, arabic, also = '' }) => [
    ...new Set([english, arabic, ...listIn(also)].map(spelt).filter(Boolean)),
  ]);
  expect(repeated(spellings)).toEqual([]);
});

test('every study year has a kit of known kinds', () => {
  expect(kits.map(({ studyYear }) => studyYear)).toEqual([...STUDY_YEARS]);
  for (const { lines } of kits) {
    expect(lines.length).toBeGreaterThan(10);
    expect(lines.filter(({ kind, qty }) => !kindByCode.has(kind) || !(qty >= 1))).toEqual([]);
  }
});

test('each kind is recognised by its own names and trade names', () => {
  const misread = kinds.flatMap(({ code, nameEn, nameAr, tradeNames }) =>
    [nameEn, nameAr, ...tradeNames].flatMap((name) => {
      const read = recogniseKind({ name }).kind?.code;
      return read === code ? [] : `${name}: ${read}, not ${code}`;
    }),
  );
  expect(misread).toEqual([]);
});
