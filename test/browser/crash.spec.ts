import { button } from './accountSteps';
import { heading, row, tab } from './dailySteps';
import { expect, test } from './fixtures';

test('a screen that can’t be drawn says so, and the rest of the app still works', async ({
  stack,
  phone,
}) => {
  const member = await stack.member();
  const session = await member.consult();
  const page = await phone({ as: member });
  await page.route(`**/sessions/${session.id}`, (route) =>
    route.fulfill({ json: { ...session, names: null } }),
  );
  await page.goto(`/chat/${session.id}`);
  await expect(heading(page, '달이 잠깐 구름에 가렸어요')).toBeVisible();
  await button(page, '뒤로').click();
  await expect(heading(page, '달마실')).toBeVisible();
});

test('a screen whose code did not arrive can be opened again', async ({ stack, phone }) => {
  const page = await phone({ as: await stack.member() });
  await page.route(/FaceScreen/, (route) => route.abort(), { times: 1 });
  await page.goto('/face-reading/with/daily');
  await button(page, '다시 열기').click();
  await expect(page.getByRole('heading', { name: /관상/ }).first()).toBeVisible();
});

test('the first screen waits for no other screen’s code, and those open once the network has gone', async ({
  stack,
  phone,
}) => {
  const member = await stack.member();
  await member.consult();
  const page = await phone({ as: member, path: 'about:blank' });
  const homeShown = expect(row(page, '달님의 사주')).toBeVisible();
  await page.route(/laterScreens/, (route) => homeShown.then(() => route.continue()));
  const fetched = page.waitForEvent('requestfinished', (request) => /laterScreens/.test(request.url()));
  await Promise.all([page.goto('/'), homeShown, fetched]);

  await page.context().setOffline(true);
  await tab(page, '설정').click();
  await expect(button(page, '로그아웃')).toBeVisible();
  await tab(page, '기록').click();
  await row(page, '달님의 사주').click();
  await expect(heading(page, '이 기기에 저장되지 않은 대화예요')).toBeVisible();
});
