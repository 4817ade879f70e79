import { splitDate } from '../calendar/civil';
import { monthPillar, pillarsOn } from '../chart/almanac';
import { type Luck, luckOf } from '../chart/luck';
import { luckCycleIn } from '../chart/luckCycles';
import { partOf } from '../rules/relations';
import { yearPillar } from '../rules/sixty';
import type { TermId } from '../terms';
import type { Chart, Finding, Pillar, Tone } from '../types';
import type { Wording } from './draft';
import { DAY_STEM } from './survey';
import { monthFrom, toneOfLuck } from './timing';
import { wordCycle, wordFirstCycle, wordMonth, wordYear } from './words/periods';

/** The Saju year and month (YYYY-MM) in force. They trail the calendar's until the solar term comes. */
export function periodOn(today: string): { year: number; month: string } {
  const pillars = pillarsOn(today);
  const { year } = splitDate(today);
  const month = monthFrom(today, 0);
  return {
    year: yearPillar(year).branch === pillars.year.branch ? year : year - 1,
    month: monthPillar(month).branch === pillars.month.branch ? month : monthFrom(today, -1),
  };
}

/** The current luck cycle (or a child's first), this Saju year and the next, and this month. */
export function periodFindings(chart: Chart, today: string): Finding[] {
  function read(
    term: TermId,
    key: number | string,
    pillar: Pillar,
    word: (luck: Luck, tone: Tone) => Wording,
  ): Finding {
    const luck = luckOf(chart, pillar);
    const tone = toneOfLuck(luck);
    const met = new Set(
      luck.relations.filter(({ kind }) => partOf(kind) === 'branch').map(({ position }) => position),
    );
    return {
      id: `${term}-${key}`,
      ...word(luck, tone),
      tone,
      evidence: [DAY_STEM, ...Array.from(met, (position) => ({ position, part: 'branch' as const }))],
      terms: [term, luck.tenGods.stem, 'helpfulElement'],
      timing: null,
    };
  }

  const { year, month } = periodOn(today);
  const calendarYear = splitDate(today).year;
  const [first] = chart.luck.cycles;
  const isWaiting = calendarYear < first.startYear;
  const cycle = isWaiting ? first : luckCycleIn(chart, calendarYear);
  const word = isWaiting ? wordFirstCycle : wordCycle;
  return [
    ...(cycle ? [read('luckCycle', cycle.startYear, cycle, (luck, tone) => word(cycle, luck, tone))] : []),
    ...[year, year + 1].map((each) =>
      read('yearLuck', each, yearPillar(each), (luck, tone) => wordYear(each, luck, tone)),
    ),
    read('monthLuck', month, monthPillar(month), (luck, tone) =>
      wordMonth(Number(month.slice(5)), luck, tone),
    ),
  ];
}
