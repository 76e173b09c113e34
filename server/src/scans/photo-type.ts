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
export function asPhoto(bytes: Buffer): UploadedPhoto {
  const start = bytes.toString('hex', 0, 12);
  const [mediaType] = Object.entries(SIGNATURES).find(([, signature]) => signature.test(start)) ?? [];
  if (!mediaType) throw scanRefusal('bad_image');
  return { bytes, mediaType };
}
