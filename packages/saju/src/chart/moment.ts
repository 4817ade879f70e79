import { BirthError } from '../birthError';
import {
  DAY,
  FIRST_YEAR,
  HOUR,
  LAST_YEAR,
  dateOfDay,
  dayNumber,
  dayOfDate,
  secondsOfTime,
  splitDate,
} from '../calendar/civil';
import type { Clock } from '../calendar/intlClock';
import { dayOfLunar } from '../calendar/lunar';
import { KOREA, clockOf, offsetOfWallTime, standardOffset } from '../calendar/zones';
import { assertSolarDayExists, parseDate, tooEarly } from '../input/parseDate';
import { parseTime } from '../input/parseTime';
import type { Birth, Calendar, DayBoundary, TimeMode } from '../types';

/** A birth that has been checked and placed in time. Offsets are seconds ahead of UTC. */
export interface Moment {
  solarDate: string;
  day: number;
  /** HH:mm as entered. When it is null, `instant` is that day's noon. */
  time: string | null;
  instant: number;
  clock: Clock;
  wallOffset: number;
  standardOffset: number;
  /** Local mean time's. Null abroad, when no longitude was given. */
  solarOffset: number | null;
  timeMode: TimeMode;
  dayBoundary: DayBoundary;
}

const FIRST_DAY = dayNumber(FIRST_YEAR, 1, 1);
const SEOUL_LONGITUDE = 126.978;
const SECONDS_PER_DEGREE = DAY / 360;

function inFuture(today: string): BirthError {
  return new BirthError('in-future', `The date is after today in Korea, ${today}.`);
}

function birthDay(date: string, calendar: Calendar, today: string): number {
  const { year, month, day } = splitDate(date);
  if (calendar === 'solar') assertSolarDayExists({ year, month, day });
  if (year < FIRST_YEAR - 1) throw tooEarly();
  // A lunar date falls later than the solar date with its figures, so this holds in both calendars.
  if (date > today || year > LAST_YEAR) throw inFuture(today);
  const found =
    calendar === 'solar'
      ? dayNumber(year, month, day)
      : dayOfLunar({ year, month, day, leap: calendar === 'lunarLeap' });
  if (found < FIRST_DAY) throw tooEarly();
  if (found > dayOfDate(today)) throw inFuture(today);
  return found;
}

/** Samoa lies west of Greenwich and keeps Asia's date, so the zone decides the side of the date line. */
function meanTimeOffset(longitude: number, zoneOffset: number): number {
  if (!(Math.abs(longitude) <= 180)) {
    throw new BirthError('longitude-required', 'The longitude must be a number from -180 to 180.');
  }
  const offset = longitude * SECONDS_PER_DEGREE;
  return offset + Math.round((zoneOffset - offset) / DAY) * DAY;
}

export function momentOf(birth: Birth, today: string): Moment {
  const { calendar, timeMode = 'standard', dayBoundary = 'zi' } = birth;
  const date = parseDate(birth.birthDate, calendar);
  const day = birthDay(date, calendar, today);
  const solarDate = calendar === 'solar' ? date : dateOfDay(day);
  const time = birth.birthTime === null ? null : parseTime(birth.birthTime);

  const clock = clockOf(birth.timeZone);
  const longitude = birth.longitude ?? (clock === KOREA ? SEOUL_LONGITUDE : null);
  if (timeMode === 'solar' && longitude === null) {
    throw new BirthError('longitude-required', "Local mean time abroad needs the birthplace's longitude.");
  }
  const wallTime = day * DAY + (time === null ? 12 * HOUR : secondsOfTime(time));
  const wallOffset = offsetOfWallTime(clock, wallTime);
  return {
    solarDate,
    day,
    time,
    instant: wallTime - wallOffset,
    clock,
    wallOffset,
    standardOffset: standardOffset(clock, splitDate(solarDate).year),
    solarOffset: longitude === null ? null : meanTimeOffset(longitude, wallOffset),
    timeMode,
    dayBoundary,
  };
}

/** Seconds on the clock that the day and hour pillars are read from. */
export function correctedTimeOf(moment: Moment): number {
  const solarOffset = moment.timeMode === 'solar' ? moment.solarOffset : null;
  return moment.instant + (solarOffset ?? moment.standardOffset);
}
