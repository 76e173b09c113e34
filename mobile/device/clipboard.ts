import { getStringAsync } from 'expo-clipboard';

/** Empty too where the user or the browser doesn't allow it to be read. */
export function readClipboard(): Promise<string> {
  return getStringAsync().catch(() => '');
}
