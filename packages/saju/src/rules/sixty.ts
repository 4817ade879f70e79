/** The cycle of sixty pillars, which years, months, days and two-hour periods each walk without a break. */
import { DAY, HOUR, dayNumber } from '../calendar/civil';
import { sajuMonthBeginningIn } from '../calendar/solarTerms';
import { BRANCHES, type Branch, type Pillar, STEMS } from '../types';
import { orderOf } from './characters';

/** Frozen, because every chart shares them. */
export const SIXTY: readonly Pillar[] = Array.from({ length: 60 }, (_, order) =>
  Object.freeze({ stem: STEMS[order % 10], branch: BRANCHES[order % 12] }),
);

/** A year, a month and a day that were 甲子, before any that we count. A 甲子 day also opens with a 甲子 hour. */
const FIRST_YEAR_OF_CYCLE = 1864;
const FIRST_MONTH_OF_CYCLE = sajuMonthBeginningIn(1863, 12);
const FIRST_DAY_OF_CYCLE = dayNumber(1899, 12, 22);

export function yearOrder(sajuYear: number): number {
  return (sajuYear - FIRST_YEAR_OF_CYCLE) % 60;
}

export function monthOrder(sajuMonth: number): number {
  return (sajuMonth - FIRST_MONTH_OF_CYCLE) % 60;
}

export function dayOrder(day: number): number {
  return (day - FIRST_DAY_OF_CYCLE) % 60;
}

/** Takes seconds on the corrected clock. 子 begins at 23:00, and belongs to the coming day. */
export function hourOrder(clockTime: number): number {
  return Math.floor((clockTime + HOUR - FIRST_DAY_OF_CYCLE * DAY) / (2 * HOUR)) % 60;
}

/** The pillar of the Saju year that begins at that year's 입춘. */
export function yearPillar(year: number): Pillar {
  return SIXTY[yearOrder(year)];
}

/** 공망: the two branches that the ten stems never reach in a pillar's run of ten. */
export function voidBranchesOf({ stem, branch }: Pillar): Branch[] {
  const first = (orderOf(branch) - orderOf(stem) + 10) % 12;
  return [BRANCHES[first], BRANCHES[first + 1]];
}
