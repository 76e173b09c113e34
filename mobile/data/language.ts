import { LANGUAGES, type Language } from '@dental/core/language';
import { getLocales } from 'expo-localization';
import { z } from 'zod';
import { applyDirection } from '@/device/direction';
import { i18n } from '@/i18n';
import { savedStore, storesWritten } from './store';

const usePreference = savedStore<{ language: Language | null }>('language', {
  schema: z.object({ language: z.enum(LANGUAGES).nullable() }),
  initial: { language: null },
});

export async function applyLanguage(): Promise<void> {
  const language =
    usePreference.getState().language ?? (getLocales()[0]?.languageCode === 'ar' ? 'ar' : 'en');
  await i18n.changeLanguage(language);
  await applyDirection(language);
}

export async function setLanguage(language: Language): Promise<void> {
  usePreference.setState({ language });
  // A phone restarts the app to turn it round.
  await storesWritten();
  await applyLanguage();
}
