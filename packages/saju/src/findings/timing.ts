import { formatDate, splitDate } from '../calendar/civil';
import { monthPillar } from '../chart/almanac';
import { type Luck, luckOf } from '../chart/luck';
import { elementOf } from '../rules/characters';
import { partOf } from '../rules/relations';
import { yearPillar } from '../rules/sixty';
import type { Chart, Timing, Tone } from '../types';
import type { Draft } from './draft';

const MONTHS_AHEAD = 12;
const YEARS_AHEAD = 10;
const PICKS = { good: 3, hard: 2 };
const CLEAR_FAVOUR = 0.2;

interface Period<Key> {
  key: Key;
  luck: Luck;
}

interface Outlook {
  today: string;
  months: Period<string>[];
  years: Period<number>[];
}

/** The one verdict on a period, so that no finding calls good what another calls hard. */
export function toneOfLuck({ favour }: Luck): Tone {
  if (favour >= CLEAR_FAVOUR) return 'good';
  return favour <= -CLEAR_FAVOUR ? 'hard' : 'mixed';
}

/** YYYY-MM, some months from a date's. */
export function monthFrom(date: string, offset: number): string {
  const { year, month } = splitDate(date);
  const index = year * 12 + month - 1 + offset;
  return formatDate(Math.floor(index / 12), (index % 12) + 1, 1).slice(0, 7);
}

/** One question asks for several topics of a chart, and they all look at the same months and years. */
const outlooks = new WeakMap<Chart, Outlook>();

function outlookOf(chart: Chart, today: string): Outlook {
  const known = outlooks.get(chart);
  if (known?.today === today) return known;
  const { year } = splitDate(today);
  const months = Array.from({ length: MONTHS_AHEAD }, (_, offset) => monthFrom(today, offset));
  const years = Array.from({ length: YEARS_AHEAD }, (_, offset) => year + offset);
  const outlook = {
    today,
    months: months.map((key) => ({ key, luck: luckOf(chart, monthPillar(key)) })),
    years: years.map((key) => ({ key, luck: luckOf(chart, yearPillar(key)) })),
  };
  outlooks.set(chart, outlook);
  return outlook;
}

/** A period bears on a finding by bringing its element or star, and by meeting its characters. */
function bearing({ pillar, stars, relations, favour }: Luck, { stirredBy, evidence }: Draft): number {
  const brings =
    elementOf(pillar.stem) === stirredBy ||
    elementOf(pillar.branch) === stirredBy ||
    stars.some((star) => star === stirredBy);
  const meets = relations.some(
    ({ kind, position, element }) =>
      (element !== null) === favour > 0 &&
      evidence.some((ref) => ref.position === position && ref.part === partOf(kind)),
  );
  return Math.abs(favour) + (brings ? 0.5 : 0) + (meets ? 0.4 : 0);
}

function pick<Key>(periods: Period<Key>[], tone: keyof typeof PICKS, draft: Draft): Key[] {
  return periods
    .filter(({ luck }) => toneOfLuck(luck) === tone)
    .map(({ key, luck }, order) => ({ key, order, score: bearing(luck, draft) }))
    .sort((a, b) => b.score - a.score)
    .slice(0, PICKS[tone])
    .sort((a, b) => a.order - b.order)
    .map(({ key }) => key);
}

export function timingOf(chart: Chart, today: string, draft: Draft): Timing {
  const { months, years } = outlookOf(chart, today);
  return {
    goodMonths: pick(months, 'good', draft),
    hardMonths: pick(months, 'hard', draft),
    goodYears: pick(years, 'good', draft),
    hardYears: pick(years, 'hard', draft),
  };
}
