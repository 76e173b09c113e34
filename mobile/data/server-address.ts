import Constants from 'expo-constants';
import { Platform } from 'react-native';

const configured: unknown = Constants.expoConfig?.extra?.apiUrl;

/** A phone is told the address when the app is built; a browser calls the server that it came from. */
export const SERVER_URL =
  typeof configured === 'string'
    ? configured.replace(/\/$/, '')
    : Platform.OS === 'web'
      ? window.location.origin
      : '';
