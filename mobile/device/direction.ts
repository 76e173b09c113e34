import type { Language } from '@dental/core/language';
import { reloadAppAsync } from 'expo';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { I18nManager } from 'react-native';

const RELOADED_FOR = 'reloaded-for-language';

export async function applyDirection(language: Language): Promise<void> {
  const isRtl = language === 'ar';
  I18nManager.allowRTL(isRtl);
  I18nManager.forceRTL(isRtl);
  if (I18nManager.isRTL === isRtl) return AsyncStorage.removeItem(RELOADED_FOR);
  // Expo Go resets the direction at each launch, which would otherwise reload for ever.
  if ((await AsyncStorage.getItem(RELOADED_FOR)) === language) return;
  await AsyncStorage.setItem(RELOADED_FOR, language);
  await reloadAppAsync();
}
