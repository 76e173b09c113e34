import { test } from 'vitest';
import { openBranch } from '../server/test/branch';
import { openPhone } from './support/phone';

test('the API reference draws under the content security policy', async () => {
  const branch = await openBranch();
  const phone = await openPhone(branch, { path: '../docs' });

  await phone.sees('Place an order; the same id again returns the same order');
});
