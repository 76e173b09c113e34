import { DAY, MINUTE } from '@dental/core/duration';
import { expect, test } from 'vitest';
import { askForCode, signInAs, storageOf } from '../../test/accounts';
import { openBranch, type TestBranch } from '../../test/branch';
import { runCommand } from '../../test/server-process';
import { change } from '../db/change';
import { issueCode } from './issued-codes';

const verify = (branch: TestBranch, identifier: string, code: string) =>
  branch.guest.outcome('POST /auth/verify', { body: { identifier, code } });

test('past the day’s unused codes, new numbers get no SMS, known ones do, and the answers are alike', async () => {
  const branch = await openBranch({ UNUSED_SMS_PER_DAY: '3' });
  const manager = await branch.manager();
  for (let count = 0; count < 5; count += 1) await branch.signIn();
  const ask = (identifier: string) => branch.guest.call('POST /auth/request-code', { body: { identifier } });
  const strangers = Array.from({ length: 8 }, (_, index) => `0111000000${index}`);
  await Promise.all(strangers.map(ask));
  expect(strangers.filter((number) => branch.lastCodeFor(number))).toHaveLength(3);

  branch.now += MINUTE;
  expect(await ask(manager.identifier)).toEqual(await ask('01220000000'));
  expect(await verify(branch, manager.identifier, branch.lastCodeFor(manager.identifier))).toBe('ok');
  expect(await ask('new@example.test')).toMatchObject({ newNumbersPaused: false });
  expect((await manager.call('GET /admin/alerts')).alerts).toMatchObject([{ kind: 'sms_ceiling' }]);

  branch.now += DAY;
  expect(await askForCode(branch, '01220000000')).toMatch(/^\d{6}$/);
  expect((await manager.call('GET /admin/alerts')).alerts).toEqual([]);
});

test('the server’s own code lets a locked-out manager in, once', async () => {
  const branch = await openBranch();
  branch.now = Date.now();
  const { identifier } = await branch.manager();
  branch.now += MINUTE;
  const sent = await askForCode(branch, identifier);
  for (let tries = 0; tries < 5; tries += 1) await verify(branch, identifier, 'wrong');
  expect(await verify(branch, identifier, sent)).toBe('wrong_code');

  const { output } = await runCommand(['code', identifier], storageOf(branch));
  const [code = ''] = /\d{4} \d{4} \d{4}/.exec(output) ?? [];
  expect(await verify(branch, '01110000000', code)).toBe('wrong_code');
  expect([await verify(branch, identifier, code), await verify(branch, identifier, code)]).toEqual([
    'ok',
    'wrong_code',
  ]);
});

test('a reviewer’s code works again until it expires, and never for staff', async () => {
  const branch = await openBranch();
  const manager = await branch.manager();
  const issue = (identifier: string) =>
    change(branch.context, null, (current) => issueCode(current, identifier, 7));
  await expect(issue(manager.identifier)).rejects.toThrow('customer');

  const [reviewer, promoted] = ['review@example.test', 'soon@example.test'];
  const [code, other] = [await issue(reviewer), await issue(promoted)];
  await manager.call('PUT /admin/team', { body: { identifier: promoted, role: 'staff' } });
  expect(await verify(branch, promoted, other)).toBe('wrong_code');
  branch.now += 7 * DAY - MINUTE;
  expect([await verify(branch, reviewer, code), await verify(branch, reviewer, code)]).toEqual(['ok', 'ok']);
  branch.now += MINUTE;
  expect(await verify(branch, reviewer, code)).toBe('wrong_code');
});

test('a code that has expired is called so, and a mistyped one is not', async () => {
  const branch = await openBranch();
  const identifier = '01110000000';
  const code = await askForCode(branch, identifier);
  const messageFor = async (typed: string) =>
    (
      await branch.guest.refused('POST /auth/verify', {
        body: { identifier, code: typed },
        headers: { 'accept-language': 'en' },
      })
    ).message;
  expect(await messageFor('wrong')).toBe('Wrong code');
  branch.now += 10 * MINUTE;
  expect(await messageFor(code)).toContain('expired');
});

test('limits and codes from a clock that was far ahead count for nothing once it is right', async () => {
  const branch = await openBranch();
  const identifier = '01110000000';
  branch.now += 400 * DAY;
  const early = await askForCode(branch, '01220000000');
  await askForCode(branch, identifier);
  for (let tries = 0; tries < 5; tries += 1) await verify(branch, identifier, 'wrong');
  branch.now -= 400 * DAY;

  expect((await signInAs(branch, identifier)).profile.phone).toBe('+201110000000');
  expect(await verify(branch, '01220000000', early)).toBe('wrong_code');
});
