import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APP_ID = process.env.APP_ID ?? 'app.followeranalyzer';
const ACCENT = '#52BAD7';

// Only a development build, which loads its code from the developer's machine, may use the network.
const NETWORK = process.env.APP_VARIANT === 'development' ? [] : ['android.permission.INTERNET'];

const config: ExpoConfig = {
  name: 'Follower Analyzer',
  slug: 'follower-analyzer',
  scheme: 'followeranalyzer',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID },
  android: {
    package: APP_ID,
    allowBackup: false,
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
    ['expo-localization', { supportedLocales: ['en', 'de', 'es', 'it', 'pl', 'pt-BR'] }],
  ],
  extra: { storeListing: { ios: process.env.APP_STORE_URL, android: process.env.PLAY_STORE_URL } },
};

export default config;
