/** Dates stay numbers and YYYY-MM-DD strings here, because no Date can hold lunar 02-30. */

export interface YearMonth {
  year: number;
  month: number;
}

/** How many days a month has, or 0 if the calendar has no such month. */
export type MonthLength = (year: number, month: number) => number;

export interface DateRange {
  min: string;
  max: string;
  monthLength: MonthLength;
}

export const solarMonthLength: MonthLength = (year, month) => new Date(Date.UTC(year, month, 0)).getUTCDate();

export function countFrom(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

export function yearMonthOf(date: string): YearMonth {
  const [year, month] = date.split('-').map(Number);
  return { year, month };
}

export function dateIn({ year, month }: YearMonth, day: number): string {
  return [year, month, day].map((part) => String(part).padStart(2, '0')).join('-');
}

export function firstWeekday({ year, month }: YearMonth): number {
  return new Date(Date.UTC(year, month - 1, 1)).getUTCDay();
}

/** The months of a year that have a day to pick. */
export function openMonths(year: number, { min, max, monthLength }: DateRange): number[] {
  return countFrom(1, 12).filter(
    (month) =>
      dateIn({ year, month }, 1) <= max && dateIn({ year, month }, 31) >= min && monthLength(year, month) > 0,
  );
}

export function openYears(range: DateRange): number[] {
  return countFrom(yearMonthOf(range.min).year, yearMonthOf(range.max).year).filter(
    (year) => openMonths(year, range).length > 0,
  );
}

/** The next open month before or after. Among leap months, that is years away. */
export function neighbour(from: YearMonth, step: 1 | -1, range: DateRange): YearMonth | null {
  const [first, last] = [range.min, range.max].map((date) => yearMonthOf(date).year);
  for (let year = from.year; year >= first && year <= last; year += step) {
    const months = openMonths(year, range).filter(
      (month) => year !== from.year || (month - from.month) * step > 0,
    );
    if (months.length > 0) return { year, month: months[step === 1 ? 0 : months.length - 1] };
  }
  return null;
}
