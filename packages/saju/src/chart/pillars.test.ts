import fc from 'fast-check';
import { calculateFourPillars } from 'manseryeok';
import { describe, expect, it } from 'vitest';
import { computeChart, computePillars, explainTime, pillarsOn } from '..';
import { SEED, TODAY, births, born, datesBetween, refusalOf, times, written } from '../../test/births';

const corrected = (...birth) => explainTime(born(...birth), TODAY).correctedTime;
const chartOf = (...birth) => written(computePillars(born(...birth), TODAY));
const othersOf = (...birth) =>
  Object.fromEntries(
    explainTime(born(...birth), TODAY).alternatives.map(({ cause, pillars }) => [cause, written(pillars)]),
  );

describe('beside manseryeok', () => {
  it.each([
    [{}, 'jasi', 135],
    [{ dayBoundary: 'midnight' }, 'splitJasi', 135],
    [{ timeMode: 'solar' }, 'jasi', 126.978],
    [{ timeMode: 'solar', longitude: 129.075, dayBoundary: 'midnight' }, 'splitJasi', 129.075],
  ])('gives the same pillars and luck direction with %j', (options, dayBoundary, longitude) => {
    const trueSolarTime = { longitude, applyEquationOfTime: false, applyHistoricalDst: true };
    fc.assert(
      fc.property(datesBetween('1908-04-02', TODAY), times, (date, time) => {
        fc.pre(!othersOf(date, time, options).nearTerm);
        const [year, month, day, hour, minute] = `${date} ${time}`.split(/\D/).map(Number);
        const theirs = calculateFourPillars({
          year,
          month,
          day,
          hour,
          minute,
          gender: 'female',
          dayBoundary,
          trueSolarTime,
        });
        const ours = computeChart(born(date, time, options), TODAY);
        expect(written(ours)).toBe(
          [theirs.yearHanja, theirs.monthHanja, theirs.dayHanja, theirs.hourHanja].join(' '),
        );
        expect(ours.luck.direction === 'forward').toBe(theirs.luckPillars.forward);
      }),
      { seed: SEED, numRuns: 1500 },
    );
  });
});

describe('the corrected clock', () => {
  it.each([
    ["Seoul's mean time before 1908", '1905-06-01', '12:28', {}, '13:00'],
    ['the UTC+8:30 years', '1959-12-01', '12:45', {}, '13:15'],
    ['summer time in those years', '1959-07-01', '13:15', {}, '12:45'],
    ['a skipped time', '1987-05-10', '02:30', {}, '02:30'],
    ['the first minute of summer time', '1987-05-10', '03:00', {}, '02:00'],
    ['a repeated time', '1987-10-11', '02:30', {}, '01:30'],
    ['the first minute after it', '1987-10-11', '03:00', {}, '03:00'],
    ['a skipped time abroad', '2021-03-14', '02:30', { timeZone: 'America/New_York' }, '02:30'],
    ['a repeated time abroad', '2021-11-07', '01:30', { timeZone: 'America/New_York' }, '00:30'],
    ['southern summer time', '2020-01-10', '13:30', { timeZone: 'Australia/Sydney' }, '12:30'],
    ['the southern winter', '2020-07-10', '13:30', { timeZone: 'Australia/Sydney' }, '13:30'],
    ['half an hour of summer time', '2020-01-10', '13:15', { timeZone: 'Australia/Lord_Howe' }, '12:45'],
    ['solar mode', '1990-05-15', '13:30', { timeMode: 'solar' }, '12:57'],
    [
      'solar mode at longitude 0',
      '2020-07-10',
      '13:30',
      { timeMode: 'solar', timeZone: 'Europe/London', longitude: 0 },
      '12:30',
    ],
  ])('reads %s', (_, date, time, options, expected) => expect(corrected(date, time, options)).toBe(expected));

  it.each([
    ['Pacific/Apia', -171.75, '2010-06-15'],
    ['Pacific/Apia', -171.75, '2015-06-15'],
    ['Pacific/Kiritimati', -157.4, '2015-06-15'],
    ['America/Adak', 173.2, '2015-06-15'],
  ])('keeps %s on its own side of the date line', (timeZone, longitude, date) => {
    const birth = born(date, '12:00', { timeZone, longitude, timeMode: 'solar' });
    expect(computePillars(birth, TODAY).day).toEqual(pillarsOn(date).day);
  });

  it('turns the year at one instant all over the world', () => {
    expect(chartOf('2024-02-03', '22:20', { timeZone: 'Pacific/Honolulu' })).toBe('癸卯 乙丑 丁酉 辛亥');
    expect(chartOf('2024-02-03', '22:35', { timeZone: 'Pacific/Honolulu' })).toBe('甲辰 丙寅 丁酉 辛亥');
  });
});

describe('refusals', () => {
  it.each([
    [born('1899-12-01', null, { calendar: 'lunar' }), null],
    [born('1899-11-29', null, { calendar: 'lunar' }), 'before-1900'],
    [born('0001-01-01', null, { calendar: 'lunar' }), 'before-1900'],
    [born('1900-01-01', '00:00', { timeZone: 'Pacific/Auckland' }), null],
    [born(TODAY, '23:59'), null],
    [born('2027-01-08', null), 'in-future'],
    [born('2026-12-15', null, { calendar: 'lunar' }), 'in-future'],
    [born('2080-05-30', null, { calendar: 'lunarLeap' }), 'in-future'],
    [born('9999-01-01', null, { calendar: 'lunar' }), 'in-future'],
    [born('1990-05-31', null, { calendar: 'lunar' }), 'no-such-date'],
    [born('1990-05-15', '14:30', { timeZone: 'Europe/Paris', timeMode: 'solar' }), 'longitude-required'],
    [born('1990-05-15', '14:30', { timeMode: 'solar', longitude: NaN }), 'longitude-required'],
  ])('answers %j with %s', (birth, reason) =>
    expect(refusalOf(() => computeChart(birth, TODAY))).toBe(reason),
  );

  it.each([
    ['2020-05-01', 4, /leap month is month 4/],
    ['2021-05-01', null, /none/],
  ])('says which leap month the year of %s has', (date, leapMonth, message) => {
    expect(() => chartOf(date, null, { calendar: 'lunarLeap' })).toThrow(
      expect.objectContaining({
        reason: 'no-such-leap-month',
        leapMonth,
        message: expect.stringMatching(message),
      }),
    );
  });
});

describe('explainTime', () => {
  it('has no other reading for a birth far from every edge', () => {
    expect(explainTime(born('1990.5.15', '오후 2:30'), TODAY)).toEqual({
      solarDate: '1990-05-15',
      lunarDate: { year: 1990, month: 4, day: 21, leap: false },
      enteredTime: '14:30',
      correctedTime: '14:30',
      timeMode: 'standard',
      dayBoundary: 'zi',
      timeZone: 'Asia/Seoul',
      alternatives: [],
    });
  });

  it.each([
    ['1988-07-01', '13:50', '戊辰 戊午 丁巳 丙午', { summerTime: '戊辰 戊午 丁巳 丁未' }],
    [
      '1959-10-27',
      '12:45',
      '己亥 甲戌 壬午 丁未',
      { historicOffset: '己亥 甲戌 壬午 丙午', timeMode: '己亥 甲戌 壬午 丙午' },
    ],
    ['1990-05-15', '13:10', '庚午 辛巳 庚辰 癸未', { timeMode: '庚午 辛巳 庚辰 壬午' }],
    ['1990-05-15', '23:45', '庚午 辛巳 辛巳 戊子', { dayBoundary: '庚午 辛巳 庚辰 戊子' }],
    [
      '2024-02-04',
      '17:26',
      '癸卯 乙丑 戊戌 辛酉',
      { nearTerm: '甲辰 丙寅 戊戌 辛酉', timeMode: '癸卯 乙丑 戊戌 庚申' },
    ],
    [
      '2024-02-04',
      '17:28',
      '甲辰 丙寅 戊戌 辛酉',
      { nearTerm: '癸卯 乙丑 戊戌 辛酉', timeMode: '甲辰 丙寅 戊戌 庚申' },
    ],
    ['2024-02-04', null, '癸卯 乙丑 戊戌', { termDay: '甲辰 丙寅 戊戌' }],
    ['2024-02-05', null, '甲辰 丙寅 己亥', {}],
  ])('shows the other readings of %s %s', (date, time, chart, others) => {
    expect([chartOf(date, time), othersOf(date, time)]).toEqual([chart, others]);
  });

  it.each([
    ['America/New_York', '2024-07-10', 'summerTime'],
    ['Asia/Almaty', '2024-02-10', 'historicOffset'],
    ['Europe/Moscow', '2011-12-10', 'historicOffset'],
  ])('tells summer time from a zone that moved: %s on %s', (timeZone, date, cause) => {
    expect(Object.keys(othersOf(date, '13:30', { timeZone }))).toEqual([cause]);
  });

  it('shows exactly the chart that each option would give, whenever it differs', () => {
    fc.assert(
      fc.property(births, ({ birthDate, birthTime }) => {
        const [chart, others] = [chartOf(birthDate, birthTime), othersOf(birthDate, birthTime)];
        expect(others.timeMode ?? chart).toBe(chartOf(birthDate, birthTime, { timeMode: 'solar' }));
        expect(others.dayBoundary ?? chart).toBe(chartOf(birthDate, birthTime, { dayBoundary: 'midnight' }));
        expect(Object.values(others)).not.toContain(chart);
      }),
      { seed: SEED, numRuns: 2000 },
    );
  });
});
