import { randomUUID } from 'node:crypto';
import { routes } from '@dalmasil/contract';
import sqlite from 'node-sqlite3-wasm';
import { startMemoryBackend } from '../../fakes/memoryBackend';
import { Client, Person } from '../../support/client';
import { drawnPhoto } from '../../support/drawnPhotos';
import { DEFAULT_REPLY } from '../../support/modelServer';

/** Runs outside jest's sandbox, where Node's modules and globals are untouched. */
export async function startOutside() {
  const backend = await startMemoryBackend();
  const visitor = new Client(backend.url);

  return {
    ...backend,
    reply: DEFAULT_REPLY,
    node: { fetch, FormData, Blob, AbortController },
    newDatabase: () => new sqlite.Database(),

    async member(rights = 0) {
      const email = `${randomUUID()}@example.com`;
      await visitor.call(routes.requestCode, { body: { email } });
      const body = { email, code: await backend.codeFor(email), locale: 'en' } as const;
      const person = new Person(backend.url, await visitor.call(routes.signUp, { body }));
      await backend.grant(person, rights);
      return person;
    },

    async jpegOf(...tellers: Parameters<typeof drawnPhoto>) {
      return (await drawnPhoto(...tellers)).resize(384, 384, { fit: 'inside' }).jpeg().toBuffer();
    },
  };
}

declare global {
  const outside: Awaited<ReturnType<typeof startOutside>>;
}
