import { hasBatchim } from 'es-hangul';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  type Birth,
  type Chart,
  type Finding,
  LOCALES,
  STARS,
  RELATION_KINDS,
  TEN_GODS,
  TOPICS,
  computeChart,
  yearPillar,
} from '..';
import { SEED, TODAY, born, charts } from '../../test/births';
import { monthPillar } from '../chart/almanac';
import { luckOf } from '../chart/luck';
import { elementOf } from '../rules/characters';
import * as terms from '../terms';
import { findingsFor, headlineFor, periodFindings } from '.';
import { SPANS, timelineOf } from './periods';

const READINGS = ['basic', ...TOPICS] as const;

const people = fc.sample(fc.noBias(charts), { seed: SEED, numRuns: 1000 }).map((chart) => {
  const readings = READINGS.map((topic) => findingsFor(chart, topic, TODAY));
  return { chart, readings, all: [...readings.flat(), ...periodFindings(chart, TODAY)] };
});

function chartOf(birthDate: string, more?: Partial<Birth>) {
  return computeChart(born(birthDate, '14:30', more), TODAY);
}

/** The ids of the findings, in all 1,000 charts, that break a rule. */
function breaking(holds: (finding: Finding, chart: Chart) => boolean) {
  return [
    ...new Set(
      people.flatMap(({ chart, all }) => all.filter((finding) => !holds(finding, chart)).map(({ id }) => id)),
    ),
  ];
}

function wordsIn(locale: 'ko' | 'en') {
  return [
    ...new Set(
      people.flatMap(({ all }) => all.map(({ label, text }) => `${label[locale]}: ${text[locale]}`)),
    ),
  ];
}

describe('庚午 辛巳 庚辰 癸未, a woman', () => {
  const chart = chartOf('1990-05-15');

  test('the basic reading opens with the day master and the structure', () => {
    expect(headlineFor(chart, 'basic')).toEqual({
      ko: '초여름 불에 벼려진 쇠',
      en: 'Iron forged in the fire of early summer',
    });
    expect(findingsFor(chart, 'basic', TODAY).slice(0, 2)).toMatchObject([
      { label: { ko: '일간 경금' }, evidence: [{ position: 'day', part: 'stem' }] },
      { label: { ko: '편관격' }, evidence: [{ position: 'month', part: 'branch' }] },
    ]);
  });

  test('her money is the 乙 hidden in 辰', () => {
    const hidden = findingsFor(chart, 'wealth', TODAY).find(({ id }) => id === 'wealth-hidden-money-day');
    expect(hidden?.text.ko).toContain('일지 속 지장간에 을목으로 숨어');
  });

  test("her spouse star is an officer, and a man's of the same hour is money", () => {
    const spouseTerms = (of: Chart) =>
      findingsFor(of, 'love', TODAY).find(({ id }) => id.includes('spouseStar'))?.terms;
    expect(spouseTerms(chart)).toContain('officers');
    expect(spouseTerms(chartOf('1990-05-15', { gender: 'male' }))).toContain('money');
  });

  test.each([
    ['2027-01-03', ['luckCycle-2023', 'yearLuck-2026', 'yearLuck-2027', 'monthLuck-2026-12']],
    ['2027-02-03', ['luckCycle-2023', 'yearLuck-2026', 'yearLuck-2027', 'monthLuck-2027-01']],
    ['2027-02-05', ['luckCycle-2023', 'yearLuck-2027', 'yearLuck-2028', 'monthLuck-2027-02']],
  ])('on %s the year and month follow the solar terms', (today, ids) => {
    expect(periodFindings(chart, today).map(({ id }) => id)).toEqual(ids);
  });

  test('the timeline starts from the periods in force and reaches as far as any timing', () => {
    const timelines = SPANS.map((span) => timelineOf(chart, span, '2027-01-03'));
    const [cycle, year, , month] = periodFindings(chart, '2027-01-03');
    expect(timelines.map(({ periods, now }) => periods[now].finding)).toEqual([cycle, year, month]);
    expect(timelines.map(({ periods }) => periods.at(-1)!.start)).toEqual(['2083', '2036', '2027-12']);
  });

  test('timing moves on with the day, for the same chart object', () => {
    findingsFor(chart, 'basic', TODAY);
    expect(findingsFor(chart, 'basic', '2030-01-20')[0].timing?.goodMonths[0]).toMatch(/^2030-/);
  });
});

test('a baby is told when the first luck cycle begins', () => {
  expect(periodFindings(chartOf('2026-12-20'), TODAY)[0].label.en).toBe('First luck cycle');
});

describe('among 1,000 random births', () => {
  test.each(READINGS)('under one pair in a hundred shares its top three %s findings', (topic) => {
    // By their second sentences alone, so that a different character with the same meaning counts as the same.
    const counts = new Map<string, number>();
    for (const { readings } of people) {
      const key = readings[READINGS.indexOf(topic)]
        .slice(0, 3)
        .map(({ text }) => text.ko.split('. ')[1])
        .sort()
        .join();
      counts.set(key, (counts.get(key) ?? 0) + 1);
    }
    const sharing = [...counts.values()].reduce((pairs, count) => pairs + count * (count - 1), 0);
    expect(sharing / (people.length * (people.length - 1))).toBeLessThan(0.01);
  });

  test('every reading has five to seven findings, and no id or text comes twice in a chart', () => {
    expect(new Set(people.flatMap(({ readings }) => readings.map(({ length }) => length)))).toEqual(
      new Set([5, 6, 7]),
    );
    for (const { all } of people) {
      expect(new Set(all.map(({ id }) => id)).size).toBe(all.length);
      expect(new Set(all.map(({ text }) => text.ko)).size).toBe(all.length);
    }
  });

  test('evidence is in the chart, and only an absence rests on nothing', () => {
    expect(breaking(({ evidence }, chart) => evidence.every(({ position }) => chart[position]))).toEqual([]);
    expect(breaking(({ id, evidence }) => evidence.length > 0 !== /-(no|missing)-/.test(id))).toEqual([]);
    expect(
      breaking(
        ({ text }, { hour }) =>
          hour !== null || !/여덟|시지|시주에|\beight|hour (stem|branch|pillar)/.test(text.ko + text.en),
      ),
    ).toEqual([]);
  });

  test('the evidence is what the finding says it is', () => {
    const wrong = breaking(({ id, evidence }, chart) => {
      const [kind, detail] = id
        .replace(/-spouse(Star|Palace)/, '')
        .split('-')
        .slice(1);
      const characters = evidence.map(({ position, part }) => chart[position]![part]);
      const positions = evidence.map(({ position }) => position);
      const isOneOf = (list: readonly string[]) => list.includes(kind);
      if (isOneOf(TEN_GODS)) return chart.tenGods[positions[0]]![evidence[0].part] === kind;
      if (isOneOf(STARS))
        return chart.stars.some(({ star, position }) => star === kind && position === positions[0]);
      if (isOneOf(RELATION_KINDS))
        return chart.relations.some((each) => each.kind === kind && `${each.positions}` === `${positions}`);
      if (kind === 'void') return chart.voidBranches.some((branch) => branch === characters[0]);
      if (kind !== 'plenty' && kind !== 'missing') return true;
      return (
        characters.every((each) => elementOf(each) === detail) &&
        characters.length === chart.elements[detail as 'wood']
      );
    });
    expect(wrong).toEqual([]);
  });

  test('no chart gets two findings that deny each other', () => {
    const opposites = [
      [/(no|hidden)-money/, /Wealth-|Money$|-money[A-Z]|many-money|structure-\w+Wealth/],
      [/(no|hidden)-officers/, /directOfficer|dutyFeeds|Duty$|Pressure$|Rules$|many-officers/],
      [/(no|hidden)-resources/, /Resource|Learning$|many-resources/],
      [/strength-(weak|veryWeak|balanced)/, /strongWithMoney|muchLearning/],
      [/strength-(strong|veryStrong|balanced)/, /weakWithMoney/],
      [/witMeetsRules/, /witWithLearning/],
      [/peersShareMoney/, /talentFeedsMoney|strongWithMoney/],
    ];
    const clashes = people.flatMap(({ all }) =>
      opposites.filter((pair) => pair.every((side) => all.some(({ id }) => side.test(id)))),
    );
    expect(clashes).toEqual([]);
    expect(breaking(({ id }, chart) => !id.endsWith(`plenty-${chart.helpfulElement}`))).toEqual([]);
  });

  test('good times favour the chart, hard ones do not, and all lie ahead', () => {
    const wrong = breaking(({ timing }, chart) => {
      if (!timing) return true;
      const { goodMonths, hardMonths, goodYears, hardYears } = timing;
      const favours = (months: string[], years: number[]) =>
        [...months.map(monthPillar), ...years.map(yearPillar)].map((pillar) => luckOf(chart, pillar).favour);
      return (
        favours(goodMonths, goodYears).every((favour) => favour > 0) &&
        favours(hardMonths, hardYears).every((favour) => favour < 0) &&
        [...goodMonths, ...hardMonths].every((month) => month.startsWith('2027-')) &&
        [...goodYears, ...hardYears].every((year) => year >= 2027 && year <= 2036)
      );
    });
    expect(wrong).toEqual([]);
  });

  test('every term is in the glossary', () => {
    expect(breaking((finding) => finding.terms.length > 0 && finding.terms.every(terms.isTermId))).toEqual(
      [],
    );
  });

  test.each(LOCALES)('every %s text is two whole sentences with no gap', (locale) => {
    const shape = {
      ko: /^[^a-z.]+요\. [^a-z.]+요\.$/i,
      en: /^[^가-힣.]+: [A-Z][^가-힣.]+\. [A-Z][^가-힣.]+\.$/,
    }[locale];
    expect(
      wordsIn(locale).filter(
        (text) => !shape.test(text) || /undefined|null|NaN|\[object| {2}| [,.]/.test(text),
      ),
    ).toEqual([]);
  });

  test('every term takes the right particle', () => {
    const names = [terms.TEN_GOD_NAMES, terms.GOD_GROUP_NAMES, terms.STAR_NAMES, terms.RELATION_NAMES]
      .flatMap((table) => Object.values(table).map(({ ko }) => ko))
      .filter((name) => name !== '나');
    const pattern = new RegExp(
      `(?<![가-힣])(${names.join('|')}|[가-힣][목화토금수]|[년월일시][간지])(이에요|예요|[이가은는을를])(?![가-힣])`,
      'g',
    );
    const uses = wordsIn('ko').flatMap((text) => [...text.matchAll(pattern)]);
    expect(uses.length).toBeGreaterThan(1000);
    expect(
      uses
        .filter(([, word, particle]) => hasBatchim(word) !== /^[이은을]/.test(particle))
        .map(([use]) => use),
    ).toEqual([]);
  });

  test('丙申 and 丙辛 never stand in bare Hangul, where they read as an insult', () => {
    const uses = wordsIn('ko').flatMap((text) => text.match(/병신합?(\(.+?\))?/g) ?? []);
    expect(new Set(uses)).toEqual(new Set(['병신(丙申)', '병신합(丙辛合)']));
  });

  test('nothing frightens or commands, and health names no illness, organ or treatment', () => {
    const fear =
      /사망|죽음|이혼|파산|사고|불행|재앙|흉[하한살운]|하세요|하십시오|\b(death|die|divorce|bankrupt|accident|disaster|doom|must|should)\b/i;
    const medicine =
      /질환|질병|증상|치료|복용|수술|심장|신장|위장|혈압|\b(disease|illness|symptom|treat\w*|medic\w+|surgery|liver|kidneys?|lungs?|stomach|blood)\b/i;
    expect(breaking(({ text }) => !fear.test(`${text.ko} ${text.en}`))).toEqual([]);
    expect(
      breaking(({ id, text }) => !id.startsWith('health') || !medicine.test(`${text.ko} ${text.en}`)),
    ).toEqual([]);
  });
});
