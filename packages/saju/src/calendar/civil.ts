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

function twoDigitsAt(text: string, index: number): number {
  return (text.charCodeAt(index) - ZERO) * 10 + text.charCodeAt(index + 1) - ZERO;
}

/** Takes a clean YYYY-MM-DD. */
export function splitDate(date: string): DateParts {
  return {
    year: twoDigitsAt(date, 0) * 100 + twoDigitsAt(date, 2),
    month: twoDigitsAt(date, 5),
    day: twoDigitsAt(date, 8),
  };
}

export function dayOfDate(date: string): number {
  const { year, month, day } = splitDate(date);
  return dayNumber(year, month, day);
}

export function dateOfDay(day: number): string {
  const date = new Date(day * DAY * 1000);
  return formatDate(date.getUTCFullYear(), date.getUTCMonth() + 1, date.getUTCDate());
}

/** Takes a clean HH:mm. */
export function secondsOfTime(time: string): number {
  return twoDigitsAt(time, 0) * HOUR + twoDigitsAt(time, 3) * MINUTE;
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
