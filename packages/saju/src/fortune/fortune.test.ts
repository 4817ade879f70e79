import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { fortuneFor } from '.';
import {
  DIRECTIONS,
  ELEMENTS,
  FORTUNE_SCOPES,
  LUCKY_COLORS,
  TEN_GODS,
  TONES,
  computeChart,
  pillarsOn,
} from '..';
import { SEED, TODAY, born, charts, datesBetween, refusalOf } from '../../test/births';
import { expectSoundFindings } from '../../test/words';
import { dateOfDay, dayOfDate } from '../calendar/civil';
import { monthPillar } from '../chart/almanac';
import { elementFavour } from '../chart/luck';
import { periodFindings } from '../findings';
import { tenGodOf } from '../rules/characters';
import { dayAdvice, monthAdvice } from './advice';

const dates = datesBetween('1900-01-01', '2100-12-31');
const scopes = fc.constantFrom(...FORTUNE_SCOPES);

const ADVICE = TEN_GODS.flatMap((god) =>
  TONES.flatMap((tone) => [
    ...[0, 10, 20, 30].map((day) => ({ scope: 'day', god, tone, ...dayAdvice(god, tone, day) })),
    { scope: 'month', god, tone, ...monthAdvice(god, tone) },
  ]),
);

describe('the advice', () => {
  it('never uses a line twice', () => {
    const lines = ADVICE.flatMap(({ headline, guidance }) => [
      headline.ko,
      headline.en,
      guidance.ko,
      guidance.en,
    ]);
    expect(new Set(lines).size).toBe(lines.length);
  });

  it('fits a widget, and suits a date other than today', () => {
    for (const { scope, headline, guidance } of ADVICE) {
      expect(headline.ko).toMatch(scope === 'day' ? /^.{5,20} 날$/ : /^.{5,20} 달$/);
      expect(headline.en.length).toBeLessThanOrEqual(36);
      expect(Object.values({ ...guidance, title: headline.ko + headline.en }).join()).not.toMatch(
        /오늘|내일|today|tomorrow/i,
      );
    }
  });

  it("fits the period's ten god and score", () => {
    fc.assert(
      fc.property(charts, scopes, dates, (chart, scope, date) => {
        const { pillar, score, headline, guidance } = fortuneFor(chart, scope, date);
        const tone = score >= 68 ? 'good' : score >= 40 ? 'mixed' : 'hard';
        expect(pillar).toEqual(scope === 'day' ? pillarsOn(date).day : monthPillar(date.slice(0, 7)));
        expect(ADVICE.find((advice) => advice.headline.ko === headline.ko)).toEqual({
          scope,
          god: tenGodOf(chart.day.stem, pillar.stem),
          tone,
          headline,
          guidance,
        });
      }),
      { seed: SEED, numRuns: 500 },
    );
  });
});

describe("one person's year", () => {
  const years = fc
    .tuple(charts, datesBetween('1900-01-01', '2099-12-31'))
    .map(([chart, first]) =>
      Array.from({ length: 365 }, (_, day) => fortuneFor(chart, 'day', dateOfDay(dayOfDate(first) + day))),
    );

  it('uses most of the range of scores', () => {
    fc.assert(
      fc.property(years, (year) => {
        const scores = year.map(({ score }) => score);
        expect(Math.max(...scores) - Math.min(...scores)).toBeGreaterThanOrEqual(60);
        expect(new Set(scores.map((score) => Math.floor(score / 10))).size).toBeGreaterThanOrEqual(7);
      }),
      { seed: SEED, numRuns: 50 },
    );
  });

  it('repeats no headline or guidance within forty days', () => {
    fc.assert(
      fc.property(years, (year) => {
        for (const field of ['headline', 'guidance']) {
          const lines = year.map((fortune) => fortune[field].ko);
          expect(lines.filter((line, day) => lines.slice(day + 1, day + 40).includes(line))).toEqual([]);
        }
      }),
      { seed: SEED, numRuns: 25 },
    );
  });
});

describe('any fortune', () => {
  it("gives a month's days the scores that they have alone, and marks the best", () => {
    fc.assert(
      fc.property(charts, dates, (chart, date) => {
        const { days, bestDays, date: first } = fortuneFor(chart, 'month', date);
        const scoreOn = (day) => fortuneFor(chart, 'day', day).score;
        expect(first).toBe(`${date.slice(0, 7)}-01`);
        expect(dateOfDay(dayOfDate(first) + days.length)).toMatch(/-01$/);
        expect(days.map(({ score }) => score)).toEqual(days.map((day) => scoreOn(day.date)));
        expect(bestDays.map(scoreOn)).toEqual(
          days
            .map(({ score }) => score)
            .sort((a, b) => b - a)
            .slice(0, 3),
        );
      }),
      { seed: SEED, numRuns: 100 },
    );
  });

  it('has sound reasons, waking hours, and a colour and direction that the chart welcomes', () => {
    fc.assert(
      fc.property(charts, scopes, dates, (chart, scope, date) => {
        const { reasons, luckyColor, luckyDirection, goodHours } = fortuneFor(chart, scope, date);
        const order = DIRECTIONS.indexOf(luckyDirection);
        expect(reasons.length).toBeGreaterThanOrEqual(3);
        expectSoundFindings(reasons, [chart]);
        expect(elementFavour(chart, ELEMENTS[order])).toBeGreaterThan(0);
        expect(LUCKY_COLORS.indexOf(luckyColor) >> 1).toBe(order);
        expect(goodHours.join('')).toMatch(scope === 'day' ? /^[辰巳午未申酉戌亥]{2}$/ : /^$/);
      }),
      { seed: SEED, numRuns: 1000 },
    );
  });

  it("judges a day's month as the chart's own findings do", () => {
    fc.assert(
      fc.property(charts, datesBetween(TODAY, '2099-12-31'), (chart, date) => {
        const backdrop = fortuneFor(chart, 'day', date).reasons.find(({ id }) => id === 'backdrop');
        fc.pre(backdrop !== undefined);
        expect(backdrop.tone).toBe(periodFindings(chart, date).at(-1).tone);
      }),
      { seed: SEED, numRuns: 300 },
    );
  });

  it.each(FORTUNE_SCOPES)('covers a %s from 1900 to 2100 and no further', (scope) => {
    const chart = computeChart(born('1990-05-15', '14:30'), TODAY);
    const edges = ['1899-12-31', '1900-01-01', '2100-12-31', '2101-01-01'];
    expect(edges.map((date) => refusalOf(() => fortuneFor(chart, scope, date)))).toEqual([
      'before-1900',
      null,
      null,
      'in-future',
    ]);
  });
});
