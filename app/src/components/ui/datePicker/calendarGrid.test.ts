import { expect, it } from 'vitest';
import { dateIn, firstWeekday, neighbour, openMonths, openYears, solarMonthLength } from './calendarGrid';

const solar = { min: '1900-01-01', max: '2024-03-10', monthLength: solarMonthLength };
const LEAP_MONTHS = { 2017: 5, 2020: 4, 2023: 2 };
const leap = { ...solar, monthLength: (year, month) => (LEAP_MONTHS[year] === month ? 29 : 0) };

it('lays out solar months', () => {
  expect([1900, 2000, 2023].map((year) => solarMonthLength(year, 2))).toEqual([28, 29, 28]);
  expect(firstWeekday({ year: 1990, month: 5 })).toBe(2);
});

it('writes a day that only the lunar calendar has', () => {
  expect(dateIn({ year: 1990, month: 2 }, 30)).toBe('1990-02-30');
});

it('stops at both ends of the range', () => {
  expect(openMonths(2024, solar)).toEqual([1, 2, 3]);
  expect(neighbour({ year: 2024, month: 3 }, 1, solar)).toBeNull();
  expect(neighbour({ year: 1900, month: 1 }, -1, solar)).toBeNull();
  expect(neighbour({ year: 2024, month: 1 }, -1, solar)).toEqual({ year: 2023, month: 12 });
});

it('offers only the months that a calendar has', () => {
  expect(openYears(leap)).toEqual([2017, 2020, 2023]);
  expect(neighbour({ year: 2020, month: 4 }, 1, leap)).toEqual({ year: 2023, month: 2 });
});
