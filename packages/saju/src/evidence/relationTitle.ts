import { partOf } from '../rules/relations';
import { RELATIONS } from '../rules/tables';
import { READINGS } from '../terms';
import type { Branch, Pillar, RelationKind, Stem } from '../types';

const ENDINGS: Record<RelationKind, string> = {
  stemCombination: '합',
  stemClash: '충',
  sixCombination: '합',
  trine: ' 삼합',
  halfTrine: ' 반합',
  seasonal: ' 방합',
  clash: '충',
  punishment: '형',
  harm: '해',
  break: '파',
};

/** What a Korean reader calls two pillars' relation, in the customary order: 을경합, 진유합, 인오술 삼합. */
export function relationTitle(kind: RelationKind, a: Pillar, b: Pillar): string {
  const part = partOf(kind);
  const members = Object.keys(RELATIONS[kind]).filter(
    (key) => key.includes(a[part]) && key.includes(b[part]),
  );
  const characters = members[0].split('') as (Stem | Branch)[];
  return characters.map((character) => READINGS[character].ko).join('') + ENDINGS[kind];
}
