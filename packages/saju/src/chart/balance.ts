import { sum } from '../arithmetic';
import { elementOf, elementOrderOf } from '../rules/characters';
import type { PlacedPillar } from '../rules/positions';
import { relationsWithin } from '../rules/relations';
import { HIDDEN_STEMS } from '../rules/tables';
import { BRANCHES, type Chart, ELEMENTS, POSITIONS, STRENGTHS, type Strength } from '../types';

const MONTH = POSITIONS.indexOf('month');
const DAY = POSITIONS.indexOf('day');

/** What an element is to the day master, as steps along the generating cycle. */
const PEERS = 0;
const OUTPUT = 1;
const WEALTH = 2;
const OFFICER = 3;
const RESOURCE = 4;

/** Weights are counted in sixtieths, so that halves and days out of thirty stay whole numbers. */
const WHOLE = 60;
const HALF = 30;
const STEM_WEIGHT = 10;
/** Year, month, day and hour. */
const BRANCH_WEIGHTS = [10, 30, 15, 15];
/** The first score past each of STRENGTHS. */
const LEVEL_ENDS = [25, 42, 55, 72, Infinity];

/** For each branch, the days out of 30 that its hidden stems give to each element. */
const HIDDEN_DAYS = BRANCHES.map((branch) => {
  const { stems, days } = HIDDEN_STEMS[branch];
  return ELEMENTS.map((element) => sum(days.filter((_, index) => elementOf(stems[index]) === element)));
});

/** 조후, by month branch: a winter chart wants warmth and a summer chart water. */
const SEASONAL_NEEDS = BRANCHES.map((branch) => {
  if ('亥子丑'.includes(branch)) return ELEMENTS.indexOf('fire');
  return '巳午未'.includes(branch) ? ELEMENTS.indexOf('water') : null;
});

/** Of an element to the day master's, both given by their places in ELEMENTS. */
function roleOf(element: number, own: number): number {
  return (5 + element - own) % 5;
}

/** Half of a branch goes to its hidden stems. Half goes to its element, or to that of its whole trine or season. */
function weighRoles(pillars: PlacedPillar[], relations: Chart['relations'], own: number): number[] {
  const triad = relations.find(({ positions }) => positions.length > 2);
  const weights = [0, 0, 0, 0, 0];
  for (let index = 0; index < pillars.length; index++) {
    const { stemOrder, branch, branchOrder, position } = pillars[index];
    const weight = BRANCH_WEIGHTS[index];
    const formed = triad?.positions.includes(position) ? triad.element : null;
    const days = HIDDEN_DAYS[branchOrder];
    weights[stemOrder >> 1] += STEM_WEIGHT * WHOLE;
    weights[formed ? ELEMENTS.indexOf(formed) : elementOrderOf(branch)] += weight * HALF;
    for (let element = 0; element < 5; element++) weights[element] += weight * days[element];
  }
  return weights.map((_, role) => weights[(own + role) % 5]);
}

/** The season's need comes first, unless it would push a weak or strong day master further the same way. */
function helpfulRole(level: Strength, weights: number[], seasonal: number | null): number {
  if (level === 'balanced') return seasonal ?? weights.indexOf(Math.min(...weights));
  const isWeak = level === 'weak' || level === 'veryWeak';
  if (seasonal !== null && isWeak === (seasonal === PEERS || seasonal === RESOURCE)) return seasonal;
  // Peers carry too much wealth. Resource answers both an officer's pressure and too much output.
  if (isWeak) return weights[WEALTH] > Math.max(weights[OUTPUT], weights[OFFICER]) ? PEERS : RESOURCE;
  // Wealth checks too much resource. Too many peers want an officer if there is one to use, or else an outlet.
  if (weights[RESOURCE] > weights[PEERS]) return WEALTH;
  return weights[OFFICER] > weights[OUTPUT] ? OFFICER : OUTPUT;
}

/** The day master's strength, and the helpful element (용신) by support and restraint (억부) and by season. */
export function balanceOf(
  pillars: PlacedPillar[],
  relations = relationsWithin(pillars),
): Pick<Chart, 'strength' | 'helpfulElement'> {
  const own = elementOrderOf(pillars[DAY].stem);
  const weights = weighRoles(pillars, relations, own);
  const support = weights[PEERS] + weights[RESOURCE];
  const score = Math.round(
    (100 * support) / (support + weights[OUTPUT] + weights[WEALTH] + weights[OFFICER]),
  );
  const level = STRENGTHS[LEVEL_ENDS.findIndex((end) => score < end)];

  const need = SEASONAL_NEEDS[pillars[MONTH].branchOrder];
  const role = helpfulRole(level, weights, need === null ? null : roleOf(need, own));
  return { strength: { level, score }, helpfulElement: ELEMENTS[(own + role) % 5] };
}
