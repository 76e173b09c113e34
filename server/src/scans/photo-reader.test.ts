import type { ChildProcess } from 'node:child_process';
import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import type { WrittenLine } from '@dental/core/list-reading/rows';
import sharp from 'sharp';
import { expect, inject, onTestFinished, test as anyDatabaseTest } from 'vitest';
import { FIVE_LINE_LIST } from '../../test/scans';
import type { ListReader } from './list-reader';
import { photoReader } from './photo-reader';

// Reading is costly and touches no database, so once is enough.
const test = anyDatabaseTest.skipIf(inject('postgresUrl'));

function openReader(limits?: Parameters<typeof photoReader>[0]): ListReader {
  const reader = photoReader({ deadline: 170_000, ...limits });
  onTestFinished(() => reader.close());
  return reader;
}

const sheet = (width: number, height: number) =>
  sharp({ create: { width, height, channels: 3, background: 'white' } });

const items = (lines: WrittenLine[]) => lines.filter((line) => !line.looksLike);

test('light writing on dark is read, though it lies on its side', async () => {
  const lines = await openReader().read(await sharp(FIVE_LINE_LIST).negate().rotate(270).toBuffer());
  expect(items(lines).map((line) => line.query?.split(' ').at(-1))).toEqual(['x1', 'x10', 'x2', 'x1', 'x3']);
});

test('a corrupt, huge, blank or textless picture fails with its reason', async () => {
  const reader = openReader();
  const noise = { type: 'gaussian', mean: 128, sigma: 60 } as const;
  const grain = sharp({ create: { width: 1200, height: 1600, channels: 3, background: 'white', noise } });
  for (const [photo, reason] of [
    [FIVE_LINE_LIST.subarray(0, 20_000), 'bad_image'],
    [await sheet(7200, 7200).jpeg().toBuffer(), 'bad_image'],
    [await sheet(1200, 1600).jpeg().toBuffer(), 'no_text'],
    [await sheet(1, 1).jpeg().toBuffer(), 'no_text'],
    [await grain.jpeg().toBuffer(), 'no_text'],
  ] as const)
    await expect(reader.read(photo)).rejects.toMatchObject({ reason });
});

test('a full queue refuses at once, the deadline ends a reading, and closing ends those that take too long', async () => {
  const hasty = openReader({ deadline: 1, mostInQueue: 2 });
  const reasons = [1, 2, 3].map(() => hasty.read(FIVE_LINE_LIST).catch((error) => error.reason));
  expect(await Promise.all(reasons)).toEqual(['too_slow', 'too_slow', 'busy']);

  const closing = openReader({ closingTime: 1 });
  const cutShort = [1, 2].map(() => closing.read(FIVE_LINE_LIST).catch((error) => error.reason));
  await closing.close();
  expect(await Promise.all(cutShort)).toEqual(['interrupted', 'interrupted']);
});

test.for(['SIGINT', 'SIGTERM'] as const)('%s loses no photo, even as the process starts', async (signal) => {
  const children: ChildProcess[] = [];
  const note = (message: unknown) => children.push((message as { process: ChildProcess }).process);
  subscribe('child_process', note);
  const reading = openReader().read(FIVE_LINE_LIST);
  unsubscribe('child_process', note);

  expect(children.map((child) => child.kill(signal))).toEqual([true]);
  expect(items(await reading)).toHaveLength(5);
});

test('the process is gone when idle, and comes back for the next photo', async () => {
  const reader = openReader({ idleTime: 1 });
  const children = () => process.getActiveResourcesInfo().filter((kind) => kind === 'ProcessWrap').length;
  for (let round = 0; round < 2; round++) {
    const reading = reader.read(Buffer.from('no picture'));
    expect(children()).toBeGreaterThan(0);
    await expect(reading).rejects.toMatchObject({ reason: 'bad_image' });
    await expect.poll(children).toBe(0);
  }
});
