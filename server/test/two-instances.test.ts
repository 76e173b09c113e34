import { DAY } from '@dental/core/duration';
import { describe, expect, inject, onTestFinished, test } from 'vitest';
import { change } from '../src/db/change';
import { queueMessages } from '../src/outbox/outbox';
import { runJobs } from '../src/jobs/schedule';
import { faultsInBooks } from './books';
import { orderOf, TestBranch } from './branch';
import { Client } from './client';
import { photoForm } from './photo-form';
import { temporaryStorage } from './running-branch';

const reader = { read: async () => [{ rawText: 'cotton rolls', qty: 2 }], close: async () => undefined };

/** They start at once on an empty database, and share nothing else. */
async function openPair(): Promise<[TestBranch, TestBranch]> {
  const { DATABASE_URL } = await temporaryStorage(inject('postgresUrl'));
  const open = async (): Promise<TestBranch> => {
    const branch = new TestBranch();
    await branch.start({ ...(await temporaryStorage(undefined)), DATABASE_URL }, { reader });
    onTestFinished(() => branch.close());
    return branch;
  };
  return Promise.all([open(), open()]);
}

describe.runIf(inject('postgresUrl'))('two instances on one PostgreSQL', () => {
  test('share the wait for a resend and the count of wrong tries', async () => {
    const [one, two] = await openPair();
    const identifier = '01012345678';
    await one.guest.call('POST /auth/request-code', { body: { identifier } });
    expect(await two.guest.refused('POST /auth/request-code', { body: { identifier } })).toMatchObject({
      http: 429,
    });

    const code = one.lastCodeFor(identifier);
    const wrong = { body: { identifier, code: code === '000000' ? '111111' : '000000' } };
    await Promise.all(
      [one, two, one, two, one].map(({ guest }) => guest.refused('POST /auth/verify', wrong)),
    );
    expect(await two.guest.outcome('POST /auth/verify', { body: { identifier, code } })).toBe('wrong_code');
  });

  test('show one catalog, and each other’s photographs and scans', async () => {
    const [one, two] = await openPair();
    const manager = await one.manager();
    const elsewhere = new Client(two.url, manager.token);
    const before = await elsewhere.call('GET /catalog');
    const { url } = await manager.call('POST /admin/photos', { form: await photoForm() });
    const product = await manager.call('GET /admin/products/:id', { params: { id: 1 } });
    await manager.call('PUT /admin/products/:id', {
      params: { id: 1 },
      body: { ...product, imageUrls: [url] },
    });
    const { id } = await manager.call('POST /scans', { form: await photoForm() });
    await one.context.background.finished();

    const after = await elsewhere.call('GET /catalog');
    expect(after.version).toBeGreaterThan(before.version);
    expect(after.products[0]?.imageUrls).toEqual([url]);
    expect((await fetch(two.url + url)).headers.get('content-type')).toBe('image/jpeg');
    expect(await elsewhere.call('GET /scans/:id', { params: { id } })).toMatchObject({
      status: 'review',
      lines: [{ qty: 2 }],
    });
    expect((await elsewhere.send('GET /scans/:id/photo', { params: { id } })).status).toBe(200);
  });

  test('tell a customer once, and return a no-show’s stock once', async () => {
    const pair = await openPair();
    const [one] = pair;
    const variantId = await one.variant('DS001-01', 10);
    const order = await (await one.signIn()).call('POST /orders', orderOf([{ variantId, qty: 4 }]));
    await one.makeReady(order);
    // That message went at once. One that is still owed is there for both instances' jobs to find.
    await one.context.background.finished();
    one.printed.length = 0;
    const owed = { userId: order.userId ?? '', kind: 'ready', about: order.id };
    await change(one.context, null, (current) => queueMessages(current, [owed]));
    for (const wait of [0, 2 * DAY]) {
      for (const instance of pair) instance.now += wait;
      await Promise.all(
        [...pair, ...pair].map(({ context }) => runJobs(context).then(() => context.background.finished())),
      );
    }

    expect(pair.flatMap(({ printed }) => printed).filter((line) => line.includes(order.code))).toHaveLength(
      1,
    );
    expect(await one.stockOf(variantId)).toEqual({ onHand: 10, reserved: 0, stock: 10 });
    expect(await faultsInBooks(one.context.db)).toEqual([]);
  });
});
