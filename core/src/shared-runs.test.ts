import { expect, test } from 'vitest';
import { sharingRuns } from './shared-runs';

test('calls made during a run share the next, which follows even a failure', async () => {
  const runs = [];
  const run = sharingRuns(() => new Promise((resolve, reject) => runs.push({ resolve, reject })));
  const first = run();
  await expect.poll(() => runs).toHaveLength(1);
  const later = [run(), run()];
  await Promise.resolve();
  expect(runs).toHaveLength(1);

  runs[0].reject(new Error('away'));
  await expect(first).rejects.toThrow('away');
  await expect.poll(() => runs).toHaveLength(2);
  runs[1].resolve('fresh');

  expect(await Promise.all(later)).toEqual(['fresh', 'fresh']);
  expect(runs).toHaveLength(2);
});
