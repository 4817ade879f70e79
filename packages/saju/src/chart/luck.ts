import { clamp, sum } from '../arithmetic';
import { elementOf, godsOf, lifeStageOf } from '../rules/characters';
import { elementSteps } from '../rules/elements';
import { placedPillars } from '../rules/positions';
import { type PlacedRelation, relationsWith } from '../rules/relations';
import { starsOf } from '../rules/stars';
import type { Chart, Element, LifeStage, Pillar, Position, RelationKind, Star, TenGod } from '../types';

/** How the pillar of a luck cycle, year, month, day or hour meets a chart. */
export interface Luck {
  pillar: Pillar;
  tenGods: { stem: TenGod; branch: TenGod };
  /** The day master's stage in the pillar's branch. */
  lifeStage: LifeStage;
  relations: PlacedRelation[];
  stars: Star[];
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
export const STAR_FAVOUR: Partial<Record<Star, number>> = { noble: 0.14, scholar: 0.06, blade: -0.06 };
export const VOID_FAVOUR = -0.1;
/** The share of a pillar's favour that each of its two elements decides. */
export const ELEMENT_WEIGHT = 0.35;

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

export function luckOf(chart: Chart, { stem, branch }: Pillar): Luck {
  const pillar = { stem, branch };
  const dayMaster = chart.day.stem;
  const relations = relationsWith(placedPillars(chart), pillar);
  const stars = [...starsOf(chart, pillar)];
  const isVoid = chart.voidBranches.includes(branch);
  const favour =
    ELEMENT_WEIGHT * (elementFavour(chart, elementOf(stem)) + elementFavour(chart, elementOf(branch))) +
    sum(relations.map(relationFavour)) +
    sum(stars.map((star) => STAR_FAVOUR[star] ?? 0)) +
    (isVoid ? VOID_FAVOUR : 0);
  return {
    pillar,
    tenGods: godsOf(dayMaster, pillar),
    lifeStage: lifeStageOf(dayMaster, branch),
    relations,
    stars,
    isVoid,
    favour: clamp(favour, -1, 1),
  };
}
