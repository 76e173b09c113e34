import { STOP_SIGNALS } from '../stop-signals';
import { ReadingFailed } from './list-reader';
import { readPage } from './ocr/read-page';
import { linesOfPage } from './page-lines';
import type { ReaderAnswer } from './photo-reader';

async function answer(photo: Uint8Array): Promise<ReaderAnswer> {
  try {
    return { lines: linesOfPage(await readPage(photo)) };
  } catch (error) {
    if (error instanceof ReadingFailed) return { failure: error.reason };
    throw error;
  }
}

process.on('message', async (photo: Uint8Array) => process.send?.(await answer(photo)));
// A terminal or a supervisor signals every process at once, and the server lets this one finish first.
for (const signal of STOP_SIGNALS) process.on(signal, () => undefined);
// The server has gone, and the models' threads would keep this process alive.
process.on('disconnect', () => process.exit());
