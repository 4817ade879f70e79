import fc from 'fast-check';
import { getSolarTerm, solarToLunar } from 'manseryeok';
import { describe, expect, it } from 'vitest';
import { pillarsOn, toLunar, yearPillar } from '..';
import { computedMonths, lunarMonths } from '../../scripts/lunarYears';
import { SEED, datesBetween, pillar } from '../../test/births';
import { monthPillar } from '../chart/almanac';
import { DAY, dateOfDay, dayOfDate } from './civil';
import { intlClock } from './intlClock';
import { dayOfLunar, lunarOfDay } from './lunar';
import { sajuMonthBeginningIn, termOf } from './solarTerms';
import { KOREA_CHANGES } from './tables.generated';
import { KOREA, clockOf, offsetOfWallTime } from './zones';

const range = (first, last) => Array.from({ length: last - first + 1 }, (_, index) => first + index);
const EVERY_DAY = range(dayOfDate('1900-01-01'), dayOfDate('2100-12-31'));

describe('every day from 1900 to 2100', () => {
  it('comes back from its solar date', () => {
    expect(EVERY_DAY.filter((day) => dayOfDate(dateOfDay(day)) !== day)).toEqual([]);
  });

  it('comes back from its lunar date', () => {
    expect(EVERY_DAY.filter((day) => dayOfLunar(lunarOfDay(day)) !== day)).toEqual([]);
  });
});

describe('the tables', () => {
  it('have the lunar dates that manseryeok has', () => {
    fc.assert(
      fc.property(datesBetween('1900-01-01', '2049-12-31'), (date) => {
        const { isLeapMonth, ...theirs } = solarToLunar(...date.split('-').map(Number));
        expect(toLunar(date)).toEqual({ ...theirs, leap: isLeapMonth });
      }),
      { seed: SEED, numRuns: 2000 },
    );
  });

  it('continue past the almanac by a rule that reproduces it, the awkward 2033 included', () => {
    for (const year of range(2000, 2049)) expect(computedMonths(year)).toEqual(lunarMonths(year));
  });

  it("have every solar term to 2050 within two minutes of manseryeok's", () => {
    const gaps = range(1900, 2050).flatMap((year) =>
      range(1, 12).map((month) => {
        const theirs = getSolarTerm(year, (month - 1) * 2).date.getTime() / 1000;
        return Math.abs(termOf(sajuMonthBeginningIn(year, month)) - theirs);
      }),
    );
    expect(Math.max(...gaps)).toBeLessThan(120);
  });

  it("have Korea's clock as the runtime's zone data has it, to the second", () => {
    const { offsetAt } = intlClock('Asia/Seoul');
    const instants = KOREA_CHANGES.flatMap((change) => [change - 1, change, change + 30 * DAY]);
    expect(instants.map(KOREA.offsetAt)).toEqual(instants.map(offsetAt));
  });
});

describe('a wall time', () => {
  it('goes back to the first instant that showed it, in any zone', () => {
    const zones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
    fc.assert(
      fc.property(zones, datesBetween('1900-01-01', '2026-12-31'), fc.nat(DAY), (zone, date, second) => {
        const clock = clockOf(zone);
        const instant = dayOfDate(date) * DAY + second;
        const wallTime = instant + clock.offsetAt(instant);
        const found = wallTime - offsetOfWallTime(clock, wallTime);
        expect(found + clock.offsetAt(found)).toBe(wallTime);
        expect(found).toBeLessThanOrEqual(instant);
      }),
      { seed: SEED, numRuns: 2000 },
    );
  });
});

describe('the pillars of a date', () => {
  it('names years, months and days', () => {
    expect([
      yearPillar(2027),
      monthPillar('2027-01'),
      monthPillar('2027-02'),
      pillarsOn('2027-01-07').day,
    ]).toEqual(['丁未', '辛丑', '壬寅', '丙戌'].map(pillar));
  });

  it.each([
    ['1900-01-01', '己亥 丙子 甲戌'],
    ['2027-02-03', '丙午 辛丑 癸丑'],
    ['2027-02-04', '丁未 壬寅 甲寅'],
    ['2100-12-31', '庚申 戊子 丁未'],
  ])('gives %s as %s', (date, expected) => {
    expect(Object.values(pillarsOn(date))).toEqual(expected.split(' ').map(pillar));
  });
});
