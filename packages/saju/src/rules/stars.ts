import { BRANCHES, STARS, STEMS, type Star } from '../types';
import type { NumberedPillar, PlacedPillar } from './positions';
import { STARS_BY_PILLAR, STARS_BY_STEM, STARS_BY_TRINE } from './tables';

/** A set of stars is a number, with one bit for each of STARS. */
function setOf(rules: { star: Star }[]): number {
  return rules.reduce((set, { star }) => set | (1 << STARS.indexOf(star)), 0);
}

function setsByBranch(rules: { star: Star; branches: string[] }[], entry: number): number[] {
  return BRANCHES.map((branch) => setOf(rules.filter(({ branches }) => branches[entry].includes(branch))));
}

const FROM_BRANCH = BRANCHES.map((_, order) => setsByBranch(STARS_BY_TRINE, order % 4));
const FROM_STEM = STEMS.map((_, order) => setsByBranch(STARS_BY_STEM, order));
const OWN = STEMS.map((stem) =>
  BRANCHES.map((branch) => setOf(STARS_BY_PILLAR.filter(({ pillars }) => pillars.includes(stem + branch)))),
);
const MEMBERS = Array.from({ length: 1 << STARS.length }, (_, set) =>
  STARS.filter((_star, bit) => (set >> bit) & 1),
);

/** The stars that a pillar carries for a chart. None of the chart's own pillars counts from itself. */
export function starsOf(pillars: PlacedPillar[], pillar: NumberedPillar): readonly Star[] {
  const year = pillars[0];
  const day = pillars[2];
  const { stemOrder, branchOrder } = pillar;
  const set =
    (pillar === year ? 0 : FROM_BRANCH[year.branchOrder][branchOrder]) |
    (pillar === day ? 0 : FROM_BRANCH[day.branchOrder][branchOrder]) |
    FROM_STEM[day.stemOrder][branchOrder] |
    OWN[stemOrder][branchOrder];
  return MEMBERS[set];
}
