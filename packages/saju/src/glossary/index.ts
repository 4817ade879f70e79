import {
  ELEMENT_NAMES,
  GOD_GROUP_NAMES,
  LIFE_STAGE_NAMES,
  POSITION_NAMES,
  RELATION_NAMES,
  STAR_NAMES,
  TEN_GOD_NAMES,
  type TermId,
  characterName,
  elementOf,
  godGroupOf,
} from '../terms';
import { type Localized, STEMS } from '../types';
import { CHARACTERS, ELEMENTS, PILLARS } from './characters';
import { CONCEPTS } from './concepts';
import { RELATIONS, STARS } from './marks';
import { GOD_GROUPS, LIFE_STAGES, TEN_GODS } from './roles';

export interface GlossaryEntry {
  name: Localized;
  hanja: string;
  text: Localized;
  /** The wider ideas that the entry leans on. */
  seeAlso: TermId[];
}

function entries<Id extends TermId>(
  definitions: Record<Id, Localized & { hanja?: string }>,
  nameOf: (id: Id) => Localized,
  seeAlso: (id: Id) => TermId[],
): Record<Id, GlossaryEntry> {
  const ids = Object.keys(definitions) as Id[];
  return Object.fromEntries(
    ids.map((id) => {
      // A stem's or a branch's id is its Hanja.
      const { ko, en, hanja = id } = definitions[id];
      return [id, { name: nameOf(id), hanja, text: { ko, en }, seeAlso: seeAlso(id) }];
    }),
  ) as Record<Id, GlossaryEntry>;
}

export const GLOSSARY: Record<TermId, GlossaryEntry> = {
  ...entries(
    CONCEPTS,
    (id) => CONCEPTS[id].name,
    (id) => (id === 'saju' ? ['manseryeok', 'stems', 'branches'] : []),
  ),
  ...entries(
    PILLARS,
    (id) => ({ ...POSITION_NAMES[id], en: `${POSITION_NAMES[id].en} pillar` }),
    () => ['saju'],
  ),
  ...entries(
    ELEMENTS,
    (id) => ELEMENT_NAMES[id],
    () => ['elements'],
  ),
  ...entries(CHARACTERS, characterName, (id) =>
    STEMS.some((stem) => stem === id)
      ? [elementOf(id), 'stems', 'yinYang']
      : [elementOf(id), 'branches', 'zodiac'],
  ),
  ...entries(
    TEN_GODS,
    (id) => TEN_GOD_NAMES[id],
    (id) => [godGroupOf(id), 'tenGods', 'yinYang'],
  ),
  ...entries(
    GOD_GROUPS,
    (id) => GOD_GROUP_NAMES[id],
    () => ['tenGods', 'elements'],
  ),
  ...entries(
    LIFE_STAGES,
    (id) => LIFE_STAGE_NAMES[id],
    () => ['lifeStages'],
  ),
  ...entries(
    RELATIONS,
    (id) => RELATION_NAMES[id],
    () => ['relations'],
  ),
  ...entries(
    STARS,
    (id) => STAR_NAMES[id],
    () => ['stars'],
  ),
};
