import { HOUR, MINUTE, SECOND } from '@dental/core/duration';
import { expect, test } from 'vitest';
import { askForCode, secondInstance, signInAs, tally } from '../../test/accounts';
import { openBranch, type TestBranch } from '../../test/branch';
import { tracesOf } from '../../test/traces';
import { runJobs } from '../jobs/schedule';

const identifier = '01012345678';
const asking = { body: { identifier } };
const NEVER_SENT = '00000';

function enter(branch: TestBranch, code: string): Promise<string> {
  return branch.guest.outcome('POST /auth/verify', { body: { identifier, code } });
}

async function guessWrong(branch: TestBranch, times: number): Promise<void> {
  for (let guess = 0; guess < times; guess++) expect(await enter(branch, NEVER_SENT)).toBe('wrong_code');
}

test('request, resend after 30 s, enter the first code, enter it again: signed in, then refused', async () => {
  const branch = await openBranch();
  const first = await askForCode(branch, identifier);
  expect(first).toMatch(/^\d{6}$/);
  branch.now += 29 * SECOND;
  const early = await branch.guest.send('POST /auth/request-code', asking);
  expect([early.status, early.headers.get('retry-after')]).toEqual([429, '1']);
  branch.now += SECOND;
  await askForCode(branch, identifier);
  expect(await enter(branch, first)).toBe('ok');
  expect(await branch.guest.refused('POST /auth/verify', { body: { identifier, code: first } })).toEqual({
    http: 400,
    error: 'wrong_code',
    message: 'Wrong code',
  });
});

test('a code lasts 10 minutes, is read in Arabic digits, and opens no other account', async () => {
  const branch = await openBranch();
  const expired = await askForCode(branch, identifier);
  branch.now += 10 * MINUTE;
  expect(await enter(branch, expired)).toBe('wrong_code');
  expect(await enter(branch, await askForCode(branch, '01112345678'))).toBe('wrong_code');
  const code = await askForCode(branch, identifier);
  branch.now += 10 * MINUTE - 1;
  await runJobs(branch.context);
  expect(
    await enter(
      branch,
      code.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'.charAt(Number(digit))),
    ),
  ).toBe('ok');
});

test('five wrong tries spend every code, a resend does not reset them, and 15 minutes do', async () => {
  const branch = await openBranch();
  const first = await askForCode(branch, identifier);
  await guessWrong(branch, 3);
  branch.now += 30 * SECOND;
  const second = await askForCode(branch, identifier);
  await guessWrong(branch, 2);
  expect([await enter(branch, first), await enter(branch, second)]).toEqual(['wrong_code', 'wrong_code']);
  branch.now += 14 * MINUTE;
  await runJobs(branch.context);
  expect(await branch.guest.refused('POST /auth/request-code', asking)).toMatchObject({
    http: 429,
    error: 'locked_out',
    retryAfterSeconds: 60,
  });
  branch.now += MINUTE;
  const third = await askForCode(branch, identifier);
  await guessWrong(branch, 4);
  expect(await enter(branch, third)).toBe('ok');
});

test('a sign-in starts the count of wrong tries again', async () => {
  const branch = await openBranch();
  for (let round = 0; round < 2; round++) {
    const code = await askForCode(branch, identifier);
    await guessWrong(branch, 4);
    expect(await enter(branch, code)).toBe('ok');
    branch.now += 30 * SECOND;
  }
});

test('of many requests, guesses or right codes at once on two instances, only the allowed number count', async () => {
  const branch = await openBranch();
  const second = await secondInstance(branch);
  const atOnce = (call: (instance: TestBranch) => Promise<string>): Promise<Record<string, number>> =>
    Promise.all(Array.from({ length: 20 }, (_, index) => call(index % 2 ? branch : second))).then(tally);

  const requests = await atOnce(({ guest }) => guest.outcome('POST /auth/request-code', asking));
  expect(requests).toEqual({ ok: 1, too_soon: 19 });
  const code = branch.lastCodeFor(identifier) || second.lastCodeFor(identifier);
  expect(await atOnce((instance) => enter(instance, code))).toMatchObject({ ok: 1 });

  branch.now += HOUR;
  const next = await askForCode(branch, identifier);
  const wrong = { body: { identifier, code: NEVER_SENT } };
  const answers = await atOnce(
    async ({ guest }) => (await guest.refused('POST /auth/verify', wrong)).message,
  );
  expect(answers['Wrong code']).toBe(4);
  expect(await enter(branch, next)).toBe('wrong_code');
});

test('a number gets ten codes an hour; the last still works, and signing in lifts the cap', async () => {
  const branch = await openBranch();
  const useUpCodes = async (): Promise<void> => {
    for (let sent = 0; sent < 10; sent++, branch.now += MINUTE) await askForCode(branch, identifier);
    expect(await branch.guest.refused('POST /auth/request-code', asking)).toMatchObject({
      http: 429,
      error: 'too_many_codes',
      minutes: 50,
    });
  };
  await useUpCodes();
  expect(await enter(branch, branch.lastCodeFor(identifier))).toBe('ok');
  await useUpCodes();
  branch.now += 49 * MINUTE;
  await runJobs(branch.context);
  expect(await branch.guest.outcome('POST /auth/request-code', asking)).toBe('too_many_codes');
  branch.now += MINUTE;
  expect(await branch.guest.outcome('POST /auth/request-code', asking)).toBe('ok');
});

test('600 numbers on one IP address all get a code and only a repeat waits; the ceiling spans instances', async () => {
  const lowest = { CODES_PER_IP: '1000' };
  const branch = await openBranch(lowest);
  const second = await secondInstance(branch, lowest);
  const ask = (number: number): Promise<string> =>
    (number % 2 ? branch : second).guest.outcome('POST /auth/request-code', {
      body: { identifier: `012${String(number).padStart(8, '0')}` },
    });
  async function askForAll(from: number, until: number): Promise<Record<string, number>> {
    const outcomes: string[] = [];
    for (let start = from; start < until; start += 20)
      outcomes.push(...(await Promise.all(Array.from({ length: 20 }, (_, index) => ask(start + index)))));
    return tally(outcomes);
  }

  expect(await askForAll(0, 600)).toEqual({ ok: 600 });
  branch.now += 5 * SECOND;
  expect(await ask(7)).toBe('too_soon');
  expect(await askForAll(600, 1020)).toEqual({ ok: 400, network_busy: 20 });
  branch.now += 10 * MINUTE;
  expect(await ask(1019)).toBe('ok');
});

test('the answer is alike for known and unknown accounts, and a bad number is refused', async () => {
  const branch = await openBranch();
  await signInAs(branch, identifier);
  branch.now += MINUTE;
  const unknown = await branch.guest.call('POST /auth/request-code', { body: { identifier: '01599999999' } });
  expect(await branch.guest.call('POST /auth/request-code', asking)).toEqual(unknown);
  const landline = { body: { identifier: '034841234' } };
  expect(await branch.guest.outcome('POST /auth/request-code', landline)).toBe('invalid_input');
});

test('codes and tokens are stored hashed, and a number that never signs in is forgotten', async () => {
  const branch = await openBranch();
  const { token = '' } = await signInAs(branch, identifier);
  const code = await askForCode(branch, '01599999999');
  expect(await tracesOf(branch, [token, `"${code}"`])).toEqual([]);
  branch.now += HOUR + MINUTE;
  await runJobs(branch.context);
  for (const table of ['signInAttempts', 'signInCodes', 'signInSources'] as const)
    expect(await branch.context.db.selectFrom(table).selectAll().execute()).toEqual([]);
});
