import { ELEMENT_NAMES, READINGS, characterName, elementOf } from '@dalmasil/saju/terms';
import type { Branch, Locale, Stem } from '@dalmasil/saju/types';

/** All that a translation may say of a character. Each language picks what its readers need. */
export function characterWords(
  character: Stem | Branch,
  locale: Locale,
): Record<'reading' | 'name' | 'element', string> {
  return {
    reading: READINGS[character][locale],
    name: characterName(character)[locale],
    element: ELEMENT_NAMES[elementOf(character)][locale],
  };
}
