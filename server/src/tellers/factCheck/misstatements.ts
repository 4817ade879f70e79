import type { Facts, SessionType } from '@dalmasil/contract';
import { placedPillars } from '@dalmasil/saju';
import type { Chart, FourPillars } from '@dalmasil/saju/types';
import escapeStringRegexp from 'escape-string-regexp';
import type { ReplyBrief } from '../brief';
import type { Claim } from './claim';
import { countClaims } from './countClaims';
import { cycleMeant } from './luckClaims';
import { pillarClaims } from './pillarClaims';
import { fits, hasSign, isPair } from './mentions';
import { type Setting, subjectOf } from './stance';

/** A room's members have only their pillars here, so their luck cycles go unchecked. */
export interface Subject {
  name: string;
  pillars: FourPillars | Chart;
}

export interface Misstatement {
  claim: Claim;
  /** Everyone whom it may be about. It is false of them all. */
  subjects: Subject[];
}

const SETTINGS: Partial<Record<SessionType, Setting>> = { compatSolo: 'firstOfTwo', compatRoom: 'both' };

export function subjectsOf(facts: Facts | null): Subject[] {
  if (facts?.kind === 'compatibility') return facts.people;
  return facts && 'chart' in facts ? [{ name: facts.name, pillars: facts.chart }] : [];
}

function isTrueOf(claim: Claim, pillars: Subject['pillars'], year: number): boolean {
  switch (claim.kind) {
    case 'pillar': {
      const pillar = pillars[claim.position];
      return pillar !== null && fits(claim.value, pillar, claim.part);
    }
    case 'allPillars': {
      // A manseryeok prints them from the hour to the year.
      const placed = placedPillars(pillars);
      return [placed, placed.toReversed()].some((order) =>
        claim.values.every((value, index) => order[index] && fits(value, order[index], null)),
      );
    }
    case 'hasStem':
      return placedPillars(pillars).some((pillar) => fits(claim.value, pillar, 'stem'));
    case 'hasHour':
      return pillars.hour !== null;
    case 'luck': {
      if (!('luck' in pillars) || (claim.when === 'ever' && !isPair(claim.value))) return true;
      const cycles = claim.when === 'ever' ? pillars.luck.cycles : [cycleMeant(claim.when, pillars, year)];
      return cycles.some((cycle) => cycle && fits(claim.value, cycle, null));
    }
    case 'count': {
      const [min, max] = claim.range;
      return pillars.elements[claim.element] >= min && pillars.elements[claim.element] <= max;
    }
    case 'half':
      return pillars.elements[claim.element] === placedPillars(pillars).length;
    case 'most':
      return pillars.elements[claim.element] === Math.max(...Object.values(pillars.elements));
  }
}

const EMOJI = /(?:[\u2600-\u27bf]|[\ud83c-\ud83e][\udc00-\udfff])\ufe0f? ?/g;
const NOT_YET_PLAIN = /[^가-힣a-zA-Z\d\n .,!?]/;

/** Lower case, without Markdown, quotes, emoji or pinyin's tone marks. */
export function plain(text: string): string {
  if (!NOT_YET_PLAIN.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKC')
    .replace(/[à-ǜ]/g, (letter) => letter.normalize('NFD')[0])
    .replace(EMOJI, '')
    .toLowerCase()
    .replace(/’/g, "'")
    .replace(/[*_`"“”‘「」]|'(?<![\w가-힣]')|'(?![a-z])/g, '');
}

/** The whole name, then the given name alone: 김민지 is also 민지, and Minji Kim is Minji. */
function namePattern(name: string): RegExp {
  const whole = plain(name);
  const given = /^[가-힣]{3}$/.test(whole) ? whole.slice(1) : whole.split(' ')[0];
  const names = [whole, given].map(escapeStringRegexp).join('|');
  // 경진 is a name and a pillar, and one letter is anything.
  const isAmbiguous = given.length < 2 || hasSign(given);
  return new RegExp(
    `(?<![a-z가-힣])(?:${names})(?: ?[님씨]|${isAmbiguous ? "(?='s)" : '(?:이(?=[는가의랑]))?(?![a-z])'})`,
    'g',
  );
}

/** "경진이 아니라 갑자" and "not 庚辰 but 甲子" assert only their second half. */
const DENIED_HALF =
  /(?<=[은는이가] )\S+[이가] (?:아니[라고],?|아닌) |(?<= is)(?: not|n't) [^,.;]{1,20}(?:,? but|[,;] it(?:'s| is))/g;

/** A sentence with none of these, and no sign, says nothing of a chart. */
const HOUR_OR_ELEMENTS =
  /시[주지]|時|태어난 시|hour|time (?:pillar|stem|branch)|오행|다섯|elements|[목화토금수]기|무[목화토금수]|(?:wood|fire|earth|metal|water)s/;

/** Answers a function that finds what a sentence gets wrong about these people's charts. */
export function misstatementFinder(
  people: Subject[],
  { today, type }: ReplyBrief,
): (sentence: string) => Misstatement[] {
  const year = Number.parseInt(today);
  const setting = SETTINGS[type] ?? 'one';
  const names = people.map(({ name }) => namePattern(name));
  const shareAName =
    people.length === 2 && people.some(({ name }, index) => plain(name).search(names[1 - index]) >= 0);

  return (sentence) => {
    const words = plain(sentence);
    if (!HOUR_OR_ELEMENTS.test(words) && !hasSign(words)) return [];
    const text = names
      .reduce((named, name, index) => named.replace(name, '①②'[index]), words)
      .replace(DENIED_HALF, '');
    return [...pillarClaims(text), ...countClaims(text, sentence)].flatMap((claim) => {
      if (people.every(({ pillars }) => isTrueOf(claim, pillars, year))) return [];
      const subject = subjectOf(text, claim, setting);
      if (subject === 'nobody') return [];
      const meant = typeof subject === 'number' && !shareAName ? [people[subject]] : people;
      const subjects = meant.filter(({ pillars }) => !isTrueOf(claim, pillars, year));
      const isFalse = subject === 'each' ? subjects.length > 0 : subjects.length === meant.length;
      return isFalse ? [{ claim, subjects }] : [];
    });
  };
}
