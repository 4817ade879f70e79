/** A Saju month is numbered by the calendar month in which its term falls, from the tables' first January. */
import { DAY } from './civil';
import { FIRST_TABLE_YEAR, FIRST_TERM, TERM_GAPS } from './tables.generated';

const TERMS = [FIRST_TERM];
for (const gap of TERM_GAPS) TERMS.push(TERMS[TERMS.length - 1] + 29 * DAY + gap);

const MEAN_MONTH = (365.2422 * DAY) / 12;

/** No term strays more than a few days from the mean, so dividing finds the nearest one without a search. */
export function sajuMonthAt(instant: number): number {
  const nearest = Math.round((instant - FIRST_TERM) / MEAN_MONTH);
  return instant >= TERMS[nearest] ? nearest : nearest - 1;
}

export function sajuMonthBeginningIn(year: number, month: number): number {
  return (year - FIRST_TABLE_YEAR) * 12 + month - 1;
}

/** The instant of the solar term (절입) that opens a Saju month. */
export function termOf(sajuMonth: number): number {
  return TERMS[sajuMonth];
}

/** The year turns with February's term, 입춘. */
export function sajuYearOf(sajuMonth: number): number {
  return FIRST_TABLE_YEAR + Math.floor((sajuMonth - 1) / 12);
}
