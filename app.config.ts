import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import ZIP_TYPES from './src/platform/zipTypes.json';

const APP_ID = process.env.APP_ID ?? 'app.followeranalyzer';
const ACCENT = '#52BAD7';

// Only a development build, which loads its code from the developer's machine, may use the network.
const NETWORK = process.env.APP_VARIANT === 'development' ? [] : ['android.permission.INTERNET'];

/** The stores refuse an upload unless its number is higher than the last one's. */
function buildNumber(): number {
  const given = process.env.BUILD_NUMBER || '1';

  if (!/^[1-9]\d{0,8}$/.test(given)) {
    throw new Error(`BUILD_NUMBER must be a whole number from 1 to 999999999, and is "${given}".`);
  }

  return Number(given);
}

const config: ExpoConfig = {
  name: 'Follower Analyzer',
  slug: 'follower-analyzer',
  scheme: 'followeranalyzer',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(buildNumber()),
    infoPlist: {
      CFBundleDocumentTypes: [
        {
          CFBundleTypeName: 'ZIP archive',
          CFBundleTypeRole: 'Viewer',
          LSHandlerRank: 'Alternate',
          LSItemContentTypes: ['public.zip-archive'],
        },
      ],
      // The app gets a copy, and never the user's own file.
      LSSupportsOpeningDocumentsInPlace: false,
    },
  },
  android: {
    package: APP_ID,
    versionCode: buildNumber(),
    allowBackup: false,
    intentFilters: [
      {
        action: 'VIEW',
        category: ['DEFAULT'],
        data: ZIP_TYPES.map((mimeType) => ({ scheme: 'content', mimeType })),
      },
    ],
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: ACCENT,
    },
    blockedPermissions: [
      ...NETWORK,
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  plugins: [
    // One bundle, so that every screen opens offline in a browser too.
    ['expo-router', { asyncRoutes: false, sitemap: false }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 200, backgroundColor: ACCENT }],
    ['expo-notifications', { icon: './assets/mark.png', color: ACCENT, enableRemoteNotifications: false }],
    // On iOS this would take a share extension and an App Group. The document type serves there.
    [
      'expo-sharing',
      { android: { enabled: true, singleShareMimeTypes: ZIP_TYPES, multipleShareMimeTypes: ZIP_TYPES } },
    ],
    ['expo-localization', { supportedLocales: ['en', 'de', 'es', 'it', 'pl', 'pt-BR'] }],
  ],
  extra: { storeListing: { ios: process.env.APP_STORE_URL, android: process.env.PLAY_STORE_URL } },
};

export default config;
