import { formatMonth, splitDate } from '../calendar/civil';
import { sajuMonthBeginningIn } from '../calendar/solarTerms';
import { type Luck, luckReader, toneOfLuck } from '../chart/luck';
import { elementOf } from '../rules/characters';
import { partOf } from '../rules/relations';
import { SIXTY, monthOrder, yearPillar } from '../rules/sixty';
import {
  type CharacterRef,
  type Chart,
  type Element,
  POSITIONS,
  type Position,
  type Star,
  type Timing,
} from '../types';
import type { Draft } from './draft';

export const MONTHS_AHEAD = 12;
export const YEARS_AHEAD = 10;
const PICKS = { good: 3, hard: 2 };

interface Period<Key> {
  key: Key;
  force: number;
  brings: (Element | Star)[];
  /** One bit for each character that a good period joins, or a hard one upsets. */
  meets: number;
}

type Verdicts<Key> = Record<keyof typeof PICKS, Period<Key>[]>;

interface Outlook {
  today: string;
  months: Verdicts<string>;
  years: Verdicts<number>;
}

/** YYYY-MM, some months from a date's. */
export function monthFrom(date: string, offset: number): string {
  const { year, month } = splitDate(date);
  const index = year * 12 + month - 1 + offset;
  return formatMonth(Math.floor(index / 12), (index % 12) + 1);
}

function bitOf(position: Position, part: CharacterRef['part']): number {
  return 1 << (POSITIONS.indexOf(position) + (part === 'stem' ? 0 : POSITIONS.length));
}

function judge<Key>(verdicts: Verdicts<Key>, key: Key, luck: Luck): void {
  const tone = toneOfLuck(luck);
  if (tone === 'mixed') return;
  const { pillar, stars, relations, favour } = luck;
  let meets = 0;
  for (const { kind, position, element } of relations) {
    if ((element !== null) === (tone === 'good')) meets |= bitOf(position, partOf(kind));
  }
  const brings = [elementOf(pillar.stem), elementOf(pillar.branch), ...stars];
  verdicts[tone].push({ key, force: Math.abs(favour), brings, meets });
}

/** One question asks for several topics of a chart, and they all look at the same months and years. */
const outlooks = new WeakMap<Chart, Outlook>();

function outlookOf(chart: Chart, today: string): Outlook {
  const known = outlooks.get(chart);
  if (known?.today === today) return known;
  const { year, month } = splitDate(today);
  const luckOf = luckReader(chart);
  const firstMonth = sajuMonthBeginningIn(year, month);
  const outlook: Outlook = { today, months: { good: [], hard: [] }, years: { good: [], hard: [] } };
  for (let offset = 0; offset < MONTHS_AHEAD; offset++) {
    judge(outlook.months, monthFrom(today, offset), luckOf(SIXTY[monthOrder(firstMonth + offset)]));
  }
  for (let offset = 0; offset < YEARS_AHEAD; offset++) {
    judge(outlook.years, year + offset, luckOf(yearPillar(year + offset)));
  }
  outlooks.set(chart, outlook);
  return outlook;
}

/** The periods that bear most on a finding, in their own order. Of two equals, the later is dropped. */
function pick<Key>(periods: Period<Key>[], most: number, bearing: (period: Period<Key>) => number): Key[] {
  if (periods.length <= most) return periods.map(({ key }) => key);
  const bearings = periods.map(bearing);
  const keys: Key[] = [];
  for (let index = 0; keys.length < most; index++) {
    let ahead = 0;
    for (let other = 0; other < bearings.length; other++) {
      if (other < index ? bearings[other] >= bearings[index] : bearings[other] > bearings[index]) ahead++;
    }
    if (ahead < most) keys.push(periods[index].key);
  }
  return keys;
}

/** Of the good and the hard periods, those that bring the finding's element or star or meet its characters. */
export function timingOf(chart: Chart, today: string, { stirredBy, evidence }: Draft): Timing {
  const { months, years } = outlookOf(chart, today);
  const characters = evidence.reduce((bits, { position, part }) => bits | bitOf(position, part), 0);

  function bearing({ force, brings, meets }: Period<unknown>): number {
    return force + (stirredBy && brings.includes(stirredBy) ? 0.5 : 0) + (meets & characters ? 0.4 : 0);
  }

  return {
    goodMonths: pick(months.good, PICKS.good, bearing),
    hardMonths: pick(months.hard, PICKS.hard, bearing),
    goodYears: pick(years.good, PICKS.good, bearing),
    hardYears: pick(years.hard, PICKS.hard, bearing),
  };
}
