import { partOf } from '../rules/relations';
import { RELATIONS } from '../rules/tables';
import { READINGS } from '../terms';
import { type Branch, type Pillar, RELATION_KINDS, type RelationKind, type Stem } from '../types';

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

/** For each kind, the sets of characters that make it and how each set is read. */
const SETS = new Map(
  RELATION_KINDS.map((kind) => [
    kind,
    Object.keys(RELATIONS[kind]).map((set) => {
      const characters = set.split('') as (Stem | Branch)[];
      return { characters, reading: characters.map((character) => READINGS[character].ko).join('') };
    }),
  ]),
);

/** A relation's characters in Hangul, all of them and in their customary order: 자오, 사오미. */
export function relationReading(kind: RelationKind, members: (Stem | Branch)[]): string {
  const set = SETS.get(kind)?.find(({ characters }) => members.every((each) => characters.includes(each)));
  return set?.reading ?? '';
}

/** What a Korean reader calls two pillars' relation: 을경합, 진유합, 인오술 삼합. */
export function relationTitle(kind: RelationKind, a: Pillar, b: Pillar): string {
  const part = partOf(kind);
  return relationReading(kind, [a[part], b[part]]) + ENDINGS[kind];
}
