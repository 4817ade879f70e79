import {
  BRANCHES,
  type Branch,
  type Chart,
  type Element,
  RELATION_KINDS,
  type RelationKind,
  type Stem,
} from '../types';
import { orderOf } from './characters';
import type { NumberedPillar, PlacedPillar } from './positions';
import { RELATIONS } from './tables';

export interface Relation {
  kind: RelationKind;
  /** The element that a combination forms. */
  element: Element | null;
}

/** A trine or a season. `branches` has one bit for each of its three. */
interface Triad extends Relation {
  branches: number;
}

function entriesOf(kinds: RelationKind[]): { relation: Relation; orders: number[] }[] {
  return kinds.flatMap((kind) =>
    Object.entries(RELATIONS[kind]).map(([characters, element]) => ({
      relation: Object.freeze({ kind, element }),
      orders: (characters.split('') as (Stem | Branch)[]).map(orderOf),
    })),
  );
}

function pairGrid(kinds: RelationKind[]): Relation[][] {
  const grid = Array.from({ length: 12 * 12 }, (): Relation[] => []);
  for (const { relation, orders } of entriesOf(kinds)) {
    const [first, second] = orders;
    grid[first * 12 + second].push(relation);
    if (first !== second) grid[second * 12 + first].push(relation);
  }
  return grid;
}

const STEM_KINDS = RELATION_KINDS.filter((kind) => partOf(kind) === 'stem');
const BRANCH_PAIRS = pairGrid(['sixCombination', 'halfTrine', 'clash', 'punishment', 'harm', 'break']);
/** Each pair of stems has its own grid of branches, so that a look-up joins no lists. Unrelated stems share one. */
const BY_STEM_PAIR = pairGrid(STEM_KINDS).map((stems) =>
  stems.length === 0 ? BRANCH_PAIRS : BRANCH_PAIRS.map((branches) => stems.concat(branches)),
);
const TRIADS = entriesOf(['trine', 'seasonal']).map(({ relation, orders }): Triad => ({
  kind: relation.kind,
  element: relation.element,
  branches: orders.reduce((bits, order) => bits | (1 << order), 0),
}));
const TRIADS_BY_BRANCH = BRANCHES.map((_, order) => {
  const [trine, season] = TRIADS.filter(({ branches }) => (branches >> order) & 1);
  return { trine, season };
});

/** Which character of a pillar a relation joins. */
export function partOf(kind: RelationKind): 'stem' | 'branch' {
  return kind === 'stemCombination' || kind === 'stemClash' ? 'stem' : 'branch';
}

/** The stems' relation, then the branches', weightiest first. A trine or a season takes three, so is never here. */
export function relationsBetween(a: NumberedPillar, b: NumberedPillar): readonly Relation[] {
  return BY_STEM_PAIR[a.stemOrder * 12 + b.stemOrder][a.branchOrder * 12 + b.branchOrder];
}

function branchBit({ branchOrder }: NumberedPillar): number {
  return 1 << branchOrder;
}

function branchesOf(pillars: PlacedPillar[]): number {
  return pillars.reduce((bits, pillar) => bits | branchBit(pillar), 0);
}

function isIn(triad: Triad, pillar: PlacedPillar): boolean {
  return (triad.branches & branchBit(pillar)) !== 0;
}

/** A whole trine is reported once, not with its halves as well. */
function isHalfOf(triad: Triad, { kind, element }: Relation): boolean {
  return kind === 'halfTrine' && triad.kind === 'trine' && triad.element === element;
}

export function relationsWithin(pillars: PlacedPillar[]): Chart['relations'] {
  const present = branchesOf(pillars);
  // Two triads share one branch at most, so four branches never hold two.
  const triad = TRIADS.find(({ branches }) => (present & branches) === branches);
  const relations: Chart['relations'] = [];
  if (triad) {
    const positions = pillars.filter((pillar) => isIn(triad, pillar)).map(({ position }) => position);
    relations.push({ kind: triad.kind, positions, element: triad.element });
  }
  for (let first = 0; first < pillars.length; first++) {
    const one = pillars[first];
    for (let second = first + 1; second < pillars.length; second++) {
      const other = pillars[second];
      const met = relationsBetween(one, other);
      for (let index = 0; index < met.length; index++) {
        if (triad && isHalfOf(triad, met[index])) continue;
        const { kind, element } = met[index];
        relations.push({ kind, positions: [one.position, other.position], element });
      }
    }
  }
  return relations;
}

export interface PlacedRelation extends Relation {
  position: PlacedPillar['position'];
}

function withTriad(relations: readonly Relation[], triad: Triad): Relation[] {
  return [triad, ...relations.filter((relation) => !isHalfOf(triad, relation))];
}

/** How a pillar from outside meets a chart's. A trine or season that it completes is listed at each member. */
export function relationsWith(pillars: PlacedPillar[], visitor: NumberedPillar): PlacedRelation[] {
  const absent = ~branchesOf(pillars);
  const { trine, season } = TRIADS_BY_BRANCH[visitor.branchOrder];
  const completesTrine = (trine.branches & absent) === branchBit(visitor);
  const completesSeason = (season.branches & absent) === branchBit(visitor);
  const relations: PlacedRelation[] = [];
  for (const pillar of pillars) {
    let met = relationsBetween(pillar, visitor);
    if (completesSeason && isIn(season, pillar)) met = withTriad(met, season);
    if (completesTrine && isIn(trine, pillar)) met = withTriad(met, trine);
    for (const { kind, element } of met) relations.push({ kind, position: pillar.position, element });
  }
  return relations;
}
