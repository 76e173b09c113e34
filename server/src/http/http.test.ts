import { contract } from '@dental/core/api/contract';
import { expect, test } from 'vitest';
import { openBranch, orderOf } from '../../test/branch';
import { openRunningBranch } from '../../test/running-branch';
import { readSettings } from '../settings';
import { createApp } from './create-app';
import { MAX_JSON_BYTES } from './json-bodies';

test('the API reference lists every route, and every answer has the security headers', async () => {
  const { url } = await openBranch();
  const { paths } = (await (await fetch(`${url}/docs/json`)).json()) as { paths: Record<string, object> };
  const listed = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path.replace(/\{(\w+)\}/g, ':$1')}`),
  );
  expect(listed).toEqual(expect.arrayContaining(Object.keys(contract)));

  for (const [path, status] of Object.entries({
    '/docs': 200,
    '/me': 401,
    '/nowhere': 404,
    '/orders/%zz': 400,
  })) {
    const response = await fetch(url + path);
    expect(response.status).toBe(status);
    expect(response.headers.get('content-security-policy')).toContain("default-src 'self'");
    expect(response.headers.get('x-content-type-options')).toBe('nosniff');
  }
});

test('a refusal names the field and its limit in the caller’s language', async () => {
  const student = await (await openBranch()).signIn();
  const order = orderOf([{ variantId: 1, qty: 100 }]);

  expect(await student.refused('POST /orders', order)).toMatchObject({
    message: 'Quantity: at most 99.',
    fields: ['lines/0/qty'],
  });
  expect(
    (await student.refused('POST /orders', { ...order, headers: { 'accept-language': 'ar-EG' } })).message,
  ).toBe('الكمية: الحد الأقصى ٩٩.');
  expect(await student.refused('PATCH /me', { body: { name: 'x'.repeat(MAX_JSON_BYTES) } })).toMatchObject({
    http: 413,
    message: expect.stringContaining('512 KB'),
  });
});

test('a JSON content type with an empty body is taken as no body', async () => {
  const student = await (await openBranch()).signIn();
  const { id } = await student.call('POST /orders', orderOf([{ variantId: 1, qty: 1 }]));
  const headers = { 'content-type': 'application/json' };

  expect((await student.call('POST /orders/:id/cancel', { params: { id }, headers })).status).toBe(
    'cancelled',
  );
  expect(await student.outcome('DELETE /me', { headers })).toBe('ok');
});

test('a long answer is compressed, and a poll gets 304 until it changes', async () => {
  const branch = await openBranch();
  const student = await branch.signIn();
  const first = await student.send('GET /stock');
  const headers = { 'if-none-match': first.headers.get('etag') ?? '' };

  expect(first.headers.get('content-encoding')).toBe('gzip');
  expect((await student.send('GET /stock', { headers })).status).toBe(304);
  await branch.variant('DS001-01', 1);
  expect((await student.send('GET /stock', { headers })).status).toBe(200);
});

test('a shared cache is told that the app’s files depend on the encoding asked for', async () => {
  const { url } = await openBranch();

  for (const encoding of ['br', 'identity']) {
    const { headers } = await fetch(`${url}/app/`, { headers: { 'accept-encoding': encoding } });
    expect(headers.get('vary')).toBe('accept-encoding');
  }
});

test('a route that sends its own answer is not answered again, which would log a warning', async () => {
  const { server, manager } = await openRunningBranch(1);
  await manager.call('GET /catalog');
  await manager.call('GET /orders/collected');

  await expect.poll(server.output).toContain('/orders/collected');
  expect(server.output()).not.toContain('already sent');
});

test('a runaway account is slowed, and others at its address are not', async () => {
  const branch = await openBranch({ CALLS_PER_MINUTE: '3' });
  const [runaway, classmate, staff] = [
    await branch.signIn(),
    await branch.signIn(),
    await branch.signIn('staff'),
  ];
  const burst = (account: typeof staff) =>
    Promise.all(Array.from({ length: 8 }, () => account.outcome('GET /me')));

  expect(await burst(runaway)).toContain('too_many_calls');
  expect(await classmate.outcome('GET /me')).toBe('ok');
  expect(await burst(staff)).not.toContain('too_many_calls');
});

test.for([
  [undefined, '127.0.0.1'],
  ['10.0.0.0/8', '127.0.0.1'],
  ['loopback', '203.0.113.7'],
])('with TRUST_PROXY=%s a forwarded call comes from %s', async ([TRUST_PROXY, address]) => {
  const app = await createApp(readSettings({ TRUST_PROXY }));
  app.get('/', (request) => request.ip);

  const answer = await app.inject({ url: '/', headers: { 'x-forwarded-for': '198.51.100.1, 203.0.113.7' } });
  expect(answer.body).toBe(address);
});
