import { readFileSync } from 'node:fs';
import { setTimeout as pause } from 'node:timers/promises';
import type { Scan } from '@dental/core/api/scans';
import type { Client } from './client';

export const PHOTOS = new URL('../../bench/scan-photos/', import.meta.url);
export const FIVE_LINE_LIST = readFileSync(new URL('tuning/07.jpg', PHOTOS));

export function photoUpload(photo: Buffer, field = 'photo'): { form: FormData } {
  const form = new FormData();
  form.append(field, new Blob([new Uint8Array(photo)]), 'list.jpg');
  return { form };
}

export async function finishedScan(client: Client, params: { id: string }): Promise<Scan> {
  for (;;) {
    const scan = await client.call('GET /scans/:id', { params });
    if (scan.status !== 'recognising') return scan;
    await pause(100);
  }
}

export async function scanPhoto(client: Client, photo: Buffer): Promise<Scan> {
  return finishedScan(client, await client.call('POST /scans', photoUpload(photo)));
}
