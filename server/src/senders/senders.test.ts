import { inspect } from 'node:util';
import { expect, inject, onTestFinished, test } from 'vitest';
import { openBranch } from '../../test/branch';
import { Client } from '../../test/client';
import { startMailServer, startSmsGateway } from '../../test/gateways';
import { startServerProcess } from '../../test/server-process';
import { createStorage } from '../../test/storage';
import { readSettings } from '../settings';
import { chooseSender } from './choose-sender';
import type { CodeSender } from './code-sender';

const NUMBER = '+201012345678';
const ADDRESS = 'test.student+kit@example.com';
const SECRET = 'gateway-secret';
const smsUrl = (host: string): string => `http://${host}/send?key=${SECRET}&to={to}&text={text}`;
const smtpUrl = (host: string): string => `smtp://branch:${SECRET}@${host}`;
const codeIn = (message: string | null): string => /: (\d{6})\s/.exec(message ?? '')?.[1] ?? '';

function senderWith(environment: NodeJS.ProcessEnv): CodeSender {
  return chooseSender(readSettings(environment));
}

test('a code sent by SMS signs in, fits one Arabic message, and e-mail points to the number', async () => {
  const gateway = await startSmsGateway();
  const { guest } = await openBranch({}, { sender: senderWith({ SMS_URL: smsUrl(gateway.host) }) });
  await guest.call('POST /auth/request-code', {
    body: { identifier: NUMBER },
    headers: { 'accept-language': 'ar' },
  });
  const query = gateway.received[0].url.searchParams;
  expect(query.get('to')).toBe(NUMBER);
  expect(query.get('text')).toMatch(/^رمز.{1,67}$/s);
  expect(
    await guest.outcome('POST /auth/verify', {
      body: { identifier: NUMBER, code: codeIn(query.get('text')) },
    }),
  ).toBe('ok');
  expect(await guest.refused('POST /auth/request-code', { body: { identifier: ADDRESS } })).toMatchObject({
    error: 'channel_unavailable',
    message: expect.stringContaining('Sign in with your mobile number'),
  });
});

test('a code sent by e-mail signs in, and a number points to e-mail', async () => {
  const server = await startMailServer();
  const sender = senderWith({ SMTP_URL: smtpUrl(server.host), MAIL_FROM: 'branch@example.com' });
  const { guest } = await openBranch({}, { sender });
  await guest.call('POST /auth/request-code', { body: { identifier: ADDRESS } });
  expect(server.received).toEqual([
    {
      login: `branch ${SECRET}`,
      recipients: [ADDRESS],
      source: expect.stringContaining('From: branch@example.com'),
    },
  ]);
  const code = codeIn(server.received[0].source);
  expect(await guest.outcome('POST /auth/verify', { body: { identifier: ADDRESS, code } })).toBe('ok');
  expect(await guest.refused('POST /auth/request-code', { body: { identifier: NUMBER } })).toMatchObject({
    error: 'channel_unavailable',
    message: expect.stringContaining('Sign in with your e-mail address'),
  });
});

test('a message stays text in a query, a form and a mail header', async () => {
  const [gateway, server] = [await startSmsGateway(), await startMailServer()];
  const notice = { subject: 'Ready\r\nBcc: other@example.com', text: 'جاهز &to=1 #{to} $& 100% +\n' };
  const both = senderWith({ SMS_URL: smsUrl(gateway.host), SMTP_URL: smtpUrl(server.host) });
  await both.sendNotice(NUMBER, notice);
  await both.sendNotice(ADDRESS, notice);
  const SMS_URL = `http://branch:p%40ss@${gateway.host}/send?to={digits}&text={text}`;
  await senderWith({ SMS_URL, SMS_METHOD: 'POST' }).sendNotice(NUMBER, notice);

  const [get, post] = gateway.received;
  expect(Object.fromEntries(get.url.searchParams)).toEqual({ key: SECRET, to: NUMBER, text: notice.text });
  expect(Object.fromEntries(new URLSearchParams(post.body))).toEqual({
    to: '201012345678',
    text: notice.text,
  });
  expect([post.method, post.url.search, post.headers.authorization]).toEqual([
    'POST',
    '',
    `Basic ${btoa('branch:p@ss')}`,
  ]);
  expect(server.received[0].recipients).toEqual([ADDRESS]);
  expect(server.received[0].source).not.toMatch(/^Bcc:/m);
});

test.for(['refuse', 'hang', 'redirect'] as const)(
  'when a gateway does "%s", the error holds no code, recipient or secret',
  async (behaviour) => {
    const [gateway, server] = [await startSmsGateway(), await startMailServer()];
    gateway.behaviour = server.behaviour = behaviour;
    const SEND_TIMEOUT_MS = behaviour === 'hang' ? '500' : undefined;
    const sender = senderWith({
      SMS_URL: smsUrl(gateway.host),
      SMTP_URL: smtpUrl(server.host),
      SEND_TIMEOUT_MS,
    });
    for (const identifier of [NUMBER, ADDRESS]) {
      const error = inspect(
        await sender.sendCode(identifier, '654321', 'en').catch((thrown: unknown) => thrown),
      );
      expect(error).toMatch(/The (SMS gateway|mail server)/);
      expect(error).not.toMatch(/654321|1012345678|example\.com|gateway-secret/);
    }
    expect(gateway.received.map(({ url }) => url.pathname)).not.toContain('/moved');
  },
);

test('wrong settings are named at start, without their secrets', () => {
  expect(() => senderWith({ NODE_ENV: 'production' })).toThrow('Set SMS_URL or SMTP_URL');
  for (const SMS_URL of [`http://127.0.0.1/?key=${SECRET}&to={to}`, 'http://{to}/?text={text}', SECRET]) {
    expect(() => senderWith({ SMS_URL })).toThrow('SMS_URL');
    expect(() => senderWith({ SMS_URL })).not.toThrow(SECRET);
  }
  expect(() => senderWith({ CODES_PER_IP: '999' })).toThrow('CODES_PER_IP');
});

test('a production server logs no code or secret, and a failed send can be retried at once', async () => {
  const gateway = await startSmsGateway();
  const storage = await createStorage(inject('postgresUrl'));
  const settings = { NODE_ENV: 'production', LOG_LEVEL: 'info', SMS_URL: smsUrl(gateway.host) };
  const server = await startServerProcess({ ...storage.environment, ...settings });
  onTestFinished(() => server.stop().then(storage.remove));
  const guest = new Client(server.url);

  const asking = { body: { identifier: NUMBER } };
  gateway.behaviour = 'refuse';
  expect(await guest.refused('POST /auth/request-code', asking)).toMatchObject({
    http: 503,
    error: 'send_failed',
  });
  gateway.behaviour = 'accept';
  await guest.call('POST /auth/request-code', asking);
  const [unsent, sent] = gateway.received.map(({ url }) => codeIn(url.searchParams.get('text')));
  const enter = (code: string): Promise<string> =>
    guest.outcome('POST /auth/verify', { body: { identifier: NUMBER, code } });
  expect([await enter(unsent), await enter(sent)]).toEqual(['wrong_code', 'ok']);

  const { output: log } = await server.stop();
  expect(log).toContain('The SMS gateway answered 500');
  expect(log).not.toMatch(new RegExp(`(?<![\\d.])(${unsent}|${sent})(?!\\d)|${SECRET}|1012345678`));
});
