import { josa } from 'es-hangul';
import { ELEMENTS } from '../types';
import { READINGS } from './characters';
import { ELEMENT_HANJA, ELEMENT_NAMES } from './names';

export type Particle = Parameters<typeof josa.pick>[1];

/** A particle depends only on whether a word ends in a vowel, in ㄹ or in another consonant. */
const VOWEL = '아';
const RIEUL = '알';
const CONSONANT = '안';

const HANJA_SOUNDS = new Map([
  ...Object.entries(READINGS).map(([hanja, { ko }]) => [hanja, ko] as const),
  ...ELEMENTS.map((element) => [ELEMENT_HANJA[element], ELEMENT_NAMES[element].ko] as const),
]);
const DIGIT_SOUNDS = '영일이삼사오육칠팔구';

const ASIDE = /[([（][^()[\]（）]*[)\]）]/g;
const SILENT = /[^\p{L}\p{Nd}]+/u;

/** By the rules for writing loanwords: Kim is 김 and Jack 잭, but Mark is 마크 and David 데이비드. */
function latinSound(word: string): string {
  const isSpelledOut = /^([A-Z]{1,2}|[^AEIOUYaeiouy]+)$/.test(word);
  if (isSpelledOut) return /[lr]$/i.test(word) ? RIEUL : /[mn]$/i.test(word) ? CONSONANT : VOWEL;
  if (/le?$/i.test(word)) return RIEUL;
  return /([mn]|ng|ck|[aeiouyn][mn]e|(^|[^aeiou]|o(?=o)|e(?=[ou]))[aeiou]([bck]|pp?|tt?))$/i.test(word)
    ? CONSONANT
    : VOWEL;
}

function lastWordOf(text: string): string | undefined {
  return text.split(SILENT).filter(Boolean).pop();
}

/** A Hangul syllable that ends as the text does when read aloud. Brackets, emoji and punctuation are not read. */
function lastSound(text: string): string {
  const end = text[text.length - 1];
  if (end >= '가' && end <= '힣') return end;
  const plain = text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC');
  const word = lastWordOf(plain.replace(ASIDE, '')) ?? lastWordOf(plain) ?? VOWEL;
  const last = word[word.length - 1];
  if (/\d/.test(last)) return DIGIT_SOUNDS[Number(last)];
  if (/[ㄱ-ㅎ]/.test(last)) return last === 'ㄹ' ? RIEUL : CONSONANT;
  const latin = /[a-z]+$/i.exec(word);
  return latin ? latinSound(latin[0]) : (HANJA_SOUNDS.get(last) ?? last);
}

/** 달님이, 연우가, Kim이, 庚金이, 민수(동생)가. es-hangul alone takes all but Hangul to end in a vowel. */
export function withParticle(word: string, particle: Particle): string {
  return word && word + josa.pick(lastSound(word), particle);
}
