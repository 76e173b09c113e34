import { DAY, HOUR, MINUTE } from '@dental/core/duration';
import type { WrittenLine } from '@dental/core/list-reading/rows';
import { expect, onTestFinished, test } from 'vitest';
import { openBranch, TestBranch } from '../../test/branch';
import { Client } from '../../test/client';
import { finishedScan, FIVE_LINE_LIST, scanPhoto } from '../../test/scans';
import { uploadOf } from '../../test/uploads';
import { PHOTOS_KEPT, SCANS_AN_HOUR, SCANS_AT_ONCE } from './jobs';
import type { ListReader } from './list-reader';
import { tidyScans } from './upkeep';
import { currentCatalog } from '../catalog/cache';

const JPEG_START = FIVE_LINE_LIST.subarray(0, 100);
const GLOVES = { rawText: 'Latex gloves medium x4', qty: 4 };

function fixedReader(...lines: WrittenLine[]): ListReader {
  return { read: async () => lines, close: async () => undefined };
}

/** Answers nothing until the server stops. */
function stuckReader(): ListReader {
  let release: (lines: WrittenLine[]) => void;
  const lines = new Promise<WrittenLine[]>((resolve) => (release = resolve));
  return { read: () => lines, close: async () => release([]) };
}

test('lines are matched with their size, doubts are tagged, and remarks are set aside', async () => {
  const reader = fixedReader(
    { rawText: 'Second shelf', qty: 1, looksLike: 'stray' },
    { rawText: 'K-file #15 25mm x2', qty: 2 },
    { ...GLOVES, isQtyDoubtful: true },
    { rawText: 'Paper points - 25', qty: 25 },
    { rawText: 'Zebra saddlecloth qqq', qty: 1, isCutAfter: true },
  );
  const branch = await openBranch({}, { reader });
  const { lines, setAside, isCutShort } = await scanPhoto(await branch.signIn(), JPEG_START);
  expect({ setAside, isCutShort }).toMatchObject({
    setAside: [{ rawText: 'Second shelf' }],
    isCutShort: true,
  });
  expect(lines.map((line) => line.confidence >= 0.6)).toEqual([true, false, false, false]);
  const { offerByVariantId } = await currentCatalog(branch.context);
  expect(offerByVariantId.get(lines[0]!.matchedVariantId!)?.variant.label).toMatch(/15\D+25/);
});

test('a scan and its photo reach their owner only, and are gone after a week', async () => {
  const branch = await openBranch({}, { reader: fixedReader(GLOVES) });
  const owner = await branch.signIn();
  const params = await scanPhoto(owner, FIVE_LINE_LIST);
  for (const other of [await branch.signIn(), await branch.manager()])
    for (const route of ['GET /scans/:id', 'GET /scans/:id/photo', 'POST /scans/:id/done'] as const)
      expect(await other.outcome(route, { params })).toBe('not_found');
  const photo = await owner.send('GET /scans/:id/photo', { params });
  expect(FIVE_LINE_LIST.equals(Buffer.from(await photo.arrayBuffer()))).toBe(true);
  await owner.call('POST /scans/:id/done', { params });
  expect(await owner.call('GET /scans/:id', { params })).toMatchObject({ status: 'done' });

  branch.now += 7 * DAY + MINUTE;
  await tidyScans(branch.context);
  expect(await owner.outcome('GET /scans/:id', { params })).toBe('not_found');
  expect(await branch.context.db.selectFrom('scanPhotos').select('id').execute()).toEqual([]);
});

test('an upload that is too large, no picture or missing is refused with the reason', async () => {
  const student = await (await openBranch({}, { reader: fixedReader(GLOVES) })).signIn();
  expect(
    await student.refused('POST /scans', uploadOf('photo', Buffer.concat([JPEG_START], 4 * 1024 * 1024 + 1))),
  ).toMatchObject({
    http: 413,
    message: expect.stringContaining('4 MB'),
  });
  expect(await student.outcome('POST /scans', uploadOf('photo', Buffer.from('<svg/>')))).toBe('bad_image');
  expect(await student.outcome('POST /scans', uploadOf('photo', Buffer.alloc(0)))).toBe('bad_image');
  expect(await student.outcome('POST /scans', uploadOf('file', JPEG_START))).toBe('invalid_input');
  expect(await student.outcome('POST /scans')).toBe('invalid_input');
});

test('an account has so many scans an hour, and only its newest photos are kept', async () => {
  const branch = await openBranch({}, { reader: fixedReader(GLOVES) });
  const student = await branch.signIn();
  for (let count = 0; count < SCANS_AN_HOUR; count++) {
    await student.call('POST /scans', uploadOf('photo', JPEG_START));
    await branch.context.background.finished();
  }
  expect(await student.outcome('POST /scans', uploadOf('photo', JPEG_START))).toBe('too_many_scans');
  expect(await branch.context.db.selectFrom('scanPhotos').select('id').execute()).toHaveLength(PHOTOS_KEPT);
  expect(await (await branch.signIn()).outcome('POST /scans', uploadOf('photo', JPEG_START))).toBe('ok');
  branch.now += HOUR;
  expect(await student.outcome('POST /scans', uploadOf('photo', JPEG_START))).toBe('ok');
});

test('a second instance shares the limit, and fails the scans of one that never answers', async () => {
  const first = await openBranch({}, { reader: stuckReader() });
  const student = await first.signIn();
  const second = new TestBranch();
  const { DATA_DIR, DATABASE_URL } = first.context.settings;
  await second.start({ DATA_DIR, DATABASE_URL }, { reader: fixedReader(GLOVES) });
  onTestFinished(() => second.close());
  const atSecond = new Client(second.url, student.token);

  const params = await student.call('POST /scans', uploadOf('photo', JPEG_START));
  const outcomes = await Promise.all(
    Array.from({ length: 6 }, () => student.outcome('POST /scans', uploadOf('photo', JPEG_START))),
  );
  expect(outcomes.filter((outcome) => outcome === 'ok')).toHaveLength(SCANS_AT_ONCE - 1);
  expect(await atSecond.outcome('POST /scans', uploadOf('photo', JPEG_START))).toBe('still_reading');
  expect(await atSecond.call('GET /scans/:id', { params })).toMatchObject({ status: 'recognising' });

  second.now += 2 * MINUTE;
  expect(await finishedScan(atSecond, params)).toMatchObject({
    status: 'failed',
    failure: { error: 'interrupted' },
  });
  const retried = await scanPhoto(atSecond, JPEG_START);
  expect(await student.call('GET /scans/:id', { params: retried })).toMatchObject({ lines: [GLOVES] });
});

test('a pasted list of 500 lines is read, and a longer one is refused with the limit', async () => {
  const student = await (await openBranch()).signIn();
  const body = (lines: number) => ({ body: { text: 'Alginate x2\n\n'.repeat(lines) } });
  const { lines } = await student.call('POST /lists/read', body(500));
  expect(lines).toHaveLength(500);
  expect(lines[499]).toMatchObject({ rawText: 'Alginate x2', qty: 2, matchedVariantId: expect.any(Number) });
  expect(await student.refused('POST /lists/read', body(501))).toMatchObject({
    error: 'too_large',
    message: expect.stringContaining('500'),
  });
});
