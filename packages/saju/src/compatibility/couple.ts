import { sum } from '../arithmetic';
import { balanceOf } from '../chart/balance';
import { elementFavour } from '../chart/luck';
import { withHonorific } from '../honorific';
import { elementOf } from '../rules/characters';
import { elementSteps } from '../rules/elements';
import { numbered, placedPillars } from '../rules/positions';
import { starsOf } from '../rules/stars';
import {
  type Branch,
  ELEMENTS,
  type Element,
  type FourPillars,
  type Localized,
  type Star,
  type Stem,
} from '../types';

export interface Person {
  name: string;
  pillars: FourPillars;
}

/** One of the two, with what they receive from the other. */
export interface Partner {
  person: 0 | 1;
  /** The Korean form always ends in 님, so the particle after it is fixed. */
  name: Localized;
  pillars: FourPillars;
  helpfulElement: Element;
  /** How welcome the other's characters are here on average, from -1 to 1. */
  welcome: number;
  /** Elements missing from this chart that the other has plenty of. */
  filled: Element[];
  /** The stars that the other's day pillar carries for this chart. */
  stars: readonly Star[];
}

export type Couple = [Partner, Partner];

/** Enough characters of one element to have some to give. */
export const PLENTY = 2;

function partnerOf({ name, pillars }: Person, other: FourPillars, person: 0 | 1): Partner {
  const placed = placedPillars(pillars);
  const needs = { day: pillars.day, ...balanceOf(placed) };
  const offered = ELEMENTS.map((element) => other.elements[element] * elementFavour(needs, element));
  return {
    person,
    name: { ko: withHonorific(name), en: name },
    pillars,
    helpfulElement: needs.helpfulElement,
    welcome: sum(offered) / sum(Object.values(other.elements)),
    filled: ELEMENTS.filter(
      (element) => pillars.elements[element] === 0 && other.elements[element] >= PLENTY,
    ),
    stars: starsOf(placed, numbered(other.day)),
  };
}

export function coupleOf(a: Person, b: Person): Couple {
  return [partnerOf(a, b.pillars, 0), partnerOf(b, a.pillars, 1)];
}

export type Flow = 'same' | 'feeds' | 'controls';
const FLOWS_BY_STEP: Flow[] = ['same', 'feeds', 'controls', 'controls', 'feeds'];

/** How two characters' elements meet, whichever of them acts on the other. */
export function flowBetween(a: Stem | Branch, b: Stem | Branch): Flow {
  return FLOWS_BY_STEP[elementSteps(elementOf(a), elementOf(b))];
}
