export interface ListReader {
  read(jpeg: Buffer): Promise<{ rawText: string; qty: number }[]>;
  close(): Promise<void>;
}
