import { readFileSync, writeFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { Cache, type DatabaseFile } from '../../app/src/services/cache/Cache';
import { sqliteFile } from './device';

async function notesOf(file: DatabaseFile, owner: string | null) {
  const cache = new Cache(file);
  await cache.assignTo(owner);
  return cache.shelf<string>('notes');
}

async function filledFile() {
  const file = sqliteFile();
  await (await notesOf(file, 'moon')).set('a', 'a secret');
  return file;
}

it('keeps values across restarts', async () => {
  const notes = await notesOf(await filledFile(), 'moon');
  expect([await notes.ids(), await notes.get('a')]).toEqual([['a'], 'a secret']);
  await notes.remove('a');
  expect(await notes.get('a')).toBeUndefined();
});

it.each(['star', null])('leaves no trace of an account once it is handed to %s', async (owner) => {
  const file = await filledFile();
  expect(await (await notesOf(file, owner)).get('a')).toBeUndefined();
  expect(readFileSync(file.path).includes('a secret')).toBe(false);
});

it('stores nothing that arrives after sign-out', async () => {
  const file = sqliteFile();
  await (await notesOf(file, null)).set('a', 'a late answer');
  expect(readFileSync(file.path).includes('a late answer')).toBe(false);
});

it('erases a draft that another account left under another version', async () => {
  const file = sqliteFile();
  const cache = new Cache(file);
  await cache.assignTo('moon');
  await cache.shelf('unsent').set('a', 'a draft');
  await (await file.open()).runAsync(`UPDATE entries SET json = '[0,"moon"]' WHERE id = 'stamp'`, []);
  await cache.assignTo('star');
  expect(readFileSync(file.path).includes('a draft')).toBe(false);
});

it.each([
  ['of another version', `UPDATE entries SET json = '[0,"moon"]' WHERE id = 'stamp'`],
  ['with a broken value', `UPDATE entries SET json = '{"cut' WHERE id = 'a'`],
  ['that is no database', null],
])('recovers from a file %s', async (_, sql) => {
  const file = await filledFile();
  if (sql) await (await file.open()).runAsync(sql, []);
  else writeFileSync(file.path, 'rubbish'.repeat(1_000));

  const notes = await notesOf(file, 'moon');
  expect(await notes.get('a')).toBeUndefined();
  await notes.set('a', 'fresh');
  expect(await notes.get('a')).toBe('fresh');
});
