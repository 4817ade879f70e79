import { dayOfDate, formatDate, splitDate } from '../calendar/civil';
import { pillarsOn } from '../chart/almanac';
import { luckOf } from '../chart/luck';
import { parseSolarDate } from '../input/parseDate';
import type { Chart, Fortune, FortuneScope } from '../types';
import { dayAdvice, monthAdvice } from './advice';
import { charmsOf, goodHoursOf } from './charms';
import { reasonsFor } from './reasons';
import { dayScore, monthFavour, scoreOf, scoredDays, toneOfScore } from './scores';

const BEST_DAYS = 3;

function dayFortune(chart: Chart, date: string): Fortune {
  const { month, day: pillar } = pillarsOn(date);
  const luck = luckOf(chart, pillar);
  const score = dayScore(luck.favour, monthFavour(chart, date));
  return {
    scope: 'day',
    date,
    pillar,
    score,
    ...dayAdvice(luck.tenGods.stem, toneOfScore(score), dayOfDate(date)),
    reasons: reasonsFor({ chart, scope: 'day', luck, backdrop: month }),
    ...charmsOf(chart, pillar),
    goodHours: goodHoursOf(chart, dayOfDate(date)),
    days: [],
    bestDays: [],
  };
}

function monthFortune(chart: Chart, date: string): Fortune {
  const { year, month } = splitDate(date);
  // Every month's solar term has passed by the 15th.
  const middle = formatDate(year, month, 15);
  const pillars = pillarsOn(middle);
  const luck = luckOf(chart, pillars.month);
  const score = scoreOf(monthFavour(chart, middle));
  const days = scoredDays(chart, year, month);
  const best = [...days].sort((a, b) => b.score - a.score).slice(0, BEST_DAYS);
  return {
    scope: 'month',
    date: formatDate(year, month, 1),
    pillar: pillars.month,
    score,
    ...monthAdvice(luck.tenGods.stem, toneOfScore(score)),
    reasons: reasonsFor({ chart, scope: 'month', luck, backdrop: pillars.year }),
    ...charmsOf(chart, pillars.month),
    goodHours: [],
    days,
    bestDays: best.map((day) => day.date),
  };
}

/** The fortune of a date in 1900..2100, or of the calendar month around it. Any other date is a BirthError. */
export function fortuneFor(chart: Chart, scope: FortuneScope, date: string): Fortune {
  return (scope === 'day' ? dayFortune : monthFortune)(chart, parseSolarDate(date));
}
