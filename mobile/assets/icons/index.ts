import createIconSet from '@expo/vector-icons/createIconSet';
import glyphs from './glyphs.json';

/** Only the Ionicons that the app shows. To add one: `npx tsx scripts/cut-icon-font.ts <name>`. */
export const Ionicons = createIconSet(glyphs, 'ionicons', require('./ionicons.ttf'));
