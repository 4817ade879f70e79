import { elementOf, isYang } from '../rules/characters';
import {
  type Branch,
  type CharacterRef,
  type Chart,
  type Localized,
  type Pillar,
  type Position,
  type Stem,
  TEN_GODS,
  type TenGod,
} from '../types';
import { ELEMENT_NAMES, GOD_GROUPS, type GodGroup, STRUCTURE_NAMES } from './names';

export const STEM_NAMES: Record<Stem, Localized> = {
  甲: { ko: '갑', en: 'Gap' },
  乙: { ko: '을', en: 'Eul' },
  丙: { ko: '병', en: 'Byeong' },
  丁: { ko: '정', en: 'Jeong' },
  戊: { ko: '무', en: 'Mu' },
  己: { ko: '기', en: 'Gi' },
  庚: { ko: '경', en: 'Gyeong' },
  辛: { ko: '신', en: 'Sin' },
  壬: { ko: '임', en: 'Im' },
  癸: { ko: '계', en: 'Gye' },
};

export const BRANCH_NAMES: Record<Branch, Localized> = {
  子: { ko: '자', en: 'Ja' },
  丑: { ko: '축', en: 'Chuk' },
  寅: { ko: '인', en: 'In' },
  卯: { ko: '묘', en: 'Myo' },
  辰: { ko: '진', en: 'Jin' },
  巳: { ko: '사', en: 'Sa' },
  午: { ko: '오', en: 'O' },
  未: { ko: '미', en: 'Mi' },
  申: { ko: '신', en: 'Sin' },
  酉: { ko: '유', en: 'Yu' },
  戌: { ko: '술', en: 'Sul' },
  亥: { ko: '해', en: 'Hae' },
};

/** How each Hanja is read: in Hangul, and romanised. */
export const READINGS: Record<Stem | Branch, Localized> = { ...STEM_NAMES, ...BRANCH_NAMES };

export const ZODIAC_NAMES: Record<Branch, Localized> = {
  子: { ko: '쥐', en: 'Rat' },
  丑: { ko: '소', en: 'Ox' },
  寅: { ko: '호랑이', en: 'Tiger' },
  卯: { ko: '토끼', en: 'Rabbit' },
  辰: { ko: '용', en: 'Dragon' },
  巳: { ko: '뱀', en: 'Snake' },
  午: { ko: '말', en: 'Horse' },
  未: { ko: '양', en: 'Sheep' },
  申: { ko: '원숭이', en: 'Monkey' },
  酉: { ko: '닭', en: 'Rooster' },
  戌: { ko: '개', en: 'Dog' },
  亥: { ko: '돼지', en: 'Pig' },
};

function isBranch(character: Stem | Branch): character is Branch {
  return character in BRANCH_NAMES;
}

/** 庚 is 경금 or Yang Metal; 辰 is 진토 or Dragon. */
export function characterName(character: Stem | Branch): Localized {
  const element = ELEMENT_NAMES[elementOf(character)];
  return {
    ko: READINGS[character].ko + element.ko,
    en: isBranch(character)
      ? ZODIAC_NAMES[character].en
      : `${isYang(character) ? 'Yang' : 'Yin'} ${element.en}`,
  };
}

/** 庚辰 is 경진 or Metal Dragon. Each of the sixty has its own name in both. */
export function pillarName({ stem, branch }: Pillar): Localized {
  return {
    ko: STEM_NAMES[stem].ko + BRANCH_NAMES[branch].ko,
    en: `${ELEMENT_NAMES[elementOf(stem)].en} ${ZODIAC_NAMES[branch].en}`,
  };
}

/** A pillar's name where its Hanja are not beside it. 丙申 keeps them, since its bare Hangul spells an insult. */
export function pillarLabel(pillar: Pillar): Localized {
  const name = pillarName(pillar);
  return name.ko === '병신' ? { ko: '병신(丙申)', en: name.en } : name;
}

const PLACE_NAMES: Record<Position, Record<CharacterRef['part'], Localized>> = {
  year: { stem: { ko: '년간', en: 'year stem' }, branch: { ko: '년지', en: 'year branch' } },
  month: { stem: { ko: '월간', en: 'month stem' }, branch: { ko: '월지', en: 'month branch' } },
  day: { stem: { ko: '일간', en: 'day stem' }, branch: { ko: '일지', en: 'day branch' } },
  hour: { stem: { ko: '시간', en: 'hour stem' }, branch: { ko: '시지', en: 'hour branch' } },
};

export function placeName({ position, part }: CharacterRef): Localized {
  return PLACE_NAMES[position][part];
}

/** The rival's structure is 양인격 for a yang day master born in its blade's month, and otherwise 월겁격. */
export function structureName({
  structure,
  day,
  month,
}: Pick<Chart, 'structure' | 'day' | 'month'>): Localized {
  if (structure !== 'rival') return STRUCTURE_NAMES[structure];
  const isBlade = isYang(day.stem) && '子午卯酉'.includes(month.branch);
  return { ...STRUCTURE_NAMES.rival, ko: isBlade ? '양인격' : '월겁격' };
}

export function godGroupOf(god: TenGod): GodGroup {
  return GOD_GROUPS[TEN_GODS.indexOf(god) >> 1];
}
