// Cuts Ionicons down to the icons that the app shows, adding any that are named.
// Usage: npx tsx scripts/cut-icon-font.ts [icon name]...
import { readFileSync, writeFileSync } from 'node:fs';
import subsetFont from 'subset-font';

const IONICONS = 'node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons';
const GLYPHS = 'mobile/assets/icons/glyphs.json';
const FONT = 'mobile/assets/icons/ionicons.ttf';

function readGlyphs(file: string): Record<string, number> {
  return JSON.parse(readFileSync(file, 'utf8'));
}

const allGlyphs = readGlyphs(`${IONICONS}/glyphmaps/Ionicons.json`);
const glyphs: Record<string, number> = {};
for (const name of [...Object.keys(readGlyphs(GLYPHS)), ...process.argv.slice(2)].sort()) {
  const codePoint = allGlyphs[name];
  if (!codePoint) throw new Error(`Ionicons has no icon named ${name}.`);
  glyphs[name] = codePoint;
}

const wholeFont = readFileSync(`${IONICONS}/Fonts/Ionicons.ttf`);
writeFileSync(FONT, await subsetFont(wholeFont, String.fromCodePoint(...Object.values(glyphs))));
writeFileSync(GLYPHS, `${JSON.stringify(glyphs, null, 2)}\n`);
