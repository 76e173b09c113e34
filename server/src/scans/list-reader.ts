import type { ScanFailure } from '@dental/core/api/scans';
import type { WrittenLine } from '@dental/core/list-reading/rows';

export interface ListReader {
  /** Rejects with `ReadingFailed` where the reason is one that the user can act on. */
  read(jpeg: Buffer): Promise<WrittenLine[]>;
  close(): Promise<void>;
}

export class ReadingFailed extends Error {
  constructor(readonly reason: ScanFailure) {
    super(`The list was not read: ${reason}`);
  }
}
