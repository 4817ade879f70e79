import { elementOf, elementOrderOf, orderOf } from '../rules/characters';
import { elementAfter } from '../rules/elements';
import type { PlacedPillar } from '../rules/positions';
import { HIDDEN_STEMS } from '../rules/tables';
import {
  BRANCHES,
  type Branch,
  type Chart,
  type Element,
  type Position,
  STRENGTHS,
  type Stem,
} from '../types';

/** What an element is to the day master, as steps along the generating cycle. */
const PEERS = 0;
const OUTPUT = 1;
const WEALTH = 2;
const OFFICER = 3;
const RESOURCE = 4;

const STEM_WEIGHT = 10;
const BRANCH_WEIGHTS: Record<Position, number> = { year: 10, month: 30, day: 15, hour: 15 };
/** The first score past each of STRENGTHS. */
const LEVEL_ENDS = [25, 42, 55, 72, Infinity];

const BRANCH_SHARES = BRANCHES.map((branch) => {
  const { stems, days } = HIDDEN_STEMS[branch];
  return stems.map((stem, index) => ({ stem, share: days[index] / 30 }));
});

function weighRoles(pillars: PlacedPillar[], dayMaster: Stem): number[] {
  const weights = [0, 0, 0, 0, 0];
  const stepsToWood = 5 - elementOrderOf(dayMaster);
  for (const pillar of pillars) {
    weights[(stepsToWood + elementOrderOf(pillar.stem)) % 5] += STEM_WEIGHT;
    const weight = BRANCH_WEIGHTS[pillar.position];
    for (const { stem, share } of BRANCH_SHARES[orderOf(pillar.branch)]) {
      weights[(stepsToWood + elementOrderOf(stem)) % 5] += weight * share;
    }
  }
  return weights;
}

/** Peers carry too much wealth. Resource answers both an officer's pressure and too much output. */
function roleThatSupports(weights: number[]): number {
  return weights[WEALTH] > Math.max(weights[OUTPUT], weights[OFFICER]) ? PEERS : RESOURCE;
}

/** Wealth checks too much resource. Too many peers want an officer if there is one to use, or else an outlet. */
function roleThatRestrains(weights: number[]): number {
  if (weights[RESOURCE] > weights[PEERS]) return WEALTH;
  return weights[OFFICER] > weights[OUTPUT] ? OFFICER : OUTPUT;
}

/** 조후: a winter chart wants warmth and a summer chart water. */
function seasonalNeed(monthBranch: Branch): Element | null {
  if ('亥子丑'.includes(monthBranch)) return 'fire';
  return '巳午未'.includes(monthBranch) ? 'water' : null;
}

/** The day master's strength, and the helpful element (용신) by support and restraint (억부). */
export function balanceOf(pillars: PlacedPillar[]): Pick<Chart, 'strength' | 'helpfulElement'> {
  const [, month, day] = pillars;
  const weights = weighRoles(pillars, day.stem);
  const support = weights[PEERS] + weights[RESOURCE];
  const score = Math.round(
    (100 * support) / (support + weights[OUTPUT] + weights[WEALTH] + weights[OFFICER]),
  );
  const level = STRENGTHS[LEVEL_ENDS.findIndex((end) => score < end)];
  const strength = { level, score };
  const own = elementOf(day.stem);

  if (level === 'balanced') {
    const scarcest = elementAfter(own, weights.indexOf(Math.min(...weights)));
    return { strength, helpfulElement: seasonalNeed(month.branch) ?? scarcest };
  }
  const isWeak = level === 'weak' || level === 'veryWeak';
  return {
    strength,
    helpfulElement: elementAfter(own, isWeak ? roleThatSupports(weights) : roleThatRestrains(weights)),
  };
}
