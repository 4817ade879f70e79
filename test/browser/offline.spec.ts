import { routes } from '@dalmasil/contract';
import type { Page } from '@playwright/test';
import { DEFAULT_REPLY } from '../support/modelServer';
import { button, choice, consentBox, field, signInByMail } from './accountSteps';
import { expectFortune, fortuneOf, heading, row, rows, tab } from './dailySteps';
import { expect, test } from './fixtures';

const firstSegment = (path: string) => path.split('/')[1];
const API_SEGMENTS = new Set(Object.values(routes).map(({ path }) => firstSegment(path)));
const banner = (page: Page) => page.getByText('오프라인이에요');

/** The app's own files still load, as they would from a phone's storage. */
async function restartWithoutApi(page: Page) {
  await page.route(
    ({ pathname }) => API_SEGMENTS.has(firstSegment(pathname)),
    (route) => route.abort(),
  );
  await page.goto('/');
  await expect(banner(page)).toBeVisible();
}

/** The cache works in order, and is read before a failure shows, so by then every earlier write is done. */
async function finishSaving(page: Page) {
  await tab(page, '운세').click();
  await choice(page, '날짜 선택').click();
  await page.route('**/fortune?*', (route) => route.continue({ url: `${route.request().url()}-wrong` }), {
    times: 1,
  });
  await button(page, '내일 운세 보기').click();
  await expect(button(page, '다시 시도')).toBeVisible();
}

test('restarted with the API unreachable, shows the fortune, History, a conversation and its draft', async ({
  stack,
  phone,
}) => {
  const person = await stack.member({ rights: 2 });
  const profile = await person.addProfile();
  const { id, profileIds } = await person.consult({ profileIds: [profile.id] });
  await person.ask(id, '이직해도 될까요?');
  await person.consult({ profileIds, type: 'fortune' });
  const [today, month] = [
    await fortuneOf(person, profile),
    await fortuneOf(person, profile, { scope: 'month' }),
  ];

  const page = await phone({ as: person, path: '/today?view=month' });
  await expectFortune(page, month);
  await tab(page, '기록').click();
  await row(page, '달님의 사주').click();
  await expect(page.getByRole('log')).toContainText('이직해도 될까요?');
  await field(page, '질문').fill('쓰다 만 질문');
  await button(page, '뒤로').click();
  await finishSaving(page);
  await restartWithoutApi(page);

  await expectFortune(page, today);
  for (const tile of ['사주', '궁합', '타로', '관상']) await expect(row(page, tile)).toBeDisabled();
  await expect(button(page, /\+1 받기/)).toBeDisabled();

  await row(page, '운세').click();
  await choice(page, '이번 달').click();
  await expectFortune(page, month);
  await expect(button(page, '이 운세 더 물어보기')).toBeDisabled();
  await button(page, '다음 달').click();
  await expect(heading(page, '아직 받아 두지 못한 운세예요')).toBeVisible();

  await tab(page, '기록').click();
  await expect(rows(page)).toHaveText([/달님의 운세/, /달님의 사주/]);
  await expect(button(page, '편집')).toBeDisabled();
  await choice(page, '운세').click();
  await expect(rows(page)).toHaveText([/달님의 운세/]);
  await choice(page, '전체').click();
  await button(page, '기록 검색').click();
  await field(page, '검색어').fill('이직');
  await expect(rows(page)).toHaveText([/달님의 사주/]);

  await rows(page).click();
  await expect(page.getByRole('log')).toContainText(DEFAULT_REPLY);
  await expect(field(page, '질문')).toHaveValue('쓰다 만 질문');
  await expect(button(page, '보내기')).toBeDisabled();

  await page.unrouteAll();
  await expect(banner(page)).toBeHidden();
  await button(page, '보내기').click();
  await expect.poll(() => person.rights()).toBe(0);
});

test("the next day, Home shows the saved fortune with its date until today's arrives", async ({
  stack,
  phone,
}) => {
  const person = await stack.member();
  const profile = await person.addProfile();
  const page = await phone({ as: person, path: routes.health.path });
  await page.clock.install({ time: '2031-03-09T03:00:00Z' });
  await page.goto('/');
  const saved = await fortuneOf(person, profile, { date: '2031-03-09' });
  await expectFortune(page, saved);
  await finishSaving(page);

  await page.goto('about:blank');
  await page.clock.setSystemTime('2031-03-10T03:00:00Z');
  await restartWithoutApi(page);
  await expectFortune(page, saved, '3월 9일');
  await expect(page.getByText('마지막으로 받은 운세예요')).toBeVisible();

  await page.unrouteAll();
  await expectFortune(page, await fortuneOf(person, profile, { date: '2031-03-10' }), '3월 10일');
  await expect(page.getByText('마지막으로 받은 운세예요')).toBeHidden();
});

test('nothing of one account shows under the next', async ({ stack, phone }) => {
  const person = await stack.member();
  const { id } = await person.consult();
  await (await stack.member({ email: 'star@example.com' })).addProfile({ name: '별님' });
  const page = await phone({ as: person, path: `/chat/${id}` });
  await expect(page.getByRole('log')).toContainText(DEFAULT_REPLY);
  await button(page, '뒤로').click();

  await tab(page, '설정').click();
  await button(page, '로그아웃').click();
  await page.getByRole('dialog').getByRole('button', { name: '로그아웃' }).click();
  await consentBox(page).click();
  await button(page, '로그인').click();
  await signInByMail(page, stack, 'star@example.com');
  await tab(page, '기록').click();
  await expect(heading(page, '아직 나눈 이야기가 없어요')).toBeVisible();
  await finishSaving(page);

  await restartWithoutApi(page);
  await tab(page, '기록').click();
  await expect(heading(page, '아직 나눈 이야기가 없어요')).toBeVisible();
  await page.goto(`/chat/${id}`);
  await expect(heading(page, '이 기기에 저장되지 않은 대화예요')).toBeVisible();
});
