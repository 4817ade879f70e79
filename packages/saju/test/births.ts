import fc from 'fast-check';
import {
  type Birth,
  BirthError,
  type BirthRefusal,
  type Branch,
  type ByPosition,
  type Chart,
  ELEMENTS,
  type FourPillars,
  GENDERS,
  type Pillar,
  type Stem,
  computeChart,
  placedPillars,
} from '../src';
import { dateOfDay, dayOfDate, formatTime } from '../src/calendar/civil';
import { elementOf } from '../src/rules/characters';

export const TODAY = '2027-01-07';
export const SEED = 19900515;

export function datesBetween(first: string, last: string): fc.Arbitrary<string> {
  return fc.noBias(fc.integer({ min: dayOfDate(first), max: dayOfDate(last) })).map(dateOfDay);
}

export const times = fc.tuple(fc.nat(23), fc.nat(59)).map(([hour, minute]) => formatTime(hour, minute));

export const births: fc.Arbitrary<Birth> = fc.record({
  birthDate: datesBetween('1900-01-01', TODAY),
  calendar: fc.constant('solar'),
  birthTime: fc.option(times),
  gender: fc.constantFrom(...GENDERS),
});

export const charts: fc.Arbitrary<Chart> = births.map((birth) => computeChart(birth, TODAY));

export function born(birthDate: string, birthTime: string | null, more: Partial<Birth> = {}): Birth {
  return { birthDate, birthTime, calendar: 'solar', gender: 'female', ...more };
}

/** As "庚午 辛巳 庚辰 癸未", year first. */
export function written(pillars: ByPosition<Pillar>): string {
  return placedPillars(pillars)
    .map(({ stem, branch }) => stem + branch)
    .join(' ');
}

export function pillar(characters: string): Pillar {
  return { stem: characters[0] as Stem, branch: characters[1] as Branch };
}

export function fourPillars(text: string): FourPillars {
  const [year, month, day, hour = null] = text.split(' ').map(pillar);
  const shown = ([...text.replaceAll(' ', '')] as (Stem | Branch)[]).map(elementOf);
  const counts = ELEMENTS.map((element) => [element, shown.filter((other) => other === element).length]);
  return { year, month, day, hour, elements: Object.fromEntries(counts) };
}

export function refusalOf(action: () => unknown): BirthRefusal | null {
  try {
    action();
    return null;
  } catch (error) {
    if (error instanceof BirthError) return error.reason;
    throw error;
  }
}
