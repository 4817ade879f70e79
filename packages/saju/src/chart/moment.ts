import { BirthError } from '../birthError';
import {
  DAY,
  type DateParts,
  FIRST_YEAR,
  HOUR,
  LAST_YEAR,
  dateOfDay,
  dayNumber,
  dayOfDate,
  secondsIfClean,
  splitIfClean,
} from '../calendar/civil';
import type { Clock } from '../calendar/intlClock';
import { dayOfLunar } from '../calendar/lunar';
import { KOREA, clockOf, offsetOfWallTime, standardOffset } from '../calendar/zones';
import { normalizeBirth } from '../input/normalizeBirth';
import { assertSolarDayExists, tooEarly } from '../input/parseDate';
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
  /** Null abroad, when none was given. */
  longitude: number | null;
  timeMode: TimeMode;
  dayBoundary: DayBoundary;
}

const FIRST_DAY = dayNumber(FIRST_YEAR, 1, 1);
const LAST_DAY = dayNumber(LAST_YEAR, 12, 31);
const SEOUL_LONGITUDE = 126.978;
const SECONDS_PER_DEGREE = DAY / 360;

function tooLate(today: string): BirthError {
  return new BirthError('in-future', `The date is after today in Korea, ${today}.`);
}

function solarDay(parts: DateParts): number {
  assertSolarDayExists(parts);
  return dayNumber(parts.year, parts.month, parts.day);
}

/** A lunar date falls soon after the solar date with its figures, so one that is far out of range needs no table. */
function lunarDay({ year, month, day }: DateParts, leap: boolean, lastDay: number): number {
  const asSolar = dayNumber(year, month, day);
  return year < FIRST_YEAR - 1 || asSolar > lastDay ? asSolar : dayOfLunar({ year, month, day, leap });
}

function birthDay(date: DateParts, calendar: Calendar, today: string): number {
  const lastDay = Math.min(dayOfDate(today), LAST_DAY);
  const day = calendar === 'solar' ? solarDay(date) : lunarDay(date, calendar === 'lunarLeap', lastDay);
  if (day < FIRST_DAY) throw tooEarly();
  if (day > lastDay) throw tooLate(today);
  return day;
}

/** Samoa lies west of Greenwich and keeps Asia's date, so the zone decides the side of the date line. */
function meanTimeOffset(longitude: number, zoneOffset: number): number {
  const offset = longitude * SECONDS_PER_DEGREE;
  return offset + Math.round((zoneOffset - offset) / DAY) * DAY;
}

function longitudeOf({ longitude, timeMode }: Birth, clock: Clock): number | null {
  if (longitude == null && clock === KOREA) return SEOUL_LONGITUDE;
  if (longitude == null && timeMode !== 'solar') return null;
  if (longitude != null && Math.abs(longitude) <= 180) return longitude;
  throw new BirthError(
    'longitude-required',
    "Local mean time needs the birthplace's longitude, from -180 to 180.",
  );
}

export function momentOf(birth: Birth, today: string): Moment {
  const { birthDate, birthTime: time, calendar, timeMode = 'standard', dayBoundary = 'zi' } = birth;
  const date = splitIfClean(birthDate);
  const seconds = time === null ? 12 * HOUR : secondsIfClean(time);
  if (date === null || seconds === null) return momentOf(normalizeBirth(birth), today);
  const day = birthDay(date, calendar, today);
  const solarDate = calendar === 'solar' ? birthDate : dateOfDay(day);

  const clock = clockOf(birth.timeZone);
  const wallTime = day * DAY + seconds;
  const wallOffset = offsetOfWallTime(clock, wallTime);
  return {
    solarDate,
    day,
    time,
    instant: wallTime - wallOffset,
    clock,
    wallOffset,
    standardOffset: standardOffset(clock, solarDate),
    longitude: longitudeOf(birth, clock),
    timeMode,
    dayBoundary,
  };
}

/** Seconds on the clock that the day and hour pillars are read from. */
export function correctedTimeOf(moment: Moment): number {
  const { instant, timeMode, longitude } = moment;
  if (timeMode === 'standard' || longitude === null) return instant + moment.standardOffset;
  return instant + meanTimeOffset(longitude, moment.wallOffset);
}
