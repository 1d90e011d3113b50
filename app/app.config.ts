import type { ExpoConfig } from 'expo/config';
import { withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';
import firebaseFiles from './firebase-files';

const isDevelopment = process.env.APP_VARIANT === 'development';
const appId = (process.env.PHONE_APP_ID || 'com.flipwright.app') + (isDevelopment ? '.dev' : '');
const serverHost = /^https:\/\/([^/:]+)/.exec(process.env.EXPO_PUBLIC_SERVER_URL ?? '')?.[1];
const mapsKey = process.env.ANDROID_MAPS_KEY;
const hasFirebase = { android: Boolean(firebaseFiles.android), ios: Boolean(firebaseFiles.ios) };
const [NAVY, PAPER, DARK_PAPER] = ['#1F3A78', '#FAF7F0', '#12161F'];

/** A mod runs only when a native project is generated, so the web build needs no server address. */
const withHttpsOnly: ConfigPlugin = (config) =>
  (['android', 'ios'] as const).reduce(
    (guarded, platform) =>
      withDangerousMod(guarded, [
        platform,
        (mod) => {
          if (serverHost) return mod;
          throw new Error(
            'A release build needs an https:// address in EXPO_PUBLIC_SERVER_URL. For plain http, set APP_VARIANT=development.',
          );
        },
      ]),
    config,
  );

const config: ExpoConfig = {
  name: isDevelopment ? 'Flipwright Dev' : 'Flipwright',
  slug: 'flipwright',
  scheme: 'flipwright',
  version: '0.1.0',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  web: { output: 'single', favicon: './assets/favicon.png' },
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    googleServicesFile: firebaseFiles.ios,
    // Links in emails open the app, and password managers share one entry between it and the site.
    associatedDomains: serverHost ? [`applinks:${serverHost}`, `webcredentials:${serverHost}`] : undefined,
    config: { usesNonExemptEncryption: false },
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: isDevelopment } },
  },
  android: {
    package: appId,
    googleServicesFile: firebaseFiles.android,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: NAVY,
    },
    // The offline copies of deals stay on the phone.
    allowBackup: false,
    blockedPermissions: isDevelopment ? [] : ['android.permission.SYSTEM_ALERT_WINDOW'],
    intentFilters: serverHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            data: [{ scheme: 'https', host: serverHost }],
            category: ['BROWSABLE', 'DEFAULT'],
          },
        ]
      : undefined,
  },
  plugins: [
    ['expo-router', { asyncRoutes: { web: true }, sitemap: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-sqlite',
    'expo-font',
    ['expo-dev-client', { addGeneratedScheme: isDevelopment }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Flipwright uses the photos that you choose for loan documents and for your deals.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 160,
        backgroundColor: PAPER,
        dark: { image: './assets/splash-dark.png', backgroundColor: DARK_PAPER },
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: mapsKey }],
    [
      'expo-build-properties',
      { android: { usesCleartextTraffic: isDevelopment }, ios: hasFirebase.ios ? { useFrameworks: 'dynamic' } : {} },
    ],
    ...(hasFirebase.android || hasFirebase.ios
      ? ['@react-native-firebase/app', '@react-native-firebase/crashlytics']
      : []),
  ],
  extra: { hasAndroidMapsKey: Boolean(mapsKey), hasFirebase, eas: { projectId: process.env.EAS_PROJECT_ID } },
};

export default isDevelopment ? config : withHttpsOnly(config);
