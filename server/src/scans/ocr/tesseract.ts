import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import sharp from 'sharp';
import { createWorker, OEM, PSM } from 'tesseract.js';
import { cutOut, type Mark } from './marks';
import { boxAround, type Raster } from './raster';
import type { Word } from './words';

/** One line of writing, black on white, and the way back to the page's own columns. */
export interface Strip {
  png: Buffer;
  toPage: (x: number) => number;
}

/** `isRaw` skips Tesseract's own search for the line, which can find none in a short strip. */
export type Model = (strip: Strip, options?: { isRaw?: boolean; onlyThese?: string }) => Promise<Word[]>;

const LETTER_HEIGHT = 30;
const MARGIN = 14;
/** However sure the model is of an Arabic-Indic digit, it is usually wrong. */
const GUESSED = 45;

export async function toStrip(page: Raster, marks: Mark[], unit: number): Promise<Strip> {
  const { width, height, pixels } = cutOut(page, marks);
  const scale = LETTER_HEIGHT / unit;
  const png = await sharp(
    pixels.map((ink) => 255 - ink),
    { raw: { width, height, channels: 1 } },
  )
    .resize(Math.ceil(width * scale), Math.ceil(height * scale), { fit: 'fill' })
    .extend({ top: MARGIN, bottom: MARGIN, left: MARGIN, right: MARGIN, background: 'white' })
    .toColourspace('b-w')
    .png({ compressionLevel: 0 })
    .toBuffer();
  const { left } = boxAround(marks);
  return { png, toPage: (x) => left + (x - MARGIN) / scale };
}

export async function loadModel(language: 'eng' | 'ara'): Promise<Model> {
  const installed = dirname(createRequire(import.meta.url).resolve(`@tesseract.js-data/${language}`));
  // Without these two options it would fetch the model from a CDN and save it in the working folder.
  const options = { langPath: join(installed, '4.0.0_best_int'), cacheMethod: 'none' };
  const worker = await createWorker(language, OEM.LSTM_ONLY, options);
  await worker.setParameters({
    tessedit_pageseg_mode: PSM.SINGLE_LINE,
    tessedit_do_invert: '0',
    user_defined_dpi: '300',
  });
  return async ({ png, toPage }, { isRaw, onlyThese = '' } = {}) => {
    await worker.setParameters({
      tessedit_char_whitelist: onlyThese,
      tessedit_pageseg_mode: isRaw ? PSM.RAW_LINE : PSM.SINGLE_LINE,
    });
    const { data } = await worker.recognize(png, {}, { text: false, blocks: true });
    return (data.blocks ?? [])
      .flatMap((block) => block.paragraphs.flatMap((paragraph) => paragraph.lines))
      .flatMap((line) => line.words)
      .map(({ text, confidence, bbox }) => ({
        text: text.replace(/\p{Cf}/gu, '').trim(),
        confidence: /[٠-٩]/.test(text) ? Math.min(confidence, GUESSED) : confidence,
        left: toPage(bbox.x0),
        right: toPage(Math.max(bbox.x1, bbox.x0 + 1)),
      }))
      .filter((word) => word.text !== '');
  };
}
