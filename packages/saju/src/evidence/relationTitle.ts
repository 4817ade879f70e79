import { RELATIONS } from '../rules/tables';
import { READINGS } from '../terms';
import { type Branch, RELATION_KINDS, type RelationKind, type Stem } from '../types';

const ENDINGS: Record<RelationKind, string> = {
  stemCombination: '합',
  stemClash: '충',
  sixCombination: '합',
  trine: ' 삼합',
  halfTrine: ' 반합',
  seasonal: ' 방합',
  clash: '충',
  punishment: '형',
  harm: '육해',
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

/** What a Korean reader calls a relation, with all its characters in their customary order: 을경합, 인오술 삼합. */
export function relationTitle(kind: RelationKind, members: (Stem | Branch)[]): string {
  const set = SETS.get(kind)?.find(({ characters }) => members.every((each) => characters.includes(each)));
  const ending = kind === 'punishment' && members[0] === members[1] ? ' 자형' : ENDINGS[kind];
  const title = (set?.reading ?? '') + ending;
  // Without its Hanja, this one spells an insult.
  return title === '병신합' ? '병신합(丙辛合)' : title;
}
