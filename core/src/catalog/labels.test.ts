import { expect, test } from 'vitest';
import { labelIn } from './labels';

const shown = (text: string) => text.replace(/[\u2066\u2067]/g, '[').replace(/\u2069/g, ']');

test.for([
  ['Upper size 32', '[علوي مقاس [32]]'],
  ['.016 x .022 lower', '[[.016 x .022] سفلي]'],
  ['First molar Roth .018', '[ضرس أول [Roth .018]]'],
  ['Red/blue', '[أحمر/أزرق]'],
  ['#15 25 mm', '[#15 25 mm]'],
  ['مقاس 3', '[مقاس [3]]'],
  ['constructor', '[constructor]'],
  ['', ''],
])('"%s" in Arabic is %s', ([label, arabic]) => {
  expect(shown(labelIn('ar', label))).toBe(arabic);
});

test('in English a label is left as the shop wrote it', () => {
  expect(shown(labelIn('en', 'Upper size 32'))).toBe('[Upper size 32]');
});
