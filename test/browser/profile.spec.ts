import { routes } from '@dalmasil/contract';
import type { Page } from '@playwright/test';
import { MOON, type Person, STAR } from '../support/client';
import { alert, button, choice, field, fillBirth } from './accountSteps';
import { expect, test } from './fixtures';

const profilesOf = async (person: Person) => (await person.call(routes.listProfiles)).items;

async function save(page: Page) {
  await button(page, '저장').click();
  await expect(field(page, '생년월일')).toBeHidden();
}

test('a birth is read the same however it is typed', async ({ stack, phone }) => {
  const guest = await stack.guest();
  const page = await phone({ as: guest, path: '/birth' });

  for (const [date, time] of [
    ['19900515', '1430'],
    ['1990.5.15', '오후 2:30'],
    ['1990년 5월 15일', '2:30 pm'],
    ['１９９００５１５', '１４：３０'],
  ]) {
    await fillBirth(page, { name: ' 달님 '.normalize('NFD'), date, time });
    await expect(page.getByText('음력 1990년 4월 21일 · 말띠')).toBeVisible();
    await expect(page.getByText('오후 2:30 · 미시(未時) 13:00~14:59')).toBeVisible();
  }
  await save(page);

  expect(await profilesOf(guest)).toMatchObject([{ ...MOON, name: '달님', isSelf: true }]);
});

test('an impossible birth is refused with its cause, and stays as typed', async ({ stack, phone }) => {
  const guest = await stack.guest();
  const page = await phone({ as: guest, path: '/birth' });

  await fillBirth(page, { date: '1990.2.30', time: '25:10' });
  await button(page, '저장').click();
  await expect(alert(page, '1990년 2월은 28일까지 있어요')).toBeVisible();
  await expect(alert(page, '00:00부터 23:59')).toBeVisible();
  await expect(field(page, '생년월일')).toHaveValue('1990.2.30');
  await expect(field(page, '태어난 시각')).toHaveValue('25:10');

  await choice(page, '음력 윤달').click();
  await expect(alert(page, '1990년의 윤달은 윤5월뿐이에요')).toBeVisible();
  expect(await profilesOf(guest)).toEqual([]);

  await choice(page, '음력').click();
  await page.getByRole('checkbox', { name: '몰라요' }).click();
  await expect(page.getByRole('alert')).toHaveCount(0);
  await save(page);
  expect(await profilesOf(guest)).toMatchObject([
    { birthDate: '1990-02-30', birthTime: null, pillars: { hour: null } },
  ]);
});

test('an error below the fold is scrolled into view', async ({ stack, phone }) => {
  const page = await phone({ as: await stack.guest(), path: '/birth', width: 320, height: 568 });
  await field(page, '태어난 시각').fill('1430');
  await field(page, '생년월일').fill('19900515');
  await field(page, '이름').fill('달님');
  await button(page, '저장').click();

  await expect(alert(page, '성별을 골라 주세요')).toBeInViewport({ ratio: 1 });
});

test('the picker offers lunar February 30, and only the leap months that exist', async ({ stack, phone }) => {
  const page = await phone({ as: await stack.guest(), path: '/birth' });

  await choice(page, '음력').click();
  for (const name of ['달력에서 고르기', '1990', '2월', '음력 1990년 2월 30일'])
    await button(page, name).click();
  await expect(field(page, '생년월일')).toHaveValue('1990. 02. 30');
  await expect(page.getByText('양력 1990년 3월 26일')).toBeVisible();

  await choice(page, '음력 윤달').click();
  await button(page, '달력에서 고르기').click();
  await expect(button(page, /^199\d$/)).toHaveText(['1990', '1993', '1995', '1998']);
  await button(page, '1990').click();
  await expect(button(page, '4월')).toBeDisabled();
  await expect(button(page, '5월')).toBeEnabled();
});

test('a birth abroad takes a listed city, or any zone with its longitude', async ({ stack, phone }) => {
  const member = await stack.member();
  await member.addProfile();
  const page = await phone({ as: member, path: '/settings/profiles' });

  async function choosePlace(query: string, found: RegExp) {
    for (const name of [/^달님/, /^세부 설정/, /^태어난 곳/]) await button(page, name).click();
    await field(page, '도시, 나라 또는 시간대').fill(query);
    await button(page, found).click();
  }

  await choosePlace('뉴욕', /^뉴욕/);
  await expect(page.getByText('보정한 시각 13:30')).toBeVisible();
  await save(page);
  expect(await profilesOf(member)).toMatchObject([{ timeZone: 'America/New_York', longitude: -74.01 }]);

  await choosePlace('europe/oslo', /이 시간대 쓰기/);
  await choice(page, '지역 시각').click();
  await button(page, /^세부 설정/).click();
  await button(page, '저장').click();
  await expect(alert(page, '경도가 필요해요')).toBeVisible();
  await field(page, '경도').fill('10.75');
  await save(page);
  expect(await profilesOf(member)).toMatchObject([
    { timeZone: 'Europe/Oslo', timeMode: 'solar', longitude: 10.75 },
  ]);
});

test('profiles are added, marked as me and deleted from Settings', async ({ stack, phone }) => {
  const member = await stack.member();
  await member.addProfile();
  const page = await phone({ as: member, path: '/settings' });

  await button(page, /^프로필/).click();
  await button(page, '프로필 추가').click();
  await fillBirth(page, { name: '별님', date: STAR.birthDate, time: STAR.birthTime, gender: '남성' });
  await save(page);
  await expect(button(page, /^달님.* 나$/)).toBeVisible();

  await button(page, /^별님/).click();
  await page.getByRole('switch', { name: '내 프로필이에요' }).click();
  await save(page);
  await expect(button(page, / 나$/)).toHaveText([/별님/]);

  for (const name of [/^달님/, '프로필 삭제', '삭제']) await button(page, name).click();
  await expect(button(page, /양력 19/)).toHaveText([/별님/]);
  expect(await profilesOf(member)).toMatchObject([{ ...STAR, isSelf: true }]);
});

test('neither a failed save nor the back arrow loses what was typed', async ({ stack, phone }) => {
  const page = await phone({ as: await stack.guest(), path: '/birth' });
  await fillBirth(page);

  await page.route('**/profiles', (route) => route.abort());
  await button(page, '저장').click();
  await expect(alert(page, '인터넷 연결이 불안정해요')).toBeVisible();

  await button(page, '뒤로').click();
  await button(page, '계속 쓰기').click();
  await expect(field(page, '이름')).toHaveValue('달님');

  await button(page, '뒤로').click();
  await button(page, '나가기').click();
  await expect(page.getByRole('tab', { name: '홈' })).toBeVisible();
});
