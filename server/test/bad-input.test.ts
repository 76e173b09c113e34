import { maxHeaderSize } from 'node:http';
import { contract, type RouteKey } from '@dental/core/api/contract';
import { fillPath, splitRoute, type Route } from '@dental/core/api/route';
import { afterAll, beforeAll, expect, inject, test } from 'vitest';
import { z } from 'zod';
import { MAX_JSON_BYTES } from '../src/http/json-bodies';
import { Client } from './client';
import { sampleCall } from './sample-calls';
import { openStage, type Stage } from './stage';
import { createStorage } from './storage';

const ODD_TEXTS = [
  '',
  'a\0b',
  "'; --%_\\",
  'x'.repeat(3000),
  '-1',
  '1e400',
  '9007199254740991',
  '9999-99-99',
];
const ODD_VALUES = [
  null,
  true,
  -1,
  1.5,
  2 ** 31 - 1,
  2 ** 53 - 1,
  [],
  {},
  '',
  'a\0b',
  '\ud800',
  'x'.repeat(3000),
];
const DEEP_ARRAY = '['.repeat(100_000) + ']'.repeat(100_000);
const DEEPLY_NESTED = [DEEP_ARRAY, '{"a":'.repeat(50_000) + '1' + '}'.repeat(50_000)];
const NOT_A_BODY = ['{"id":', '"text"', '{"__proto__":{"role":"manager"}}', DEEP_ARRAY];
/** Stands for a value that is too deep for JSON.stringify. */
const HOLE = '(hole)';

/** The value with each of its parts in turn, the first item standing for an array's, replaced by each odd one. */
function* corruptions(value: unknown, odds: unknown[] = ODD_VALUES): Generator<unknown> {
  yield* odds;
  if (Array.isArray(value)) for (const odd of corruptions(value[0], odds)) yield [odd, ...value.slice(1)];
  else if (value && typeof value === 'object')
    for (const [key, part] of Object.entries(value))
      for (const odd of corruptions(part, odds)) yield { ...value, [key]: odd };
}

let stage: Stage;
let removeStorage: () => Promise<void>;
beforeAll(async () => {
  const storage = await createStorage(inject('postgresUrl'));
  removeStorage = storage.remove;
  stage = await openStage(storage.environment);
});
afterAll(() => stage.close().then(removeStorage));

// An odd value that the contract allows may be saved, so the routes that others' samples lean on come last.
const KEYS = (Object.keys(contract) as RouteKey[]).sort(
  (a, b) => Number(a.startsWith('PUT /admin')) - Number(b.startsWith('PUT /admin')),
);

test.for(KEYS)('%s refuses bad input with 4xx and never fails', async (key) => {
  const route: Route = contract[key];
  const { caller, input } = await sampleCall(stage, key);
  const valid = input as { params?: object; query?: object; body?: unknown };
  const { method, path } = splitRoute(key);
  const faults: string[] = [];
  const judge = async (sent: unknown, isMalformed: boolean, answer: Promise<Response>): Promise<void> => {
    const response = await answer;
    const text = await response.text();
    const isRefused = response.status >= 400 && /"error":"\w+"/.test(text) && text.includes('"message"');
    const what = JSON.stringify(sent).slice(0, 300);
    if (!response.headers.has('content-security-policy')) faults.push(`no security headers for ${what}`);
    if (response.status >= 500 || (isMalformed && !isRefused)) faults.push(`${response.status} for ${what}`);
  };
  const sendRaw = (body: string, type: string) =>
    fetch(caller.url + fillPath(path, valid.params), {
      method,
      body,
      headers: { authorization: `Bearer ${caller.token}`, 'content-type': type },
    });

  if (route.access !== 'public')
    await judge('a false token', true, new Client(caller.url, 'false').send(key, input));
  for (const part of ['params', 'query'] as const) {
    const schema = route[part];
    for (const field of schema instanceof z.ZodObject ? Object.keys(schema.shape) : []) {
      for (const odd of ODD_TEXTS.filter((text) => text || part === 'query')) {
        const sent = { ...valid[part], [field]: odd };
        await judge(sent, !schema?.safeParse(sent).success, caller.send(key, { ...input, [part]: sent }));
      }
    }
  }
  for (const body of route.body ? corruptions(valid.body) : [])
    await judge(body, !route.body?.safeParse(body).success, caller.send(key, { ...input, body } as never));
  for (const body of route.body ? corruptions(valid.body, [HOLE]) : []) {
    for (const deep of DEEPLY_NESTED) {
      const text = JSON.stringify(body).replace(`"${HOLE}"`, deep);
      await judge(body, !route.body?.safeParse(JSON.parse(text)).success, sendRaw(text, 'application/json'));
    }
  }
  if (route.body ?? route.upload) {
    for (const body of NOT_A_BODY) await judge(body, true, sendRaw(body, 'application/json'));
    await judge('XML', true, sendRaw('<order/>', 'application/xml'));
  }
  if (route.upload) {
    const form = new FormData();
    form.set(route.upload, new Blob([new Uint8Array(2000).fill(200)]), 'noise');
    await judge('noise', false, caller.send(key, { form }));
    await judge('no boundary', true, sendRaw('--x\r\n', 'multipart/form-data'));
    const cutOff = `--x\r\ncontent-disposition: form-data; name="${route.upload}"; filename="a"\r\n\r\nabc`;
    await judge('a cut-off upload', true, sendRaw(cutOff, 'multipart/form-data; boundary=x'));
  }
  if (method !== 'GET')
    await judge('too much', true, sendRaw(' '.repeat(MAX_JSON_BYTES + 1), 'application/json'));
  const padded = await caller.send(key, { ...input, query: { padding: 'x'.repeat(maxHeaderSize) } } as never);
  if (padded.status !== 431) faults.push(`${padded.status} for an oversized address`);
  await judge('the valid call', false, caller.send(key, input));

  expect(faults).toEqual([]);
});
