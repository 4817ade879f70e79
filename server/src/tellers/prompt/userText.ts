import escapeStringRegexp from 'escape-string-regexp';

const EMAIL = /(?:[\w.%+'-]{1,64}|[가-힣]{1,20}) ?@ ?[\p{L}\d-]{1,63}(?:\.(?:[a-z\d-]{1,63}|한국))+/giu;

const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const MONTH_NAME = String.raw`(?:${MONTHS.join('|')})[a-z]{0,6}\.?`;
const DAY = String.raw`\d{1,2}(?:st|nd|rd|th)?`;
const DATE = [
  String.raw`\d{2,4} ?년생?,? ?(?:[음양]력 ?)?윤?\d{1,2} ?월 ?\d{1,2}(?: ?일|(?=생|[^가-힣]|$))`,
  String.raw`(?:19|20)\d\d \d{1,2} \d{1,2}`,
  String.raw`(?:\d{4}|\d{1,2})[./-] ?\d{1,2}[./-] ?(?:\d{4}|\d{1,2})`,
  String.raw`(?:19|20)?\d\d(?:0[1-9]|1[0-2])(?:0[1-9]|[12]\d|3[01])(?:-\d{7})?(?! ?원| won)`,
  String.raw`${MONTH_NAME} ${DAY},? \d{4}`,
  String.raw`${DAY}[ -](?:of )?${MONTH_NAME},?[ -]\d{4}`,
].join('|');
const TIME = String.raw`(?:(?:오전|오후|새벽|아침|낮|저녁|밤) ?)?\d{1,2}(?::\d\d(?: ?[ap]m)?| ?[ap]m| ?시(?: ?\d{1,2} ?분| ?반)?)`;
const DATE_AND_TIME = new RegExp(String.raw`(?<!\d)(${DATE})(?!\d)(?:생?,? (?:at )?${TIME})?`, 'gi');
const BIRTH_TIME = new RegExp(
  String.raw`(?<=born (?:at|around) |birth time is |(?:태어난|출생) ?시[간각]?[은는이]? )${TIME}|${TIME}(?=(?:쯤|경)?에? ?(?:태어|출생|생(?!각)))`,
  'gi',
);
const BIRTH_YEAR = /(?<!\d)\d{2,4}(?= ?년(?:생|에 태어))|(?<=born in )\d{4}/gi;
const DAY_OF_MONTH = new RegExp(
  String.raw`\d ?월 ?\d{1,2} ?일|${MONTH_NAME} ${DAY}\b|${DAY} (?:of )?${MONTH_NAME}`,
  'i',
);
const BIRTH_WORD = /born|birth|\bdob\b|생일|생년|태어|출생|\d ?일? ?생(?!각)/i;

/** Nobody asks about the luck of a day this long ago, so such a date is taken for a birthday. */
const RECENT_YEARS = 5;

const FULL_WIDTH = /[！-～]+/g;
const MARKER_OPENING = /[[(【][[(【^ ]*(?=F ?\d|Q ?\d?[\]】:]|CARE\])/gi;

/** The day that a typed date names. Its year is the number too large for a day, or else the first. */
function dayOf(date: string, thisYear: number): number {
  const digits = /^(\d{4}|\d\d)(\d\d)(\d\d)(?!\d)/.exec(date)?.slice(1) ?? date.split(/\D+/).filter(Boolean);
  const numbers = digits.map(Number);
  const yearAt = numbers.findIndex((number) => number > 31);
  const [typedYear] = numbers.splice(Math.max(yearAt, 0), 1);
  const century = 2000 + typedYear > thisYear + RECENT_YEARS ? 1900 : 2000;
  const namedMonth = MONTHS.findIndex((name) => date.toLowerCase().includes(name)) + 1;
  // Before a year, either number can be the month. The earlier reading hides more.
  if (yearAt > 0) numbers.sort((a, b) => a - b);
  const [month, day] = namedMonth ? [namedMonth, ...numbers] : numbers;
  return Date.UTC(typedYear < 100 ? century + typedYear : typedYear, month - 1, day);
}

function withoutBirths(text: string, today: string): string {
  const thisYear = Number(today.slice(0, 4));
  const lastBirthday = BIRTH_WORD.test(text) ? Date.parse(today) : Date.UTC(thisYear - RECENT_YEARS, 11, 31);
  const rest = text
    .replace(DATE_AND_TIME, (whole, date: string) =>
      dayOf(date, thisYear) <= lastBirthday ? '(date hidden)' : whole,
    )
    .replace(BIRTH_TIME, '(time hidden)');
  // A birthday can be told in two parts.
  return DAY_OF_MONTH.test(rest) ? rest.replace(BIRTH_YEAR, '(year hidden)') : rest;
}

/** Typed text with no address or birth date in it, and nothing that reads as a tag or a marker of ours. */
function defuse(typed: string, today: string): string {
  const text = typed.replace(FULL_WIDTH, (letters) => letters.normalize('NFKC'));
  const withoutAddresses = text.includes('@') ? text.replace(EMAIL, '(address hidden)') : text;
  const masked = /\d/.test(withoutAddresses) ? withoutBirths(withoutAddresses, today) : withoutAddresses;
  return masked.replaceAll('<', '‹').replaceAll('>', '›').replace(MARKER_OPENING, '');
}

export function quoteName(name: string, today: string): string {
  return `<name>${defuse(name.replace(/[\s|]+/g, ' '), today)}</name>`;
}

/** For our own sentences that have users' names in them. */
export function nameQuoter(names: string[], today: string): (text: string) => string {
  if (names.length === 0) return (text) => text;
  const longestFirst = names.toSorted((a, b) => b.length - a.length).map(escapeStringRegexp);
  const anyName = new RegExp(`(?<![a-zA-Z가-힣])(?:${longestFirst.join('|')})(?![a-z])`, 'g');
  return (text) => text.replace(anyName, (name) => quoteName(name, today));
}

export function quoteMessage(text: string, today: string): string {
  return `<message>${defuse(text, today)}</message>`;
}
