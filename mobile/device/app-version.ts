import Constants from 'expo-constants';

export function appVersion(): string | undefined {
  return Constants.expoConfig?.version;
}
