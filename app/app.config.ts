import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Flipwright',
  slug: 'flipwright',
  scheme: 'flipwright',
  version: '0.1.0',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  plugins: [
    ['expo-router', { asyncRoutes: { web: true }, sitemap: false }],
    'expo-secure-store',
    'expo-sqlite',
    'expo-font',
  ],
};

export default config;
