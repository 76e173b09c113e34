import { expect, test } from 'vitest';
import { openBranch } from '../../test/branch';
import { change } from '../db/change';
import { nextRevision } from '../db/revisions';

test('the snapshot holds the whole starter catalog, in at most 200 KB with either compression', async () => {
  const student = await (await openBranch()).signIn();
  const snapshot = await student.call('GET /catalog', { headers: { 'accept-encoding': 'identity' } });
  expect(snapshot.products.flatMap(({ variants }) => variants)).toHaveLength(3011);

  for (const [accepted, chosen] of [
    ['gzip, deflate, br', 'br'],
    ['br;q=0, gzip;q=0.5', 'gzip'],
  ] as const) {
    const response = await student.send('GET /catalog', { headers: { 'accept-encoding': accepted } });
    expect(response.headers.get('content-encoding')).toBe(chosen);
    expect(response.headers.get('vary')).toContain('accept-encoding');
    expect(Number(response.headers.get('content-length') ?? NaN)).toBeLessThanOrEqual(200_000);
    expect(await response.json()).toEqual(snapshot);
  }
});

test('a phone that holds the version gets 304, until the catalog changes; stock does not change it', async () => {
  const branch = await openBranch();
  const student = await branch.signIn();
  const statusFor = async (tag: string): Promise<number> =>
    (await student.send('GET /catalog', { headers: { 'if-none-match': tag } })).status;
  const { version } = await student.call('GET /catalog');
  const etag = (await student.send('GET /catalog')).headers.get('etag') ?? '';

  await branch.variant('DS001-01', 3);
  expect(await statusFor(etag)).toBe(304);
  expect(await statusFor(`W/${etag}`)).toBe(304);
  expect(await statusFor(`"${version}0"`)).toBe(200);

  await change(branch.context, null, async (current) => {
    await nextRevision(current, 'catalog');
    await current.tx.updateTable('products').set({ nameEn: 'Renamed' }).where('id', '=', 1).execute();
  });
  expect(await statusFor(etag)).toBe(200);
  expect((await student.call('GET /catalog')).products[0]?.nameEn).toBe('Renamed');
});

test('kits can be asked for by year', async () => {
  const branch = await openBranch();
  const student = await branch.signIn();

  expect((await student.call('GET /kits')).kits).toHaveLength(6);
  expect((await student.call('GET /kits', { query: { year: 2 } })).kits).toMatchObject([{ studyYear: 2 }]);
  expect(await student.refused('GET /kits', { query: { year: 9 } })).toMatchObject({ http: 400 });
  expect(await branch.guest.refused('GET /catalog')).toMatchObject({ http: 401 });
});
