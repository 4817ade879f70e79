/** The traditional tables, as Korean manseryeoks print them. docs/saju-method.md names the schools. */
import type { Branch, Element, RelationKind, Star, Stem } from '../types';

/** 지장간, main stem last, with the days out of 30 that each rules (월률분야). */
export const HIDDEN_STEMS: Record<Branch, { stems: Stem[]; days: number[] }> = {
  子: { stems: ['壬', '癸'], days: [10, 20] },
  丑: { stems: ['癸', '辛', '己'], days: [9, 3, 18] },
  寅: { stems: ['戊', '丙', '甲'], days: [7, 7, 16] },
  卯: { stems: ['甲', '乙'], days: [10, 20] },
  辰: { stems: ['乙', '癸', '戊'], days: [9, 3, 18] },
  巳: { stems: ['戊', '庚', '丙'], days: [7, 7, 16] },
  午: { stems: ['丙', '己', '丁'], days: [10, 9, 11] },
  未: { stems: ['丁', '乙', '己'], days: [9, 3, 18] },
  申: { stems: ['戊', '壬', '庚'], days: [7, 7, 16] },
  酉: { stems: ['庚', '辛'], days: [10, 20] },
  戌: { stems: ['辛', '丁', '戊'], days: [9, 3, 18] },
  亥: { stems: ['戊', '甲', '壬'], days: [7, 7, 16] },
};

/** Where each stem's twelve life stages begin (장생), in the order of the stems. */
export const BIRTH_BRANCHES: Branch[] = ['亥', '午', '寅', '酉', '寅', '酉', '巳', '子', '申', '卯'];

/** The characters that make each relation, with the element that a combination forms. */
export const RELATIONS: Record<RelationKind, Record<string, Element | null>> = {
  stemCombination: { 甲己: 'earth', 乙庚: 'metal', 丙辛: 'water', 丁壬: 'wood', 戊癸: 'fire' },
  stemClash: { 甲庚: null, 乙辛: null, 丙壬: null, 丁癸: null },
  sixCombination: { 子丑: 'earth', 寅亥: 'wood', 卯戌: 'fire', 辰酉: 'metal', 巳申: 'water', 午未: 'fire' },
  trine: { 申子辰: 'water', 巳酉丑: 'metal', 寅午戌: 'fire', 亥卯未: 'wood' },
  halfTrine: {
    申子: 'water',
    子辰: 'water',
    巳酉: 'metal',
    酉丑: 'metal',
    寅午: 'fire',
    午戌: 'fire',
    亥卯: 'wood',
    卯未: 'wood',
  },
  seasonal: { 寅卯辰: 'wood', 巳午未: 'fire', 申酉戌: 'metal', 亥子丑: 'water' },
  clash: { 子午: null, 丑未: null, 寅申: null, 卯酉: null, 辰戌: null, 巳亥: null },
  punishment: {
    寅巳: null,
    巳申: null,
    寅申: null,
    丑戌: null,
    戌未: null,
    丑未: null,
    子卯: null,
    辰辰: null,
    午午: null,
    酉酉: null,
    亥亥: null,
  },
  harm: { 子未: null, 丑午: null, 寅巳: null, 卯辰: null, 申亥: null, 酉戌: null },
  break: { 子酉: null, 丑辰: null, 寅亥: null, 卯午: null, 巳申: null, 未戌: null },
};

/** Counted from the year or day branch. One entry for each trine: 申子辰, 巳酉丑, 寅午戌, 亥卯未. */
export const STARS_BY_TRINE: { star: Star; branches: Branch[] }[] = [
  { star: 'peachBlossom', branches: ['酉', '午', '卯', '子'] },
  { star: 'travellingHorse', branches: ['寅', '亥', '申', '巳'] },
  { star: 'canopy', branches: ['辰', '丑', '戌', '未'] },
];

/** Counted from the day master. One entry for each stem. */
export const STARS_BY_STEM: { star: Star; branches: string[] }[] = [
  {
    star: 'noble',
    branches: ['丑未', '子申', '亥酉', '亥酉', '丑未', '子申', '丑未', '寅午', '巳卯', '巳卯'],
  },
  { star: 'scholar', branches: ['巳', '午', '申', '酉', '申', '酉', '亥', '子', '寅', '卯'] },
  { star: 'blade', branches: ['卯', '', '午', '', '午', '', '酉', '', '子', ''] },
];

export const STARS_BY_PILLAR: { star: Star; pillars: string[] }[] = [
  { star: 'whiteTiger', pillars: ['甲辰', '乙未', '丙戌', '丁丑', '戊辰', '壬戌', '癸丑'] },
  { star: 'commander', pillars: ['庚辰', '庚戌', '壬辰', '壬戌', '戊戌'] },
];
