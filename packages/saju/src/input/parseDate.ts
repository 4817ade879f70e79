import { BirthError } from '../birthError';
import {
  type DateParts,
  FIRST_YEAR,
  LAST_YEAR,
  daysInMonth,
  formatDate,
  splitIfClean,
  splitDate,
} from '../calendar/civil';
import type { Calendar } from '../types';
import { tidy } from './tidy';

/** The digits as typed, so that a two-digit year can still be told from a four-digit one. */
type Fields = [year: string, month: string, day: string];

const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(' ');
const WEEKDAY =
  /\([월화수목금토일]\)|\(?[월화수목금토일]요일\)?|\b(?:mon|tues?|wed(?:nes)?|thu(?:rs)?|fri|sat(?:ur)?|sun)(?:day)?\b/g;
/** Words that name a calendar, with the choices that each agrees with. */
const CALENDAR_WORDS: [RegExp, Calendar[]][] = [
  [/양력?|陽曆?|\(\+\)|solar/g, ['solar']],
  [/음력?|陰曆?|\(-\)|lunar/g, ['lunar', 'lunarLeap']],
  [/평달?/g, ['solar', 'lunar']],
  [/윤달?|閏|leap/g, ['lunarLeap']],
];
/** A date with even one of its units, as in 1990.5.15일, runs year first. */
const WITH_UNITS = /^(?=.*[년年월月일日])(\d+)(?: ?[년年]도? ?| )(\d+)(?: ?[월月] ?| )(\d+) ?[일日]?$/;
/** From here up, a two-digit birth year can only be in the 1900s. */
const FIRST_SURE_SHORT_YEAR = 40;

function unreadable(): BirthError {
  return new BirthError('no-such-date', 'The date needs a year, a month and a day, such as 1990-05-15.');
}

function ambiguous(cause: string): BirthError {
  return new BirthError('ambiguous-date', `${cause} Write the date in full, year first, such as 1990-05-15.`);
}

function isYear(digits: string): boolean {
  return digits.length > 2 || Number(digits) > 31;
}

function withYearLast(first: string, second: string, year: string): Fields {
  if (Number(first) > 12) return [year, second, first];
  if (Number(second) > 12 || Number(first) === Number(second)) return [year, first, second];
  throw ambiguous(`Either ${first} or ${second} could be the month.`);
}

/** 1990515 can only be May 15, but 1990111 is January 11 or November 1. */
function fromSevenDigits(digits: string): Fields {
  const year = digits.slice(0, 4);
  const [shortMonth, shortDay] = [5, 6].map((cut): Fields => [year, digits.slice(4, cut), digits.slice(cut)]);
  if (shortMonth[1] === '0') throw ambiguous('A digit is missing.');
  if (Number(shortDay[1]) > 12 || shortDay[2] === '0') return shortMonth;
  throw ambiguous(`The month could be ${shortMonth[1]} or ${shortDay[1]}.`);
}

function fromDigits(digits: string): Fields {
  const [first, second, rest] = [digits.slice(0, 2), digits.slice(2, 4), digits.slice(4)];
  if (digits.length === 6) return [first, second, rest];
  if (digits.length === 7) return fromSevenDigits(digits);
  if (digits.length !== 8) throw unreadable();
  const endsInYear = /^(?:19|20)/.test(rest) && !isYear(first) && !isYear(second);
  return endsInYear ? withYearLast(first, second, rest) : [first + second, rest.slice(0, 2), rest.slice(2)];
}

function withMonthName(name: string, [first, second]: string[]): Fields {
  const month = String(MONTH_NAMES.findIndex((full) => full.startsWith(name)) + 1);
  if (name.length < 3 || month === '0') throw unreadable();
  return isYear(first) ? [first, month, second] : [second, month, first];
}

function fieldsOf(text: string): Fields {
  const bare = text
    .replace(WEEKDAY, ' ')
    .replace(/(\d)(?:st|nd|rd|th)\b/g, '$1')
    .replace(/(?:[-./,_()'‘’\\ ]|\bof\b|출?생)+/g, ' ')
    .trim();
  const units = WITH_UNITS.exec(bare);
  if (units) return [units[1], units[2], units[3]];

  const numbers: string[] = bare.match(/\d+/g) ?? [];
  const words: string[] = bare.match(/[^\d ]+/g) ?? [];
  if (words.length === 1 && numbers.length === 2) return withMonthName(words[0], numbers);
  if (words.length === 0 && numbers.length === 1) return fromDigits(numbers[0]);
  if (words.length === 0 && /^\d{4} \d{4}$/.test(bare)) return fromDigits(numbers.join(''));
  if (words.length > 0 || numbers.length !== 3) throw unreadable();
  const [first, second, third] = numbers;
  return isYear(third) && !isYear(first) ? withYearLast(first, second, third) : [first, second, third];
}

function withoutCalendarWords(text: string, calendar: Calendar): string {
  if (CALENDAR_WORDS.some(([word, calendars]) => text.match(word) && !calendars.includes(calendar))) {
    throw new BirthError('ambiguous-date', 'The date names a calendar other than the one chosen.');
  }
  return CALENDAR_WORDS.reduce((rest, [word]) => rest.replace(word, ' '), text);
}

function readDate(typed: string, calendar: Calendar, firstSureShortYear: number): string {
  const fields = fieldsOf(withoutCalendarWords(tidy(typed), calendar));
  const [year, month, day] = fields.map(Number);
  const isShort = fields[0].length === 2;
  if (!isShort && fields[0].length !== 4) throw unreadable();
  if (isShort && year < firstSureShortYear)
    throw ambiguous(`The year could be 19${fields[0]} or 20${fields[0]}.`);
  if (month < 1 || month > 12) throw new BirthError('no-such-date', `There is no month ${month}.`);
  if (day < 1 || day > 31) throw new BirthError('no-such-date', `No month has a day ${day}.`);
  return formatDate(isShort ? 1900 + year : year, month, day);
}

/**
 * A typed birth date as YYYY-MM-DD. Whether its month has that day is left to the calendar, since lunar
 * 02-30 exists. `calendar` matters only when the text names one, as in "음력 1990.4.21".
 */
export function parseDate(typed: string, calendar: Calendar = 'solar'): string {
  return splitIfClean(typed) ? typed : readDate(typed, calendar, FIRST_SURE_SHORT_YEAR);
}

export function assertSolarDayExists({ year, month, day }: DateParts): void {
  if (day > 28 && day > daysInMonth(year, month)) {
    throw new BirthError(
      'no-such-date',
      `Month ${month} of ${year} has only ${daysInMonth(year, month)} days.`,
    );
  }
}

export function tooEarly(): BirthError {
  return new BirthError('before-1900', `The date is before ${FIRST_YEAR}-01-01 in the solar calendar.`);
}

/** A typed solar date that exists and lies in 1900..2100. Here a two-digit year is always ambiguous. */
export function parseSolarDate(typed: string): string {
  const date = splitIfClean(typed) ? typed : readDate(typed, 'solar', Infinity);
  const parts = splitDate(date);
  assertSolarDayExists(parts);
  if (parts.year < FIRST_YEAR) throw tooEarly();
  if (parts.year > LAST_YEAR) throw new BirthError('in-future', `The date is after ${LAST_YEAR}-12-31.`);
  return date;
}
