import { randomUUID } from 'node:crypto';
import { contract, type RouteKey } from '@dental/core/api/contract';
import type { Line } from '@dental/core/orders/lines';
import { expect, inject, onTestFinished, test } from 'vitest';
import { change } from '../src/db/change';
import { lockStock } from '../src/stock/ledger';
import type { Client } from './client';
import { temporaryStorage } from './running-branch';
import { sampleCall } from './sample-calls';
import { openStage, type Stage } from './stage';

const KEYS = Object.keys(contract) as RouteKey[];
const MANY_LINES = 200;
const MANY_ORDERS = 25;

/** Orders with their lists. All but the last are collected. */
async function addHistory(
  { manager, slotStart, lines }: Stage,
  customer: Client,
  orders: number,
): Promise<void> {
  for (let count = 1; count <= orders; count += 1) {
    const body = { id: randomUUID(), slotStart, lines: lines.slice(0, count) };
    const { id, totalEgp } = await customer.call('POST /orders', { body });
    for (const status of count < orders ? (['preparing', 'ready', 'collected'] as const) : [])
      await manager.call('PATCH /orders/:id/status', {
        params: { id },
        body: { status, cashReceived: totalEgp },
      });
  }
}

async function stockedLines({ context }: Stage, count: number): Promise<Line[]> {
  const ids = Array.from({ length: count }, (_, index) => index + 3);
  await change(context, null, async (current) => {
    const stock = await lockStock(current, ids);
    for (const id of ids) stock.move(id, 'received', { onHand: 5000 });
    await stock.save();
  });
  return ids.map((variantId) => ({ variantId, qty: 1 }));
}

/** The lowest of a few calls, since a cache may be cold and the minutely jobs may run during one. */
async function countQueries(
  stage: Stage,
  queries: () => number,
  regular: Client,
): Promise<Map<RouteKey, number>> {
  const counts = new Map<RouteKey, number>();
  for (const key of KEYS.flatMap((key) => [key, key, key])) {
    const { caller, input } = await sampleCall(stage, key);
    const readsOwnRows = key.startsWith('GET') && contract[key].access === 'user' && !key.includes(':');
    await stage.context.background.finished();
    const before = queries();
    expect(await (readsOwnRows ? regular : caller).outcome(key, input), key).toBe('ok');
    await stage.context.background.finished();
    counts.set(key, Math.min(counts.get(key) ?? Infinity, queries() - before));
  }
  return counts;
}

test('no route makes more queries for more lines, orders or lists', async () => {
  let queries = 0;
  const stage = await openStage(await temporaryStorage(inject('postgresUrl')), () => void (queries += 1));
  onTestFinished(stage.close);
  const regular = await stage.signIn();
  const small = { ...stage, lines: await stockedLines(stage, 1) };
  const large = { ...stage, lines: await stockedLines(stage, MANY_LINES) };

  await addHistory(small, regular, 2);
  const before = await countQueries(small, () => queries, regular);
  await addHistory(large, regular, MANY_ORDERS);
  const after = await countQueries(large, () => queries, regular);

  const grown = KEYS.filter((key) => (after.get(key) ?? 0) > (before.get(key) ?? 0));
  expect(grown.map((key) => `${key}: ${before.get(key)} queries, then ${after.get(key)}`)).toEqual([]);
});
