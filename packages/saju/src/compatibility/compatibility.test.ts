import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { compatibilityOf } from '.';
import { STEMS } from '..';
import { SEED, charts, fourPillars } from '../../test/births';
import { expectSoundFindings } from '../../test/words';
import { numbered } from '../rules/positions';
import { relationsBetween } from '../rules/relations';
import { headlineOf } from './words/headlines';

/** Names that belong to neither language, so that a stray word of the wrong one shows. */
const match = (a, b) => compatibilityOf({ name: 'A1', pillars: a }, { name: 'B2', pillars: b });
const MOON = fourPillars('庚午 辛巳 庚辰 癸未');

describe('any two charts', () => {
  it('match the same whichever comes first', () => {
    fc.assert(
      fc.property(charts, charts, (a, b) => {
        const [{ score, parts, headline, links }, swapped] = [match(a, b), match(b, a)];
        expect(swapped).toMatchObject({ score, parts, headline });
        expect(swapped.links.map(({ kind, from, to, tone }) => kind + to + from + tone).sort()).toEqual(
          links.map(({ kind, from, to, tone }) => kind + from + to + tone).sort(),
        );
      }),
      { seed: SEED, numRuns: 1000 },
    );
  });

  it('get true links, a score within its parts, and sound findings that name them both', () => {
    fc.assert(
      fc.property(charts, charts, (a, b) => {
        const { score, parts, links, findings } = match(a, b);
        expect(score).toBeGreaterThanOrEqual(Math.min(...Object.values(parts)));
        expect(score).toBeLessThanOrEqual(Math.max(...Object.values(parts)));
        for (const { kind, from, to } of links) {
          expect(
            relationsBetween(numbered(a[from]), numbered(b[to])).map((relation) => relation.kind),
          ).toContain(kind);
        }
        expect(findings.length).toBeGreaterThanOrEqual(4);
        expectSoundFindings(findings, [a, b]);
        const sentences = findings.flatMap(({ text }) => [text.ko, text.en]);
        expect(sentences.filter((text) => !text.includes('A1') || !text.includes('B2'))).toEqual([]);
      }),
      { seed: SEED, numRuns: 500 },
    );
  });

  it.each([
    ['with birth times', (chart) => chart.hour !== null],
    ['without them', (chart) => chart.hour === null],
  ])('spread over a useful range %s', (_, keep) => {
    const couples = fc.sample(fc.tuple(charts.filter(keep), charts.filter(keep)), {
      seed: SEED,
      numRuns: 1000,
    });
    const scores = couples.map(([a, b]) => match(a, b).score).sort((x, y) => x - y);
    expect(scores[50]).toBeLessThanOrEqual(48);
    expect(scores[500]).toBeGreaterThan(60);
    expect(scores[500]).toBeLessThan(75);
    expect(scores[950]).toBeGreaterThanOrEqual(85);
  });
});

describe('a couple', () => {
  it('whose day pillars combine twice hears that first', () => {
    const star = { name: '별', pillars: fourPillars('戊辰 癸亥 乙酉 己卯') };
    const { score, headline, findings } = compatibilityOf({ name: '달님', pillars: MOON }, star);
    expect(score).toBeGreaterThanOrEqual(85);
    expect(headline.ko).toBe('쇠를 감싸는 덩굴');
    expect(findings.slice(0, 2).map(({ label }) => label.ko)).toEqual(['일간 을경합', '일지 진유합']);
    expect(findings[0].text.ko).toMatch(/^달님의 일간 경금과 별님의 일간 을목이 을경합을 이뤄요\./);
  });

  it('whose day pillars clash twice scores low on attraction and home', () => {
    const { parts, findings } = match(MOON, fourPillars('丙寅 甲午 甲戌'));
    expect(Math.max(parts.attraction, parts.home)).toBeLessThan(45);
    expect(findings.slice(0, 2).map(({ label }) => label.ko)).toEqual(['일간 갑경충', '일지 진술충']);
  });

  it('has a headline of its own for each of the 55 pairs of day masters', () => {
    const headlines = STEMS.flatMap((a) => STEMS.flatMap((b) => Object.values(headlineOf(a, b))));
    expect(new Set(headlines).size).toBe(55 * 2);
  });
});
