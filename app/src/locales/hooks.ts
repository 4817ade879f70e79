import type { Locale, Localized } from '@dalmasil/saju/types';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { currentLocale } from './i18n';

export function useLocale(): Locale {
  // Subscribes the component to changes of language.
  useTranslation();
  return currentLocale();
}

/** Gives a function that picks the current language's text from the engine's or the server's words. */
export function useLocalized(): (text: Localized) => string {
  const locale = useLocale();
  return useCallback((text) => text[locale], [locale]);
}
