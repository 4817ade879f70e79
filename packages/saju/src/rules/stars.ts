import { BRANCHES, type ByPosition, type Pillar, type Position, STARS, STEMS, type Star } from '../types';
import { orderOf } from './characters';
import { SIXTY, cycleOrderOf } from './sixty';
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
const OWN = SIXTY.map(({ stem, branch }) =>
  setOf(STARS_BY_PILLAR.filter(({ pillars }) => pillars.includes(stem + branch))),
);
const MEMBERS = Array.from({ length: 1 << STARS.length }, (_, set) =>
  STARS.filter((_star, bit) => (set >> bit) & 1),
);

/** The stars that a pillar carries for a chart. Give `position` for its own pillars: none counts from itself. */
export function starsOf(
  { year, day }: ByPosition<Pillar>,
  pillar: Pillar,
  position?: Position,
): readonly Star[] {
  const branch = orderOf(pillar.branch);
  const set =
    (position === 'year' ? 0 : FROM_BRANCH[orderOf(year.branch)][branch]) |
    (position === 'day' ? 0 : FROM_BRANCH[orderOf(day.branch)][branch]) |
    FROM_STEM[orderOf(day.stem)][branch] |
    OWN[cycleOrderOf(pillar)];
  return MEMBERS[set];
}
