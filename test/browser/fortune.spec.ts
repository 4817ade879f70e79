import { DIRECTION_NAMES, LUCKY_COLOR_NAMES } from '@dalmasil/saju/terms';
import { routes } from '@dalmasil/contract';
import { STAR } from '../support/client';
import type { Stack } from '../support/stack';
import { alert, button, choice, field, fillBirth } from './accountSteps';
import { expectFortune, fortuneOf, heading, row, tab } from './dailySteps';
import { expect, test } from './fixtures';

async function memberWithProfile(stack: Stack) {
  const person = await stack.member();
  return { person, profile: await person.addProfile() };
}

test("today's fortune shows its charms, advice and reasons, for any profile", async ({ stack, phone }) => {
  const { person, profile } = await memberWithProfile(stack);
  const other = await person.addProfile({ name: '별님', isSelf: false, ...STAR });
  const fortune = await fortuneOf(person, profile);
  const page = await phone({ as: person, path: '/today' });

  await expectFortune(page, fortune);
  await expect(page.getByRole('listitem')).toContainText([
    LUCKY_COLOR_NAMES[fortune.luckyColor].ko,
    DIRECTION_NAMES[fortune.luckyDirection].ko,
    /좋은 시간오[전후].+시, 오[전후].+시/,
  ]);
  await expect(page.getByText(fortune.guidance.ko)).toBeVisible();
  await row(page, fortune.reasons[0].label.ko).click();
  const term = page.getByRole('button', { name: /^일진/ });
  await term.click();
  await expect(term).toHaveAttribute('aria-expanded', 'true');

  await button(page, /지금은 달님/).click();
  await row(page, '별님').click();
  await expectFortune(page, await fortuneOf(person, other));
  await button(page, /지금은 별님/).click();
  await button(page, '다른 사람 추가').click();
  await fillBirth(page, { name: '해님' });
  await button(page, /저장/).click();
  await expect(button(page, /지금은 해님/)).toBeVisible();
  await button(page, '홈 화면에 위젯 추가').click();
  await expect(page).toHaveURL('/widget');
});

test('the month is a calendar whose days open, and Home still leads to today', async ({ stack, phone }) => {
  const { person, profile } = await memberWithProfile(stack);
  const month = await fortuneOf(person, profile, { scope: 'month', date: '2024-02-01' });
  const page = await phone({ as: person, path: '/today?view=month&month=2024-01-31' });

  await button(page, '다음 달').click();
  await expectFortune(page, month);
  await expect(button(page, /^2월 \d+일 .요일, \d+점/)).toHaveCount(29);
  await expect(button(page, /, 가장 좋은 날$/)).toHaveCount(month.bestDays.length);
  await button(page, new RegExp(`^2월 29일 목요일, ${month.days[28].score}점`)).click();
  await expectFortune(page, await fortuneOf(person, profile, { date: '2024-02-29' }), '2024년 2월 29일');
  await choice(page, '월별').click();
  await expect(heading(page, '2024년 2월')).toBeVisible();

  await tab(page, '홈').click();
  await page.getByRole('button', { name: /100점 중/ }).click();
  await expect(choice(page, '오늘')).toBeChecked();
});

test('the months end at 1900 and 2100, and a link with a bad date asks for one', async ({ stack, phone }) => {
  const { person } = await memberWithProfile(stack);
  const page = await phone({ as: person, path: '/today?view=month&month=1900-02-01' });
  await button(page, '이전 달').click();
  await expect(button(page, /^1월 1일 월요일/)).toBeVisible();
  await expect(button(page, '이전 달')).toBeDisabled();
  await page.goto('/today?view=month&month=2100-12-31&date=soon');
  await expect(button(page, /^12월 31일 금요일/)).toBeVisible();
  await expect(button(page, '다음 달')).toBeDisabled();
  await choice(page, '날짜 선택').click();
  await expect(heading(page, '어느 날이 궁금하세요?')).toBeVisible();
});

test('a date is typed or picked, and a teller is asked about it', async ({ stack, phone }) => {
  const { person, profile } = await memberWithProfile(stack);
  const page = await phone({ as: person, path: '/today' });
  const date = field(page, '궁금한 날짜');
  await choice(page, '날짜 선택').click();

  await date.pressSequentially('20400315');
  await expectFortune(page, await fortuneOf(person, profile, { date: '2040-03-15' }), '2040년 3월 15일');
  for (const [typed, message] of [
    ['1899.12.31', '1900년부터 2100년 사이'],
    ['2041-02-29', '달력에 없는 날짜'],
    ['2101년 1월 1일', '1900년부터 2100년 사이'],
  ]) {
    await date.fill(typed);
    await date.press('Enter');
    await expect(alert(page, message)).toBeVisible();
    await expect(date).toHaveValue(typed);
    await expect(page.getByRole('img', { name: /^100점 중/ })).toBeHidden();
  }

  await date.fill('2040년 5월 1일');
  await button(page, '달력에서 고르기').click();
  await button(page, '2040년 5월 20일').click();
  await expect(date).toHaveValue('2040. 05. 20');
  await button(page, '이 운세 더 물어보기').click();
  await button(page, /에게 운세 묻기 · 무료/).click();
  await expect(page).toHaveURL(/\/chat\//);
  const session = await person.call(routes.getSession, { params: { id: page.url().slice(-36) } });
  expect(session.facts).toMatchObject({ fortune: { scope: 'day', date: '2040-05-20' } });
});

test("a phone abroad shows Korea's day, and turns with it while open", async ({ stack, phone }) => {
  stack.clock.set('2031-03-09T14:50:00Z');
  const { person, profile } = await memberWithProfile(stack);
  await person.call(routes.checkIn);
  const page = await phone({ as: person, timeZone: 'America/Los_Angeles', path: routes.health.path });
  await page.clock.install({ time: stack.clock.now() });
  await page.goto('/');
  await expectFortune(page, await fortuneOf(person, profile), '3월 9일');
  await expect(button(page, /완료/)).toBeVisible();

  stack.clock.advance(600_000);
  await page.clock.fastForward(600_000);
  await expectFortune(page, await fortuneOf(person, profile), '3월 10일');
  await expect(button(page, /\+1 받기/)).toBeVisible();
});

test('a fortune that fails to load can be tried again', async ({ stack, phone }) => {
  const { person, profile } = await memberWithProfile(stack);
  const page = await phone({ as: person, path: '/today' });
  await page.route('**/fortune?*scope=month*', (route) => route.abort(), { times: 1 });
  await choice(page, '이번 달').click();
  await button(page, '다시 시도').click();
  await expectFortune(page, await fortuneOf(person, profile, { scope: 'month' }));
});
