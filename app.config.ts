import type { ExpoConfig } from 'expo/config';
import type { WithAndroidWidgetsParams } from 'react-native-android-widget';

import { version } from './package.json';

const APPLICATION_ID = 'com.wagenest.app';
const LIGHT_BACKGROUND = '#f8f5f2';
const DARK_BACKGROUND = '#0f1117';

// The project template and libraries request these. The app uses none of them.
const NETWORK_PERMISSIONS = ['INTERNET', 'ACCESS_NETWORK_STATE'];
const OTHER_UNUSED_PERMISSIONS = [
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'VIBRATE',
];

// A development build loads its bundle from Metro, so `npm run android` keeps network access.
const isDevelopmentBuild = process.env.WAGENEST_DEVELOPMENT_BUILD === '1';
const blockedPermissions = isDevelopmentBuild
  ? OTHER_UNUSED_PERMISSIONS
  : [...NETWORK_PERMISSIONS, ...OTHER_UNUSED_PERMISSIONS];

// Android's minimum. The periodic update moves a widget to the new day while the app is closed.
const WIDGET_UPDATE_PERIOD_MS = 30 * 60 * 1000;

const androidWidgets: WithAndroidWidgetsParams = {
  fonts: ['./node_modules/@react-native-vector-icons/ionicons/fonts/Ionicons.ttf'],
  widgets: [
    {
      name: 'SummaryWidget',
      label: 'Present today',
      description: 'See how many helpers are present today.',
      previewImage: './assets/widgets/summary-preview.png',
      minWidth: '110dp',
      minHeight: '110dp',
      targetCellWidth: 2,
      targetCellHeight: 2,
      resizeMode: 'horizontal|vertical',
      updatePeriodMillis: WIDGET_UPDATE_PERIOD_MS,
    },
    {
      name: 'AttendanceWidget',
      label: 'Mark attendance',
      description: 'Mark up to four helpers present with one tap each.',
      previewImage: './assets/widgets/attendance-preview.png',
      minWidth: '250dp',
      minHeight: '150dp',
      targetCellWidth: 4,
      targetCellHeight: 2,
      resizeMode: 'horizontal|vertical',
      updatePeriodMillis: WIDGET_UPDATE_PERIOD_MS,
    },
  ],
};

const iosWidgets = {
  bundleIdentifier: `${APPLICATION_ID}.widgets`,
  groupIdentifier: `group.${APPLICATION_ID}`,
  widgets: [
    {
      name: 'AttendanceWidget',
      displayName: 'Attendance',
      description: 'See who is present today, and mark helpers present with one tap each.',
      ios: {
        supportedFamilies: ['systemSmall', 'systemMedium'],
        contentMarginsDisabled: true,
      },
    },
  ],
};

const config: ExpoConfig = {
  name: 'Wagenest',
  slug: 'wagenest',
  scheme: 'wagenest',
  version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  updates: { enabled: false },
  android: {
    package: APPLICATION_ID,
    // Android would otherwise copy the database to the user's Google account.
    allowBackup: false,
    blockedPermissions: blockedPermissions.map((name) => `android.permission.${name}`),
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: DARK_BACKGROUND,
    },
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    // Linking.canOpenURL rejects for a scheme that is not listed here.
    infoPlist: { LSApplicationQueriesSchemes: ['tel'] },
  },
  plugins: [
    ['react-native-android-widget', androidWidgets],
    ['expo-widgets', iosWidgets],
    ['expo-dev-client', { addGeneratedScheme: false }],
    ['expo-localization', { supportsRTL: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 200,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { image: './assets/splash-dark.png', backgroundColor: DARK_BACKGROUND },
      },
    ],
  ],
};

export default config;
