/* eslint-disable @typescript-eslint/no-require-imports, @typescript-eslint/no-dynamic-delete -- Jest's factories can't import. */

// What Node has and Hermes lacks, so that using it fails here as it would on a phone.
const MISSING: [object, string[]][] = [
  [globalThis, ['crypto', 'WebAssembly', 'FinalizationRegistry', 'Iterator']],
  [
    Intl,
    [
      'Segmenter',
      'PluralRules',
      'RelativeTimeFormat',
      'ListFormat',
      'DisplayNames',
      'Locale',
      'supportedValuesOf',
    ],
  ],
  [Array, ['fromAsync']],
  [Array.prototype, ['toSorted']],
  [Object, ['groupBy']],
  [Map, ['groupBy']],
];
for (const [owner, names] of MISSING) for (const name of names) delete owner[name];

// On iOS, Hermes takes only the zones that the system lists, and India's is there as Asia/Calcutta.
Intl.DateTimeFormat = new Proxy(Intl.DateTimeFormat, {
  construct(Format, [locale, options]) {
    if (options?.timeZone === 'Asia/Kolkata') throw new RangeError('Incorrect timeZone information provided');
    return new Format(locale, options);
  },
});

// React Native's own web APIs, which do less than Node's.
const { AbortController, AbortSignal } = require('abort-controller/dist/abort-controller');
require('expo/src/winter/AbortSignal').installAbortSignalPatch(AbortSignal);
Object.assign(globalThis, {
  AbortController,
  AbortSignal,
  navigator: { product: 'ReactNative' },
  XMLHttpRequest: require('react-native/Libraries/Network/XMLHttpRequest').default,
  FormData: jest
    .requireActual('expo/src/winter/FormData')
    .installFormDataPatch(require('react-native/Libraries/Network/FormData').default),
});

jest.mock('react-native/Libraries/Network/RCTNetworking', () => ({
  default: require('./network').networking,
}));
jest.mock('expo/src/winter/fetch/ExpoFetchModule', () => require('./network'));
jest.mock('react-native/Libraries/Modal/Modal', () => require('./Modal'));
jest.mock('expo-secure-store', () => require('./storage').secureStore);
jest.mock('expo-sqlite', () => require('./storage').sqlite);
jest.mock('expo-file-system', () => require('./storage').fileSystem);
jest.mock('expo-image-picker', () => require('./storage').imagePicker);
jest.mock('expo-image-manipulator', () => require('./storage').imageManipulator);
jest.mock('../../../app/src/services/phoneOnly', () => ({ loadPush: () => null, loadWidget: () => null }));
jest.mock('expo-haptics');
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  getLinkingURL: () => require('./state').system.launchUrl,
  clearInitialURL: () => (require('./state').system.launchUrl = null),
}));
jest.mock('expo-localization', () => ({
  useLocales: () => [{ languageCode: require('./state').system.language.get() }],
}));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { executionEnvironment: 'bare', expoConfig: require('../../../app/app.config').default },
}));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-safe-area-context', () => {
  const { createElement } = require('react');
  const { default: library } = require('react-native-safe-area-context/jest/mock');
  const initialMetrics = { insets: { top: 59, bottom: 34, left: 0, right: 0 } };
  return {
    ...library,
    SafeAreaProvider: (props: object) =>
      createElement(library.SafeAreaProvider, { initialMetrics, ...props }),
  };
});
