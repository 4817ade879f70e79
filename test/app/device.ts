import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sqlite from 'node-sqlite3-wasm';
import { expect, onTestFinished } from 'vitest';
import type { AppServices } from '../../app/src/services/AppServices';
import { Cache, type DatabaseFile } from '../../app/src/services/cache/Cache';
import { Vault } from '../../app/src/services/Vault';
import { RootStore } from '../../app/src/store/RootStore';
import type { Person } from '../support/client';

export const eventually = <T>(read: () => T) => expect.poll(read, { timeout: 20_000, interval: 20 });

/** A real SQLite file that lasts for one test. */
export function sqliteFile(): DatabaseFile & { path: string } {
  const folder = mkdtempSync(path.join(tmpdir(), 'dalmasil-cache-'));
  const file = path.join(folder, 'cache.db');
  onTestFinished(() => rmSync(folder, { recursive: true }));
  return {
    path: file,
    destroy: async () => rmSync(file),
    async open() {
      const database = new sqlite.Database(file);
      database.exec('PRAGMA synchronous = OFF');
      return {
        runAsync: async (sql, params) => database.run(sql, params),
        getAllAsync: async (sql, params) => database.all(sql, params) as never,
        closeAsync: async () => database.close(),
      };
    },
  };
}

/** A phone's storage, on which the app's stores can be launched again and again. */
export async function newDevice(apiUrl: string, person?: Person) {
  const items = new Map<string, string>();
  const vault = new Vault({
    getItem: (key) => items.get(key) ?? null,
    setItem: (key, text) => void items.set(key, text),
    removeItem: (key) => void items.delete(key),
  });
  if (person) {
    const { user, ...credentials } = person.tokens;
    await Promise.all([vault.write('user', user), vault.write('credentials', credentials)]);
  }
  const file = sqliteFile();

  async function launch(services: Partial<AppServices> = {}, { foreground = true } = {}) {
    let setForeground!: (foreground: boolean) => void;
    const network = {
      onChange() {},
      onForeground: (listener: typeof setForeground) => (setForeground = listener)(foreground),
    };
    const absent = { ads: null, billing: null, push: null, widget: null };
    const stores = new RootStore(
      { apiUrl, fetch, vault, network, cache: new Cache(file), ...absent, ...services },
      'ko',
    );
    const quit = () => setForeground(false);
    onTestFinished(quit);
    await stores.start();
    return Object.assign(stores, {
      quit,
      comeBack: () => setForeground(true),
      async open(sessionId: string) {
        const conversation = stores.conversations.get(sessionId);
        conversation.watch();
        await eventually(() => conversation.messages.length).toBeGreaterThan(0);
        return conversation;
      },
    });
  }

  return { vault, file, launch };
}
