import type { Locale } from '@dalmasil/saju/types';
import type { Browser } from '@playwright/test';
import type { Person } from './client';

export interface PhoneOptions {
  /** Starts signed in as this person. Without it, the app is freshly installed. */
  as?: Person;
  /** A path of the app, or a whole link to it. */
  path?: string;
  locale?: Locale;
  scheme?: 'light' | 'dark';
  width?: number;
  height?: number;
  timeZone?: string;
}

function storageOf({ tokens: { user, ...credentials } }: Person) {
  const preferences = { language: null, theme: 'system', consented: true };
  return Object.entries({ credentials, user, preferences }).map(([key, value]) => ({
    name: `dalmasil.${key}`,
    value: JSON.stringify(value),
  }));
}

/** A blank page of phone size in a context of its own. */
export async function newPhone(browser: Browser, origin: string, options: PhoneOptions) {
  const {
    as,
    locale = as?.tokens.user.locale ?? 'ko',
    scheme = 'light',
    width = 390,
    height = 844,
  } = options;
  const context = await browser.newContext({
    baseURL: origin,
    viewport: { width, height },
    hasTouch: true,
    locale: locale === 'ko' ? 'ko-KR' : 'en-US',
    timezoneId: options.timeZone ?? 'Asia/Seoul',
    colorScheme: scheme,
    permissions: ['clipboard-read', 'clipboard-write'],
    storageState: { cookies: [], origins: as ? [{ origin, localStorage: storageOf(as) }] : [] },
  });
  return context.newPage();
}
