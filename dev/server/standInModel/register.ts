/** Our own Korean is written in 해요체. This turns it into each teller's register. */
import type { TellerId } from '@dalmasil/contract';
import { combineCharacter, disassembleCompleteCharacter } from 'es-hangul';

type Register = Exclude<TellerId, 'love'>;

const FIXED_ENDINGS: [RegExp, Record<Register, string>][] = [
  [/아니에요$/, { bigPicture: '아닐세', action: '아닙니다', daily: '아니야' }],
  [/^거예요$/, { bigPicture: '걸세', action: '겁니다', daily: '거야' }],
  [/이(?:에|고)요$/, { bigPicture: '일세', action: '입니다', daily: '이야' }],
  [/예요$/, { bigPicture: '라네', action: '입니다', daily: '야' }],
  [/^마세요$/, { bigPicture: '말게', action: '마십시오', daily: '마' }],
  [/보세요$/, { bigPicture: '보게', action: '보십시오', daily: '봐' }],
  [/하세요$/, { bigPicture: '하게', action: '하십시오', daily: '해' }],
  [/두세요$/, { bigPicture: '두게', action: '두십시오', daily: '둬' }],
  [/주세요$/, { bigPicture: '주게', action: '주십시오', daily: '줘' }],
  [/드세요$/, { bigPicture: '들게', action: '드십시오', daily: '들자' }],
  [/지으세요$/, { bigPicture: '짓게', action: '지으십시오', daily: '짓자' }],
  [/으세요$/, { bigPicture: '게', action: '으십시오', daily: '자' }],
  [/(?<=.)세요$/, { bigPicture: '게', action: '십시오', daily: '자' }],
];

const IRREGULAR_STEMS: [RegExp, string][] = [
  [/해$/, '하'],
  [/돼$/, '되'],
  [/도와$/, '돕'],
  [/^나아$/, '낫'],
  [/모아$/, '모으'],
  [/따라$/, '따르'],
  [/^([그이])래$/, '$1렇'],
  [/^커$/, '크'],
  [/써$/, '쓰'],
  [/[빠뻐]$/, '쁘'],
  [/아파$/, '아프'],
  [/^([지이])어$/, '$1ㅅ'],
  [/(쉬|려|까|러|벼|거|가|로|터|다|더|추|마|두)워$/, '$1ㅂ'],
];
const VOWEL_OF_STEM: Record<string, string> = { ㅕ: 'ㅣ', ㅗㅏ: 'ㅗ', ㅜㅓ: 'ㅜ' };

function lastSyllable(word: string): { choseong: string; jungseong: string; jongseong: string } {
  return disassembleCompleteCharacter(word.at(-1) ?? ' ') ?? { choseong: '', jungseong: '', jongseong: '' };
}

function withFinal(word: string, final: string): string {
  const { choseong, jungseong } = lastSyllable(word);
  return word.slice(0, -1) + combineCharacter(choseong, jungseong, final);
}

/** From the form before 요 to the verb's stem: 좋아 to 좋, 보여 to 보이, 쉬워 to 쉽, 달라 to 다르. */
function stemOf(form: string): string {
  const irregular = IRREGULAR_STEMS.find(([ending]) => ending.test(form));
  if (irregular)
    return form
      .replace(...irregular)
      .replace(/(.+)([ㅂㅅ])$/, (_, word: string, final: string) => withFinal(word, final));

  const head = form.slice(0, -1);
  if (/.[아어]$/.test(form)) return head;
  if (/.[라러]$/.test(form) && lastSyllable(head).jongseong === 'ㄹ') return `${withFinal(head, '')}르`;
  const { choseong, jungseong } = lastSyllable(form);
  return head + combineCharacter(choseong, VOWEL_OF_STEM[jungseong] ?? jungseong);
}

function convertWord(word: string, register: Register): string {
  const fixed = FIXED_ENDINGS.find(([ending]) => ending.test(word));
  if (fixed) return word.replace(fixed[0], fixed[1][register]);
  if (register === 'daily') return word.slice(0, -1);

  const stem = stemOf(word.slice(0, -1));
  const isOpen = ['', 'ㄹ'].includes(lastSyllable(stem).jongseong);
  if (register === 'action') return isOpen ? `${withFinal(stem, 'ㅂ')}니다` : `${stem}습니다`;
  return `${isOpen ? withFinal(stem, '') : stem}네`;
}

export function inRegister(text: string, tellerId: TellerId): string {
  return tellerId === 'love'
    ? text
    : text.replace(/[가-힣]+요(?=[.!])/g, (word) => convertWord(word, tellerId));
}
