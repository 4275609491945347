import type {ExpoConfig} from 'expo/config';

import {version} from './package.json';

const appId = process.env.APP_ID || 'org.example.safetycommunity';
const mapKey = process.env.GOOGLE_MAPS_API_KEY || undefined;
const ICON_GROUND = '#DBE1FF';

// Asked for by the project template or by libraries, and never used.
const UNUSED_PERMISSIONS = [
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];

const config: ExpoConfig = {
  name: 'Safety Community',
  slug: 'emergency-safety-community',
  scheme: 'safetycommunity',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.generated.png',
  locales: {ar: './assets/system-text.ar.json'},
  extra: {hasAndroidMapKey: mapKey !== undefined},
  ios: {
    bundleIdentifier: appId,
    appleTeamId: process.env.APPLE_TEAM_ID || undefined,
    usesAppleSignIn: true,
    entitlements: {
      'com.apple.developer.usernotifications.time-sensitive': true,
    },
  },
  android: {
    package: appId,
    allowBackup: false,
    blockedPermissions: UNUSED_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.generated.png',
      monochromeImage: './assets/monochrome-icon.generated.png',
      backgroundColor: ICON_GROUND,
    },
  },
  web: {
    name: 'Emergency Safety Community',
    favicon: './assets/favicon.generated.png',
    output: 'single',
  },
  plugins: [
    // Mods run in reverse order, so these two see what the others wrote.
    './plugins/withoutRemotePush',
    './plugins/withoutDataTransfer',
    'expo-apple-authentication',
    // The native root stays left to right: the app mirrors itself, so that
    // changing the language needs no restart.
    ['expo-localization', {supportsRTL: false, supportedLocales: ['en', 'ar']}],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Your location is read once when you check in, to find your city. Only the city is shared.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', {icon: './assets/notification-icon.generated.png'}],
    [
      'expo-splash-screen',
      {
        image: './assets/adaptive-icon.generated.png',
        imageWidth: 200,
        backgroundColor: ICON_GROUND,
      },
    ],
    [
      'expo-widgets',
      {bundleIdentifier: `${appId}.timer`, groupIdentifier: `group.${appId}`},
    ],
    ['react-native-maps', {androidGoogleMapsApiKey: mapKey}],
    [
      'react-native-notify-kit',
      {
        android: {
          // Android 15 stops a `dataSync` service after six hours a day.
          foregroundService: {
            types: ['specialUse'],
            specialUseSubtype:
              'Holds the connection over which emergency alerts from family and friends arrive. The app uses no push service.',
          },
        },
      },
    ],
  ],
};

export default config;
