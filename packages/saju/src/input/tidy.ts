const INVISIBLE = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
/** Includes what the Hangul vowel ㅡ and the Japanese long-vowel mark become, since both get typed as dashes. */
const DASHES = /[\u2010-\u2015\u2212\u30fc\u1173]/g;
const DOTS = /[\u00b7\u2022\u3002\u30fb\u119e]/g;

/** Folds away what keyboards and pasting vary: width, composition, case, dashes, dots and spaces. */
export function tidy(typed: string): string {
  return typed
    .normalize('NFKC')
    .replace(INVISIBLE, '')
    .replace(DASHES, '-')
    .replace(DOTS, '.')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}
