import type { ExpoConfig } from 'expo/config';
import tokens from './lib/tokens.json';

const IDENTIFIER = process.env.APP_IDENTIFIER ?? 'dk.example.resident';

const TEXTS = {
  en: {
    name: 'Resident',
    camera: 'To take a photo for a post, a request or an invoice.',
    photos: 'To choose a photo for a post, a request or an invoice.',
  },
  da: {
    name: 'Beboer',
    camera: 'Så du kan tage et billede til et opslag, en henvendelse eller en faktura.',
    photos: 'Så du kan vælge et billede til et opslag, en henvendelse eller en faktura.',
  },
};

const inLanguage = ({ name, camera, photos }: typeof TEXTS.en) => ({
  ios: {
    CFBundleDisplayName: name,
    NSCameraUsageDescription: camera,
    NSPhotoLibraryUsageDescription: photos,
  },
  android: { app_name: name },
});

// Expo's font plugin resolves package paths.
const inter = (folder: string) => `@expo-google-fonts/inter/${folder}/Inter_${folder}.ttf`;
const INTER = [
  { path: inter('400Regular'), weight: 400 },
  { path: inter('600SemiBold'), weight: 600 },
  { path: inter('700Bold'), weight: 700 },
];

/** Asked for by the template or by a library, for features that this app does not use. */
const UNUSED_PERMISSIONS = [
  'SYSTEM_ALERT_WINDOW',
  'VIBRATE',
  'WAKE_LOCK',
  'ACCESS_WIFI_STATE',
  'DOWNLOAD_WITHOUT_NOTIFICATION',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
];

export default {
  name: TEXTS.en.name,
  slug: 'housing-association-resident',
  scheme: 'resident',
  version: '1.0.0',
  icon: './assets/icon.png',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  updates: { enabled: false },
  locales: { en: inLanguage(TEXTS.en), da: inLanguage(TEXTS.da) },
  ios: {
    bundleIdentifier: IDENTIFIER,
    supportsTablet: true,
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: IDENTIFIER,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: tokens.light.primary },
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  web: { bundler: 'metro', output: 'single' },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 120,
        backgroundColor: tokens.light.page,
        dark: { backgroundColor: tokens.dark.page },
      },
    ],
    [
      'expo-font',
      {
        ios: { fonts: INTER.map(({ path }) => path) },
        android: { fonts: [{ fontFamily: 'Inter', fontDefinitions: INTER }] },
      },
    ],
    [
      'expo-image-picker',
      { cameraPermission: TEXTS.en.camera, photosPermission: TEXTS.en.photos, microphonePermission: false },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-localization', { supportedLocales: ['da', 'en'] }],
    '@config-plugins/react-native-blob-util',
    '@config-plugins/react-native-pdf',
  ],
} satisfies ExpoConfig;
