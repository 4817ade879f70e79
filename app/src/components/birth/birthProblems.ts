import { cleanText, koreaDay, LIMITS, nameSchema } from '@dalmasil/contract';
import { BirthError, computePillars, parseDate, type Birth, type Calendar } from '@dalmasil/saju';
import { i18n } from '../../locales/i18n';
import { dateIn, solarMonthLength, yearMonthOf } from '../ui/datePicker/calendarGrid';
import { birthOf, type BirthValues } from './birthValues';

export const SOUND_BIRTH: Birth = {
  birthDate: '2000-01-01',
  calendar: 'solar',
  birthTime: null,
  gender: 'female',
};

/** The engine stops at a birth's first fault. Asking about one part at a time finds every field's own. */
export function refusalOf(part: Partial<Birth>): BirthError | null {
  try {
    computePillars({ ...SOUND_BIRTH, ...part }, koreaDay(new Date()));
    return null;
  } catch (error) {
    if (error instanceof BirthError) return error;
    throw error;
  }
}

/** 0 for a leap month that the year does not have. */
export function monthLength(calendar: Calendar, year: number, month: number): number {
  if (calendar === 'solar') return solarMonthLength(year, month);
  const reason = refusalOf({ calendar, birthDate: dateIn({ year, month }, 30) })?.reason;
  if (reason === 'no-such-leap-month') return 0;
  return reason === 'no-such-date' ? 29 : 30;
}

/** The date as YYYY-MM-DD if it can be read, whether or not that day exists. */
export function readableDate(typed: string, calendar: Calendar): string | null {
  try {
    return parseDate(typed, calendar);
  } catch {
    return null;
  }
}

function problemWith(part: Partial<Birth>): string | undefined {
  const refusal = refusalOf(part);
  if (!refusal) return undefined;
  const { reason, leapMonth } = refusal;
  const { birthDate, calendar } = { ...SOUND_BIRTH, ...part };
  const date = readableDate(birthDate, calendar);
  const { year, month } = yearMonthOf(date ?? '');

  if (reason === 'no-such-leap-month') {
    return leapMonth
      ? i18n.t('profile.errors.otherLeapMonth', { year, month: leapMonth })
      : i18n.t('profile.errors.noLeapMonth', { year });
  }
  if (reason === 'no-such-date' && date) {
    return i18n.t('profile.errors.shortMonth', { year, month, days: monthLength(calendar, year, month) });
  }
  if (reason === 'ambiguous-date' && readableDate(birthDate, calendar === 'solar' ? 'lunar' : 'solar')) {
    return i18n.t('profile.errors.otherCalendar');
  }
  return i18n.t(`profile.errors.${reason}`);
}

function nameProblem(name: string): string | undefined {
  if (!cleanText(name)) return i18n.t('profile.errors.nameMissing');
  if (nameSchema.safeParse(name).success) return undefined;
  return i18n.t('profile.errors.nameLong', { count: LIMITS.nameCharacters });
}

/** What is wrong with each field, in the user's language, by the same rules as the server's. */
export function birthProblems(values: BirthValues): Partial<Record<keyof BirthValues, string>> {
  const { calendar, birthDate, birthTime, timeZone, timeMode, longitude } = birthOf(values);
  const zoneProblem = problemWith({ timeZone });
  const problems = {
    name: nameProblem(values.name),
    birthDate: birthDate.trim() ? problemWith({ birthDate, calendar }) : i18n.t('profile.errors.dateMissing'),
    birthTime: birthTime?.trim() === '' ? i18n.t('profile.errors.timeMissing') : problemWith({ birthTime }),
    gender: values.gender ? undefined : i18n.t('profile.errors.genderMissing'),
    timeZone: zoneProblem,
    longitude: zoneProblem ? undefined : problemWith({ timeZone, timeMode, longitude }),
  };
  return Object.fromEntries(Object.entries(problems).filter(([, problem]) => problem));
}
