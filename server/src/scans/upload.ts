import { MAX_PHOTO_BYTES, MAX_PHOTO_MEGABYTES } from '@dental/core/api/scans';
import type { FastifyError, FastifyRequest } from 'fastify';
import { refusal } from '../http/refusal';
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
  const bytes = await request
    .file({ limits: { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 10, fieldSize: 1000 } })
    .then((file) => (file?.fieldname === 'photo' ? file.toBuffer() : undefined))
    .catch((error: FastifyError) => {
      if (error.code !== 'FST_REQ_FILE_TOO_LARGE') return undefined;
      throw scanRefusal('photo_too_large', { megabytes: MAX_PHOTO_MEGABYTES });
    });
  if (!bytes) throw refusal('invalid_input', { fields: ['photo'] });
  const start = bytes.toString('hex', 0, 12);
  const [mediaType] = Object.entries(SIGNATURES).find(([, signature]) => signature.test(start)) ?? [];
  if (!mediaType) throw scanRefusal('bad_image');
  return { bytes, mediaType };
}
