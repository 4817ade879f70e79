import { routes } from '@dalmasil/contract';
import type { Page, Route } from '@playwright/test';
import { fails } from '../support/modelServer';
import { button, consentBox, field, fillBirth, signInByMail } from './accountSteps';
import { commerceTest } from './commerceFixtures';
import { expect, test } from './fixtures';

const text = (page: Page, words: string | RegExp) =>
  page.getByText(words, { exact: true }).filter({ visible: true });
const clipboard = (page: Page) => page.evaluate(() => navigator.clipboard.readText());

async function askWithNoRights(page: Page) {
  await field(page, 'Your question').fill('When should I move?');
  await button(page, 'Send').click();
  await expect(text(page, 'Get one more for your next question')).toBeVisible();
}

async function buyTen(page: Page) {
  await button(page, 'Buy 10 rights for ₩2,200').click();
  await button(page, 'Pay ₩2,200').click();
}

test('check 4: two taps on check-in add exactly 1, and the second says "already checked in"', async ({
  stack,
  phone,
}) => {
  stack.clock.set('2027-03-10T12:00:00+09:00');
  const member = await stack.member({ locale: 'en', rights: 2 });
  const page = await phone({ as: member, path: '/store', timeZone: 'America/Los_Angeles' });
  await expect(text(page, 'Get one more for an in-depth reading')).toBeVisible();

  await button(page, 'Check in for +1').click();
  await expect(text(page, '3 rights')).toBeVisible();
  await button(page, 'Checked in today').click();
  await expect(text(page, /already checked in/)).toBeVisible();
  await expect(page.getByRole('img', { name: 'March 10, 2027, checked in' })).toBeVisible();
  expect(await member.rights()).toBe(3);

  await button(page, 'Check-in calendar for March').click();
  await expect(page.getByRole('img', { name: /^March \d+, 2027/ })).toHaveCount(31);
});

test('a double tap on check-in adds 1', async ({ stack, phone }) => {
  stack.clock.set('2027-03-10T12:00:00+09:00');
  const member = await stack.member();
  const page = await phone({ as: member, path: '/store' });
  await button(page, '출석하고 +1 받기').dblclick();
  await expect(text(page, '오늘은 이미 출석했어요.')).toBeVisible();
  await expect(text(page, '이용권 1개')).toBeVisible();
  expect(await member.rights()).toBe(1);
});

test('someone who came short of a right earns it and goes back to their question', async ({
  stack,
  phone,
}) => {
  const member = await stack.member({ locale: 'en' });
  const session = await member.consult();
  const page = await phone({ as: member, path: `/chat/${session.id}` });
  await askWithNoRights(page);
  await button(page, 'Check in for +1').click();
  await button(page, 'Back to your next question').click();

  await expect(field(page, 'Your question')).toHaveValue('When should I move?');
  await button(page, 'Send').click();
  await expect.poll(async () => (await member.ledger()).map(({ delta }) => delta)).toEqual([-1, 1]);
});

test('with no ad network or store, neither is offered', async ({ stack, phone }) => {
  const page = await phone({ as: await stack.member({ locale: 'en' }), path: '/store?item=nonsense&cost=x' });
  await expect(text(page, 'Invite a friend')).toBeVisible();
  await expect(text(page, 'Get one more for your next question')).toBeVisible();
  await expect(button(page, /Watch an ad|^Buy |Restore purchases/)).toHaveCount(0);
  await expect(page.getByRole('group', { name: 'Advertisement' })).toHaveCount(0);
});

test('a guest is led to sign-up, and comes back to the store', async ({ stack, phone }) => {
  const page = await phone({ as: await stack.guest(), path: '/store' });
  await expect(text(page, '친구 초대')).toBeVisible();
  await expect(button(page, '초대 코드 복사')).toHaveCount(0);
  await button(page, '가입하고 이용권 모으기').click();
  await signInByMail(page, stack, 'moon@example.com');
  await button(page, '출석하고 +1 받기').click();
  await expect(text(page, '이용권 1개')).toBeVisible();
});

test('the invite code is copied and shared, and its link earns +3', async ({ stack, phone }) => {
  const member = await stack.member();
  const page = await phone({ as: member, path: '/store' });
  await button(page, '초대 코드 복사').click();
  await expect.poll(() => clipboard(page)).toBe(member.tokens.user.inviteCode);
  // Some systems' Chromium has a share sheet, which a test cannot reach into.
  await page.evaluate(() => Object.assign(navigator, { share: undefined }));
  await button(page, '초대 코드 공유').click();
  await expect.poll(() => clipboard(page)).toContain('http');

  const friend = await phone({ path: /http\S+/.exec(await clipboard(page))![0] });
  await consentBox(friend).click();
  await signInByMail(friend, stack, 'star@example.com');
  await expect.poll(() => member.rights()).toBe(3);
  await button(page, '이용 내역').click();
  await expect(text(page, '초대한 친구 가입')).toBeVisible();
});

test('a friend who tries the app as a guest before signing up still earns the +3', async ({
  stack,
  phone,
}) => {
  const member = await stack.member();
  const friend = await phone({ path: '/health' });
  // They turn back before the sign-in screen's script has arrived.
  const script = new Promise<Route>((hold) => void friend.route(/laterScreens/, hold, { times: 1 }));
  await friend.goto(`/sign-in?inviteCode=${member.tokens.user.inviteCode}`, { waitUntil: 'commit' });
  await button(friend, '뒤로').click();
  await (await script).continue();
  await consentBox(friend).click();
  await button(friend, /사주/).click();
  await fillBirth(friend);
  await button(friend, '다음').click();
  await expect(friend).toHaveURL(/tellers/);

  await friend.goto('/sign-in');
  await signInByMail(friend, stack, 'star@example.com');
  await expect.poll(() => member.rights()).toBe(3);
});

test('the ledger says in plain words where each right went', async ({ stack, phone }) => {
  const member = await stack.member({ locale: 'en' });
  const page = await phone({ as: member, path: '/store' });
  await button(page, 'Activity').click();
  await button(page, 'Collect rights').click();

  await member.call(routes.checkIn);
  for (let n = 0; n < 35; n++) await stack.grant(member, 10);
  const session = await member.consult({ type: 'sajuDeep', topic: 'love' });
  stack.model.next(fails(500));
  await member.ask(session.id, 'And next year?');
  await button(page, 'Activity').click();
  for (const words of [
    'Given back: Follow-up question',
    'Follow-up question',
    'In-depth Saju',
    '−3',
    '348 rights',
  ]) {
    await expect(text(page, words)).toBeVisible();
  }
  await text(page, 'Bought a pack').last().scrollIntoViewIfNeeded();
  await expect(text(page, 'Checked in')).toBeVisible();
  await expect(text(page, 'Bought a pack')).toHaveCount(35);
});

commerceTest(
  'an ad earns a right only when it is watched to the end, up to the cap',
  async ({ stack, local, shopper }) => {
    stack.clock.set('2027-03-10T12:00:00+09:00');
    const member = await stack.member({ locale: 'en' });
    for (const view of ['a', 'b', 'c', 'd']) {
      await fetch(
        `${stack.url}/callbacks/ads?${local.adNetwork.sign({ user_id: member.id, custom_data: view })}`,
      );
    }
    const page = await shopper({ as: member });
    await expect(page.getByRole('group', { name: 'Advertisement' })).toBeVisible();

    await button(page, /^Watch an ad 1 of 5 left/).click();
    await button(page, 'Skip').click();
    await expect(text(page, 'Watch to the end to earn the right.')).toBeVisible();
    expect(await member.rights()).toBe(4);

    await button(page, /^Watch an ad/).click();
    await button(page, 'Collect the reward').click();
    await expect(text(page, '5 rights')).toBeVisible();
    await expect(button(page, /^Watch an ad More tomorrow/)).toBeDisabled();
  },
);

commerceTest('a pack is bought, and the buyer lands back on their question', async ({ stack, shopper }) => {
  const member = await stack.member({ locale: 'en' });
  const page = await shopper({ as: member, path: `/chat/${(await member.consult()).id}` });
  await askWithNoRights(page);
  await button(page, 'Buy 70 rights for ₩11,000').click();
  await button(page, 'Cancel').click();
  await buyTen(page);

  await expect(field(page, 'Your question')).toHaveValue('When should I move?');
  await expect(button(page, '10 rights')).toBeVisible();
  expect(await member.ledger()).toMatchObject([{ delta: 10, item: 'rights_10' }]);
});

commerceTest(
  'a paid receipt that never reached the server is not lost',
  async ({ stack, local, shopper }) => {
    const member = await stack.member({ locale: 'en' });
    const unfinished = async () =>
      (await fetch(`http://127.0.0.1:${local.port}/local-commerce/unfinished/${member.id}`)).json();
    const page = await shopper({ as: member });
    async function buyUnheard() {
      await page.route('**/purchases', (route) => route.abort());
      await buyTen(page);
      await expect(text(page, /^Your payment is safe/)).toBeVisible();
      expect(await unfinished()).toHaveLength(1);
      await page.unroute('**/purchases');
    }

    await buyUnheard();
    await button(page, 'Restore purchases').click();
    await expect(text(page, '10 rights added')).toBeVisible();

    await buyUnheard();
    await page.goto('/');
    await expect.poll(unfinished).toEqual([]);
    expect(await member.rights()).toBe(20);
  },
);

commerceTest(
  'a payment that waits for approval is finished only once it is paid',
  async ({ stack, local, shopper }) => {
    const member = await stack.member({ locale: 'en' });
    const token = local.googlePlay.sell(member.id, 'rights_10', { purchaseState: 2 });
    const receipt = { store: 'googlePlay', packId: 'rights_10', receipt: token };
    const finished: unknown[] = [];
    const page = await shopper({ as: member });
    page.on(
      'request',
      (request) => request.url().endsWith('/finish') && finished.push(request.postDataJSON()),
    );
    await page.route('**/local-commerce/orders', (route) => route.fulfill({ json: receipt }));
    await buyTen(page);
    await expect(text(page, /^Your payment is waiting for approval/)).toBeVisible();
    expect([finished, await member.rights()]).toEqual([[], 0]);

    local.googlePlay.purchases.get(token)!.purchaseState = 0;
    await page.route('**/local-commerce/unfinished/*', (route) => route.fulfill({ json: [receipt] }));
    await button(page, 'Restore purchases').click();
    await expect(text(page, '10 rights added')).toBeVisible();
    expect(finished).toEqual([receipt]);
  },
);

commerceTest(
  'offline, earning and buying are greyed out and the ledger still reads',
  async ({ stack, shopper }) => {
    const page = await shopper({ as: await stack.member({ locale: 'en', rights: 10 }) });
    await button(page, 'Activity').click();
    await expect(text(page, 'Bought a pack')).toBeVisible();
    await button(page, 'Back').click();
    const actions = button(page, /^Check in for|^Watch an ad|^Buy |^Restore purchases/);
    await expect(actions).toHaveCount(6);

    await page.context().setOffline(true);
    for (const action of await actions.all()) await expect(action).toBeDisabled();
    await button(page, 'Activity').click();
    await expect(text(page, 'Bought a pack')).toBeVisible();
    await button(page, 'Back').click();

    await page.context().setOffline(false);
    await expect(button(page, 'Check in for +1')).toBeEnabled();
  },
);
