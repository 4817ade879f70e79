import {
  BRANCH_NAMES,
  ELEMENT_HANJA,
  ELEMENT_NAMES,
  READINGS,
  STEM_NAMES,
  ZODIAC_NAMES,
  characterName,
  elementOf,
  isYang,
} from '@dalmasil/saju/terms';
import { BRANCHES, type Branch, ELEMENTS, type Element, STEMS, type Stem } from '@dalmasil/saju/types';

/** What a word says of a pillar: 甲子, 경금, "Yang Wood", "Dragon" or just "Fire". */
export interface Sign {
  /** The stems that the word allows, or none if it is not about stems. Likewise the branches. */
  stems: string;
  branches: string;
  /** A pair names stem and branch both. An everyday word, such as 물 or "fire", may mean no sign at all. */
  kind: 'pair' | 'character' | 'everyday';
}

const PLAIN_KOREAN: Record<Element, string> = {
  wood: '나무',
  fire: '불',
  earth: '흙',
  metal: '쇠',
  water: '물',
};

const ROMANISED: Record<Element, string> = {
  wood: 'mok',
  fire: 'hwa',
  earth: 'to',
  metal: 'geum',
  water: 'su',
};

/** Models learned Saju in English mostly from Chinese sources. */
const PINYIN = 'jia yi bing ding wu ji geng xin ren gui zi chou yin mao chen si wu wei shen you xu hai'.split(
  ' ',
);
const OTHER_ANIMALS: Partial<Record<Branch, string[]>> = {
  寅: ['범'],
  申: ['잔나비'],
  子: ['mouse'],
  卯: ['hare'],
  巳: ['serpent'],
  未: ['goat', 'ram'],
  亥: ['boar'],
};

/** Every spelling in lower case, with what it says. */
export const SIGNS = new Map<string, Sign>();

export function elementWords(element: Element): string[] {
  const { ko, en } = ELEMENT_NAMES[element];
  return [ELEMENT_HANJA[element], ko, en.toLowerCase(), PLAIN_KOREAN[element]];
}

function pinyinOf(character: Stem | Branch): string {
  return PINYIN[[...STEMS, ...BRANCHES].indexOf(character)];
}

/** One spelling can mean two things: 신금 is 辛 or 申, and "wu" is 戊 or 午. */
function spell(words: string[], kind: Sign['kind'], stems: string, branches: string): void {
  for (const word of words.map((spelling) => spelling.toLowerCase())) {
    const known = SIGNS.get(word);
    SIGNS.set(word, {
      kind,
      stems: stems + (known?.stems ?? ''),
      branches: branches + (known?.branches ?? ''),
    });
  }
}

function spellElement(element: Element): void {
  const [stems, branches] = [STEMS, BRANCHES].map((all) =>
    all.filter((one) => elementOf(one) === element).join(''),
  );
  const [hanja, korean, english, plain] = elementWords(element);
  spell([hanja], 'character', stems, branches);
  spell([korean, english, plain], 'everyday', stems, branches);
  for (const stem of stems) {
    const [hanjaPole, koreanPole, englishPole] =
      stem === stems[0] ? ['陽', '양', 'yang'] : ['陰', '음', 'yin'];
    const inKorean = [koreanPole + korean, `${koreanPole}의 ${korean}`, `${koreanPole}의 ${plain}`];
    spell(
      [hanjaPole + hanja, ...inKorean, `${englishPole} ${english}`, `${englishPole}-${english}`],
      'character',
      stem,
      branches,
    );
  }
}

function spellCharacter(character: Stem | Branch, stems: string, branches: string): void {
  const { ko, en } = READINGS[character];
  spell(
    [
      character,
      character + ELEMENT_HANJA[elementOf(character)],
      characterName(character).ko,
      en,
      ...['', ' ', '-'].map((joint) => en + joint + ROMANISED[elementOf(character)]),
      pinyinOf(character),
    ],
    'character',
    stems,
    branches,
  );
  spell([ko], 'everyday', stems, branches);
}

function spellPair(stem: Stem, branch: Branch): void {
  spell([stem + branch], 'pair', stem, branch);
  // Models also invent pairs outside the sixty, but in Hangul those are other words, such as 정인.
  if (isYang(stem) !== isYang(branch)) return;
  const romanised = ['', ' ', '-'].flatMap((joint) => [
    STEM_NAMES[stem].en + joint + BRANCH_NAMES[branch].en,
    pinyinOf(stem) + joint + pinyinOf(branch),
  ]);
  spell([STEM_NAMES[stem].ko + BRANCH_NAMES[branch].ko, ...romanised], 'pair', stem, branch);
}

ELEMENTS.forEach(spellElement);
for (const stem of STEMS) spellCharacter(stem, stem, '');
for (const branch of BRANCHES) {
  spellCharacter(branch, '', branch);
  spell([ZODIAC_NAMES[branch].en, ...(OTHER_ANIMALS[branch] ?? [])], 'character', '', branch);
  spell([ZODIAC_NAMES[branch].ko], ZODIAC_NAMES[branch].ko.length > 1 ? 'character' : 'everyday', '', branch);
  for (const stem of STEMS) spellPair(stem, branch);
}
