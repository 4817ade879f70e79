/** Rules about stars and about relations between characters. */
import { partOf } from '../../rules/relations';
import { STARS_BY_PILLAR } from '../../rules/tables';
import {
  type CharacterRef,
  type Chart,
  type Localized,
  POSITIONS,
  type Position,
  type RelationKind,
  type Star,
} from '../../types';
import type { Draft } from '../draft';
import type { Survey } from '../survey';
import { explained, relationFact, starFact } from '../words/facts';

/** The nearer the day master, the more a star counts. */
const STAR_BONUS: Record<Position, number> = { day: 10, month: 6, hour: 2, year: 0 };
const DOUBLE_EDGED: Star[] = ['blade', 'whiteTiger', 'commander'];
const RELATION_BONUS: Record<RelationKind, number> = {
  trine: 24,
  seasonal: 22,
  clash: 14,
  sixCombination: 10,
  stemCombination: 8,
  punishment: 6,
  halfTrine: 5,
  stemClash: 2,
  harm: -10,
  break: -12,
};

function starEvidence(star: Star, position: Position): CharacterRef[] {
  const branch: CharacterRef = { position, part: 'branch' };
  return STARS_BY_PILLAR.some((each) => each.star === star) ? [{ position, part: 'stem' }, branch] : [branch];
}

/** One draft for each star that has a meaning in the topic, at the pillar where it counts most. */
export function stars(
  { chart }: Survey,
  weight: number,
  meanings: Partial<Record<Star, Localized>>,
): Draft[] {
  const drafts = new Map<Star, Draft>();
  for (const { star, position } of chart.stars) {
    const meaning = meanings[star];
    const placed = weight + STAR_BONUS[position];
    if (!meaning || placed < (drafts.get(star)?.weight ?? 0)) continue;
    drafts.set(star, {
      id: `${star}-${position}`,
      weight: placed,
      tone: DOUBLE_EDGED.includes(star) ? 'mixed' : 'good',
      evidence: starEvidence(star, position),
      terms: [star, 'stars'],
      stirredBy: star,
      word: () => explained(starFact(star, position), meaning),
    });
  }
  return [...drafts.values()];
}

/** A relation weakens across a gap. */
function bonusOf({ kind, positions }: Chart['relations'][number]): number {
  const isApart =
    positions.length === 2 && POSITIONS.indexOf(positions[1]) - POSITIONS.indexOf(positions[0]) > 1;
  return RELATION_BONUS[kind] - (isApart ? 12 : 0);
}

/** Only the weightiest relation, at one branch if given, so that a seat is never both settled and shaken. */
export function relation(
  { chart }: Survey,
  weight: number,
  meanings: Partial<Record<RelationKind, Localized>>,
  at?: Position,
): Draft | null {
  const [found] = chart.relations
    .filter(({ kind, positions }) => kind in meanings && (!at || positions.includes(at)))
    .sort((a, b) => bonusOf(b) - bonusOf(a));
  const meaning = found && meanings[found.kind];
  if (!meaning) return null;
  const { kind, positions, element } = found;
  return {
    id: `${kind}-${positions.join('-')}`,
    weight: weight + bonusOf(found),
    tone: element ? 'good' : 'mixed',
    evidence: positions.map((position) => ({ position, part: partOf(kind) })),
    terms: [kind, ...positions],
    stirredBy: element ?? undefined,
    word: () => explained(relationFact(chart, found), meaning),
  };
}
