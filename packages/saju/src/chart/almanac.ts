/** What a manseryeok prints for a date. Each takes a solar date in 1900..2100, or throws a BirthError. */
import { DAY, HOUR, dayOfDate, splitDate } from '../calendar/civil';
import { lunarOfDay } from '../calendar/lunar';
import { sajuMonthAt, sajuMonthBeginningIn, sajuYearOf } from '../calendar/solarTerms';
import { KOREA, offsetOfWallTime } from '../calendar/zones';
import { parseSolarDate } from '../input/parseDate';
import { SIXTY, dayOrder, monthOrder, yearPillar } from '../rules/sixty';
import type { LunarDate, Pillar } from '../types';

type DatePillars = Record<'year' | 'month' | 'day', Pillar>;

export function toLunar(solarDate: string): LunarDate {
  return lunarOfDay(dayOfDate(parseSolarDate(solarDate)));
}

/** The Saju month that begins in a calendar month, given as YYYY-MM. */
export function monthPillar(yearMonth: string): Pillar {
  const { year, month } = splitDate(parseSolarDate(`${yearMonth}-01`));
  return SIXTY[monthOrder(sajuMonthBeginningIn(year, month))];
}

/** The pillars in force at noon in Korea. */
export function pillarsOn(date: string): DatePillars {
  return pillarsOfDay(dayOfDate(parseSolarDate(date)));
}

/** The same for a day's number, which is not checked. */
export function pillarsOfDay(day: number): DatePillars {
  const noon = day * DAY + 12 * HOUR;
  const sajuMonth = sajuMonthAt(noon - offsetOfWallTime(KOREA, noon));
  return {
    year: yearPillar(sajuYearOf(sajuMonth)),
    month: SIXTY[monthOrder(sajuMonth)],
    day: SIXTY[dayOrder(day)],
  };
}
