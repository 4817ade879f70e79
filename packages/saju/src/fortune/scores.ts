import { toScore } from '../arithmetic';
import { dayNumber, daysInMonth, formatDate, splitDate } from '../calendar/civil';
import { pillarsOfDay, pillarsOn } from '../chart/almanac';
import { luckReader } from '../chart/luck';
import { luckCycleIn } from '../chart/luckCycles';
import type { Chart, Fortune, Pillar, Tone } from '../types';

/** Together these put a day that is neither good nor hard at 57, and a year's extremes near 10 and 95. */
const LIFT = 0.3;
const SPREAD = 2.4;
/** How much of the month's own favour reaches each of its days. */
const MONTH_IN_DAY = 0.35;

export function scoreOf(favour: number): number {
  return toScore(LIFT + SPREAD * favour);
}

export function toneOfScore(score: number): Tone {
  if (score >= 68) return 'good';
  return score >= 40 ? 'mixed' : 'hard';
}

/** The Saju month in force on a date, coloured by its year and the ten-year cycle. */
export function monthFavour(chart: Chart, date: string): number {
  const { year, month } = pillarsOn(date);
  const cycle = luckCycleIn(chart, splitDate(date).year);
  const luckOf = luckReader(chart);
  const cycleFavour = cycle ? luckOf(cycle).favour : 0;
  return 0.6 * luckOf(month).favour + 0.15 * luckOf(year).favour + 0.1 * cycleFavour;
}

export function dayScore(favourOfDay: number, favourOfMonth: number): number {
  return scoreOf(favourOfDay + MONTH_IN_DAY * favourOfMonth);
}

export function scoredDays(chart: Chart, year: number, month: number): Fortune['days'] {
  const luckOf = luckReader(chart);
  const monthFavours = new Map<Pillar, number>();
  const days: Fortune['days'] = [];
  for (let day = 1, last = daysInMonth(year, month); day <= last; day++) {
    const date = formatDate(year, month, day);
    const pillars = pillarsOfDay(dayNumber(year, month, day));
    const favour = monthFavours.get(pillars.month) ?? monthFavour(chart, date);
    monthFavours.set(pillars.month, favour);
    days.push({ date, score: dayScore(luckOf(pillars.day).favour, favour) });
  }
  return days;
}
