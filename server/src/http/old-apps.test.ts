import { expect, test } from 'vitest';
import { openBranch } from '../../test/branch';

test('an app older than MIN_APP_VERSION is told to update, and no other caller is', async () => {
  const { url } = await openBranch({ MIN_APP_VERSION: '0.10.0' });
  const call = (version) =>
    fetch(`${url}/health`, {
      headers: { 'accept-language': 'ar', ...(version && { 'app-version': version }) },
    });

  const refused = await call('0.9.12');
  expect(refused.status).toBe(426);
  expect(await refused.json()).toEqual({ error: 'app_outdated', message: expect.stringContaining('حدّث') });
  for (const version of ['0.10.0', '1.0.0', 'nightly', undefined])
    expect((await call(version)).status).toBe(200);
});
