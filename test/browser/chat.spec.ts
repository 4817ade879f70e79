import AxeBuilder from '@axe-core/playwright';
import { LIMITS, routes } from '@dalmasil/contract';
import type { Page } from '@playwright/test';
import type { Person } from '../support/client';
import { lengthenChat } from '../support/longChat';
import { DEFAULT_REPLY, says } from '../support/modelServer';
import type { PhoneOptions } from '../support/phone';
import { redrawsDuring } from '../support/redraws';
import { alert, button, choice, field, signInByMail } from './accountSteps';
import { expect, test } from './fixtures';

const input = (page: Page) => field(page, '질문');
const bubble = (page: Page, text: string) => page.getByRole('log').getByText(text, { exact: true });

async function send(page: Page, text: string) {
  await input(page).fill(text);
  await button(page, '보내기').click();
}

async function openChat(phone: (options: PhoneOptions) => Promise<Page>, as: Person, sessionId?: string) {
  const id = sessionId ?? (await as.consult()).id;
  const page = await phone({ as, path: `/chat/${id}` });
  await expect(input(page)).toBeVisible();
  return { page, id };
}

test('check 2: a guest’s fourth question brings a sign-up prompt and is not sent', async ({
  stack,
  phone,
}) => {
  const guest = await stack.guest();
  const { page, id } = await openChat(phone, guest);
  for (const asked of [1, 2, 3]) {
    await expect(page.getByText(`무료 질문이 ${4 - asked}번 남았어요`)).toBeVisible();
    await send(page, `질문 ${asked}`);
    await expect(button(page, '복사')).toHaveCount(asked + 1);
  }

  await send(page, '네 번째 질문');
  await expect(page.getByRole('heading', { name: '가입하고 이어서 이야기해요' })).toBeVisible();
  expect(await guest.messages(id)).toHaveLength(7);

  await button(page, '가입하기').click();
  await signInByMail(page, stack, 'moon@example.com');
  await expect(input(page)).toHaveValue('네 번째 질문');
  await expect(bubble(page, '질문 3')).toBeVisible();
  await expect(bubble(page, '네 번째 질문')).toHaveCount(0);
});

test('check 5: a failed answer shows an error bubble, and the balance returns to 5', async ({
  stack,
  phone,
}) => {
  const member = await stack.member({ rights: 5 });
  const { page } = await openChat(phone, member);
  const reply = stack.model.hold();
  await send(page, '올해 이직해도 될까요?');
  await expect(bubble(page, '연우가 살펴보고 있어요')).toBeVisible();
  await expect(button(page, '이용권 4개')).toBeVisible();

  await reply.cut();
  await expect(alert(page, '이용권은 돌려드렸어요')).toBeVisible();
  await expect(button(page, '이용권 5개')).toBeVisible();
  expect(await member.rights()).toBe(5);

  await button(page, '다시 시도').click();
  await expect(bubble(page, DEFAULT_REPLY)).toHaveCount(2);
  await expect(button(page, '이용권 4개')).toBeVisible();
});

test('a reply is Markdown that loads nothing, with evidence, actions and next questions', async ({
  stack,
  phone,
}) => {
  stack.model.next(
    says('**경금(庚金)**은 단단해요.[F1]\n\n![달](/moon.png) [여기](/there)\n[Q] 언제가 좋을까요?'),
  );
  const { page } = await openChat(phone, await stack.member({ rights: 1 }));
  await expect(bubble(page, '경금(庚金)은 단단해요.')).toBeVisible();
  await expect(page.locator('[src*="moon.png"], [href*="there"]')).toHaveCount(0);
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(violations.filter(({ impact }) => impact === 'serious' || impact === 'critical')).toEqual([]);

  await button(page, /^근거 보기/).click();
  await page.getByRole('dialog').getByRole('button', { name: '닫기' }).click();
  await button(page, '복사').click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toMatch(/^경금\(庚金\)은.*AI가 쓴 풀이$/s);
  await button(page, '신고').click();
  await button(page, '사실과 달라요').click();
  await expect(alert(page, '신고했어요')).toBeVisible();

  await expect(page.getByRole('group', { name: '이어서 물어볼 만한 질문' }).getByRole('button')).toHaveCount(
    3,
  );
  await button(page, '언제가 좋을까요?').click();
  await expect(bubble(page, DEFAULT_REPLY)).toBeVisible();
});

test('with no rights, a question leads to the store and back, and a call for help is answered', async ({
  stack,
  phone,
}) => {
  const { page } = await openChat(phone, await stack.member());
  await send(page, '재물운은요?');
  await expect(page.getByRole('heading', { name: '이용권 상점' })).toBeVisible();
  await button(page, '뒤로').click();
  await expect(input(page)).toHaveValue('재물운은요?');

  await send(page, '죽고 싶어요');
  await expect(button(page, '109에 전화하기')).toBeVisible();
  await expect(page.getByText('사주 풀이 보기')).toHaveCount(0);
});

test('the counter counts as a person does, and never cuts what was typed', async ({ stack, phone }) => {
  const { page } = await openChat(phone, await stack.guest());
  const full = '👨‍👩‍👧'.repeat(250) + '한'.normalize('NFD').repeat(250);
  await input(page).fill(full);
  await expect(page.getByText('500 / 500')).toBeVisible();
  await expect(button(page, '보내기')).toBeEnabled();

  await input(page).fill(`${full}요?`);
  await expect(page.getByText('2자를 줄이면 보낼 수 있어요')).toBeVisible();
  await expect(button(page, '보내기')).toBeDisabled();
  await expect(input(page)).toHaveValue(`${full}요?`);
});

test('a question that gets no answer in 30 seconds can be sent again under the same id', async ({
  stack,
  phone,
}) => {
  const guest = await stack.guest();
  const { page, id } = await openChat(phone, guest);
  await page.clock.install();
  await page.route('**/messages', () => {}, { times: 1 });
  const hung = page.waitForRequest('**/messages');
  await send(page, '들리나요?');
  const sent = (await hung).postDataJSON();
  await page.clock.fastForward(LIMITS.replySilenceMs);

  await button(page, '다시 보내기').click();
  await expect(bubble(page, DEFAULT_REPLY)).toHaveCount(2);
  expect((await guest.messages(id))[1].id).toBe(sent.id);
});

test('with the API out of reach, a restarted app shows the conversation and the draft', async ({
  stack,
  phone,
}) => {
  const { page, id } = await openChat(phone, await stack.guest());
  await input(page).fill('쓰던 질문');
  // A second tab can't open the cache, and must work without it.
  const secondTab = await page.context().newPage();
  await secondTab.goto(`/chat/${id}`);
  await expect(bubble(secondTab, DEFAULT_REPLY)).toBeVisible();
  await secondTab.close();

  await page.route(/:\d+\/(health|config|me|profiles|sessions|fortune)\b/, (route) => route.abort());
  await page.reload();
  await expect(alert(page, '오프라인이에요')).toBeVisible();
  await expect(bubble(page, DEFAULT_REPLY)).toBeVisible();
  await expect(input(page)).toHaveValue('쓰던 질문');
  await expect(button(page, '보내기')).toBeDisabled();

  await page.unrouteAll();
  await button(page, '보내기').click();
  await expect(bubble(page, DEFAULT_REPLY)).toHaveCount(2);
});

test('a growing reply leaves a reader who has scrolled up in their place', async ({ stack, phone }) => {
  const lines = (from: number, count: number) =>
    Array.from({ length: count }, (_, n) => `Line ${from + n}.\n\n`).join('');
  const { page } = await openChat(phone, await stack.guest());
  const reply = stack.model.hold();
  await send(page, '길게 말해 주세요');
  await reply.say(lines(1, 40));
  await expect(bubble(page, 'Line 40.')).toBeInViewport();
  await bubble(page, 'Line 10.').scrollIntoViewIfNeeded();
  await expect(button(page, '최근 메시지로')).toBeVisible();

  await reply.say(lines(41, 30));
  await expect(bubble(page, 'Line 70.')).toBeAttached();
  await expect(bubble(page, 'Line 10.')).toBeInViewport();
  await button(page, '최근 메시지로').click();
  await expect(bubble(page, 'Line 70.')).toBeInViewport();
});

test('a streaming reply redraws only its own bubble', async ({ stack, phone }) => {
  const guest = await stack.guest();
  const { id } = await guest.consult();
  await guest.ask(id, '첫 질문');
  const reply = stack.model.hold();
  await guest.send(id, '다음 질문');
  await reply.say('One.');
  const { page } = await openChat(phone, guest, id);
  await expect(page.getByTestId('message')).toHaveCount(5);

  let said = 0;
  async function sayMore() {
    await reply.say(`\n\n**Line** ${++said}.`);
    await expect(bubble(page, `Line ${said}.`)).toBeVisible();
  }
  // It is tried again while the screen is still loading. What words redraw would show in every try.
  await expect
    .poll(() => redrawsDuring(page, () => sayMore().then(sayMore)))
    .toEqual({ bubbles: 1, otherElements: 0 });
});

test('the result of a 2,000-message conversation shows its reading', async ({ stack, phone }) => {
  const guest = await stack.guest();
  const { id } = await guest.consult();
  await lengthenChat(stack, id, 2_000);
  const page = await phone({ as: guest, path: `/saju/${id}` });
  await expect(page.getByText(DEFAULT_REPLY, { exact: true })).toBeVisible();
});

test('in a room, each member is told what the limit, an empty balance and deletion mean for them', async ({
  stack,
  phone,
}) => {
  const [inviter, partner] = await Promise.all([stack.member({ rights: 3 }), stack.guest()]);
  const { id, inviteToken } = await inviter.createRoom();
  await partner.join(inviteToken);
  await inviter.call(routes.updateRoom, { params: { id }, body: { partnerQuestionLimit: 0 } });
  const { page: moon } = await openChat(phone, inviter, id);
  const { page: star } = await openChat(phone, partner, id);
  await expect(moon.getByText('둘 다 함께 있어요')).toBeVisible();
  await expect(alert(star, '달님이 횟수를 늘려 줄 수 있어요')).toBeVisible();

  await moon.getByText('횟수 늘리기').click();
  await button(moon, '질문 횟수 늘리기').dblclick();
  await button(moon, '저장').click();
  await expect(star.getByText('질문마다 달님의 이용권 1개 · 2번 남음')).toBeVisible();
  await send(star, '누가 먼저 풀까요?');
  await expect(alert(moon, '두 사람 모두 질문할 수 없어요')).toBeVisible();

  await send(star, '하나만 더');
  await expect(alert(star, '달님의 이용권이 채워지면')).toBeVisible();
  await choice(star, /우리끼리/).click();
  await input(star).press('Enter');
  await expect(bubble(moon, '별님 · 우리끼리')).toBeVisible();
  await expect(bubble(moon, '하나만 더')).toBeVisible();

  await button(moon, '방 메뉴').click();
  await button(moon, '방 삭제').click();
  await button(moon, '삭제').click();
  await expect(moon.getByRole('tab', { name: '홈' })).toBeVisible();
  await expect(star.getByRole('heading', { name: '더 이상 볼 수 없는 대화예요' })).toBeVisible();
});
