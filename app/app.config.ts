import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const APP_ID = 'kr.dalmasil.app';
const NIGHT = '#11153A';

/** Invite links are served by the API's host, and open the app where it is installed. */
const apiUrl = process.env.EXPO_PUBLIC_API_URL;
const linkHosts = apiUrl?.startsWith('https://') ? [new URL(apiUrl).hostname] : [];

const WORDS = {
  ko: {
    name: '달마실',
    camera: '관상을 보려고 얼굴 사진을 찍어요. 사진은 풀이가 끝나면 바로 지워요.',
    photos: '관상을 볼 얼굴 사진을 골라요. 사진은 풀이가 끝나면 바로 지워요.',
  },
  en: {
    name: 'Dalmasil',
    camera: 'Take a photo for your face reading. It is deleted as soon as it has been read.',
    photos: 'Choose a photo for your face reading. It is deleted as soon as it has been read.',
  },
};

function systemTexts({ name, camera, photos }: typeof WORDS.ko): Record<string, object> {
  return {
    ios: {
      CFBundleDisplayName: name,
      NSCameraUsageDescription: camera,
      NSPhotoLibraryUsageDescription: photos,
    },
    android: { app_name: name },
  };
}

const COLLECTED_DATA = [
  'EmailAddress',
  'Name',
  'UserID',
  'PurchaseHistory',
  'PhotosorVideos',
  'OtherUserContent',
  'OtherDataTypes',
];

/** Apple's reason codes for the system APIs that React Native and Expo's modules call. */
const API_REASONS = {
  UserDefaults: 'CA92.1',
  FileTimestamp: 'C617.1',
  SystemBootTime: '35F9.1',
  DiskSpace: 'E174.1',
};

const config: ExpoConfig = {
  name: WORDS.en.name,
  slug: 'dalmasil',
  scheme: 'dalmasil',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: NIGHT,
  icon: './assets/icon.png',
  locales: { ko: systemTexts(WORDS.ko), en: systemTexts(WORDS.en) },
  ios: {
    bundleIdentifier: APP_ID,
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: COLLECTED_DATA.map((kind) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${kind}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      })),
      NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(([category, reason]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: [reason],
      })),
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: NIGHT,
    },
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: [{ scheme: 'https', host, pathPrefix: '/join/' }],
    })),
  },
  web: { favicon: './assets/favicon.png', lang: 'ko', themeColor: NIGHT },
  plugins: [
    ['expo-splash-screen', { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: NIGHT }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-localization', { supportedLocales: Object.keys(WORDS) }],
    [
      'expo-image-picker',
      { cameraPermission: WORDS.en.camera, photosPermission: WORDS.en.photos, microphonePermission: false },
    ],
  ],
};

export default config;
