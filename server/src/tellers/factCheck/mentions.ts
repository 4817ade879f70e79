import type { Pillar } from '@dalmasil/saju/types';
import { SIGNS, type Sign } from './spellings';

/** Signs in a row that name one thing, such as "庚 (Yang Metal)". */
export interface Mention {
  start: number;
  end: number;
  signs: Sign[];
}

export type Part = 'stem' | 'branch' | null;

/** One syllable starts many other words: 수입, 기운, 자네. */
const WORD_GOES_ON = '[다고요지며거구군여니랍란래답]|(?<=기)운|입(?!니)|시(?![생에])';
/** 할 수 있다 is "can". Knowing that spares most sentences the whole check. */
const CAN = '(?<=[할될볼을일낼갈올질줄릴울들길킬날칠] 수)[도는가]? (?:있|없)';

function limitOn(word: string): string {
  // With no gloss, these are far more often ordinary words.
  if (/^(?:yin|you|in|o)$/.test(word)) return '(?=(?: \\(|, the )(?:[寅酉午]|tiger|rooster|horse))';
  if (word === '수') return `(?!${CAN}|${WORD_GOES_ON})`;
  if (/^[말양개범]$/.test(word)) return '(?=띠)';
  if (/^[인해자오]$/.test(word)) return '(?=[월시][생에]|(?<!오)월[의이])';
  return /^[가-힣]$/.test(word) ? `(?!${WORD_GOES_ON})` : '';
}

/** In 경금(庚金)을 and 庚金인, the last syllable is grammar. */
const NOT_A_PARTICLE = '(?<![)\\]一-鿿a-z①②\\d])';

function anyOf(script: RegExp): string {
  return [...SIGNS.keys()]
    .filter((word) => script.test(word))
    .sort((a, b) => b.length - a.length)
    .map((word) => (/^[을인]$/.test(word) ? NOT_A_PARTICLE : '') + word + limitOn(word))
    .join('|');
}

const AFTER_KOREAN_NOUN =
  '[^가-힣]|$|[이가은는을를와과의도만로으에예야입인일라랍란래지죠네요다였여랑고며년연월시생띠]|대운|더[라군구]|겠|올시|부터|까지|마저|조차|기운|운|거든|잖|구[나먼]|군|처럼|니|답';
const SIGN = new RegExp(
  `(?=[가-힣])(?<![가-힣])(?:${anyOf(/[가-힣]/)})(?=${AFTER_KOREAN_NOUN})|(?=[一-鿿])(?:${anyOf(/[一-鿿]/)})|(?=[a-z])(?<![a-z])(?:${anyOf(/[a-z]/)})(?![a-z])`,
  'g',
);

const SAME_THING =
  /^(?: ?[(/·] ?|[ -]?|\) ?| (?:stem )?(?:over|on|above|atop|sitting on|seated on|riding) (?:the |an? )?)$/;

/** Signs before these words name a relation, not a pillar: 신해 육해, 丙辛合. */
const RELATION =
  /^ ?(?:육해|원진|(?:천간|[육삼반방])?[합충형파合沖冲刑破害])(?![가-힣](?<![을이은의과으도입가를는예]))/;

/** In "Earth Dragon", Earth is the stem's element. */
function joined(signs: Sign[], next: Sign, gap: string): Sign[] {
  const last = signs[signs.length - 1];
  const isPair =
    last.kind !== 'pair' && last.stems !== '' && next.stems === '' && /^[ -](?:[a-z]|$)/.test(gap);
  return isPair
    ? [...signs.slice(0, -1), { stems: last.stems, branches: next.branches, kind: 'pair' }]
    : [...signs, next];
}

function continues(mention: Mention, next: Sign, gap: string): boolean {
  const isNextPillar =
    next.kind === 'pair' && mention.signs.some(({ kind }) => kind === 'pair') && !gap.includes('(');
  return SAME_THING.test(gap) && !isNextPillar;
}

/** Takes lower-case text, as `mentionsIn` does. */
export function hasSign(text: string): boolean {
  SIGN.lastIndex = 0;
  return SIGN.test(text);
}

/** Takes lower-case text. */
export function mentionsIn(text: string): Mention[] {
  const mentions: Mention[] = [];
  SIGN.lastIndex = 0;
  for (let match = SIGN.exec(text); match; match = SIGN.exec(text)) {
    const sign = SIGNS.get(match[0]);
    if (!sign) continue;
    const last = mentions.at(-1);
    const gap = text.slice(last?.end, match.index);
    if (last && continues(last, sign, gap)) {
      last.signs = joined(last.signs, sign, gap);
      last.end = SIGN.lastIndex;
      if (text[last.end] === ')' && text.includes('(', last.start)) last.end++;
    } else {
      mentions.push({ start: match.index, end: SIGN.lastIndex, signs: [sign] });
    }
  }
  return mentions.filter(({ end }) => !RELATION.test(text.slice(end, end + 8)));
}

export function isEveryday({ signs }: Mention): boolean {
  return signs.every(({ kind }) => kind === 'everyday');
}

export function isPair({ signs }: Mention): boolean {
  return signs.some(({ kind }) => kind === 'pair');
}

/** A stem named for a branch may be one of its hidden stems, so it is let pass. */
export function fits({ signs }: Mention, { stem, branch }: Pillar, part: Part): boolean {
  return signs.every(({ stems, branches, kind }) => {
    if (part === 'stem') return stems.includes(stem) || (stems === '' && signs.length > 1);
    if (part === 'branch') return branches === '' || branches.includes(branch);
    if (kind === 'pair') return stems.includes(stem) && branches.includes(branch);
    // Said of a whole pillar, "Yang Earth" is its stem.
    return (
      stems.includes(stem) || (branches.includes(branch) && !(stems.length === 1 && branches.length > 1))
    );
  });
}
