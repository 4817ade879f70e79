import { BRANCHES, ELEMENTS, LIFE_STAGES, POSITIONS, RELATION_KINDS, STARS, STEMS, TEN_GODS } from '../types';
import { GOD_GROUPS } from './names';

const CONCEPTS = [
  'saju',
  'manseryeok',
  'stems',
  'branches',
  'elements',
  'yinYang',
  'dayMaster',
  'tenGods',
  'hiddenStems',
  'lifeStages',
  'relations',
  'stars',
  'voidBranches',
  'strength',
  'structure',
  'helpfulElement',
  'season',
  'storehouse',
  'spousePalace',
  'spouseStar',
  'luckCycle',
  'yearLuck',
  'monthLuck',
  'dayLuck',
  'zodiac',
  'solarTerm',
  'threePillars',
  'solarTime',
  'dayBoundary',
] as const;
export type Concept = (typeof CONCEPTS)[number];

/** Everything that the glossary explains. */
export const TERM_IDS = [
  ...CONCEPTS,
  ...POSITIONS,
  ...ELEMENTS,
  ...STEMS,
  ...BRANCHES,
  ...TEN_GODS,
  ...GOD_GROUPS,
  ...LIFE_STAGES,
  ...RELATION_KINDS,
  ...STARS,
] as const;
export type TermId = (typeof TERM_IDS)[number];

/** A stored finding may name a term that this version of the glossary lacks. */
export function isTermId(id: string): id is TermId {
  return (TERM_IDS as readonly string[]).includes(id);
}
