import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { LANGUAGES } from '@dental/core/language';
import { expect, test } from 'vitest';
import { openBranch } from '../../test/branch';
import { COTTON, place } from '../../test/counter';
import { startMailServer, startSmsGateway } from '../../test/gateways';
import { HAS_KANNEL, startKannel } from '../../test/kannel';
import { temporaryStorage } from '../../test/running-branch';
import { runCommand } from '../../test/server-process';
import { PACKAGE_ROOT } from '../paths';
import { readSettings } from '../settings';
import { chooseSender } from './choose-sender';
import { codeMessage } from './code-message';

const NUMBER = '+201012345678';
const NOTICE = { subject: '', text: 'جاهز "now" \\ {to}\n😀' };

/** The settings under a gateway's heading in the docs, pointed at `host`. */
function documented(gateway: string, host: string): NodeJS.ProcessEnv {
  const [, section = ''] = readFileSync(join(PACKAGE_ROOT, 'docs/senders.md'), 'utf8').split(
    `### ${gateway}\n`,
  );
  const settings = [...section.split('\n#')[0]!.matchAll(/^(SMS_\w+)='(.*)'$/gm)];
  return Object.fromEntries(
    settings.map(([, name, value]) => [name, value!.replace(/[\w.]+:\d{4,5}/, host)]),
  );
}

const senderWith = (environment: NodeJS.ProcessEnv) => chooseSender(readSettings(environment));

if (!HAS_KANNEL) console.warn('Kannel is not installed, so no message is sent through it.');

test.runIf(HAS_KANNEL || process.env.CI).for(LANGUAGES)(
  'through Kannel, a code is one SMS and a Ready message arrives whole (%s)',
  async (language) => {
    const { host, parts } = await startKannel();
    const kannel = senderWith(documented('Kannel', host));
    await kannel.sendCode(NUMBER, '123456', language);
    await expect.poll(() => parts).toEqual([codeMessage('123456', language).text]);
    parts.length = 0;

    const branch = await openBranch();
    const by = await branch.signIn('student', { language });
    const order = await place(branch, [{ variantId: await branch.variant(COTTON, 5), qty: 1 }], { by });
    let sent = '';
    branch.context.sender.sendNotice = (to, notice) =>
      kannel.sendNotice(to, { ...notice, text: (sent = notice.text) });
    await branch.makeReady(order);
    await expect.poll(() => sent !== '' && parts.join('') === sent).toBe(true);
    expect(sent).toContain(order.code);
    expect(parts.length).toBeGreaterThan(1);
  },
);

test('SMS Gateway for Android gets JSON in which the text stays text', async () => {
  const gateway = await startSmsGateway();
  gateway.answer = JSON.stringify({
    id: 'a1',
    state: 'Pending',
    recipients: [{ phoneNumber: NUMBER, state: 'Pending', error: null }],
  });
  await senderWith(documented('SMS Gateway for Android', gateway.host)).sendNotice(NUMBER, NOTICE);

  const { method, url, headers, body } = gateway.received[0]!;
  expect([method, url.pathname, headers['content-type']]).toEqual(['POST', '/message', 'application/json']);
  expect(headers.authorization).toBe(`Basic ${btoa('sms:SECRET')}`);
  expect(JSON.parse(body)).toEqual({ textMessage: { text: NOTICE.text }, phoneNumbers: [NUMBER] });
});

test('Jasmin gets UTF-16BE in hex, and only its Success counts', async () => {
  const gateway = await startSmsGateway();
  const send = () =>
    senderWith(documented('Jasmin', gateway.host)).sendNotice(NUMBER, { subject: '', text: 'أرنب' });
  gateway.answer = 'Success "07033084"';
  await send();
  expect(Object.fromEntries(gateway.received[0]!.url.searchParams)).toMatchObject({
    to: '201012345678',
    coding: '8',
    'hex-content': '0623063106460628',
  });
  gateway.answer = 'Welcome to nginx';
  await expect(send()).rejects.toThrow('not with success');
});

test.for([
  ['Error "No route found"', false],
  ['ERR: 104', false],
  ['{"status": "failed"}', false],
  ['{"success":false}', false],
  ['{"error":"no credit"}', false],
  ['{"error":{"code":3}}', false],
  ['0: Accepted for delivery', true],
  ['{"error":null,"errors":[],"status":"queued"}', true],
  ['{"error":"","text":"Reason: \\"error\\": \\"ours\\""}', true],
  ['', true],
] as const)('a 2xx answer of %s counts as sent: %s', async ([answer, isSent]) => {
  const gateway = await startSmsGateway();
  gateway.answer = answer;
  const sending = senderWith({ SMS_URL: `http://${gateway.host}/?to={to}&text={text}` }).sendNotice(
    NUMBER,
    NOTICE,
  );
  expect(
    await sending.then(
      () => true,
      () => false,
    ),
  ).toBe(isSent);
});

test('a code that a slow gateway delivers after the timeout still signs in', async () => {
  const gateway = await startSmsGateway();
  gateway.behaviour = 'hang';
  const sender = senderWith({
    SMS_URL: `http://${gateway.host}/?to={to}&text={text}`,
    SEND_TIMEOUT_MS: '1500',
  });
  const { guest } = await openBranch({ LOG_LEVEL: 'silent' }, { sender });
  expect(await guest.call('POST /auth/request-code', { body: { identifier: NUMBER } })).toMatchObject({
    isDelayed: true,
  });
  const [code = ''] = /\d{6}/.exec(gateway.received[0]!.url.searchParams.get('text')!) ?? [];
  expect(await guest.outcome('POST /auth/verify', { body: { identifier: NUMBER, code } })).toBe('ok');
});

test.for(['smtps://HOST', 'smtp://HOST?requireTLS=true'])(
  'mail goes to %s over TLS, and only to a trusted certificate',
  async (address) => {
    const { DATA_DIR } = await temporaryStorage(undefined);
    const [key, cert] = [join(DATA_DIR, 'key.pem'), join(DATA_DIR, 'cert.pem')];
    const selfSigned = 'req -x509 -newkey rsa:2048 -nodes -subj /CN=test -addext subjectAltName=IP:127.0.0.1';
    execFileSync('openssl', [...selfSigned.split(' '), '-keyout', key, '-out', cert], { stdio: 'ignore' });
    const server = await startMailServer({
      key: readFileSync(key),
      cert: readFileSync(cert),
      secure: address.startsWith('smtps'),
    });
    const SMTP_URL = address.replace('HOST', `shop:secret@${server.host}`);
    const send = (settings = {}) =>
      runCommand(['test-message', 'owner@example.test'], { SMTP_URL, ...settings });

    expect(await send()).toEqual({
      exitCode: 1,
      output: expect.stringContaining('certificate is not trusted'),
    });
    expect(await send({ NODE_EXTRA_CA_CERTS: cert })).toMatchObject({ exitCode: 0 });
    expect(server.received).toMatchObject([{ login: 'shop secret', recipients: ['owner@example.test'] }]);
  },
);

test('the test message says what went wrong', async () => {
  const gateway = await startSmsGateway();
  const SMS_URL = `http://${gateway.host}/?to={to}&text={text}`;
  gateway.answer = 'Error "No credit"';
  expect((await runCommand(['test-message', NUMBER], { SMS_URL })).output).toContain(
    'It said: Error "No credit"',
  );
  expect(await runCommand(['test-message', NUMBER], {})).toEqual({
    exitCode: 1,
    output: expect.stringContaining('Set SMS_URL'),
  });
});
