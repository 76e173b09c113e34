// Draws the shapes by which the list reader knows Arabic-Indic digits. See docs/scanning.md.
// Usage: npx tsx scripts/glyph-shapes.ts <font file>...
import { readFileSync, writeFileSync } from 'node:fs';
import { chromium } from 'playwright-core';
import sharp from 'sharp';
import { shapeOf } from '../server/src/scans/ocr/glyph';
import { findMarks } from '../server/src/scans/ocr/marks';
import { findBrowser } from './setup/browser.js';

const DIGITS = '١٢٣٤٥٦٧٨٩';
/** Known too, so that they aren't taken for the digit that they most resemble. */
const LOOK_ALIKES = '0123456789LMSxAوردمع';
const GLYPHS = [...DIGITS, ...LOOK_ALIKES];
const PITCH = 60;

const browser = await chromium.launch({ executablePath: findBrowser() });
const tab = await browser.newPage({ viewport: { width: PITCH * GLYPHS.length, height: 100 } });
const shapes: Record<string, string[]> = {};
for (const font of process.argv.slice(2)) {
  await tab.setContent(`
    <style>@font-face { font-family: drawn; src: url(data:font/ttf;base64,${readFileSync(font, 'base64')}) }</style>
    <body style="margin: 0; display: flex; background: black; color: white; font: 36px/90px drawn">
    ${GLYPHS.map((glyph) => `<div style="flex: 1; text-align: center">${glyph}</div>`).join('')}`);
  await tab.evaluate('document.fonts.ready');
  const { data, info } = await sharp(await tab.screenshot())
    .greyscale()
    .blur(0.7)
    .raw()
    .toBuffer({ resolveWithObject: true });
  const page = { ...info, pixels: new Uint8Array(data) };
  const marks = findMarks(page).sort((a, b) => b.places.length - a.places.length);
  GLYPHS.forEach((glyph, index) => {
    const mark = marks.find(({ left }) => Math.floor(left / PITCH) === index);
    if (mark) (shapes[glyph] ??= []).push(shapeOf(page, mark).join(''));
  });
}
await browser.close();
writeFileSync('server/src/scans/ocr/glyph-shapes.json', `${JSON.stringify(shapes, null, 2)}\n`);
