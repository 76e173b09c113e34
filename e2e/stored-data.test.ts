import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { expect, onTestFinished, test } from 'vitest';
import { SQLITE_FILE } from '../server/src/db/open';
import { openBranch, type TestBranch } from '../server/test/branch';
import { Client } from '../server/test/client';
import { COTTON, GAUZE, handOver, place, shortOf } from '../server/test/counter';
import { savedCart, seesPass } from './support/ordering';
import { openPhone } from './support/phone';

const FIXTURES = join(import.meta.dirname, 'fixtures');
const DATABASE = 'database.sqlite.gz';
const DEVICE = 'device.json.gz';

function readFixture(release: string, file: string): Buffer {
  return gunzipSync(readFileSync(join(FIXTURES, release, file)));
}

function openDatabaseOf(release: string): Promise<TestBranch> {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'dental-release-'));
  onTestFinished(() => rmSync(DATA_DIR, { recursive: true }));
  writeFileSync(join(DATA_DIR, SQLITE_FILE), readFixture(release, DATABASE));
  return openBranch({ DATA_DIR });
}

function failEveryCall(): void {
  XMLHttpRequest.prototype.send = function () {
    this.dispatchEvent(new Event('error'));
  };
}

// At a release: RECORD_RELEASE=<version> npx vitest run e2e/stored-data.test.ts
const { RECORD_RELEASE } = process.env;
if (RECORD_RELEASE) {
  test(`records what a branch and a phone store in ${RECORD_RELEASE}`, async () => {
    const branch = await openBranch();
    const by = await branch.signIn('student', { language: 'ar' });
    const [cotton, gauze] = [await branch.variant(COTTON, 20), await branch.variant(GAUZE, 20)];
    const past = await place(branch, [{ variantId: cotton, qty: 3 }], { by });
    await (await branch.manager()).call('POST /orders/:id/short', shortOf(past, cotton, 1));
    await handOver(branch, past);
    const open = await place(branch, [{ variantId: gauze, qty: 2 }], { by });

    const phone = await openPhone(branch, { account: by, language: 'ar' });
    await phone.tap(phone.t('kits.add'));
    await phone.tapTab(phone.t('tabs.orders'));
    await phone.sees(open.code);
    const stored = async () => JSON.stringify(await phone.page.context().storageState({ indexedDB: true }));
    await expect.poll(stored).toMatch(/"key":"catalog-\d+"/);
    const device = { token: by.token, code: open.code, storage: JSON.parse(await stored()) };

    const folder = join(FIXTURES, RECORD_RELEASE);
    mkdirSync(folder, { recursive: true });
    await branch.close();
    writeFileSync(join(folder, DEVICE), gzipSync(JSON.stringify(device)));
    writeFileSync(
      join(folder, DATABASE),
      gzipSync(readFileSync(join(branch.context.settings.DATA_DIR, SQLITE_FILE))),
    );
    phone.expectFailedRequest(/ERR_/);
  });
}

test.for(readdirSync(FIXTURES))('a database from %s opens whole and goes on working', async (release) => {
  const branch = await openDatabaseOf(release);
  const student = new Client(branch.url, JSON.parse(readFixture(release, DEVICE).toString()).token);

  const { orders } = await student.call('GET /orders');
  const [past, open] = orders.sort((a, b) => a.status.localeCompare(b.status));
  expect(await student.call('GET /me')).toMatchObject({ name: 'Test student', studyYear: 2, language: 'ar' });
  expect(past).toMatchObject({
    status: 'collected',
    cashReceived: '380.00',
    lines: [{ sku: COTTON, qty: 3, shortQty: 1 }],
  });
  expect((await student.call('GET /lists')).lists).toHaveLength(2);
  expect(await branch.stockOf(await branch.variant(COTTON))).toEqual({ onHand: 17, reserved: 0, stock: 17 });

  await student.call('POST /orders/:id/cancel', { params: open });
  expect(await branch.stockOf(await branch.variant(GAUZE))).toEqual({ onHand: 20, reserved: 0, stock: 20 });
});

test.for(readdirSync(FIXTURES))(
  'a device store from %s opens with no help from the server',
  async (release) => {
    const branch = await openDatabaseOf(release);
    const { storage, code } = JSON.parse(readFixture(release, DEVICE).toString());
    storage.origins[0].origin = branch.url;
    const phone = await openPhone(branch, {
      language: 'ar',
      storageState: storage,
      path: 'cart',
      beforeApp: failEveryCall,
    });

    await phone.sees(phone.t('common.offline'));
    await phone.sees(phone.locale.price('5215.00'));
    expect(await savedCart(phone)).toHaveLength(31);
    await phone.tapTab(phone.t('tabs.orders'));
    await phone.tap(new RegExp(code));
    await seesPass(phone);
  },
);
