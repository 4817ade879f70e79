import { SearchMoonPhase } from 'astronomy-engine';
import KoreanLunarCalendar from 'korean-lunar-calendar';
import { DAY, HOUR, dayNumber } from '../src/calendar/civil';
import { secondsOf, sunReaches } from './sky';

export interface LunarMonth {
  year: number;
  month: number;
  leap: boolean;
  firstDay: number;
}

/** korean-lunar-calendar, which holds the national almanac, ends partway through the year after this. */
const LAST_ALMANAC_YEAR = 2049;

function almanacMonths(year: number): LunarMonth[] {
  const calendar = new KoreanLunarCalendar();
  const months: LunarMonth[] = [];
  for (let month = 1; month <= 12; month++) {
    for (const leap of [false, true]) {
      if (!calendar.setLunarDate(year, month, 1, leap)) continue;
      if (leap && !calendar.getLunarCalendar().intercalation) continue;
      const solar = calendar.getSolarCalendar();
      months.push({ year, month, leap, firstDay: dayNumber(solar.year, solar.month, solar.day) });
    }
  }
  return months;
}

function koreanDay(instant: number): number {
  return Math.floor((instant + 9 * HOUR) / DAY);
}

/** The day of the last new moon on or before `day`. */
function newMoonDay(day: number): number {
  const dayEnd = new Date(((day + 1) * DAY - 9 * HOUR) * 1000);
  return koreanDay(secondsOf(SearchMoonPhase(0, dayEnd, -31)));
}

/**
 * The months from one winter solstice's to the next's, by the almanac's own rule: the solstice falls in
 * month 11, and of thirteen months the first with no principal term (중기) is the leap month.
 */
function monthsFromSolstice(year: number): LunarMonth[] {
  const principalDays = Array.from({ length: 13 }, (_, step) =>
    koreanDay(sunReaches(270 + 30 * step, new Date(Date.UTC(year, 11 + step, 15)))),
  );
  const starts = [newMoonDay(principalDays[0])];
  const end = newMoonDay(principalDays[12]);
  while (starts[starts.length - 1] < end) starts.push(newMoonDay(starts[starts.length - 1] + 30));

  const hasNoTerm = (start: number, index: number): boolean =>
    !principalDays.some((day) => day >= start && day < starts[index + 1]);
  const leapIndex = starts.length === 14 ? starts.findIndex(hasNoTerm) : Infinity;
  return starts.slice(0, -1).map((firstDay, index) => {
    const count = 10 + index - (index >= leapIndex ? 1 : 0);
    return {
      year: year + Math.floor(count / 12),
      month: (count % 12) + 1,
      leap: index === leapIndex,
      firstDay,
    };
  });
}

export function computedMonths(year: number): LunarMonth[] {
  return [...monthsFromSolstice(year - 1), ...monthsFromSolstice(year)].filter(
    (month) => month.year === year,
  );
}

export function lunarMonths(year: number): LunarMonth[] {
  return year <= LAST_ALMANAC_YEAR ? almanacMonths(year) : computedMonths(year);
}
