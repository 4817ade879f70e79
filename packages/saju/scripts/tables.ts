/** Writes src/calendar/tables.generated.ts. Run it with `npm run tables`. */
import { writeFileSync } from 'node:fs';
import { sum } from '../src/arithmetic';
import { DAY, FIRST_YEAR, LAST_YEAR, dayNumber } from '../src/calendar/civil';
import { intlClock } from '../src/calendar/intlClock';
import { lunarMonths } from './lunarYears';
import { sunReaches } from './sky';

/** A year to spare at each end: January 1900 is in lunar 1899, and December 2100 has a next term. */
const YEARS = Array.from({ length: LAST_YEAR - FIRST_YEAR + 3 }, (_, index) => FIRST_YEAR - 1 + index);
const MINOR_COLD_DEGREES = 285;

function termsOf(year: number): number[] {
  return Array.from({ length: 12 }, (_, month) =>
    sunReaches(MINOR_COLD_DEGREES + 30 * month, new Date(Date.UTC(year, month, 1))),
  );
}

function packLunarYear(year: number): number {
  const months = lunarMonths(year);
  const ends = [...months.slice(1), lunarMonths(year + 1)[0]];
  const longMonths = sum(months.map((month, index) => (ends[index].firstDay - month.firstDay - 29) << index));
  return (longMonths << 4) | (months.find((month) => month.leap)?.month ?? 0);
}

function koreanClock(): { changes: number[]; offsets: number[] } {
  const { offsetAt } = intlClock('Asia/Seoul');
  const changes = [dayNumber(YEARS[0], 1, 1) * DAY];
  for (let start = changes[0]; start < dayNumber(LAST_YEAR, 12, 31) * DAY; start += DAY) {
    const offset = offsetAt(start);
    if (offsetAt(start + DAY) === offset) continue;
    let [before, after] = [start, start + DAY];
    while (after - before > 1) {
      const middle = Math.floor((before + after) / 2);
      if (offsetAt(middle) === offset) before = middle;
      else after = middle;
    }
    changes.push(after);
  }
  return { changes, offsets: changes.map(offsetAt) };
}

function list(values: number[]): string {
  const rows = Array.from({ length: Math.ceil(values.length / 12) }, (_, row) =>
    values.slice(row * 12, row * 12 + 12).join(', '),
  );
  return `[\n  ${rows.join(',\n  ')},\n]`;
}

const terms = YEARS.flatMap(termsOf);
const clock = koreanClock();

writeFileSync(
  new URL('../src/calendar/tables.generated.ts', import.meta.url),
  `// Written by \`npm run tables\`. Do not edit.

export const FIRST_TABLE_YEAR = ${YEARS[0]};

/** The instant of that year's January term (소한). */
export const FIRST_TERM = ${terms[0]};

/** Seconds, beyond 29 days, from each month-opening solar term to the next. */
export const TERM_GAPS = ${list(terms.slice(1).map((term, index) => term - terms[index] - 29 * DAY))};

/** The day of that year's lunar new year. */
export const FIRST_LUNAR_DAY = ${lunarMonths(YEARS[0])[0].firstDay};

/** The low four bits are the leap month, or 0. Each bit above is a month, in order, set when it has 30 days. */
export const LUNAR_YEARS = ${list(YEARS.map(packLunarYear))};

/** The instants at which Korea's clock took each of KOREA_OFFSETS. */
export const KOREA_CHANGES = ${list(clock.changes)};

export const KOREA_OFFSETS = ${list(clock.offsets)};
`,
);
