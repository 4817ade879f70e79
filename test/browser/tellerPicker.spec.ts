import { routes } from '@dalmasil/contract';
import type { Locator } from '@playwright/test';
import { button, choice } from './accountSteps';
import { expect, test } from './fixtures';

const SECOND_READING = '도진에게 사주 보기 · 이용권 1개';

/** Both taps land before the next render. */
const doubleTap = (target: Locator) =>
  target.evaluate((element: HTMLElement) => {
    element.click();
    element.click();
  });

test('a saved reading reopens for free, and a double tap on a second teller pays once', async ({
  stack,
  phone,
}) => {
  const member = await stack.member({ rights: 5 });
  const first = await member.consult({ tellerId: 'daily' });
  const page = await phone({ as: member, path: '/tellers' });

  await button(page, '보리의 풀이 다시 보기 · 무료').click();
  await expect(page).toHaveURL(`/saju/${first.id}`);
  expect(await member.rights()).toBe(5);

  await page.goto('/tellers');
  await choice(page, /^도진/).click();
  await doubleTap(button(page, SECOND_READING));
  await expect(page).toHaveURL(/\/saju\//);
  expect(await member.rights()).toBe(4);
});

test('a double tap on a saved reading opens it once', async ({ stack, phone }) => {
  const member = await stack.member();
  await member.consult({ tellerId: 'daily' });
  const page = await phone({ as: member, path: '/tellers' });

  await doubleTap(button(page, '보리의 풀이 다시 보기 · 무료'));
  await expect(page).toHaveURL(/\/saju\//);
  await button(page, '뒤로').click();
  await expect(page).toHaveURL('/');
});

test('a reading whose answer was lost on the way is not paid for again', async ({ stack, phone }) => {
  const member = await stack.member({ rights: 5 });
  await member.consult();
  const page = await phone({ as: member, path: '/tellers' });
  await page.route('**/sessions', (route) =>
    route.request().method() === 'POST' ? route.fetch().then(() => route.abort()) : route.continue(),
  );

  await choice(page, /^도진/).click();
  await button(page, SECOND_READING).click();
  await button(page, '도진의 풀이 다시 보기 · 무료').click();

  await expect(page).toHaveURL(/\/saju\//);
  expect(await member.rights()).toBe(4);
  expect((await member.call(routes.listSessions)).items).toHaveLength(2);
});

test('a guest who wants a second reading is asked to sign up', async ({ stack, phone }) => {
  const guest = await stack.guest();
  await guest.consult();
  const page = await phone({ as: guest, path: '/tellers' });

  await choice(page, /^청산/).click();
  await button(page, '청산에게 사주 보기 · 가입 필요').click();
  await expect(page.getByRole('dialog', { name: /가입/ })).toBeVisible();
});
