import { randomUUID } from 'node:crypto';
import { contract, type RouteKey } from '@dental/core/api/contract';
import type { OrderStatus } from '@dental/core/orders/status';
import type { Client, Input } from './client';
import { photoForm } from './photo-form';
import type { Stage } from './stage';
import { uploadOf } from './uploads';

type Sample<K extends RouteKey> = (stage: Stage, caller: Client) => Input<K> | Promise<Input<K>>;

const address = () => `${randomUUID()}@example.test`;
const category = { parentId: null, nameAr: 'تجربة', nameEn: 'Test', icon: 'disposables', sort: 1 };
const kit = ({ lines }: Stage) => ({
  studyYear: 1,
  titleAr: 'تجربة',
  titleEn: 'Test',
  active: false,
  items: lines,
});
const product = ({ manager }: Stage) => manager.call('GET /admin/products/:id', { params: { id: 1 } });
const priceList = () => uploadOf('file', 'sku,price_egp\nDS006-01,99.00\n');
const preview = ({ manager }: Stage) => manager.call('POST /admin/imports', priceList());
const variantId = 1;

/** The year 2 kit, and one unit of the first variant to short. */
function orderBody({ slotStart, lines }: Stage) {
  return {
    id: randomUUID(),
    slotStart,
    lines: [...lines.filter((line) => line.variantId !== variantId), { variantId, qty: 1 }],
  };
}

function onOrder<const Rest>(statuses: OrderStatus[], rest?: Rest) {
  return async (stage: Stage, caller: Client) => {
    const { id, totalEgp } = await caller.call('POST /orders', { body: orderBody(stage) });
    for (const status of statuses) {
      const body = { status, cashReceived: totalEgp, reason: 'Test' };
      await stage.manager.call('PATCH /orders/:id/status', { params: { id }, body });
    }
    return { params: { id }, ...(rest as Rest) };
  };
}

async function onList({ lines }: Stage, caller: Client) {
  return { params: { id: (await caller.call('POST /lists', { body: { name: 'Test', lines } })).id } };
}

async function onScan({ context }: Stage, caller: Client) {
  const { id } = await caller.call('POST /scans', { form: await photoForm() });
  await context.background.finished();
  return { params: { id } };
}

async function onCustomer(stage: Stage) {
  const customer = await stage.signIn('student');
  await onOrder([])(stage, customer);
  return { params: { id: (await customer.call('GET /me')).id } };
}

/** Sets the stage for one valid call by a new account. A route that is absent needs no input. */
const SAMPLES: { [K in RouteKey]?: Sample<K> } = {
  'POST /auth/request-code': () => ({ body: { identifier: address() } }),
  'POST /auth/verify': async ({ printed }, caller) => {
    const identifier = address();
    await caller.call('POST /auth/request-code', { body: { identifier } });
    return {
      body: { identifier, code: printed.findLast((line) => line.includes(identifier))?.slice(-6) ?? '' },
    };
  },
  'PATCH /me': () => ({ body: { name: 'Test student', role: 'student', studyYear: 2, language: 'ar' } }),
  'GET /slots': ({ slotStart }) => ({ query: { date: slotStart.slice(0, 10) } }),
  'PUT /admin/slots': ({ otherSlot }) => ({ body: { start: otherSlot, capacity: 5000 } }),
  'PUT /admin/branch': async (_, caller) => ({ body: await caller.call('GET /branch') }),
  'POST /admin/branch/preview': ({ slotStart }) => ({ body: { slot: { start: slotStart, capacity: 1 } } }),
  'GET /kits': () => ({ query: { year: 2 } }),
  'GET /search': () => ({ query: { q: 'compozit a3' } }),
  'GET /products/:id': () => ({ params: { id: 1 }, query: { variant: variantId } }),
  'PUT /admin/stock': () => ({ body: { variantId, onHand: 5000 } }),
  'POST /stock/take-out': () => ({ body: { variantId, qty: 1, cause: 'sold' } }),
  'POST /stock/off-sale': () => ({ body: { variantId: 2000 } }),
  'POST /orders': (stage) => ({ body: orderBody(stage) }),
  'GET /orders': async (stage, caller) => onOrder([])(stage, caller).then(() => ({})),
  'GET /orders/:id': onOrder([]),
  'POST /orders/:id/cancel': onOrder([], { body: { reason: 'Test' } }),
  'POST /orders/:id/reschedule': (stage, caller) =>
    onOrder([], { body: { slotStart: stage.otherSlot } })(stage, caller),
  'PUT /orders/:id/lines': (stage, caller) =>
    onOrder([], { body: { lines: orderBody(stage).lines.concat({ variantId, qty: 1 }) } })(stage, caller),
  'GET /queue': () => ({ query: { status: 'placed' } }),
  'GET /queue/lookup': () => ({ query: { q: 'test' } }),
  'GET /queue/copies': async (stage, caller) => ({
    query: { ids: (await onOrder([])(stage, caller)).params.id },
  }),
  'GET /queue/:id': onOrder([]),
  'POST /queue/start': async (stage, caller) => ({
    body: { orderIds: [(await onOrder([])(stage, caller)).params.id] },
  }),
  'PATCH /orders/:id/status': onOrder(['preparing', 'ready'], {
    body: { status: 'collected', cashReceived: '1.00', cashNote: 'Test' },
  }),
  'POST /orders/:id/picks': onOrder(['preparing'], {
    body: { variantIds: [variantId] as number[], picked: true },
  }),
  'POST /orders/:id/short': onOrder(['preparing'], { body: { variantId, shortQty: 1, reason: 'missing' } }),
  'POST /orders/:id/unpacked': onOrder(['preparing', 'cancelled']),
  'POST /orders/:id/cash': onOrder(['preparing', 'ready', 'collected'], {
    body: { cashReceived: '1.00', note: 'Test' },
  }),
  'GET /lists': async (stage, caller) => onList(stage, caller).then(() => ({})),
  'GET /lists/:id': onList,
  'POST /lists': ({ lines }) => ({ body: { name: 'Test', lines } }),
  'PATCH /lists/:id': async (stage, caller) => ({
    ...(await onList(stage, caller)),
    body: { name: 'Renamed' },
  }),
  'DELETE /lists/:id': onList,
  'POST /lists/read': () => ({ body: { text: 'Alginate x2' } }),
  'POST /scans': async () => ({ form: await photoForm() }),
  'GET /scans/:id': onScan,
  'GET /scans/:id/photo': onScan,
  'POST /scans/:id/done': onScan,
  'PUT /admin/team': () => ({ body: { identifier: address(), role: 'staff' } }),
  'DELETE /admin/team/:id': async ({ signIn }) => ({
    params: { id: (await (await signIn('staff')).call('GET /me')).id },
  }),
  'PUT /admin/blocked/:id': onCustomer,
  'DELETE /admin/blocked/:id': onCustomer,
  'GET /admin/products/:id': () => ({ params: { id: 1 } }),
  'POST /admin/products': async (stage) => ({
    body: {
      ...(await product(stage)),
      variants: [{ sku: randomUUID(), label: '', priceEgp: '1.00', active: true }],
    },
  }),
  'PUT /admin/products/:id': async (stage) => ({
    params: { id: 1 },
    body: { ...(await product(stage)), stamp: undefined },
  }),
  'PUT /admin/products/:id/kind': () => ({ params: { id: 2 }, body: { item: '' } }),
  'GET /admin/kinds': () => ({ query: { name: 'gloves' } }),
  'PUT /admin/prices': async ({ manager }) => {
    const [variant] = (await manager.call('GET /admin/products/:id', { params: { id: 2 } })).variants;
    const { id, priceEgp } = variant!;
    return { body: { prices: [{ variantId: id, priceEgp, seenPriceEgp: priceEgp }] } };
  },
  'GET /admin/stock': () => ({ query: { since: 1 } }),
  'DELETE /admin/categories/:id': async ({ manager }) => ({
    params: { id: (await manager.call('POST /admin/categories', { body: category })).id },
  }),
  'POST /admin/photos': async () => ({ form: await photoForm() }),
  'GET /images/:id': async ({ manager }) => {
    const { url } = await manager.call('POST /admin/photos', { form: await photoForm() });
    return { params: { id: url.slice(url.lastIndexOf('/') + 1) } };
  },
  'POST /admin/kits': (stage) => ({ body: kit(stage) }),
  'PUT /admin/kits/:id': (stage) => ({ params: { id: 1 }, body: kit(stage) }),
  'POST /admin/categories': () => ({ body: category }),
  'PUT /admin/categories/:id': () => ({ params: { id: 1 }, body: category }),
  'POST /admin/import': priceList,
  'POST /admin/imports': priceList,
  'PUT /admin/imports/:id': async (stage) => ({ params: await preview(stage), body: {} }),
  'GET /admin/imports/:id/entries': async (stage) => ({
    params: await preview(stage),
    query: { sort: 'new_price', page: 0 },
  }),
  'POST /admin/imports/:id/save': async (stage) => {
    const { id, stamp } = await preview(stage);
    return { params: { id }, body: { stamp } };
  },
};

export async function sampleCall(
  stage: Stage,
  key: RouteKey,
): Promise<{ caller: Client; input: Input<RouteKey> }> {
  const { access } = contract[key];
  const caller = await stage.signIn(access === 'staff' || access === 'manager' ? access : 'student');
  return { caller, input: (await SAMPLES[key]?.(stage, caller)) ?? {} };
}
