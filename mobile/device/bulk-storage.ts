import AsyncStorage from '@react-native-async-storage/async-storage';

/** Where the device keeps what is too large for a saved store. */
export const bulkStorage = {
  get: (key: string): Promise<string | null | undefined> => AsyncStorage.getItem(key),
  set: (key: string, value: string): Promise<void> => AsyncStorage.setItem(key, value),
  keys: (): Promise<readonly string[]> => AsyncStorage.getAllKeys(),
  remove: (keys: string[]): Promise<void> => AsyncStorage.multiRemove(keys),
};
