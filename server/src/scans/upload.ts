import { MAX_PHOTO_MEGABYTES } from '@dental/core/api/scans';
import type { FastifyRequest } from 'fastify';
import { readUpload } from '../admin/upload';
import { scanRefusal } from './refusals';

export interface UploadedPhoto {
  bytes: Buffer;
  mediaType: string;
}

const SIGNATURES = {
  'image/jpeg': /^ffd8ff/,
  'image/png': /^89504e47/,
  'image/webp': /^52494646.{8}57454250/,
};

/** Only the first bytes are looked at here. Decoding is left to the reader's own process. */
export async function receivePhoto(request: FastifyRequest): Promise<UploadedPhoto> {
  const bytes = await readUpload(request, 'photo', MAX_PHOTO_MEGABYTES);
  const start = bytes.toString('hex', 0, 12);
  const [mediaType] = Object.entries(SIGNATURES).find(([, signature]) => signature.test(start)) ?? [];
  if (!mediaType) throw scanRefusal('bad_image');
  return { bytes, mediaType };
}
