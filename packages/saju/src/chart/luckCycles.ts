import { DAY, splitDate } from '../calendar/civil';
import { sajuYearOf, termOf } from '../calendar/solarTerms';
import { isYang } from '../rules/characters';
import { SIXTY, monthOrder, yearPillar } from '../rules/sixty';
import type { Chart, Gender, LuckCycle } from '../types';
import type { Moment } from './moment';

const STEPS = Array.from({ length: 10 }, (_, index) => index + 1);
const YEARS_IN_CYCLE = 10;
const DAYS_PER_YEAR_OF_AGE = 3;

/** 대운: the months after the birth's for a yang-year man or a yin-year woman, and otherwise those before. */
export function luckCyclesOf(moment: Moment, sajuMonth: number, gender: Gender): Chart['luck'] {
  const isForward = isYang(yearPillar(sajuYearOf(sajuMonth)).stem) === (gender === 'male');
  const daysToTerm = Math.abs(termOf(isForward ? sajuMonth + 1 : sajuMonth) - moment.instant) / DAY;
  const startAge = Math.max(1, Math.round(daysToTerm / DAYS_PER_YEAR_OF_AGE));
  const birthOrder = monthOrder(sajuMonth);
  const birthYear = splitDate(moment.solarDate).year;

  const cycles = STEPS.map((step) => {
    const { stem, branch } = SIXTY[(birthOrder + (isForward ? step : 60 - step)) % 60];
    const age = startAge + (step - 1) * YEARS_IN_CYCLE;
    return { stem, branch, startAge: age, startYear: birthYear + age };
  });
  return { direction: isForward ? 'forward' : 'backward', startAge, cycles };
}

/** Null before the first cycle and after the last. */
export function luckCycleIn({ luck }: Pick<Chart, 'luck'>, year: number): LuckCycle | null {
  return luck.cycles.find(({ startYear }) => year >= startYear && year < startYear + YEARS_IN_CYCLE) ?? null;
}
