// Draws the app's icons and writes its web manifest: npx tsx scripts/draw-icons.ts
import { writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { TOOTH } from '../mobile/components/drawings/shapes';
import { systemTexts } from '../mobile/i18n/system-texts';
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

function inApp(path: string): string {
  return fileURLToPath(new URL(`../mobile/${path}`, import.meta.url));
}

async function draw(path: string, size: number, content: string): Promise<void> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 48 48" width="${size}" height="${size}">${content}</svg>`;
  await sharp(Buffer.from(svg)).toFile(inApp(path));
}

await draw('assets/images/icon.png', 1024, ground(0) + bag(0.95, colors.page));
// Android crops an adaptive icon to its middle two thirds.
await draw('assets/images/adaptive-icon.png', 1024, bag(0.62, colors.page));
await draw('assets/images/splash-icon.png', 512, bag(1, colors.accent));
await draw('assets/images/favicon.png', 96, ground(10) + bag(1.1, colors.page));

const icons = [];
for (const size of [192, 512]) {
  const src = `icons/${size}.png`;
  // A home screen may crop these to a circle of four fifths of their width.
  await draw(`public/${src}`, size, ground(0) + bag(0.8, colors.page));
  icons.push({ src, sizes: `${size}x${size}`, type: 'image/png', purpose: 'any maskable' });
}
const manifest = {
  name: systemTexts.en.name,
  name_localized: { ar: systemTexts.ar.name },
  start_url: './',
  scope: './',
  display: 'standalone',
  theme_color: colors.band,
  background_color: colors.page,
  icons,
};
await writeFile(inApp('public/manifest.webmanifest'), `${JSON.stringify(manifest, null, 2)}\n`);
