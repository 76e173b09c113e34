import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Dental Supplies',
  slug: 'dental-supplies',
  version: '0.1.0',
  scheme: 'dentalsupplies',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  web: { bundler: 'metro', output: 'single', favicon: './assets/images/favicon.png' },
  plugins: ['expo-router', 'expo-font', ['expo-localization', { supportsRTL: true }]],
  experiments: { typedRoutes: true, baseUrl: '/app' },
  extra: { apiUrl: process.env.API_URL },
};

export default config;
