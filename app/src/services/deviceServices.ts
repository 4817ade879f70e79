import NetInfo from '@react-native-community/netinfo';
import * as SecureStore from 'expo-secure-store';
import * as SQLite from 'expo-sqlite';
import { fetch } from 'expo/fetch';
import { AppState, type AppStateStatus, Platform } from 'react-native';
import type { ApiAccess } from '../widget/deviceWidget';
import type { AppServices } from './AppServices';
import { Cache } from './cache/Cache';
import type { NetworkMonitor } from './NetworkMonitor';
import { loadPush, loadWidget } from './phoneOnly';
import { type TextStorage, Vault } from './Vault';

const CACHE_FILE = 'cache.db';

// The widget refreshes while the phone is locked.
const KEYCHAIN = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const secureStorage: TextStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, KEYCHAIN),
  setItem: (key, text) => SecureStore.setItemAsync(key, text, KEYCHAIN),
  removeItem: (key) => SecureStore.deleteItemAsync(key, KEYCHAIN),
};

function configuredApiUrl(): string {
  const url = process.env.EXPO_PUBLIC_API_URL;
  if (url) return url.replace(/\/+$/, '');
  if (Platform.OS === 'web') return window.location.origin;
  throw new Error('Set EXPO_PUBLIC_API_URL to the address of the Dalmasil server, and build again.');
}

function monitorNetwork(): NetworkMonitor {
  // The app asks its own API after each change. NetInfo's probe would call a Google address.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    onChange: (listener) => NetInfo.addEventListener(listener),
    onForeground(listener) {
      const report = (state: AppStateStatus): void => listener(state !== 'background');
      AppState.addEventListener('change', report);
      report(AppState.currentState);
    },
  };
}

/** The real services of the phone or the browser that the app runs on. */
export function createDeviceServices(apiUrl = configuredApiUrl()): AppServices {
  if (Platform.OS !== 'web') {
    // Android may end the app while its camera is open, which leaves the photo behind.
    import('./photoCopies').then(({ dropCopies }) => dropCopies()).catch(console.warn);
  }
  const access: ApiAccess = {
    apiUrl,
    fetch: (url, init) => fetch(url, init),
    vault: new Vault(Platform.OS === 'web' ? window.localStorage : secureStorage),
  };
  return {
    ...access,
    cache: new Cache({
      open: () => SQLite.openDatabaseAsync(CACHE_FILE),
      destroy: () => SQLite.deleteDatabaseAsync(CACHE_FILE),
    }),
    network: monitorNetwork(),
    ads: null,
    billing: null,
    push: loadPush(),
    widget: loadWidget(access),
  };
}
