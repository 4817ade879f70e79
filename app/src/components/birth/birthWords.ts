import { koreaDay } from '@dalmasil/contract';
import {
  BRANCHES,
  computePillars,
  explainTime,
  toLunar,
  type Birth,
  type Branch,
  type Calendar,
} from '@dalmasil/saju';
import { READINGS, ZODIAC_NAMES } from '@dalmasil/saju/terms';
import dayjs from 'dayjs';
import type { TFunction } from 'i18next';
import { currentLocale, i18n } from '../../locales/i18n';
import { dateIn } from '../ui/datePicker/calendarGrid';
import { refusalOf, SOUND_BIRTH } from './birthProblems';
import { birthOf, type BirthValues } from './birthValues';
import { PLACES } from './places';

function dateName(date: string, calendar: Calendar, t: TFunction): string {
  if (calendar === 'solar') return t('profile.dates.solar', { date: dayjs(date).format('LL') });
  const [year, month, day] = date.split('-').map(Number);
  return t(`profile.dates.${calendar}`, { year, month, day });
}

export function describeBirth({ birthDate, calendar, birthTime }: Birth, t: TFunction): string {
  return `${dateName(birthDate, calendar, t)} · ${birthTime ?? t('profile.noTime')}`;
}

/** A profile keeps a zone and a longitude, so the city is found again from those. Empty for Korea at large. */
export function placeName(values: BirthValues): string {
  const place = PLACES.find(
    ({ timeZone, longitude }) =>
      timeZone === (values.timeZone || 'Asia/Seoul') && String(longitude) === values.longitude,
  );
  return place?.city[currentLocale()] ?? values.timeZone;
}

/** As much of the birth as can be read so far, so that a hint need not wait for the other fields. */
function birthSoFar(values: BirthValues): Birth {
  const { birthDate, calendar, birthTime, ...options } = birthOf(values);
  const parts: Partial<Birth>[] = [{ birthDate, calendar }, { birthTime }, options];
  return Object.assign({ ...SOUND_BIRTH }, ...parts.filter((part) => !refusalOf(part)));
}

/** The same day in the other calendar, and the zodiac animal, which turns at Ipchun as the chart's year does. */
export function dateHint(values: BirthValues): string {
  if (refusalOf({ birthDate: values.birthDate, calendar: values.calendar }))
    return i18n.t('profile.hints.date');
  const { solarDate, year } = computePillars(birthSoFar(values), koreaDay(new Date()));
  const lunar = toLunar(solarDate);
  const date =
    values.calendar === 'solar'
      ? dateName(dateIn(lunar, lunar.day), lunar.leap ? 'lunarLeap' : 'lunar', i18n.t)
      : dateName(solarDate, 'solar', i18n.t);
  return i18n.t('profile.hints.dateRead', { date, animal: ZODIAC_NAMES[year.branch][currentLocale()] });
}

function hourName(branch: Branch): string {
  return { ko: `${READINGS[branch].ko}시(${branch}時)`, en: `${ZODIAC_NAMES[branch].en} hour` }[
    currentLocale()
  ];
}

function twoDigitHour(hour: number): string {
  return String((hour + 24) % 24).padStart(2, '0');
}

/** The time with its part of the day, and the two-hour branch that it falls in once corrected. */
export function timeHint(values: BirthValues): string {
  const birth = birthSoFar(values);
  const today = koreaDay(new Date());
  const branch = computePillars(birth, today).hour?.branch;
  if (!branch) return i18n.t(values.timeUnknown ? 'profile.hints.noTime' : 'profile.hints.time');

  const { enteredTime, correctedTime } = explainTime(birth, today);
  const words = {
    time: dayjs(`${SOUND_BIRTH.birthDate} ${enteredTime}`).format('LT'),
    hour: hourName(branch),
  };
  if (correctedTime && correctedTime !== enteredTime)
    return i18n.t('profile.hints.timeCorrected', { ...words, corrected: correctedTime });
  const middle = BRANCHES.indexOf(branch) * 2;
  return i18n.t('profile.hints.timeRead', {
    ...words,
    from: `${twoDigitHour(middle - 1)}:00`,
    to: `${twoDigitHour(middle)}:59`,
  });
}
