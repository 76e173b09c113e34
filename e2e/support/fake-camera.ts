import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { onTestFinished } from 'vitest';
import type { PhoneOptions } from './phone';

/** Options for a phone whose camera is held over this picture. Chromium plays a lone JPEG as an endless film. */
export async function cameraShowing(picture: Buffer): Promise<PhoneOptions> {
  const folder = mkdtempSync(join(tmpdir(), 'dental-camera-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const film = join(folder, 'film.mjpeg');
  await sharp(picture)
    .resize(360, 360, { fit: 'contain', background: 'white' })
    .extend({ top: 60, bottom: 60, left: 140, right: 140, background: 'white' })
    .jpeg()
    .toFile(film);
  return {
    permissions: ['camera'],
    browserArgs: [
      '--use-fake-device-for-media-stream',
      '--use-fake-ui-for-media-stream',
      `--use-file-for-fake-video-capture=${film}`,
    ],
  };
}
