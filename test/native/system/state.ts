import { observable } from 'mobx';
import type { Database } from 'node-sqlite3-wasm';

export interface FormPart {
  fieldName: string;
  string?: string;
  uri?: string;
  name?: string;
  type?: string;
}

const factorySettings = () => ({
  /** Differs for each test's phone. */
  serial: Symbol(),
  /** Observable, so that a change redraws the app as `useLocales` does. */
  language: observable.box('en'),
  airplaneMode: false,
  /** The last link that the system handed over, which expo-linking keeps until it is cleared. */
  launchUrl: null as string | null,
  keychain: new Map<string, string>(),
  database: null as Database | null,
  files: new Map<string, Buffer>(),
  photoAccess: true,
  /** What the camera or the gallery gives. */
  photo: null as Buffer | null,
  uploads: [] as FormPart[][],
  /** The next stream loses its connection between its headers and its first read. */
  cutNextStream: false,
  openStreams: new Set<object>(),
});

/** What the phone holds. The stand-ins for native modules read and write it, and so do tests. */
export const system = factorySettings();

export const resetSystem = () => Object.assign(system, factorySettings());
