import { clamp, sumOf } from '../arithmetic';
import { elementOf, elementOrderOf } from '../rules/characters';
import { godsOf, stageOf } from '../rules/dayMaster';
import { elementSteps } from '../rules/elements';
import { numbered, placedPillars } from '../rules/positions';
import { type PlacedRelation, relationsWith } from '../rules/relations';
import { starsOf } from '../rules/stars';
import {
  type Chart,
  ELEMENTS,
  type Element,
  type LifeStage,
  type Pillar,
  type Position,
  type RelationKind,
  type Star,
  type TenGod,
  type Tone,
} from '../types';

/** How the pillar of a luck cycle, year, month, day or hour meets a chart. */
export interface Luck {
  pillar: Pillar;
  tenGods: { stem: TenGod; branch: TenGod };
  /** The day master's stage in the pillar's branch. */
  lifeStage: LifeStage;
  relations: PlacedRelation[];
  stars: readonly Star[];
  isVoid: boolean;
  /** From -1 (hard) to 1 (good). */
  favour: number;
}

/**
 * Rows and columns both run peers, output, wealth, officer, resource. The row is the helpful element's role.
 * The plain five-role circle would call an officer good for a chart that it is crushing, since it feeds resource.
 */
const FAVOUR_BY_HELPFUL_ROLE = [
  [1, 0, -0.75, -0.75, 0.5],
  [-0.5, 1, 0.5, 0, -1],
  [-1, 0.5, 1, 0, -0.5],
  [-0.75, -0.25, 0.5, 1, -0.5],
  [0.5, -0.25, -1, -0.25, 1],
];
/** For a balanced chart, by steps from the helpful element: 용신, 한신, 구신, 기신, 희신. */
const FAVOUR_AROUND_HELPFUL = [1, 0, -0.5, -1, 0.5];

export const RELATION_FAVOUR: Record<RelationKind, number> = {
  stemCombination: 0.6,
  stemClash: -0.6,
  sixCombination: 1,
  trine: 0.8,
  halfTrine: 0.6,
  seasonal: 0.5,
  clash: -1,
  punishment: -0.5,
  harm: -0.3,
  break: -0.2,
};
const POSITION_WEIGHTS: Record<Position, number> = { year: 0.08, month: 0.14, day: 0.24, hour: 0.08 };
const STAR_FAVOUR: Partial<Record<Star, number>> = { noble: 0.14, scholar: 0.06, blade: -0.06 };
export const VOID_FAVOUR = -0.1;
/** The share of a pillar's favour that each of its two elements decides. */
export const ELEMENT_WEIGHT = 0.35;
const CLEAR_FAVOUR = 0.2;

/** How welcome an element is to a chart, from -1 to 1 for the helpful element. The five add up to 0. */
export function elementFavour(
  chart: Pick<Chart, 'day' | 'strength' | 'helpfulElement'>,
  element: Element,
): number {
  const { day, strength, helpfulElement } = chart;
  if (strength.level === 'balanced') return FAVOUR_AROUND_HELPFUL[elementSteps(helpfulElement, element)];
  const own = elementOf(day.stem);
  return FAVOUR_BY_HELPFUL_ROLE[elementSteps(own, helpfulElement)][elementSteps(own, element)];
}

export function relationFavour({ kind, position }: PlacedRelation): number {
  return RELATION_FAVOUR[kind] * POSITION_WEIGHTS[position];
}

export function starFavour(star: Star): number {
  return STAR_FAVOUR[star] ?? 0;
}

export type LuckReader = (pillar: Pillar) => Luck;

/** Reads any number of pillars against one chart, which it lays out once. */
export function luckReader(chart: Chart): LuckReader {
  const pillars = placedPillars(chart);
  const day = numbered(chart.day);
  const welcome = ELEMENTS.map((element) => elementFavour(chart, element));
  return ({ stem, branch }) => {
    const pillar = { stem, branch };
    const visitor = numbered(pillar);
    const relations = relationsWith(pillars, visitor);
    const stars = starsOf(pillars, visitor);
    const isVoid = chart.voidBranches.includes(branch);
    const favour =
      ELEMENT_WEIGHT * (welcome[elementOrderOf(stem)] + welcome[elementOrderOf(branch)]) +
      sumOf(relations, relationFavour) +
      sumOf(stars, starFavour) +
      (isVoid ? VOID_FAVOUR : 0);
    return {
      pillar,
      tenGods: godsOf(day, visitor),
      lifeStage: stageOf(day, visitor),
      relations,
      stars,
      isVoid,
      favour: clamp(favour, -1, 1),
    };
  };
}

export function luckOf(chart: Chart, pillar: Pillar): Luck {
  return luckReader(chart)(pillar);
}

/** The one verdict on a period, so that no finding or fortune calls good what another calls even or hard. */
export function toneOfLuck({ favour }: Luck): Tone {
  if (favour >= CLEAR_FAVOUR) return 'good';
  return favour <= -CLEAR_FAVOUR ? 'hard' : 'mixed';
}
