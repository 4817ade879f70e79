import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { ELEMENTS, computeChart, luckCycleIn, placedPillars } from '..';
import { SEED, TODAY, born, charts, fourPillars, pillar } from '../../test/births';
import { sum } from '../arithmetic';
import { elementOf } from '../rules/characters';
import { generates } from '../rules/elements';
import { SIXTY } from '../rules/sixty';
import { balanceOf } from './balance';
import { elementFavour, luckOf } from './luck';
import { structureOf } from './structure';

const chart = computeChart(born('1990-05-15', '14:30'), TODAY);

describe('strength and the helpful element', () => {
  it.each([
    ['too many peers and no officer want an outlet', '甲寅 丁卯 甲寅 乙亥', 'veryStrong', 'fire'],
    ['too many peers want the officer that they have', '庚申 己卯 甲寅 乙亥', 'strong', 'metal'],
    ['too much resource wants wealth', '甲寅 丁卯 丁卯 乙巳', 'veryStrong', 'metal'],
    ['too much officer wants resource', '庚申 乙酉 甲申 庚午', 'veryWeak', 'water'],
    ['too much wealth wants peers', '戊戌 丙戌 甲戌 己巳', 'veryWeak', 'wood'],
    ['metal in a whole fire season wants water', '庚午 辛巳 庚辰 癸未', 'balanced', 'water'],
    ['strong metal in winter wants fire, not more water', '庚申 己丑 庚申 庚辰', 'veryStrong', 'fire'],
    ['a balanced winter chart wants fire', '己酉 丙子 甲午 丙寅', 'balanced', 'fire'],
  ])('%s', (_, pillars, level, helpfulElement) => {
    expect(balanceOf(placedPillars(fourPillars(pillars)))).toMatchObject({
      strength: { level },
      helpfulElement,
    });
  });

  it('welcomes two elements, which support a weak day master and never a strong one', () => {
    fc.assert(
      fc.property(charts, (any) => {
        const own = elementOf(any.day.stem);
        const welcome = ELEMENTS.filter((element) => elementFavour(any, element) > 0);
        const supporting = welcome.filter((element) => element === own || generates(element) === own);
        expect(welcome).toHaveLength(2);
        expect(elementFavour(any, any.helpfulElement)).toBe(1);
        expect(sum(ELEMENTS.map((element) => elementFavour(any, element)))).toBe(0);
        if (any.strength.level !== 'balanced')
          expect(supporting).toHaveLength(any.strength.score < 50 ? 2 : 0);
      }),
      { seed: SEED, numRuns: 500 },
    );
  });
});

describe('structure', () => {
  it.each([
    ['the main stem when nothing shows', '丁卯 己酉 甲子', 'directOfficer'],
    ['a hidden stem that shows', '甲子 壬申 甲午', 'indirectResource'],
    ['the main stem before another that shows', '戊子 庚申 甲午', 'indirectOfficer'],
    ["the day master's own prime month", '甲子 丙寅 甲午', 'friend'],
    ["earth's prime month, which is fire's", '甲子 己巳 戊午', 'friend'],
    ["a yang day master's blade month", '甲子 丁卯 甲午', 'rival'],
    ['a storehouse of its own element', '丙午 戊戌 戊午', 'rival'],
  ])('takes %s', (_, pillars, structure) => expect(structureOf(fourPillars(pillars))).toBe(structure));
});

describe('luck', () => {
  it('finds the cycle that a year is in', () => {
    expect(luckCycleIn(chart, 1992)).toBeNull();
    expect(luckCycleIn(chart, 1993)).toEqual({ ...pillar('庚辰'), startAge: 3, startYear: 1993 });
    expect([2022, 2023].map((year) => luckCycleIn(chart, year).startAge)).toEqual([23, 33]);
  });

  it('tells how a pillar meets the chart', () => {
    expect(luckOf(chart, pillar('乙酉'))).toMatchObject({
      tenGods: { stem: 'directWealth', branch: 'rival' },
      lifeStage: 'peak',
      relations: expect.arrayContaining([
        { kind: 'stemCombination', position: 'day', element: 'metal' },
        { kind: 'sixCombination', position: 'day', element: 'metal' },
        { kind: 'stemClash', position: 'month', element: null },
      ]),
      stars: ['peachBlossom', 'blade'],
      isVoid: true,
    });
  });

  it('gives every chart good and hard pillars, and the same ones after a trip through JSON', () => {
    fc.assert(
      fc.property(charts, (any) => {
        const favours = SIXTY.map((each) => luckOf(any, each).favour);
        const stored = JSON.parse(JSON.stringify(any));
        expect(stored).toStrictEqual(any);
        expect(SIXTY.map((each) => luckOf(stored, each).favour)).toEqual(favours);
        expect(Math.max(...favours)).toBeGreaterThan(0.4);
        expect(Math.min(...favours)).toBeLessThan(-0.4);
      }),
      { seed: SEED, numRuns: 200 },
    );
  });
});
