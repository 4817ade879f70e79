import { RELATION_FAVOUR } from '../chart/luck';
import { heaviestFirst } from '../evidence/weighed';
import { type PlacedPillar, placedPillars } from '../rules/positions';
import { partOf, relationsBetween } from '../rules/relations';
import type { FourPillars, Position, RelationKind } from '../types';

/** Two characters, one from each chart, named by the weightiest relation between them. */
export interface Link {
  kind: RelationKind;
  part: 'stem' | 'branch';
  from: PlacedPillar;
  to: PlacedPillar;
  /** All their relations together: 巳 and 申 combine, but also punish and break. */
  favour: number;
  /** How much these two positions count. */
  reach: number;
  weight: number;
}

const SAME_POSITION_REACH: Record<Position, number> = { year: 0.45, month: 0.55, day: 1, hour: 0.3 };
const DAY_TO_OTHER_REACH = 0.2;
/** A link between the two day masters is always told first. */
const DAY_MASTERS_WEIGHT = 3;

/** Like is read with like, and each day pillar, which is the person, with the whole of the other chart. */
function reachOf(from: Position, to: Position): number {
  if (from === to) return SAME_POSITION_REACH[from];
  return from === 'day' || to === 'day' ? DAY_TO_OTHER_REACH : 0;
}

function linkOf(from: PlacedPillar, to: PlacedPillar, part: Link['part'], reach: number): Link | null {
  let kind: RelationKind | null = null;
  let favour = 0;
  for (const relation of relationsBetween(from, to)) {
    if (partOf(relation.kind) !== part) continue;
    kind ??= relation.kind;
    favour += RELATION_FAVOUR[relation.kind];
  }
  const weight = reach === 1 && part === 'stem' ? DAY_MASTERS_WEIGHT : reach * (1 + Math.abs(favour));
  return kind && { kind, part, from, to, favour, reach, weight };
}

export function linksBetween(a: FourPillars, b: FourPillars): Link[] {
  const others = placedPillars(b);
  const links: (Link | null)[] = [];
  for (const from of placedPillars(a)) {
    for (const to of others) {
      const reach = reachOf(from.position, to.position);
      if (reach > 0) links.push(linkOf(from, to, 'stem', reach), linkOf(from, to, 'branch', reach));
    }
  }
  return heaviestFirst(links.filter((link) => link !== null));
}

export function linkAt(links: Link[], position: Position, part: Link['part']): Link | undefined {
  return links.find(
    (link) => link.from.position === position && link.to.position === position && link.part === part,
  );
}

export function touchesDay({ from, to }: Link): boolean {
  return from.position === 'day' || to.position === 'day';
}
