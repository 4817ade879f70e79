import { BirthError } from '../birthError';
import { DAY, HOUR, dayNumber, splitDate } from './civil';
import { type Clock, intlClock } from './intlClock';
import { periodAt } from './search';
import { KOREA_CHANGES, KOREA_OFFSETS } from './tables.generated';

const YEAR = 365 * DAY;
const LAST_CHANGE = KOREA_CHANGES.length - 1;
/** The change in force as each year of the table begins, so that a look-up needs a step or two and no search. */
const CHANGE_BY_YEAR = Array.from(
  { length: (KOREA_CHANGES[LAST_CHANGE] - KOREA_CHANGES[0]) / YEAR + 1 },
  (_, years) => periodAt(KOREA_CHANGES, KOREA_CHANGES[0] + years * YEAR),
);

export const KOREA: Clock = {
  name: 'Asia/Seoul',
  offsetAt(instant) {
    if (instant >= KOREA_CHANGES[LAST_CHANGE]) return KOREA_OFFSETS[LAST_CHANGE];
    let change = CHANGE_BY_YEAR[Math.floor((instant - KOREA_CHANGES[0]) / YEAR)] ?? 0;
    while (KOREA_CHANGES[change + 1] <= instant) change++;
    return KOREA_OFFSETS[change];
  },
};

/** Runtimes accept these, and guess: BST is Bangladesh to them, and CST is never China. */
const ABBREVIATION = /^(?!gmt)[a-z]{2}t$/;

/** Hermes on iPhones knows India's zone by its older name alone. */
const OLDER_NAMES = new Map([['asia/kolkata', 'Asia/Calcutta']]);

/** Keyed in lower case, so it never holds more than one entry for each zone that exists. */
const clocks = new Map<string, Clock>();

function unknownZone(timeZone: string): BirthError {
  return new BirthError('bad-time-zone', `"${timeZone}" is not an IANA time zone, such as America/New_York.`);
}

function openClock(timeZone: string): Clock {
  try {
    return intlClock(timeZone);
  } catch {
    throw unknownZone(timeZone);
  }
}

export function clockOf(timeZone: string | undefined): Clock {
  const name = timeZone?.trim();
  if (!name || name === KOREA.name) return KOREA;
  const key = name.toLowerCase();
  if (ABBREVIATION.test(key)) throw unknownZone(name);
  const clock = clocks.get(key) ?? openClock(OLDER_NAMES.get(key) ?? name);
  clocks.set(key, clock);
  if (clock.name === KOREA.name) return KOREA;
  // The runtime may know a zone by an older name, which the user would not recognise.
  return clock.name.toLowerCase() === key ? clock : { ...clock, name };
}

/** The offset in force at a wall time. One that a change skipped or repeated takes the offset before it. */
export function offsetOfWallTime(clock: Clock, wallTime: number): number {
  const before = clock.offsetAt(wallTime - DAY);
  const after = clock.offsetAt(wallTime - before);
  return after !== before && clock.offsetAt(wallTime - after) === after ? after : before;
}

/** The smaller of the year's January and July offsets. */
export function winterOffset(clock: Clock, year: number): number {
  return Math.min(clock.offsetAt(dayNumber(year, 1, 15) * DAY), clock.offsetAt(dayNumber(year, 7, 15) * DAY));
}

/** UTC+9 for Korea in every era. */
export function standardOffset(clock: Clock, date: string): number {
  return clock === KOREA ? 9 * HOUR : winterOffset(clock, splitDate(date).year);
}
