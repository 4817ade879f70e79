import { describe, expect, it } from 'vitest';
import { BRANCHES, LIFE_STAGES, STEMS, TEN_GODS, placedPillars } from '..';
import { fourPillars, pillar } from '../../test/births';
import { lifeStageOf, tenGodOf } from './characters';
import { numbered } from './positions';
import { relationsBetween, relationsWith, relationsWithin } from './relations';
import { SIXTY } from './sixty';
import { starsOf } from './stars';

const placed = (text) => placedPillars(fourPillars(text));
const kinds = (a, b) => relationsBetween(numbered(a), numbered(b)).map(({ kind }) => kind);

describe('the characters', () => {
  it.each(STEMS)('give %s each ten god and each life stage once', (dayMaster) => {
    expect(STEMS.map((stem) => tenGodOf(dayMaster, stem)).sort()).toEqual([...TEN_GODS].sort());
    expect(BRANCHES.map((branch) => lifeStageOf(dayMaster, branch)).sort()).toEqual([...LIFE_STAGES].sort());
  });
});

describe('relations', () => {
  it("follow the cycle's geometry, in both directions", () => {
    for (const [i, a] of SIXTY.entries()) {
      for (const [j, b] of SIXTY.entries()) {
        const apart = Math.abs((i % 12) - (j % 12));
        const stemsApart = Math.abs((i % 10) - (j % 10));
        const expected = {
          stemCombination: stemsApart === 5,
          stemClash: stemsApart === 6,
          sixCombination: (i + j) % 12 === 1,
          halfTrine: (apart === 4 || apart === 8) && (i % 3 === 0 || j % 3 === 0),
          clash: apart === 6,
          harm: (i + j) % 12 === 7,
          break: (i + (i % 2 === 0 ? 9 : 3)) % 12 === j % 12,
        };
        expect(kinds(a, b).filter((kind) => kind !== 'punishment')).toEqual(
          Object.keys(expected).filter((kind) => expected[kind]),
        );
        expect(kinds(b, a)).toEqual(kinds(a, b));
      }
    }
  });

  it('let only four branches punish themselves', () => {
    const selfPunishing = SIXTY.slice(0, 12).filter((each) => kinds(each, each).includes('punishment'));
    expect(selfPunishing.map(({ branch }) => branch).join('')).toBe('辰午酉亥');
  });

  it('report a whole trine once, without its halves', () => {
    expect(relationsWithin(placed('甲申 丙子 戊辰'))).toEqual([
      { kind: 'trine', positions: ['year', 'month', 'day'], element: 'water' },
    ]);
  });

  it('see the season that a passing pillar completes', () => {
    expect(relationsWith(placed('甲寅 丁卯 丁巳'), numbered(pillar('丙辰')))).toEqual([
      { kind: 'seasonal', position: 'year', element: 'wood' },
      { kind: 'seasonal', position: 'month', element: 'wood' },
      { kind: 'harm', position: 'month', element: null },
    ]);
  });
});

describe('stars', () => {
  const chart = placed('庚午 辛巳 庚辰 癸未');

  it.each([
    ['丁卯', ['peachBlossom']],
    ['己酉', ['peachBlossom', 'blade']],
    ['甲申', ['travellingHorse']],
    ['癸丑', ['noble', 'whiteTiger']],
    ['乙亥', ['scholar']],
    ['庚辰', ['canopy', 'commander']],
  ])('of a passing %s are %j', (passing, stars) =>
    expect(starsOf(chart, numbered(pillar(passing)))).toEqual(stars),
  );

  it('never count a branch from itself', () => expect(starsOf(chart, chart[2])).toEqual(['commander']));
});
