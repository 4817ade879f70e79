// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import 'dayjs/locale/ko';
import { withHonorific, withParticle } from '@dalmasil/saju/terms';
import type { Locale } from '@dalmasil/saju/types';
import dayjs from 'dayjs';
import localizedFormat from 'dayjs/plugin/localizedFormat';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './en';
import { ko } from './ko';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof ko };
  }
}

/** Each is a format: `{{name, 이/가}}` gives 달님이 or 연우가. */
const PARTICLES = ['이/가', '을/를', '은/는', '와/과', '으로/로', '아/야', '이에요/예요'] as const;

export const i18n = createInstance();

dayjs.extend(localizedFormat);
i18n.on('languageChanged', (language) => dayjs.locale(language));

void i18n.use(initReactI18next).init({
  resources: { ko: { translation: ko }, en: { translation: en } },
  lng: 'ko',
  fallbackLng: 'ko',
  initAsync: false,
  // React Native draws text as text, so there is no markup to escape.
  interpolation: { escapeValue: false },
});

for (const particle of PARTICLES) {
  i18n.services.formatter?.add(particle, (word: string) => withParticle(word, particle));
}
// `{{name, 님}}` always ends in 님, so the particle after it is written out.
i18n.services.formatter?.add('님', withHonorific);

export function currentLocale(): Locale {
  return i18n.language === 'en' ? 'en' : 'ko';
}
