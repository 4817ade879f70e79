import { elementOf, tenGodOf } from '../rules/characters';
import { type GodGroup, godGroupOf } from '../terms';
import {
  type Branch,
  type CharacterRef,
  type Chart,
  type Element,
  POSITIONS,
  type Stem,
  type TenGod,
} from '../types';

export interface Seat extends CharacterRef {
  character: Stem | Branch;
  element: Element;
  god: TenGod;
  group: GodGroup;
}

/** A chart laid out for the rules. */
export interface Survey {
  chart: Chart;
  /** Every character but the day master, those with most sway over it first. */
  seats: Seat[];
  dayBranch: Seat;
  leaning: 'weak' | 'balanced' | 'strong';
}

export const DAY_STEM: CharacterRef = { position: 'day', part: 'stem' };
export const DAY_BRANCH: CharacterRef = { position: 'day', part: 'branch' };
export const MONTH_BRANCH: CharacterRef = { position: 'month', part: 'branch' };

const BY_SWAY: CharacterRef[] = [
  MONTH_BRANCH,
  DAY_BRANCH,
  { position: 'month', part: 'stem' },
  { position: 'hour', part: 'stem' },
  { position: 'hour', part: 'branch' },
  { position: 'year', part: 'stem' },
  { position: 'year', part: 'branch' },
];

const LEANINGS = {
  veryWeak: 'weak',
  weak: 'weak',
  balanced: 'balanced',
  strong: 'strong',
  veryStrong: 'strong',
} as const;

export function surveyOf(chart: Chart): Survey {
  const seats: Seat[] = [];
  for (const { position, part } of BY_SWAY) {
    const character = chart[position]?.[part];
    if (!character) continue;
    const god = tenGodOf(chart.day.stem, character);
    seats.push({ position, part, character, element: elementOf(character), god, group: godGroupOf(god) });
  }
  return {
    chart,
    seats,
    dayBranch: seats[BY_SWAY.indexOf(DAY_BRANCH)],
    leaning: LEANINGS[chart.strength.level],
  };
}

export function seatsOf({ seats }: Survey, kind: TenGod | GodGroup): Seat[] {
  return seats.filter(({ god, group }) => god === kind || group === kind);
}

/** The day master included, so that they number `chart.elements[element]`. */
export function charactersOf({ chart, seats }: Survey, element: Element): CharacterRef[] {
  const others = seats.filter((seat) => seat.element === element);
  return elementOf(chart.day.stem) === element ? [DAY_STEM, ...others] : others;
}

/** Characters act on each other when they share a pillar or stand side by side. */
export function areNeighbours(a: CharacterRef, b: CharacterRef): boolean {
  const distance = Math.abs(POSITIONS.indexOf(a.position) - POSITIONS.indexOf(b.position));
  return distance === (a.part === b.part ? 1 : 0);
}
