import { randomUUID } from 'node:crypto';
import { DAY } from '@dental/core/duration';
import { toDecimal } from '@dental/core/money';
import type { OrderStatus } from '@dental/core/orders/status';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { runJobs } from '../src/jobs/schedule';
import { faultsInBooks } from './books';
import { openBranch, type Account } from './branch';
import { COAT_L, COAT_M, COTTON, GAUZE, setPrice } from './counter';
import { ShopModel } from './order-model';

const STEPS = 250;
const CAPACITY = 6;
const SLOTS = [12, 13, 14, 15, 16, 17, 18].map((hour) => `2027-01-10T${hour}:00:00+02:00`);
const KINDS =
  'place place place change change change change change short short short count receive receive sell offSale reprice reprice move advance advance advance back cancel';
const NEXT: Partial<Record<OrderStatus, OrderStatus>> = {
  placed: 'preparing',
  preparing: 'ready',
  ready: 'collected',
};

const step = fc.record({
  kind: fc.constantFrom(...KINDS.split(' ')),
  picks: fc.array(fc.nat(1000), { minLength: 4, maxLength: 4 }),
});
const at = <T>(items: readonly T[], pick: number): T => items[pick % items.length];
const toLines = (wanted: Map<number, number>) =>
  Array.from(wanted, ([variantId, qty]) => ({ variantId, qty }));

test.for([1, 2, 3])(
  'random changes, shorts, counts and endings agree with a simple model (seed %i)',
  async (seed) => {
    const branch = await openBranch();
    const manager = await branch.manager();
    await manager.call('PUT /admin/branch', { body: { slotCapacity: CAPACITY } });
    const model = new ShopModel(CAPACITY);
    const variants = await Promise.all([COTTON, GAUZE, COAT_M, COAT_L].map((sku) => branch.variant(sku, 20)));
    const owners = new Map<string, Account>();
    const met = new Set<string>();

    async function reprice(variantId: number, price: number): Promise<[string, string]> {
      model.prices.set(variantId, price);
      await setPrice(branch, variantId, price);
      return ['ok', 'ok'];
    }

    /** The model's outcome, and the server's. */
    async function perform(kind: string, [a, b, c, d]: number[]): Promise<[string, string]> {
      const [variantId, slotStart] = [at(variants, b), at(SLOTS, d)];
      if (kind === 'reprice') return reprice(variantId, 33_35 + c);
      if (kind === 'count')
        return [
          model.count(variantId, c % 40),
          await manager.outcome('PUT /admin/stock', { body: { variantId, onHand: c % 40 } }),
        ];
      if (kind === 'receive') {
        model.onHand.set(variantId, model.onHand.get(variantId)! + 15);
        return ['ok', await manager.outcome('PUT /admin/stock', { body: { variantId, received: 15 } })];
      }
      if (kind === 'sell') {
        const body = { variantId, qty: 1 + (c % 6), cause: 'sold' } as const;
        return [model.takeOut(variantId, body.qty), await manager.outcome('POST /stock/take-out', { body })];
      }
      if (kind === 'offSale')
        return [
          model.takeOffSale(variantId),
          await manager.outcome('POST /stock/off-sale', { body: { variantId } }),
        ];
      const open = [...model.orders].filter(([, order]) => model.isOpen(order));
      if (kind === 'place' || open.length === 0) {
        const [id, owner] = [randomUUID(), await branch.signIn()];
        const wanted = new Map([a, b].map((pick) => [at(variants, pick), 1 + (c % 4)]));
        owners.set(id, owner);
        const body = { id, slotStart, lines: toLines(wanted) };
        return [model.place(id, slotStart, wanted), await owner.outcome('POST /orders', { body })];
      }

      const [id, order] = at(open, a);
      const params = { id };
      if (kind === 'move')
        return [
          model.move(order, slotStart),
          await manager.outcome('POST /orders/:id/reschedule', { params, body: { slotStart } }),
        ];
      if (kind === 'change') {
        const wanted = new Map(Array.from(order.lines, ([lineId, { qty }]) => [lineId, qty]));
        if (c % 2) wanted.delete(at([...wanted.keys()], c >> 1));
        wanted.set(variantId, 1 + (d % 5));
        const by = d % 3 ? manager : owners.get(id)!;
        const body = { lines: toLines(wanted) };
        return [
          model.change(order, wanted, by === manager),
          await by.outcome('PUT /orders/:id/lines', { params, body }),
        ];
      }
      if (kind === 'short') {
        const body = {
          variantId: at([...order.lines.keys()], b),
          shortQty: c % 4,
          reason: d % 3 ? 'missing' : 'declined',
        } as const;
        return [
          model.short(order, body.variantId, body.reason, body.shortQty),
          await manager.outcome('POST /orders/:id/short', { params, body }),
        ];
      }
      const isBack = kind === 'back' && order.status === 'ready';
      const status = kind === 'cancel' ? 'cancelled' : isBack ? 'preparing' : NEXT[order.status]!;
      const body = { status, reason: 'Test', cashReceived: toDecimal(model.total(order)) };
      return [
        model.setStatus(order, status),
        await manager.outcome('PATCH /orders/:id/status', { params, body }),
      ];
    }

    async function expectAgreement(after: string): Promise<void> {
      const { db } = branch.context;
      const orders = await db.selectFrom('orders').select(['id', 'status', 'total']).execute();
      expect(new Map(orders.map(({ id, status, total }) => [id, [status, total]])), after).toEqual(
        new Map(Array.from(model.orders, ([id, order]) => [id, [order.status, model.total(order)]])),
      );
      expect(await Promise.all(variants.map((id) => branch.stockOf(id))), after).toMatchObject(
        variants.map((id) => ({ onHand: model.onHand.get(id), reserved: model.reserved(id) })),
      );
      const slots = await db.selectFrom('slots').selectAll().execute();
      expect(
        SLOTS.map((slot) => slots.find(({ start }) => start === Date.parse(slot))?.booked ?? 0),
        after,
      ).toEqual(SLOTS.map((slot) => model.booked(slot)));
    }

    for (const variantId of variants) {
      model.count(variantId, 20);
      await reprice(variantId, 33_35);
    }
    for (const [index, { kind, picks }] of fc
      .sample(step, { seed, numRuns: STEPS, unbiased: true })
      .entries()) {
      const [expected, outcome] = await perform(kind, picks);
      expect(outcome, `step ${index}, ${kind}`).toBe(expected);
      await expectAgreement(`step ${index}, ${kind}`);
      met.add(`${kind} ${outcome}`);
    }
    branch.now += 2 * DAY;
    await runJobs(branch.context);
    for (const order of model.orders.values())
      if (order.status === 'ready') model.setStatus(order, 'no_show');
    await expectAgreement('no-shows');

    expect(await faultsInBooks(branch.context.db)).toEqual([]);
    // A run that never met a refusal, or never ended an order, would prove nothing about it.
    const changes = ['ok', 'stock_short', 'price_changed', 'wrong_status'].map(
      (outcome) => `change ${outcome}`,
    );
    expect([...met]).toEqual(expect.arrayContaining([...changes, 'short ok', 'cancel ok', 'move ok']));
    expect([...model.orders.values()].map(({ status }) => status)).toContain('collected');
  },
);
