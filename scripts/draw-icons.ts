// Draws the app's icons into mobile/assets/images: npx tsx scripts/draw-icons.ts
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { TOOTH } from '../mobile/components/drawings/shapes';
import { colors } from '../mobile/theme';

const BAG = 'M12 16h24l2 22q0 3-3 3H13q-3 0-3-3z';
const HANDLE = 'M18.5 16v-3a5.5 5.5 0 0 1 11 0v3';

function bag(scale: number, color: string): string {
  return `<mask id="tooth"><rect width="48" height="48" fill="white"/>
      <path d="${TOOTH}" transform="translate(13.4 18) scale(.44)"/></mask>
    <g transform="translate(24 24) scale(${scale}) translate(-24 -24)" stroke="${color}" stroke-linejoin="round">
      <path d="${BAG}" fill="${color}" mask="url(#tooth)"/><path d="${HANDLE}" fill="none" stroke-width="2"/></g>`;
}

function ground(radius: number): string {
  return `<linearGradient id="ground" x2="1" y2="1"><stop stop-color="${colors.deep}"/>
    <stop offset=".6" stop-color="${colors.accent}"/><stop offset="1" stop-color="${colors.glow}"/></linearGradient>
    <rect width="48" height="48" rx="${radius}" fill="url(#ground)"/>`;
}

async function draw(name: string, size: number, content: string): Promise<void> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 48 48" width="${size}" height="${size}">${content}</svg>`;
  await sharp(Buffer.from(svg)).toFile(
    fileURLToPath(new URL(`../mobile/assets/images/${name}.png`, import.meta.url)),
  );
}

await draw('icon', 1024, ground(0) + bag(0.95, colors.page));
// Android crops an adaptive icon to its middle two thirds.
await draw('adaptive-icon', 1024, bag(0.62, colors.page));
await draw('splash-icon', 512, bag(1, colors.accent));
await draw('favicon', 96, ground(10) + bag(1.1, colors.page));
