import type { ExpoConfig } from 'expo/config';
import * as tsx from 'tsx/cjs/api';

import './assets/cutIconFont.js';
import type * as Theme from './constants/theme';
import type { Translated } from './domain/language';
import type { Settings } from './lib/settings';
import { version } from './package.json';

// Expo compiles this file alone, not the TypeScript that it imports.
const { themes } = tsx.require('./constants/theme.ts', __filename) as typeof Theme;

const { env } = process;
const appId = env.TILIA_APP_ID ?? 'ch.tilia.app';
const buildNumber = env.TILIA_BUILD_NUMBER ?? '1';

const settings: Settings = {
  firebaseApiKey: env.TILIA_FIREBASE_API_KEY,
  firebaseProjectId: env.TILIA_FIREBASE_PROJECT_ID,
  sentryDsn: env.TILIA_SENTRY_DSN,
  operatorName: env.TILIA_OPERATOR_NAME,
  operatorContact: env.TILIA_OPERATOR_CONTACT,
  downloadUrl: env.TILIA_DOWNLOAD_URL,
};

const whyPhotos: Translated = {
  en: 'Tilia uses only the photos that you choose for a post, a message or your profile.',
  de: 'Tilia verwendet nur Fotos, die Sie für einen Beitrag, eine Nachricht oder Ihr Profil wählen.',
  fr: 'Tilia n’utilise que les photos que vous choisissez pour une publication, un message ou votre profil.',
  it: 'Tilia usa solo le foto che Lei sceglie per un post, un messaggio o il Suo profilo.',
};

const whyCamera: Translated = {
  en: 'Tilia uses the camera only when you take a photo for a post.',
  de: 'Tilia verwendet die Kamera nur, wenn Sie ein Foto für einen Beitrag aufnehmen.',
  fr: 'Tilia n’utilise l’appareil photo que lorsque vous prenez une photo pour une publication.',
  it: 'Tilia usa la fotocamera solo quando Lei scatta una foto per un post.',
};

const languages = Object.keys(whyPhotos) as (keyof Translated)[];

const config: ExpoConfig = {
  name: 'Tilia',
  slug: 'tilia',
  scheme: 'tilia',
  version,
  platforms: ['ios', 'android'],
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  locales: Object.fromEntries(
    languages.map((language) => [
      language,
      {
        ios: {
          NSPhotoLibraryUsageDescription: whyPhotos[language],
          NSCameraUsageDescription: whyCamera[language],
        },
      },
    ]),
  ),
  ios: {
    bundleIdentifier: appId,
    buildNumber,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: appId,
    versionCode: Number(buildNumber),
    googleServicesFile: env.TILIA_GOOGLE_SERVICES_FILE,
    // Cached chats and drafts stay out of Google's backups.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: themes.light.primary,
    },
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    '@react-native-community/datetimepicker',
    ['expo-localization', { supportedLocales: languages }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-image-picker',
      {
        photosPermission: whyPhotos.en,
        cameraPermission: whyCamera.en,
        microphonePermission: false,
      },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/notification-icon.png',
        color: themes.light.primary,
        defaultChannel: 'default',
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: themes.light.background,
        dark: { backgroundColor: themes.dark.background },
      },
    ],
  ],
  extra: settings,
};

export default config;
