/** Gregorian arithmetic. A day is counted from 1970-01-01, and an instant in seconds from its start in UTC. */

export const MINUTE = 60;
export const HOUR = 3600;
export const DAY = 86_400;

export const FIRST_YEAR = 1900;
export const LAST_YEAR = 2100;

export interface DateParts {
  year: number;
  month: number;
  day: number;
}

const DAYS_BEFORE_1970 = 719_469;
const ZERO = '0'.charCodeAt(0);
/** Too large for any field of a date or a time. */
const NOT_DIGITS = 10_000;

/** Counts years from March, which puts the leap day last. Month 13 is the next January. */
export function dayNumber(year: number, month: number, day: number): number {
  const years = month > 2 ? year : year - 1;
  const months = month > 2 ? month - 3 : month + 9;
  const centuries = (years / 100) | 0;
  const leapDays = (years >> 2) - centuries + (centuries >> 2);
  return years * 365 + leapDays + (((153 * months + 2) / 5) | 0) + day - DAYS_BEFORE_1970;
}

export function daysInMonth(year: number, month: number): number {
  return dayNumber(year, month + 1, 1) - dayNumber(year, month, 1);
}

/** Flipping the bits of '0' turns a digit into its value, and any other character into 10 or more. */
function twoDigitsAt(text: string, index: number): number {
  const tens = text.charCodeAt(index) ^ ZERO;
  const ones = text.charCodeAt(index + 1) ^ ZERO;
  return tens < 10 && ones < 10 ? tens * 10 + ones : NOT_DIGITS;
}

/** Takes a clean YYYY-MM-DD. */
export function splitDate(date: string): DateParts {
  return {
    year: twoDigitsAt(date, 0) * 100 + twoDigitsAt(date, 2),
    month: twoDigitsAt(date, 5),
    day: twoDigitsAt(date, 8),
  };
}

/** Null for any text but a YYYY-MM-DD with a month up to 12 and a day up to 31. */
export function splitIfClean(text: string): DateParts | null {
  if (text.length !== 10 || text[4] !== '-' || text[7] !== '-') return null;
  const parts = splitDate(text);
  const { year, month, day } = parts;
  return year < NOT_DIGITS && month >= 1 && month <= 12 && day >= 1 && day <= 31 ? parts : null;
}

export function dayOfDate(date: string): number {
  const { year, month, day } = splitDate(date);
  return dayNumber(year, month, day);
}

export function dateOfDay(day: number): string {
  const date = new Date(day * DAY * 1000);
  return formatDate(date.getUTCFullYear(), date.getUTCMonth() + 1, date.getUTCDate());
}

/** Null for any text but an HH:mm that exists. */
export function secondsIfClean(text: string): number | null {
  if (text.length !== 5 || text[2] !== ':') return null;
  const hour = twoDigitsAt(text, 0);
  const minute = twoDigitsAt(text, 3);
  return hour < 24 && minute < 60 ? hour * HOUR + minute * MINUTE : null;
}

function twoDigits(value: number): string {
  return value < 10 ? `0${value}` : `${value}`;
}

export function formatMonth(year: number, month: number): string {
  return `${String(year).padStart(4, '0')}-${twoDigits(month)}`;
}

export function formatDate(year: number, month: number, day: number): string {
  return `${formatMonth(year, month)}-${twoDigits(day)}`;
}

export function formatTime(hour: number, minute: number): string {
  return `${twoDigits(hour)}:${twoDigits(minute)}`;
}
