import type { ExpoConfig } from 'expo/config';
import { withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

import { version } from './package.json';

const APP_ID = 'app.lumbercutoptimizer';
const KRAFT = '#E9DCC3';

/** AsyncStorage holds 6 MB on Android unless told otherwise. */
const withRoomyStorage: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradle) => {
    const key = 'AsyncStorage_db_size_in_MB';
    const others = gradle.modResults.filter((item) => item.type !== 'property' || item.key !== key);
    return { ...gradle, modResults: [...others, { type: 'property', key, value: '256' }] };
  });

/** A debug build loads its code from the developer's machine, so it alone keeps the network. */
const isDebugBuild = process.env.APP_VARIANT === 'development';

const config: ExpoConfig = {
  name: 'Lumber Cut Optimizer',
  slug: 'lumber-cut-optimizer',
  scheme: 'lumbercut',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    infoPlist: { RCTAsyncStorageExcludeFromBackup: true },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: KRAFT },
    allowBackup: false,
    blockedPermissions: [
      ...(isDebugBuild ? [] : ['INTERNET']),
      'SYSTEM_ALERT_WINDOW',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
    ].map((name) => `android.permission.${name}`),
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  plugins: [
    'expo-router',
    [
      'expo-splash-screen',
      {
        image: './assets/mark.png',
        imageWidth: 220,
        backgroundColor: KRAFT,
        dark: { backgroundColor: '#15130F' },
      },
    ],
  ],
};

export default withRoomyStorage(config);
