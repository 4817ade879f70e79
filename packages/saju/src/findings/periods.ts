import { splitDate } from '../calendar/civil';
import { monthPillar, pillarsOn } from '../chart/almanac';
import { type Luck, type LuckReader, luckReader, toneOfLuck } from '../chart/luck';
import { luckCycleIn } from '../chart/luckCycles';
import { partOf } from '../rules/relations';
import { yearPillar } from '../rules/sixty';
import type { Chart, Finding, LuckCycle, Pillar, Tone } from '../types';
import type { Wording } from './draft';
import { DAY_STEM } from './survey';
import { MONTHS_AHEAD, YEARS_AHEAD, monthFrom } from './timing';
import { wordCycle, wordFirstCycle, wordMonth, wordYear } from './words/periods';

export const SPANS = ['luckCycle', 'yearLuck', 'monthLuck'] as const;
export type Span = (typeof SPANS)[number];

export interface LuckPeriod {
  /** The year in which it begins, or YYYY-MM for a month. */
  start: string;
  luck: Luck;
  finding: Finding;
}

function periodOf(
  luckOf: LuckReader,
  span: Span,
  start: string,
  pillar: Pillar,
  word: (luck: Luck, tone: Tone) => Wording,
): LuckPeriod {
  const luck = luckOf(pillar);
  const tone = toneOfLuck(luck);
  const evidence = [DAY_STEM];
  for (const { kind, position } of luck.relations) {
    const isListed = evidence.some((ref) => ref.position === position && ref.part === 'branch');
    if (partOf(kind) === 'branch' && !isListed) evidence.push({ position, part: 'branch' });
  }
  const { stem, branch } = luck.tenGods;
  const terms = stem === branch ? [span, stem] : [span, stem, branch];
  const { label, text } = word(luck, tone);
  const finding = { id: `${span}-${start}`, label, text, tone, evidence, terms, timing: null };
  return { start, luck, finding };
}

function cycleOf(luckOf: LuckReader, cycle: LuckCycle, word = wordCycle): LuckPeriod {
  return periodOf(luckOf, 'luckCycle', `${cycle.startYear}`, cycle, (luck, tone) => word(cycle, luck, tone));
}

function yearOf(luckOf: LuckReader, year: number): LuckPeriod {
  return periodOf(luckOf, 'yearLuck', `${year}`, yearPillar(year), (luck, tone) =>
    wordYear(year, luck, tone),
  );
}

function monthOf(luckOf: LuckReader, month: string): LuckPeriod {
  return periodOf(luckOf, 'monthLuck', month, monthPillar(month), (luck, tone) =>
    wordMonth(Number(month.slice(5)), luck, tone),
  );
}

/** The Saju year and month in force. They trail the calendar's until the solar term comes. */
function inForce(today: string): { year: number; monthsBehind: number } {
  const pillars = pillarsOn(today);
  const { year } = splitDate(today);
  return {
    year: yearPillar(year).branch === pillars.year.branch ? year : year - 1,
    monthsBehind: monthPillar(monthFrom(today, 0)).branch === pillars.month.branch ? 0 : 1,
  };
}

/** The current luck cycle (or a child's first), this Saju year and the next, and this month. */
export function periodFindings(chart: Chart, today: string): Finding[] {
  const luckOf = luckReader(chart);
  const { year, monthsBehind } = inForce(today);
  const calendarYear = splitDate(today).year;
  const [first] = chart.luck.cycles;
  const cycle = luckCycleIn(chart, calendarYear);
  return [
    ...(cycle ? [cycleOf(luckOf, cycle)] : []),
    ...(calendarYear < first.startYear ? [cycleOf(luckOf, first, wordFirstCycle)] : []),
    yearOf(luckOf, year),
    yearOf(luckOf, year + 1),
    monthOf(luckOf, monthFrom(today, -monthsBehind)),
  ].map(({ finding }) => finding);
}

/** All the luck cycles, or the years or months from now on. `now` is an index, -1 outside the cycles. */
export function timelineOf(chart: Chart, span: Span, today: string): { periods: LuckPeriod[]; now: number } {
  const luckOf = luckReader(chart);
  if (span === 'luckCycle') {
    const { cycles } = chart.luck;
    const current = luckCycleIn(chart, splitDate(today).year);
    return {
      periods: cycles.map((cycle) => cycleOf(luckOf, cycle)),
      now: cycles.findIndex((cycle) => cycle === current),
    };
  }
  const { year, monthsBehind } = inForce(today);
  const periods =
    span === 'yearLuck'
      ? Array.from({ length: splitDate(today).year + YEARS_AHEAD - year }, (_, offset) =>
          yearOf(luckOf, year + offset),
        )
      : Array.from({ length: MONTHS_AHEAD + monthsBehind }, (_, offset) =>
          monthOf(luckOf, monthFrom(today, offset - monthsBehind)),
        );
  return { periods, now: 0 };
}
