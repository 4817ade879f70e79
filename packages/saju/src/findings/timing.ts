import { formatDate, splitDate } from '../calendar/civil';
import { monthPillar } from '../chart/almanac';
import { type Luck, luckOf } from '../chart/luck';
import { elementOf } from '../rules/characters';
import { partOf } from '../rules/relations';
import { yearPillar } from '../rules/sixty';
import {
  type CharacterRef,
  type Chart,
  type Element,
  POSITIONS,
  type Star,
  type Timing,
  type Tone,
} from '../types';
import type { Draft } from './draft';

export const MONTHS_AHEAD = 12;
export const YEARS_AHEAD = 10;
const PICKS = { good: 3, hard: 2 };
const CLEAR_FAVOUR = 0.2;

interface Period<Key> {
  key: Key;
  tone: Tone;
  force: number;
  brings: (Element | Star)[];
  /** One bit for each character that a good period joins, or a hard one upsets. */
  meets: number;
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

function bitOf({ position, part }: CharacterRef): number {
  return 1 << (POSITIONS.indexOf(position) + (part === 'stem' ? 0 : POSITIONS.length));
}

function periodOf<Key>(key: Key, luck: Luck): Period<Key> {
  const { pillar, stars, relations, favour } = luck;
  return {
    key,
    tone: toneOfLuck(luck),
    force: Math.abs(favour),
    brings: [elementOf(pillar.stem), elementOf(pillar.branch), ...stars],
    meets: relations
      .filter(({ element }) => (element !== null) === favour > 0)
      .reduce((bits, { kind, position }) => bits | bitOf({ position, part: partOf(kind) }), 0),
  };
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
    months: months.map((key) => periodOf(key, luckOf(chart, monthPillar(key)))),
    years: years.map((key) => periodOf(key, luckOf(chart, yearPillar(key)))),
  };
  outlooks.set(chart, outlook);
  return outlook;
}

/** Of the good and the hard periods, those that bring the finding's element or star or meet its characters. */
export function timingOf(chart: Chart, today: string, { stirredBy, evidence }: Draft): Timing {
  const { months, years } = outlookOf(chart, today);
  const characters = evidence.reduce((bits, ref) => bits | bitOf(ref), 0);

  function bearing({ force, brings, meets }: Period<unknown>): number {
    return force + (stirredBy && brings.includes(stirredBy) ? 0.5 : 0) + (meets & characters ? 0.4 : 0);
  }

  function pick<Key>(periods: Period<Key>[], tone: keyof typeof PICKS): Key[] {
    const kept = periods.filter((period) => period.tone === tone);
    const bearings = kept.map(bearing);
    const rankOf = (index: number): number =>
      bearings.reduce(
        (ahead, other, at) =>
          ahead + Number(other > bearings[index] || (other === bearings[index] && at < index)),
        0,
      );
    return kept.filter((_, index) => rankOf(index) < PICKS[tone]).map(({ key }) => key);
  }

  return {
    goodMonths: pick(months, 'good'),
    hardMonths: pick(months, 'hard'),
    goodYears: pick(years, 'good'),
    hardYears: pick(years, 'hard'),
  };
}
