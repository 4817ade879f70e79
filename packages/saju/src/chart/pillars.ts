import { DAY, HOUR } from '../calendar/civil';
import { sajuMonthAt, sajuYearOf } from '../calendar/solarTerms';
import { elementOrderOf } from '../rules/characters';
import { pillarOfDay, pillarOfHour, pillarOfMonth, yearPillar } from '../rules/sixty';
import type { Birth, FourPillars, Pillar, Pillars } from '../types';
import { type Moment, correctedTimeOf, momentOf } from './moment';

function countElements(pillars: (Pillar | null)[]): FourPillars['elements'] {
  const counts = [0, 0, 0, 0, 0];
  for (const pillar of pillars) {
    if (!pillar) continue;
    counts[elementOrderOf(pillar.stem)]++;
    counts[elementOrderOf(pillar.branch)]++;
  }
  return { wood: counts[0], fire: counts[1], earth: counts[2], metal: counts[3], water: counts[4] };
}

export function pillarsAt(moment: Moment, sajuMonth = sajuMonthAt(moment.instant)): FourPillars {
  const isTimed = moment.time !== null;
  const clockTime = correctedTimeOf(moment);
  const dayStart = moment.dayBoundary === 'zi' ? -HOUR : 0;

  const year = yearPillar(sajuYearOf(sajuMonth));
  const month = pillarOfMonth(sajuMonth);
  const day = pillarOfDay(isTimed ? Math.floor((clockTime - dayStart) / DAY) : moment.day);
  const hour = isTimed ? pillarOfHour(clockTime) : null;
  return { year, month, day, hour, elements: countElements([year, month, day, hour]) };
}

/** Takes a birth as typed or clean. `today` is Korea's date. Throws a BirthError that names what is wrong. */
export function computePillars(birth: Birth, today: string): Pillars {
  const moment = momentOf(birth, today);
  const { year, month, day, hour, elements } = pillarsAt(moment);
  return { solarDate: moment.solarDate, year, month, day, hour, elements };
}
