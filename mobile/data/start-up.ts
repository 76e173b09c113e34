import { IBMPlexSansArabic_400Regular } from '@expo-google-fonts/ibm-plex-sans-arabic/400Regular';
import { IBMPlexSansArabic_700Bold } from '@expo-google-fonts/ibm-plex-sans-arabic/700Bold';
import { loadAsync } from 'expo-font';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Ionicons } from '@/assets/icons';
import { colors } from '@/theme';
import { loadSavedCatalog } from './catalog';
import { loadSavedCopies } from './counter-copies';
import { applyLanguage } from './language';
import { loadSavedStock } from './stock';
import { loadStores } from './store';

/** All that the first screen needs. A part that fails, such as a font, must not keep the app shut. */
export async function startUp(): Promise<void> {
  await Promise.allSettled([
    loadAsync({ IBMPlexSansArabic_400Regular, IBMPlexSansArabic_700Bold, ...Ionicons.font }),
    loadStores().finally(applyLanguage).then(loadSavedCopies),
    loadSavedCatalog(),
    loadSavedStock(),
    setBackgroundColorAsync(colors.page),
  ]);
}
