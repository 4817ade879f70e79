import type { NamedBirth } from '@dalmasil/contract';
import type { Birth, Calendar, DayBoundary, Gender, TimeMode } from '@dalmasil/saju/types';

/** The form's fields, as typed. */
export interface BirthValues {
  name: string;
  calendar: Calendar;
  birthDate: string;
  birthTime: string;
  timeUnknown: boolean;
  gender: Gender | null;
  /** Empty for Korea. */
  timeZone: string;
  timeMode: TimeMode;
  longitude: string;
  dayBoundary: DayBoundary;
}

/** 1990-05-15 as the field shows it: 1990. 05. 15. */
export function spacedDate(date: string): string {
  return date.replace(/-/g, '. ');
}

export function valuesOf(birth: Partial<NamedBirth> = {}): BirthValues {
  return {
    name: birth.name ?? '',
    calendar: birth.calendar ?? 'solar',
    birthDate: spacedDate(birth.birthDate ?? ''),
    birthTime: birth.birthTime ?? '',
    timeUnknown: birth.birthTime === null,
    gender: birth.gender ?? null,
    timeZone: birth.timeZone ?? '',
    timeMode: birth.timeMode ?? 'standard',
    longitude: String(birth.longitude ?? ''),
    dayBoundary: birth.dayBoundary ?? 'zi',
  };
}

/** Degrees east, from "126.98", "126,98", "74° W" or "서경 74도". NaN if it is none of these. */
function parseLongitude(typed: string): number {
  const text = typed
    .normalize('NFKC')
    .replace(/[\s°도]/g, '')
    .replace(',', '.');
  const match = /^(?:[-−+ew]|[동서]경)?(\d+(?:\.\d+)?)[ew]?$/i.exec(text);
  return Number(match?.[1]) * (/[-−w서]/i.test(text) ? -1 : 1);
}

/** What the engine takes. No pillar depends on the gender, so a form without one can already be read. */
export function birthOf(values: BirthValues): Birth {
  const { calendar, birthDate, timeMode, dayBoundary } = values;
  const longitude = parseLongitude(values.longitude);
  // The longitude's field shows only for local mean time. Otherwise a bad one is dropped, not refused.
  const keepsLongitude = timeMode === 'solar' ? values.longitude.trim() !== '' : Math.abs(longitude) <= 180;
  return {
    calendar,
    birthDate,
    birthTime: values.timeUnknown ? null : values.birthTime,
    gender: values.gender ?? 'female',
    timeMode,
    dayBoundary,
    timeZone: values.timeZone || undefined,
    longitude: keepsLongitude ? longitude : undefined,
  };
}
