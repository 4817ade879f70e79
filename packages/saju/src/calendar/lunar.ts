import { BirthError } from '../birthError';
import type { LunarDate } from '../types';
import { periodAt } from './search';
import { FIRST_LUNAR_DAY, FIRST_TABLE_YEAR, LUNAR_YEARS } from './tables.generated';

function leapMonthOf(year: number): number | null {
  return LUNAR_YEARS[year - FIRST_TABLE_YEAR] & 0b1111 || null;
}

/** The first day of every month, leap months included, and the place of each year's first month among them. */
const MONTH_STARTS = [FIRST_LUNAR_DAY];
const YEAR_STARTS: number[] = [];
LUNAR_YEARS.forEach((packed, index) => {
  const first = MONTH_STARTS.length - 1;
  const months = leapMonthOf(FIRST_TABLE_YEAR + index) === null ? 12 : 13;
  YEAR_STARTS.push(first);
  for (let place = 0; place < months; place++) {
    MONTH_STARTS.push(MONTH_STARTS[first + place] + 29 + ((packed >> (4 + place)) & 1));
  }
});

/** The year must be in the tables. Refuses a leap month or a 30th that the year does not have. */
export function dayOfLunar({ year, month, day, leap }: LunarDate): number {
  const leapMonth = leapMonthOf(year);
  if (leap && month !== leapMonth) {
    const instead = leapMonth === null ? 'It has none at all.' : `Its leap month is month ${leapMonth}.`;
    const message = `Lunar year ${year} has no leap month ${month}. ${instead}`;
    throw new BirthError('no-such-leap-month', message, leapMonth);
  }
  const pastLeap = leap || (leapMonth !== null && month > leapMonth);
  const index = YEAR_STARTS[year - FIRST_TABLE_YEAR] + (pastLeap ? month : month - 1);
  const length = MONTH_STARTS[index + 1] - MONTH_STARTS[index];
  if (day > length) {
    const name = `${leap ? 'leap month' : 'month'} ${month} of ${year}`;
    throw new BirthError('no-such-date', `Lunar ${name} has only ${length} days.`);
  }
  return MONTH_STARTS[index] + day - 1;
}

export function lunarOfDay(day: number): LunarDate {
  const index = periodAt(MONTH_STARTS, day);
  const yearIndex = periodAt(YEAR_STARTS, index);
  const year = FIRST_TABLE_YEAR + yearIndex;
  const place = index - YEAR_STARTS[yearIndex];
  const leapMonth = leapMonthOf(year);
  return {
    year,
    month: leapMonth !== null && place >= leapMonth ? place : place + 1,
    day: day - MONTH_STARTS[index] + 1,
    leap: place === leapMonth,
  };
}
