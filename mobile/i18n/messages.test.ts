import * as subjects from './messages';
import { LOCALES } from './use-locale';

test.each(Object.entries(subjects))('%s has every Arabic plural form', (_subject, { en, ar }) => {
  const plurals = Object.keys(en).filter((key) => key.endsWith('_other'));
  const forms = plurals.flatMap((key) =>
    ['zero', 'one', 'two', 'few', 'many'].map((form) => key.replace(/other$/, form)),
  );
  expect(forms.filter((key) => !(key in ar))).toEqual([]);
});

test('Arabic counts, prices and times use Arabic forms and digits', () => {
  const { t, price, slot } = LOCALES.ar;
  expect([2, 5, 31].map((count) => t('common.items', { count }))).toEqual(['صنفان', '٥ أصناف', '٣١ صنفًا']);
  expect(price('1250.00')).toBe('١٢٥٠٫٠٠\u00a0ج.م');
  expect(slot({ date: '2027-01-10', time: '12:30' })).toBe('الأحد ١٠ يناير، ١٢:٣٠\u00a0م');
});

test('the sign that ends a Latin word stays beside it in an Arabic name', () => {
  const named = { nameAr: 'سيليكون HD+ خفيف', nameEn: 'Silicone HD+ light' };
  expect(LOCALES.ar.name(named)).toBe('سيليكون HD+\u200e خفيف');
  expect(LOCALES.en.name(named)).toBe(named.nameEn);
});

test('the number that starts a Latin name stays before it in Arabic', () => {
  expect(LOCALES.ar.name({ nameAr: '', nameEn: '3 in 1 Holder' })).toBe('\u200e3 in 1 Holder');
  expect(LOCALES.ar.name({ nameAr: '3 قطع Mani', nameEn: '' })).toBe('3 قطع Mani');
});
