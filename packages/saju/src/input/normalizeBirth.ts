import { KOREA, clockOf } from '../calendar/zones';
import type { Birth } from '../types';
import { parseDate } from './parseDate';
import { parseTime } from './parseTime';

/** The form to store: a clean date and time, and only the options that were given. */
export function normalizeBirth(typed: Birth): Birth {
  const { calendar, gender, timeMode, dayBoundary, longitude } = typed;
  const birthDate = parseDate(typed.birthDate, calendar);
  const birthTime = typed.birthTime === null ? null : parseTime(typed.birthTime);
  const clock = clockOf(typed.timeZone);
  return {
    birthDate,
    calendar,
    birthTime,
    gender,
    ...(timeMode && { timeMode }),
    ...(dayBoundary && { dayBoundary }),
    ...(clock !== KOREA && { timeZone: clock.name }),
    ...(longitude !== undefined && { longitude }),
  };
}
