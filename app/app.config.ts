import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  type ConfigPlugin,
  withEntitlementsPlist,
  withInfoPlist,
  withStringsXml,
} from 'expo/config-plugins';
import { version } from './package.json';

const APP_ID = 'kr.dalmasil.app';
const BUILD_NUMBER = process.env.BUILD_NUMBER ?? '1';
const PURPLE = '#7B3FBF';
const NIGHT = '#11153A';

/** Invite links are served by the API's host, and open the app where it is installed. */
const apiUrl = process.env.EXPO_PUBLIC_API_URL;
const linkHosts = apiUrl?.startsWith('https://') ? [new URL(apiUrl).hostname] : [];

const WORDS = {
  ko: {
    name: '달마실',
    camera: '관상을 보려고 얼굴 사진을 찍어요. 사진은 풀이가 끝나면 바로 지워요.',
    photos: '관상을 볼 얼굴 사진을 골라요. 사진은 풀이가 끝나면 바로 지워요.',
    widget: { widget_name: '오늘의 운세', widget_summary: '오늘의 점수와 한 줄 조언' },
  },
  en: {
    name: 'Dalmasil',
    camera: 'Take a photo for your face reading. It is deleted as soon as it has been read.',
    photos: 'Choose a photo for your face reading. It is deleted as soon as it has been read.',
    widget: { widget_name: 'Daily fortune', widget_summary: 'Your score and a line of advice' },
  },
};

function systemTexts({ name, camera, photos, widget }: typeof WORDS.ko): Record<string, object> {
  return {
    ios: {
      CFBundleDisplayName: name,
      NSCameraUsageDescription: camera,
      NSPhotoLibraryUsageDescription: photos,
    },
    android: { app_name: name, ...widget },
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
  // The second is for the group that the app shares with its widget.
  UserDefaults: ['CA92.1', '1C8F.1'],
  FileTimestamp: ['C617.1'],
  SystemBootTime: ['35F9.1'],
  DiskSpace: ['E174.1'],
};

/** What the template and the libraries would ask for, and the app never uses. */
const UNUSED_PERMISSIONS = [
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.ACCESS_WIFI_STATE',
  // From androidx.biometric, under expo-secure-store.
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  // Remote push, the install referrer and launchers' badges, under expo-notifications.
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const IOS_WIDGETS = {
  bundleIdentifier: `${APP_ID}.widget`,
  groupIdentifier: `group.${APP_ID}`,
  widgets: [
    {
      name: 'DailyFortune',
      // The plugin gives the extension no string tables, so the gallery shows both languages.
      displayName: `${WORDS.ko.widget.widget_name} · ${WORDS.en.widget.widget_name}`,
      description: `${WORDS.ko.widget.widget_summary} · ${WORDS.en.widget.widget_summary}`,
      ios: { supportedFamilies: ['systemSmall', 'systemMedium'] },
    },
  ],
};

const ANDROID_WIDGETS = [
  { name: 'FortuneSmall', targetCellWidth: 2, minWidth: '148dp' },
  { name: 'FortuneWide', targetCellWidth: 4, minWidth: '250dp' },
].map((size) => ({
  ...size,
  targetCellHeight: 2,
  minHeight: '110dp',
  resizeMode: 'horizontal',
  label: '@string/widget_name',
  description: '@string/widget_summary',
  updatePeriodMillis: 30 * 60_000,
}));

/** Android needs a default for every translated string. */
const withWidgetStrings: ConfigPlugin = (base) =>
  withStringsXml(base, (mod) => {
    const items = Object.entries(WORDS.en.widget).map(([name, value]) =>
      AndroidConfig.Resources.buildResourceItem({ name, value }),
    );
    mod.modResults = AndroidConfig.Strings.setStringItem(items, mod.modResults);
    return mod;
  });

/** The libraries' plugins always declare remote push, Live Activities and background fetch. */
const withoutUnusedCapabilities: ConfigPlugin = (base) => {
  const withoutPush = withEntitlementsPlist(base, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
  return withInfoPlist(withoutPush, (mod) => {
    mod.modResults.NSSupportsLiveActivities = false;
    mod.modResults.UIBackgroundModes = ['processing'];
    return mod;
  });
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
    buildNumber: BUILD_NUMBER,
    appleTeamId: process.env.APPLE_TEAM_ID,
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
      NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: APP_ID,
    versionCode: Number(BUILD_NUMBER),
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: NIGHT,
    },
    blockedPermissions: UNUSED_PERMISSIONS,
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
    ['expo-notifications', { icon: './assets/notification-icon.png', color: PURPLE }],
    'expo-background-task',
    ['expo-widgets', IOS_WIDGETS],
    ['react-native-android-widget', { widgets: ANDROID_WIDGETS }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-localization', { supportedLocales: Object.keys(WORDS) }],
    [
      'expo-image-picker',
      { cameraPermission: WORDS.en.camera, photosPermission: WORDS.en.photos, microphonePermission: false },
    ],
  ],
};

// A change that is registered first is made last, so these two follow the plugins above.
export default withoutUnusedCapabilities(withWidgetStrings(config));
