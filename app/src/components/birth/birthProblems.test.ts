import { normalizeBirth } from '@dalmasil/saju';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { birthProblems, monthLength, refusalOf } from './birthProblems';
import { birthOf, valuesOf, type BirthValues } from './birthValues';
import { dateHint, timeHint } from './birthWords';

const MOON = {
  name: '달님',
  birthDate: '1990-05-15',
  calendar: 'solar',
  birthTime: '14:30',
  gender: 'female',
} as const;
const typed = (change: Partial<BirthValues>) => ({ ...valuesOf(MOON), ...change });

describe('the birth form', () => {
  it('flags every empty field at once', () => {
    expect(Object.keys(birthProblems(valuesOf()))).toEqual(['name', 'birthDate', 'birthTime', 'gender']);
  });

  it.each<[Partial<BirthValues>, keyof BirthValues, string]>([
    [{ name: '가'.repeat(21) }, 'name', '20자까지'],
    [{ birthDate: '19900230' }, 'birthDate', '1990년 2월은 28일까지'],
    [{ birthDate: '19900430', calendar: 'lunar' }, 'birthDate', '1990년 4월은 29일까지'],
    [{ birthDate: '19901315' }, 'birthDate', '월(1~12)'],
    [{ birthDate: '18991231' }, 'birthDate', '1900년'],
    [{ birthDate: '20990101' }, 'birthDate', '아직 오지 않은'],
    [{ birthDate: '05/06/1990' }, 'birthDate', '두 가지로'],
    [{ birthDate: '음력 1990.4.21' }, 'birthDate', '양력·음력이 서로 달라요'],
    [{ birthDate: '19900415', calendar: 'lunarLeap' }, 'birthDate', '윤5월뿐'],
    [{ birthDate: '19910415', calendar: 'lunarLeap' }, 'birthDate', '윤달이 없어요'],
    [{ birthTime: '25:00' }, 'birthTime', '23:59'],
    [{ timeZone: 'Moon/Base' }, 'timeZone', '알 수 없는 시간대'],
    [{ timeZone: 'Europe/Oslo', timeMode: 'solar' }, 'longitude', '경도가 필요'],
    [{ longitude: '동쪽', timeMode: 'solar' }, 'longitude', '경도가 필요'],
  ])('names the cause of %j', (change, field, cause) => {
    expect(birthProblems(typed(change))).toEqual({ [field]: expect.stringContaining(cause) });
  });

  it.each(['-74.01', '−74,01', '74.01° W', '서경 74.01도', '－７４.０１'])(
    'reads the longitude %s',
    (longitude) => {
      expect(birthOf(typed({ longitude })).longitude).toBe(-74.01);
    },
  );

  it('gives back a saved birth unchanged', () => {
    const { name, ...birth } = {
      ...MOON,
      birthDate: '1990-02-30',
      calendar: 'lunar',
      birthTime: null,
      timeMode: 'solar',
      dayBoundary: 'midnight',
      timeZone: 'Europe/London',
      longitude: 0,
    } as const;
    expect(normalizeBirth(birthOf(valuesOf(birth)))).toEqual(birth);
  });

  it('passes exactly what the engine takes, and has a hint for anything typed', () => {
    const digits = (most: number) => fc.stringMatching(new RegExp(`^\\d{0,${most}}$`));
    const changes = fc.record({
      birthDate: fc.oneof(fc.string(), digits(8), fc.stringMatching(/^19\d\d0[1-9][0-3]\d$/)),
      birthTime: fc.oneof(fc.string(), digits(4), fc.constant('2330')),
      calendar: fc.constantFrom('solar', 'lunar', 'lunarLeap'),
      timeUnknown: fc.boolean(),
      timeMode: fc.constantFrom('standard', 'solar'),
      timeZone: fc.constantFrom('', 'America/New_York', 'Nowhere'),
      longitude: fc.oneof(fc.string(), digits(3)),
    });
    fc.assert(
      fc.property(changes, (change) => {
        const values = typed(change);
        expect(Object.keys(birthProblems(values)).length === 0).toBe(refusalOf(birthOf(values)) === null);
        expect(dateHint(values) + timeHint(values)).not.toMatch(/NaN|undefined|Invalid|{{/);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('its hints', () => {
  it('show the other calendar and the animal of the chart’s year', () => {
    expect(dateHint(typed({}))).toBe('음력 1990년 4월 21일 · 말띠');
    expect(dateHint(typed({ birthDate: '19900203' }))).toBe('음력 1990년 1월 8일 · 뱀띠');
    expect(dateHint(typed({ birthDate: '19900230', calendar: 'lunar' }))).toBe('양력 1990년 3월 26일 · 말띠');
  });

  it('show the hour that the chart will use', () => {
    expect(timeHint(typed({}))).toBe('오후 2:30 · 미시(未時) 13:00~14:59');
    expect(timeHint(typed({ birthTime: '2330', birthDate: '' }))).toBe('오후 11:30 · 자시(子時) 23:00~00:59');
    expect(timeHint(typed({ birthDate: '19880715', birthTime: '1330' }))).toBe(
      '오후 1:30 · 오시(午時), 보정한 시각 12:30 기준',
    );
  });
});

it('tells the picker how long each lunar month is', () => {
  expect([2, 4].map((month) => monthLength('lunar', 1990, month))).toEqual([30, 29]);
  expect([4, 5].map((month) => monthLength('lunarLeap', 1990, month))).toEqual([0, 29]);
});
