/** The classical configurations. Each gives the characters that make it, or null. */
import { elementOf } from '../../rules/characters';
import { controls, generates } from '../../rules/elements';
import type { GodGroup, TermId } from '../../terms';
import type { Branch, Element, TenGod, Tone } from '../../types';
import type { Draft } from '../draft';
import { type Seat, type Survey, areNeighbours, seatsOf } from '../survey';
import { PATTERN_WORDS, type Pattern } from '../words/patterns';

type Kind = TenGod | GodGroup;

const STOREHOUSES: Record<Element, Branch> = {
  wood: '未',
  fire: '戌',
  earth: '戌',
  metal: '丑',
  water: '辰',
};

function count(survey: Survey, kind: Kind): number {
  return seatsOf(survey, kind).length;
}

function neighbours(survey: Survey, first: Kind, second: Kind): Seat[] | null {
  for (const seat of seatsOf(survey, first)) {
    const other = seatsOf(survey, second).find((each) => areNeighbours(seat, each));
    if (other) return [seat, other];
  }
  return null;
}

function atLeast(survey: Survey, least: number, kind: Kind): Seat[] | null {
  const seats = seatsOf(survey, kind);
  return seats.length >= least ? seats : null;
}

/** Three or more of one group set upon a lone character, with nothing between them to pass the force on. */
function outnumbered(survey: Survey, many: GodGroup, between: GodGroup, lone: GodGroup): Seat[] | null {
  const isSo = count(survey, many) >= 3 && count(survey, between) === 0 && count(survey, lone) === 1;
  return isSo ? [...seatsOf(survey, lone), ...seatsOf(survey, many)] : null;
}

function bothGods(survey: Survey, group: GodGroup): Seat[] | null {
  const seats = seatsOf(survey, group);
  return seats.some(({ god }) => god !== seats[0].god) ? seats : null;
}

/** A day master of this element that is not weak, with its output showing among the stems. */
function brightOutput({ chart, seats, leaning }: Survey, element: Element): Seat[] | null {
  if (elementOf(chart.day.stem) !== element || leaning === 'weak') return null;
  const shown = seats.filter((seat) => seat.part === 'stem' && seat.element === generates(element));
  return shown.length > 0 ? shown : null;
}

function storehouse({ chart, seats }: Survey): Seat[] | null {
  const branch = STOREHOUSES[controls(elementOf(chart.day.stem))];
  const seat = seats.find(({ character }) => character === branch);
  return seat ? [seat] : null;
}

/** By tradition, the officers for a woman and the money signs for a man. */
export function spouseGroup({ chart }: Survey): GodGroup {
  return chart.gender === 'female' ? 'officers' : 'money';
}

const PATTERNS: Record<Pattern, { tone: Tone; terms: TermId[]; find: (survey: Survey) => Seat[] | null }> = {
  talentFeedsMoney: {
    tone: 'good',
    terms: ['output', 'money'],
    find: (survey) => neighbours(survey, 'money', 'output'),
  },
  strongWithMoney: {
    tone: 'good',
    terms: ['strength', 'money'],
    find: (survey) => (survey.leaning === 'strong' ? atLeast(survey, 2, 'money') : null),
  },
  weakWithMoney: {
    tone: 'hard',
    terms: ['strength', 'money'],
    find: (survey) => (survey.leaning === 'weak' ? atLeast(survey, 3, 'money') : null),
  },
  peersShareMoney: {
    tone: 'hard',
    terms: ['peers', 'money'],
    find: (survey) => outnumbered(survey, 'peers', 'output', 'money'),
  },
  storehouse: { tone: 'good', terms: ['storehouse', 'money'], find: storehouse },
  mixedSpouseStars: {
    tone: 'mixed',
    terms: ['spouseStar'],
    find: (survey) => bothGods(survey, spouseGroup(survey)),
  },
  dutyFeedsLearning: {
    tone: 'good',
    terms: ['officers', 'resources'],
    find: (survey) => neighbours(survey, 'resources', 'officers'),
  },
  moneyFeedsDuty: {
    tone: 'good',
    terms: ['money', 'directOfficer'],
    find: (survey) => (survey.leaning === 'weak' ? null : neighbours(survey, 'directOfficer', 'money')),
  },
  craftTamesPressure: {
    tone: 'good',
    terms: ['eatingGod', 'indirectOfficer'],
    find: (survey) => neighbours(survey, 'eatingGod', 'indirectOfficer'),
  },
  witMeetsRules: {
    tone: 'hard',
    terms: ['hurtingOfficer', 'directOfficer'],
    find: (survey) =>
      neighbours(survey, 'resources', 'hurtingOfficer')
        ? null
        : neighbours(survey, 'hurtingOfficer', 'directOfficer'),
  },
  witWithLearning: {
    tone: 'good',
    terms: ['hurtingOfficer', 'resources'],
    find: (survey) => neighbours(survey, 'resources', 'hurtingOfficer'),
  },
  moneyCrowdsLearning: {
    tone: 'hard',
    terms: ['money', 'resources'],
    find: (survey) => outnumbered(survey, 'money', 'officers', 'resources'),
  },
  muchLearning: {
    tone: 'mixed',
    terms: ['resources', 'strength'],
    find: (survey) => (survey.leaning === 'strong' ? atLeast(survey, 3, 'resources') : null),
  },
  woodLightsFire: {
    tone: 'good',
    terms: ['wood', 'fire', 'output'],
    find: (survey) => brightOutput(survey, 'wood'),
  },
  metalClearsWater: {
    tone: 'good',
    terms: ['metal', 'water', 'output'],
    find: (survey) => brightOutput(survey, 'metal'),
  },
};

export function patterns(survey: Survey, weight: number, ids: Pattern[]): (Draft | null)[] {
  return ids.map((id) => {
    const { tone, terms, find } = PATTERNS[id];
    const evidence = find(survey);
    return (
      evidence && {
        id,
        weight,
        tone,
        terms,
        evidence,
        stirredBy: evidence[0].element,
        word: () => PATTERN_WORDS[id],
      }
    );
  });
}
