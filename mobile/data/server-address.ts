import Constants from 'expo-constants';
import { Platform } from 'react-native';

function findServer(): string {
  const { hostUri, extra } = Constants.expoConfig ?? {};
  const { apiUrl, developmentApiPort } = extra ?? {};
  const isWeb = Platform.OS === 'web';
  // Under `npm run phone`, the server runs on the machine that the app itself came from.
  if (typeof developmentApiPort === 'string') {
    return `http://${isWeb ? window.location.hostname : hostUri?.replace(/:\d+.*$/, '')}:${developmentApiPort}`;
  }
  if (isWeb) return window.location.origin;
  if (typeof apiUrl !== 'string')
    throw new Error('Build the app with API_URL set to the address of the server.');
  return apiUrl.replace(/\/$/, '');
}

export const SERVER_URL = findServer();
