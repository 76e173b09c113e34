import { expect, test } from 'vitest';
import { SKETCHES } from '../../mobile/components/drawings/sketches';
import { dictionary } from '../src/dictionary/dictionary';

test('the app has every drawing that the dictionary names', () => {
  const { shelves, kinds } = dictionary();

  expect([...shelves, ...kinds].filter(({ drawing }) => !SKETCHES.has(drawing))).toEqual([]);
});
