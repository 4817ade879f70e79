import { elementOf, elementOrderOf, orderOf } from '../rules/characters';
import { elementAfter, elementSteps } from '../rules/elements';
import type { PlacedPillar } from '../rules/positions';
import { relationsWithin } from '../rules/relations';
import { HIDDEN_STEMS } from '../rules/tables';
import { BRANCHES, type Chart, ELEMENTS, type Element, STRENGTHS, type Stem, type Strength } from '../types';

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

const HIDDEN_SHARES = BRANCHES.map((branch) => {
  const { stems, days } = HIDDEN_STEMS[branch];
  return stems.map((stem, index) => ({ element: elementOrderOf(stem), share: days[index] }));
});

/** 조후, by month branch: a winter chart wants warmth and a summer chart water. */
const SEASONAL_NEEDS = BRANCHES.map((branch): Element | null => {
  if ('亥子丑'.includes(branch)) return 'fire';
  return '巳午未'.includes(branch) ? 'water' : null;
});

/** Half of a branch goes to its hidden stems. Half goes to its element, or to that of its whole trine or season. */
function weighRoles(pillars: PlacedPillar[], relations: Chart['relations'], dayMaster: Stem): number[] {
  const triad = relations.find(({ kind }) => kind === 'trine' || kind === 'seasonal');
  const stepsToWood = 5 - elementOrderOf(dayMaster);
  const weights = [0, 0, 0, 0, 0];
  for (let index = 0; index < pillars.length; index++) {
    const { stem, branch, position } = pillars[index];
    const weight = BRANCH_WEIGHTS[index];
    const formed = triad?.positions.includes(position) ? triad.element : null;
    weights[(stepsToWood + elementOrderOf(stem)) % 5] += STEM_WEIGHT * WHOLE;
    weights[(stepsToWood + (formed ? ELEMENTS.indexOf(formed) : elementOrderOf(branch))) % 5] +=
      weight * HALF;
    for (const { element, share } of HIDDEN_SHARES[orderOf(branch)]) {
      weights[(stepsToWood + element) % 5] += weight * share;
    }
  }
  return weights;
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
  const [, month, day] = pillars;
  const weights = weighRoles(pillars, relations, day.stem);
  const support = weights[PEERS] + weights[RESOURCE];
  const score = Math.round(
    (100 * support) / (support + weights[OUTPUT] + weights[WEALTH] + weights[OFFICER]),
  );
  const level = STRENGTHS[LEVEL_ENDS.findIndex((end) => score < end)];

  const own = elementOf(day.stem);
  const need = SEASONAL_NEEDS[orderOf(month.branch)];
  const role = helpfulRole(level, weights, need && elementSteps(own, need));
  return { strength: { level, score }, helpfulElement: elementAfter(own, role) };
}
