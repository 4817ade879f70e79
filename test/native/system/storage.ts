import { system } from './state';

export const secureStore = {
  getItemAsync: async (key: string) => system.keychain.get(key) ?? null,
  deleteItemAsync: async (key: string) => void system.keychain.delete(key),
  async setItemAsync(key: string, text: string) {
    if (!/^[\w.-]+$/.test(key) || new TextEncoder().encode(text).length > 2048)
      console.error(`The keychain may refuse "${key}"`);
    system.keychain.set(key, text);
  },
};

export const sqlite = {
  deleteDatabaseAsync: async () => void (system.database = null),
  async openDatabaseAsync() {
    const database = (system.database ??= outside.newDatabase());
    return {
      runAsync: async (sql: string, params: string[]) => database.run(sql, params),
      getAllAsync: async (sql: string, params: string[]) => database.all(sql, params),
      closeAsync: async () => {},
    };
  },
};

class Directory {
  readonly exists = true;
  private readonly prefix: string;

  constructor(parent: string, name: string) {
    this.prefix = `${parent}/${name}/`;
  }

  list() {
    return [...system.files.keys()]
      .filter((uri) => uri.startsWith(this.prefix))
      .map((uri) => ({ name: uri.slice(this.prefix.length), delete: () => system.files.delete(uri) }));
  }
}

export const fileSystem = { Directory, Paths: { cache: 'file:///cache' } };

let lastFile = 0;

function save(folder: string, bytes: Buffer) {
  const uri = `${fileSystem.Paths.cache}/${folder}/${++lastFile}.jpg`;
  system.files.set(uri, bytes);
  return uri;
}

const askForAccess = async () => ({ granted: system.photoAccess });
const pick = async () => ({ assets: system.photo && [{ uri: save('ImagePicker', system.photo) }] });

export const imagePicker = {
  CameraType: { front: 'front' },
  requestCameraPermissionsAsync: askForAccess,
  requestMediaLibraryPermissionsAsync: askForAccess,
  launchCameraAsync: pick,
  launchImageLibraryAsync: pick,
};

/** It changes no pixels, so a test's photo is a small JPEG already. */
function manipulate(source: string | { bytes: Buffer }) {
  const bytes = typeof source === 'string' ? system.files.get(source)! : source.bytes;
  const image = {
    bytes,
    width: 384,
    height: 384,
    release() {},
    saveAsync: async () => ({ uri: save('ImageManipulator', bytes), base64: bytes.toString('base64') }),
  };
  return { renderAsync: async () => image, release() {} };
}

export const imageManipulator = { ImageManipulator: { manipulate }, SaveFormat: { JPEG: 'jpeg' } };
