import { ELEMENT_NAMES, POSITION_NAMES, characterName, pillarName } from '@dalmasil/saju/terms';
import {
  type Branch,
  ELEMENTS,
  type FourPillars,
  type Locale,
  type Localized,
  type Pillar,
  type Position,
  type Stem,
} from '@dalmasil/saju/types';

function withHanja(name: string, hanja: string, locale: Locale): string {
  return locale === 'ko' ? `${name}(${hanja})` : `${name} (${hanja})`;
}

export function pillarTitle(position: Position): Localized {
  const { ko, en } = POSITION_NAMES[position];
  return { ko, en: `${en.toLowerCase()} pillar` };
}

/** 경진(庚辰), or Metal Dragon (庚辰). */
export function pillarWords(pillar: Pillar, locale: Locale): string {
  return withHanja(pillarName(pillar)[locale], pillar.stem + pillar.branch, locale);
}

/** 경금(庚), or Yang Metal (庚). */
export function characterWords(character: Stem | Branch, locale: Locale): string {
  return withHanja(characterName(character)[locale], character, locale);
}

/** 목 0개, 화 2개 and so on. */
export function countWords({ elements }: FourPillars, locale: Locale): string {
  const counter = locale === 'ko' ? '개' : '';
  return ELEMENTS.map((element) => `${ELEMENT_NAMES[element][locale]} ${elements[element]}${counter}`).join(
    ', ',
  );
}
