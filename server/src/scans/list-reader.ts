import type { ScanFailure } from '@dental/core/api/scans';

/** A reader must give `rawText` and `qty`. The rest is what it may have learnt from the page's layout. */
export interface ReadLine {
  rawText: string;
  qty: number;
  /** The item alone, where `rawText` can't be parsed for it, as in a table. */
  query?: string;
  isQtyDoubtful?: boolean;
  /** Part of the item was guessed at, such as a shade. */
  isTextDoubtful?: boolean;
  /** It may be a title or a remark, so it is kept only if it clearly names a product. */
  mayBeRemark?: boolean;
}

export interface ListReader {
  /** Rejects with `ReadingFailed` where the reason is one that the user can act on. */
  read(jpeg: Buffer): Promise<ReadLine[]>;
  close(): Promise<void>;
}

export class ReadingFailed extends Error {
  constructor(readonly reason: ScanFailure) {
    super(`The list was not read: ${reason}`);
  }
}
