import { expect, it } from 'vitest';
import { i18n } from '../../locales/i18n';
import { hoursOf, periodName } from './fortuneWords';

it.each([
  ['ko', ['오전 7~9시', '오전 11시~오후 1시', '오후 9~11시'], ['1월 7일 목요일', '2026년 12월 31일 목요일']],
  ['en', ['7–9 AM', '11 AM–1 PM', '9–11 PM'], ['Thu, Jan 7', 'Thu, Dec 31, 2026']],
])('words hours and days in %s', async (language, hours, days) => {
  await i18n.changeLanguage(language);
  expect((['辰', '午', '亥'] as const).map(hoursOf)).toEqual(hours);
  expect(
    ['2027-01-07', '2026-12-31'].map((date) => periodName({ scope: 'day', date }, '2027-01-08')),
  ).toEqual(days);
});
