import { relationTitle } from '../evidence/relationTitle';
import { type Weighed, toneOf } from '../evidence/weighed';
import { characterName, placeName, withParticle } from '../terms';
import type { Localized } from '../types';
import type { Couple } from './couple';
import { type Link, touchesDay } from './links';
import { LINK_WORDS, MEANINGS } from './words/links';

export function linkLabel({ kind, part, from, to }: Link): Localized {
  let places = placeName({ position: from.position, part }).ko;
  let meanings = MEANINGS[from.position][part].en;
  if (to.position !== from.position) {
    places += `·${placeName({ position: to.position, part }).ko}`;
    meanings += ` and ${MEANINGS[to.position][part].en}`;
  }
  return {
    ko: `${places} ${relationTitle(kind, [from[part], to[part]])}`,
    en: `Your ${meanings} ${LINK_WORDS[kind].verb.en}`,
  };
}

function subjectOf([a, b]: Couple, { part, from, to }: Link): Localized {
  const [mine, theirs] = [MEANINGS[from.position][part], MEANINGS[to.position][part]];
  if (mine === theirs) return { ko: `두 사람의 ${mine.ko}`, en: `your ${mine.en}` };
  return {
    ko: `${a.name.ko}의 ${withParticle(mine.ko, '와/과')} ${b.name.ko}의 ${theirs.ko}`,
    en: `${a.name.en}’s ${mine.en} and ${b.name.en}’s ${theirs.en}`,
  };
}

export function linkFinding(couple: Couple, link: Link): Weighed {
  const [a, b] = couple;
  const { kind, part, from, to } = link;
  const evidence = [
    { position: from.position, part, person: a.person },
    { position: to.position, part, person: b.person },
  ];
  const [myPlace, theirPlace] = evidence.map(placeName);
  const [mine, theirs] = [characterName(from[part]), characterName(to[part])];
  const title = relationTitle(kind, [from[part], to[part]]);
  const subject = subjectOf(couple, link);
  const { verb, advice } = LINK_WORDS[kind];
  const dayTerm = part === 'stem' ? 'dayMaster' : 'spousePalace';
  return {
    id: `${kind}-${from.position}-${to.position}`,
    label: linkLabel(link),
    text: {
      ko:
        `${a.name.ko}의 ${myPlace.ko} ${withParticle(mine.ko, '와/과')} ` +
        `${b.name.ko}의 ${theirPlace.ko} ${withParticle(theirs.ko, '이/가')} ${withParticle(title, '을/를')} 이뤄요. ` +
        `${withParticle(subject.ko, '은/는')} ${verb.ko}. ${advice.ko}`,
      en: `${a.name.en}’s ${mine.en} meets ${b.name.en}’s ${theirs.en}, so ${subject.en} ${verb.en}. ${advice.en}`,
    },
    tone: toneOf(link.favour),
    evidence,
    terms: [kind, touchesDay(link) ? dayTerm : from.position],
    weight: link.weight,
  };
}
