import { mod } from '../arithmetic';
import { DAY, HOUR, MINUTE, formatTime, splitDate } from '../calendar/civil';
import { lunarOfDay } from '../calendar/lunar';
import { sajuMonthAt } from '../calendar/solarTerms';
import { KOREA, offsetOfWallTime, winterOffset } from '../calendar/zones';
import {
  ALTERNATIVE_CAUSES,
  type AlternativeCause,
  type Birth,
  type FourPillars,
  POSITIONS,
  type TimeReading,
} from '../types';
import { type Moment, correctedTimeOf, momentOf } from './moment';
import { pillarsAt } from './pillars';

const NEAR_TERM = 2 * MINUTE;

function shifted(moment: Moment, seconds: number): FourPillars {
  return pillarsAt({ ...moment, instant: moment.instant + seconds });
}

/** The chart on the far side of a solar term, if one falls between the two instants. */
function acrossTerm(moment: Moment, from: number, to: number): FourPillars {
  const earlier = sajuMonthAt(from);
  return pillarsAt(moment, earlier === sajuMonthAt(moment.instant) ? sajuMonthAt(to) : earlier);
}

function startOfDay({ clock }: Moment, day: number): number {
  return day * DAY - offsetOfWallTime(clock, day * DAY);
}

/** The era's own standard time. Korea's summer times added one hour to it. */
function eraOffset({ clock, solarDate, wallOffset, standardOffset }: Moment): number {
  if (wallOffset <= standardOffset) return wallOffset;
  if (clock === KOREA) return wallOffset - HOUR;
  const { year } = splitDate(solarDate);
  const zoneMoved = [year - 1, year + 1].some((other) => winterOffset(clock, other) === wallOffset);
  return zoneMoved ? wallOffset : standardOffset;
}

function summerTimeAsStandard(moment: Moment): FourPillars {
  const { wallOffset, standardOffset } = moment;
  return shifted(moment, wallOffset > eraOffset(moment) ? wallOffset - standardOffset : 0);
}

/** The chart that a calculator would give if it differed from us on that one point. */
const OTHER_READINGS: Record<AlternativeCause, (moment: Moment) => FourPillars> = {
  summerTime: summerTimeAsStandard,
  historicOffset: (moment) => shifted(moment, eraOffset(moment) - moment.standardOffset),
  timeMode: (moment) =>
    pillarsAt({ ...moment, timeMode: moment.timeMode === 'solar' ? 'standard' : 'solar' }),
  dayBoundary: (moment) =>
    pillarsAt({ ...moment, dayBoundary: moment.dayBoundary === 'zi' ? 'midnight' : 'zi' }),
  nearTerm: (moment) => acrossTerm(moment, moment.instant - NEAR_TERM, moment.instant + NEAR_TERM),
  termDay: (moment) =>
    acrossTerm(moment, startOfDay(moment, moment.day), startOfDay(moment, moment.day + 1) - 1),
};

function alternativesOf(moment: Moment): TimeReading['alternatives'] {
  const chosen = pillarsAt(moment);
  return ALTERNATIVE_CAUSES.filter((cause) => (cause === 'termDay') === (moment.time === null))
    .map((cause) => ({ cause, pillars: OTHER_READINGS[cause](moment) }))
    .filter(({ pillars }) => POSITIONS.some((position) => pillars[position] !== chosen[position]));
}

/** How the entered time was read, with the other chart wherever a convention changes it. */
export function explainTime(birth: Birth, today: string): TimeReading {
  const moment = momentOf(birth, today);
  const minutes = Math.floor(mod(correctedTimeOf(moment), DAY) / MINUTE);
  return {
    solarDate: moment.solarDate,
    lunarDate: lunarOfDay(moment.day),
    enteredTime: moment.time,
    correctedTime: moment.time === null ? null : formatTime(Math.floor(minutes / 60), minutes % 60),
    timeMode: moment.timeMode,
    dayBoundary: moment.dayBoundary,
    timeZone: moment.clock.name,
    alternatives: alternativesOf(moment),
  };
}
