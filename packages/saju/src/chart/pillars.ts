import { DAY, HOUR } from '../calendar/civil';
import { sajuMonthAt, sajuYearOf } from '../calendar/solarTerms';
import { elementOrderOf } from '../rules/characters';
import { SIXTY, dayOrder, hourOrder, monthOrder, yearOrder } from '../rules/sixty';
import type { Birth, FourPillars, Pillars } from '../types';
import { type Moment, correctedTimeOf, momentOf } from './moment';

/** Each pillar's two elements as a number with four bits for each element, so that tallies add up. */
const TALLIES = SIXTY.map(
  ({ stem, branch }) => (1 << (4 * elementOrderOf(stem))) + (1 << (4 * elementOrderOf(branch))),
);

function countsOf(total: number): FourPillars['elements'] {
  return {
    wood: total & 15,
    fire: (total >> 4) & 15,
    earth: (total >> 8) & 15,
    metal: (total >> 12) & 15,
    water: total >> 16,
  };
}

export function pillarsAt(moment: Moment, sajuMonth = sajuMonthAt(moment.instant)): FourPillars {
  const isTimed = moment.time !== null;
  const clockTime = correctedTimeOf(moment);
  const dayStart = moment.dayBoundary === 'zi' ? -HOUR : 0;

  const year = yearOrder(sajuYearOf(sajuMonth));
  const month = monthOrder(sajuMonth);
  const day = dayOrder(isTimed ? Math.floor((clockTime - dayStart) / DAY) : moment.day);
  const hour = hourOrder(clockTime);
  return {
    year: SIXTY[year],
    month: SIXTY[month],
    day: SIXTY[day],
    hour: isTimed ? SIXTY[hour] : null,
    elements: countsOf(TALLIES[year] + TALLIES[month] + TALLIES[day] + (isTimed ? TALLIES[hour] : 0)),
  };
}

/** Takes a birth as typed or clean. `today` is Korea's date. Throws a BirthError that names what is wrong. */
export function computePillars(birth: Birth, today: string): Pillars {
  const moment = momentOf(birth, today);
  const { year, month, day, hour, elements } = pillarsAt(moment);
  return { solarDate: moment.solarDate, year, month, day, hour, elements };
}
