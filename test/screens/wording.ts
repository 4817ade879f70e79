import { createRequire } from 'node:module';
import type { Locale } from '@dalmasil/saju/types';

function flatten(words: object, prefix = ''): [string, string][] {
  return Object.entries(words).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
}

/** Playwright loads the app's files as CommonJS, whose exports can't be imported by name. */
const wordingOf = (locale: Locale) =>
  new Map(flatten(createRequire(import.meta.url)(`../../app/src/locales/${locale}`)[locale]));

export const WORDING = { ko: wordingOf('ko'), en: wordingOf('en') };

/** Matches text that begins with a key's translation, whatever fills its blanks. */
export function worded(key: string, locale: Locale) {
  const text = WORDING[locale].get(key);
  if (text === undefined) throw new Error(`The locales have no key "${key}"`);
  const parts = text.split(/\{\{.*?\}\}/).map((part) => part.replace(/[.*+?^$()[\]|\\]/g, '\\$&'));
  return new RegExp(`^\\W*${parts.join('.*').replace(/\s+/g, '\\s+')}`);
}
