import type { Order } from '@dental/core/api/orders';
import { DAY } from '@dental/core/duration';
import { fromDecimal } from '@dental/core/money';
import { withDeltas } from '@dental/core/orders/lines';
import { isOpen, type OrderStatus } from '@dental/core/orders/status';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { runJobs } from '../src/jobs/schedule';
import { faultsInBooks } from './books';
import { openBranch, orderOf, type Account } from './branch';

const SKUS = ['DS001-01', 'DS001-02', 'DS006-01', 'LB066-02'];
const DAYS = ['2027-01-10', '2027-01-12'];
const ROUNDS_A_DAY = 12;
const AT_ONCE = 12;
const FAIR_REFUSALS = [
  'slot_full',
  'stock_short',
  'wrong_status',
  'too_many_open_orders',
  'invalid_input',
  'slot_unavailable',
  'cash_mismatch',
  'edited_elsewhere',
  'not_found',
];

const action = fc.record({
  kind: fc.constantFrom(
    ...'place place place advance advance advance advance advance cancel move change short count receive'.split(
      ' ',
    ),
  ),
  picks: fc.array(fc.nat(1000), { minLength: 4, maxLength: 4 }),
});
const NEXT: Partial<Record<OrderStatus, OrderStatus>> = {
  placed: 'preparing',
  preparing: 'ready',
  ready: 'collected',
};
const at = <T>(items: T[], pick: number): T => items[pick % items.length] as T;

/** What the acknowledged calls say of an order. Races leave their sequence open, so these facts don't depend on it. */
interface ModelOrder {
  owner: Account;
  seen: Order;
  moves: OrderStatus[];
  cash: number;
}

test.for([1, 2, 3])(
  'random concurrent work keeps stock, slots, totals and cash right (seed %i)',
  async (seed) => {
    const branch = await openBranch();
    const manager = await branch.manager();
    const students = await Promise.all(Array.from({ length: 8 }, () => branch.signIn()));
    const variants: number[] = [];
    for (const sku of SKUS) variants.push(await branch.variant(sku, 25));
    const model: ModelOrder[] = [];
    const succeeded = new Set<string>();
    const refusals = new Set<string>();

    function perform(
      kind: string,
      [a = 0, b = 0, c = 0, d = 0]: number[],
      slots: string[],
    ): [Promise<Response>, ((answer: Order) => void)?] {
      const known = at(model.filter(({ seen }) => isOpen(seen.status)).slice(0, 8), a) as
        ModelOrder | undefined;
      if (kind === 'count')
        return [manager.send('PUT /admin/stock', { body: { variantId: at(variants, a), onHand: b % 40 } })];
      if (kind === 'receive')
        return [
          manager.send('PUT /admin/stock', { body: { variantId: at(variants, a), received: 1 + (b % 20) } }),
        ];
      if (kind === 'place' || !known) {
        const owner = at(students, a);
        const lines = [b, c].map((pick) => ({ variantId: at(variants, pick), qty: 1 + (pick % 3) }));
        return [
          owner.send('POST /orders', orderOf(lines, at(slots, d))),
          (seen) => model.push({ owner, seen, moves: [], cash: 0 }),
        ];
      }
      const params = { id: known.seen.id };
      const moved =
        (status: OrderStatus, cash = 0) =>
        () => {
          known.moves.push(status);
          known.cash += cash;
        };
      if (kind === 'move')
        return [
          known.owner.send('POST /orders/:id/reschedule', { params, body: { slotStart: at(slots, b) } }),
        ];
      if (kind === 'cancel')
        return [
          at([known.owner, manager], b).send('POST /orders/:id/cancel', { params, body: { reason: 'Test' } }),
          moved('cancelled'),
        ];
      if (kind === 'change') {
        const lines = withDeltas(known.seen.lines, [{ variantId: at(variants, b), qty: (c % 4) - 1 }]);
        const body = { lines, seen: known.seen };
        return [at([known.owner, manager], d).send('PUT /orders/:id/lines', { params, body })];
      }
      if (kind === 'short') {
        const body = {
          variantId: at(known.seen.lines, b).variantId,
          shortQty: c % 3,
          reason: at(['missing', 'declined'] as const as never[], d),
        };
        return [manager.send('POST /orders/:id/short', { params, body })];
      }
      const status = NEXT[known.seen.status] ?? 'preparing';
      const seenStatus = known.seen.status;
      const cashReceived = known.seen.totalEgp;
      return [
        manager.send('PATCH /orders/:id/status', { params, body: { status, seenStatus, cashReceived } }),
        moved(status, status === 'collected' ? fromDecimal(cashReceived) : 0),
      ];
    }

    const actions = fc.sample(action, {
      seed,
      numRuns: DAYS.length * ROUNDS_A_DAY * AT_ONCE,
      unbiased: true,
    });
    for (const day of DAYS) {
      const slots = ['12:00', '12:30', '13:00'].map((time) => `${day}T${time}:00+02:00`);
      for (const start of slots) await manager.call('PUT /admin/slots', { body: { start, capacity: 6 } });
      for (let round = 1; round <= ROUNDS_A_DAY; round += 1) {
        // In the last round two days have passed, and two no-show jobs race with the counter.
        if (round === ROUNDS_A_DAY) branch.now += 2 * DAY;
        const calls = actions.splice(0, AT_ONCE).map(async ({ kind, picks }) => {
          const [sent, record] = perform(kind, picks, slots);
          const response = await sent;
          const answer = (await response.json()) as Order & { error: string };
          if (!response.ok) return void refusals.add(answer.error);
          succeeded.add(kind);
          record?.(answer);
        });
        await Promise.all([...calls, runJobs(branch.context), runJobs(branch.context)]);

        expect(await faultsInBooks(branch.context.db)).toEqual([]);
        for (const order of model.filter(({ seen }) => isOpen(seen.status)))
          order.seen = await manager.call('GET /orders/:id', { params: { id: order.seen.id } });
      }
    }

    expect(await branch.context.db.selectFrom('orders').select('id').execute()).toHaveLength(model.length);
    for (const { seen, moves, cash } of model) {
      const statuses = seen.history
        .map(({ kind }) => kind)
        .filter((kind) => !['short', 'rescheduled', 'changed'].includes(kind));
      expect(new Set(statuses).size).toBe(statuses.length);
      expect(statuses.sort()).toEqual(
        ['placed', ...moves, ...(seen.status === 'no_show' ? ['no_show'] : [])].sort(),
      );
      expect(cash).toBe(seen.status === 'collected' ? fromDecimal(seen.totalEgp) : 0);
    }
    const sheets = await Promise.all(
      [...DAYS, '2027-01-14'].map((date) => manager.call('GET /closing', { query: { date } })),
    );
    const cashTaken = model.reduce((sum, { cash }) => sum + cash, 0);
    expect(sheets.reduce((sum, sheet) => sum + fromDecimal(sheet.cashEgp), 0)).toBe(cashTaken);
    expect(cashTaken).toBeGreaterThan(0);
    expect(FAIR_REFUSALS).toEqual(expect.arrayContaining([...refusals]));
    // A run that never met a limit, or never ended an order in each way, would prove nothing about it.
    expect(succeeded.size).toBe(8);
    expect([...refusals]).toEqual(expect.arrayContaining(['slot_full', 'stock_short']));
    expect(model.map(({ seen }) => seen.status)).toEqual(
      expect.arrayContaining(['collected', 'cancelled', 'no_show']),
    );
  },
);
