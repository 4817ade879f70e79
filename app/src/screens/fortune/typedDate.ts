import { BirthError, FIRST_YEAR, LAST_YEAR, parseSolarDate } from '@dalmasil/saju';

export const YEARS = { first: FIRST_YEAR, last: LAST_YEAR };
export const DATE_RANGE = { min: `${YEARS.first}-01-01`, max: `${YEARS.last}-12-31` };

/** A four-digit year, a month and a day. */
const FEWEST_DIGITS = 6;
const MOST_DIGITS = 8;

type Problem = 'outOfRange' | 'ambiguous' | 'noSuchDate' | 'unreadable';

function countDigits(typed: string): number {
  return typed.normalize('NFKC').replace(/\D/g, '').length;
}

function problemOf({ reason }: BirthError, typed: string): Problem {
  if (reason === 'before-1900' || reason === 'in-future') return 'outOfRange';
  if (reason === 'ambiguous-date') return 'ambiguous';
  return countDigits(typed) < FEWEST_DIGITS ? 'unreadable' : 'noSuchDate';
}

/** The date as YYYY-MM-DD, or why it has no fortune. */
export function readTypedDate(typed: string): { date?: string; problem?: Problem } {
  try {
    return { date: parseSolarDate(typed) };
  } catch (error) {
    if (error instanceof BirthError) return { problem: problemOf(error, typed) };
    throw error;
  }
}

/** No further digit could mend it, so its fault can be shown while the field is still in focus. */
export function isFullyTyped(typed: string): boolean {
  return countDigits(typed) >= MOST_DIGITS;
}
