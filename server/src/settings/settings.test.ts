import { expect, test } from 'vitest';
import { readSettings } from './index';

test('an absent or empty setting takes its default', () => {
  expect(readSettings({ PORT: '', DATABASE_URL: '' })).toMatchObject({ PORT: 3000, HOST: '127.0.0.1' });
});

test.for([{ PORT: '70000' }, { TRUST_PROXY: 'true' }, { LOG_LEVEL: 'loud' }, { CALLS_PER_MINUTE: '0' }])(
  '%o is refused by name',
  (environment) => {
    expect(() => readSettings(environment)).toThrow(Object.keys(environment).join());
  },
);

test('a wrong address is refused without its password being printed', () => {
  const read = () => readSettings({ DATABASE_URL: 'mysql://shop:secret@localhost/shop' });
  expect(read).toThrow('DATABASE_URL');
  expect(read).not.toThrow('secret');
});
