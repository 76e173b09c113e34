import { readFileSync } from 'node:fs';
import { setTimeout as pause } from 'node:timers/promises';
import type { Scan } from '@dental/core/api/scans';
import type { Client } from './client';
import { uploadOf } from './uploads';

export const PHOTOS = new URL('../../bench/scan-photos/', import.meta.url);
export const FIVE_LINE_LIST = readFileSync(new URL('tuning/07.jpg', PHOTOS));

export async function finishedScan(client: Client, params: { id: string }): Promise<Scan> {
  for (;;) {
    const scan = await client.call('GET /scans/:id', { params });
    if (scan.status !== 'recognising') return scan;
    await pause(100);
  }
}

export async function scanPhoto(client: Client, photo: Buffer): Promise<Scan> {
  return finishedScan(client, await client.call('POST /scans', uploadOf('photo', photo)));
}
