// Lets this file import the theme, which is TypeScript too.
import 'tsx/cjs';
import { versionNumber } from '@dental/core/app-version';
import type { ExpoConfig } from 'expo/config';
import { version } from '../package.json';
import { systemTexts } from './i18n/system-texts';
import { colors } from './theme';

const APP_ID = 'eg.dentalsupplies.app';
const { ar, en } = systemTexts;
const apiUrl = process.env.API_URL;
const developmentApiPort = process.env.DEVELOPMENT_API_PORT;
const baseUrl = process.env.WEB_BASE_URL;

// Expo sets NODE_ENV when Gradle or Xcode has it bundle a release.
const isStoreBuild = process.env.NODE_ENV === 'production' && !baseUrl && !developmentApiPort;
if (isStoreBuild && !/^https:\/\/[^\s/]/.test(apiUrl ?? ''))
  throw new Error('Set API_URL to the server’s https:// address, in mobile/.env.local. See docs/phones.md.');

/** A store takes each number once, so a release leaves room for 99 more uploads of itself. */
const buildNumber = Number(process.env.BUILD_NUMBER || versionNumber(version) * 100);
if (!Number.isInteger(buildNumber) || buildNumber < 1)
  throw new Error('BUILD_NUMBER must be a whole number above 0.');

function iosTexts(texts: typeof en): Record<string, string> {
  return {
    CFBundleDisplayName: texts.name,
    NSCameraUsageDescription: texts.camera,
    NSPhotoLibraryUsageDescription: texts.photos,
  };
}

const config: ExpoConfig = {
  name: en.name,
  slug: 'dental-supplies',
  version,
  scheme: 'dentalsupplies',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/images/icon.png',
  backgroundColor: colors.page,
  locales: {
    ar: { ios: iosTexts(ar), android: { app_name: ar.name } },
    en: { ios: iosTexts(en), android: { app_name: en.name } },
  },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(buildNumber),
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APP_ID,
    versionCode: buildNumber,
    // A backup would carry the sign-in token off the phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/adaptive-icon.png',
      backgroundColor: colors.accent,
    },
    blockedPermissions: ['RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW'].map((name) => `android.permission.${name}`),
  },
  web: {
    bundler: 'metro',
    output: 'single',
    favicon: './assets/images/favicon.png',
    themeColor: colors.band,
  },
  plugins: [
    'expo-router',
    'expo-font',
    './plugins/with-storage-size',
    // Not `supportsRTL`: on iOS it would reset the direction to the phone's language at each launch.
    ['expo-localization', { supportedLocales: ['ar', 'en'] }],
    [
      'expo-splash-screen',
      { image: './assets/images/splash-icon.png', imageWidth: 180, backgroundColor: colors.page },
    ],
    ['expo-camera', { cameraPermission: en.camera, microphonePermission: false, recordAudioAndroid: false }],
    [
      'expo-image-picker',
      { cameraPermission: en.camera, photosPermission: en.photos, microphonePermission: false },
    ],
  ],
  experiments: { typedRoutes: true, baseUrl },
  extra: { apiUrl, developmentApiPort },
};

export default config;
