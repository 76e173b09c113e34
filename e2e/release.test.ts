import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { openBranch, type TestBranch } from '../server/test/branch';
import { openPhone } from './support/phone';

/** Serves a branch's app as a numbered release, which the page's title shows. Answers only GET. */
async function serveAsRelease(branch: TestBranch): Promise<{ number: number }> {
  const release = { number: 1 };
  const upstream = branch.url;
  const front = createServer(async ({ url, headers: { authorization = '' } }, reply) => {
    const answer = await fetch(upstream + url, { headers: { authorization } }).catch(() => Response.error());
    const type = answer.headers.get('content-type') ?? '';
    const bytes = Buffer.from(await answer.arrayBuffer());
    const stamped = String(bytes)
      .replace('<title>', `<title>Release ${release.number} `)
      .replace('RELEASE = {"id":"', `$&${release.number}`);
    reply.writeHead(answer.status || 502, { 'content-type': type });
    reply.end(type.includes('html') || url?.endsWith('service-worker.js') ? stamped : bytes);
  });
  await once(front.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => front.close().closeAllConnections());
  branch.url = `http://127.0.0.1:${(front.address() as AddressInfo).port}`;
  return release;
}

test('a new release is offered to a page in use, and replaces an untouched page by itself', async () => {
  const branch = await openBranch();
  const account = await branch.signIn();
  const release = await serveAsRelease(branch);
  const phone = await openPhone(branch, { account, path: 'search' });
  const { page, t } = phone;
  await page.evaluate(() => navigator.serviceWorker.ready.then(() => undefined));
  await phone.field(t('search.title')).pressSequentially('gutta');
  await phone.seesNo(t('home.newRelease'));

  release.number = 2;
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await phone.sees(t('home.newRelease'));
  expect(await phone.field(t('search.title')).inputValue()).toBe('gutta');
  await phone.photograph('new-release');
  const [updated] = await Promise.all([page.waitForResponse(/\/app\/search$/), phone.tap(t('home.update'))]);
  expect(await updated.text()).toContain('Release 2');

  // Reading a page through the driver counts as touching it, so this one is judged by what it loads.
  const tab = await page.context().newPage();
  const loaded: boolean[] = [];
  tab.on('response', (response) => {
    if (response.request().isNavigationRequest()) loaded.push(response.fromServiceWorker());
  });
  release.number = 3;
  await tab.goto(`${branch.url}/app/`);
  await expect.poll(() => loaded, { timeout: 30_000 }).toEqual([true, true]);
  await expect
    .poll(() => tab.evaluate(() => fetch('index.html').then((kept) => kept.text())))
    .toContain('Release 3');
  await expect.poll(() => tab.evaluate(() => caches.keys())).toEqual([expect.stringMatching(/^app-3/)]);
});
