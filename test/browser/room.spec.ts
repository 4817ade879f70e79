import { LIMITS, routes } from '@dalmasil/contract';
import type { Page } from '@playwright/test';
import { STAR } from '../support/client';
import { says } from '../support/modelServer';
import type { PhoneOptions } from '../support/phone';
import { alert, button, choice, consentBox, field, fillBirth, signInByMail } from './accountSteps';
import { expect, test } from './fixtures';

const heading = (page: Page, name: string) => page.getByRole('heading', { name });
const INVITATION = '달님이 같이 궁합을 보자고 해요';
const WAITING = '상대를 기다리고 있어요';

async function acceptAsGuest(page: Page) {
  await expect(heading(page, INVITATION)).toBeVisible();
  await consentBox(page).click();
  await button(page, '가입 없이 계속하기').click();
  await fillBirth(page, { name: '별님', date: STAR.birthDate, time: STAR.birthTime, gender: '남성' });
}

async function say(page: Page, text: string) {
  await field(page, '질문').fill(text);
  await button(page, '보내기').click();
}

for (const blocked of [false, true]) {
  test.describe(blocked ? 'with the event stream blocked' : 'over the event stream', () => {
    async function open(phone: (options: PhoneOptions) => Promise<Page>, options: PhoneOptions) {
      const page = await phone({ ...options, path: 'about:blank' });
      if (blocked) await page.route(/\/events(\?|$)/, (route) => route.abort());
      await page.goto(options.path!);
      return page;
    }

    test('check 6: A creates a room, B opens the link, and each sees the other’s messages', async ({
      stack,
      phone,
    }) => {
      const inviter = await stack.member({ rights: 5 });
      await inviter.addProfile();
      stack.model.next(says('두 분, 어서 오세요.'), says('봄이 좋겠어요.'), says('바다가 좋겠어요.'));

      const a = await open(phone, { as: inviter, path: '/compatibility' });
      await choice(a, '함께 보기').click();
      await expect(a.getByText('이용권은 초대한 사람이 내요')).toBeVisible();
      await expect(a.getByText('이름과 사주 글자가 서로에게 보여요')).toBeVisible();
      await button(a, '초대 링크 만들기').click();
      await choice(a, /^연우/).click();
      await button(a, /^연우.*이용권 2개$/).click();
      await button(a, '링크 복사').click();

      const b = await open(phone, { path: await a.evaluate(() => navigator.clipboard.readText()) });
      await acceptAsGuest(b);
      await button(b, '다음').click();

      const bothSee = (text: string) =>
        Promise.all([a, b].map((page) => expect(page.getByRole('log').getByText(text)).toBeVisible()));
      await bothSee('두 분, 어서 오세요.');
      await say(a, '여행은 언제 갈까요?');
      await bothSee('봄이 좋겠어요.');
      await bothSee('여행은 언제 갈까요?');
      await say(b, '어디로 갈까요?');
      await bothSee('바다가 좋겠어요.');
      await bothSee('어디로 갈까요?');
      expect(await inviter.rights()).toBe(1);
    });

    test('check 7: a third device that opens the link is told "Room full"', async ({ stack, phone }) => {
      const { inviteToken, inviteUrl } = await (await stack.member({ rights: 2 })).createRoom();
      await (await stack.guest()).join(inviteToken);

      const third = await open(phone, { path: inviteUrl, locale: 'en' });
      await expect(heading(third, 'Room full')).toBeVisible();
      await expect(third.getByText('달님')).toHaveCount(0);
    });
  });
}

test('a new room offers its link in the share sheet', async ({ stack, phone }) => {
  const inviter = await stack.member({ rights: 2 });
  await inviter.addProfile();
  const page = await phone({ as: inviter, path: '/compatibility?mode=together' });
  const shared: string[] = [];
  await page.exposeFunction('noteShared', (text: string) => void shared.push(text));
  await page.evaluate('void (navigator.share = ({ text }) => noteShared(text))');

  await button(page, '초대 링크 만들기').click();
  await button(page, /^연우.*이용권 2개$/).click();
  const link = await page.getByText(/\/join\//).innerText();
  await expect.poll(() => shared).toEqual([expect.stringContaining(link)]);
});

test('the inviter is led from their own link back to the wait, and cancels it for a refund', async ({
  stack,
  phone,
}) => {
  const inviter = await stack.member({ rights: 2 });
  const page = await phone({ as: inviter, path: (await inviter.createRoom()).inviteUrl });
  await expect(heading(page, '내가 만든 초대 링크예요')).toBeVisible();
  await button(page, '내 방으로 가기').click();
  await expect(heading(page, WAITING)).toBeVisible();

  await page.reload();
  await button(page, '초대 취소').click();
  await button(page, '취소하고 돌려받기').click();
  await expect(page.getByText('아무도 들어오지 않아 이용권 2개를 돌려드렸어요.')).toBeVisible();
  await expect(button(page, '이용권 2개')).toBeVisible();
});

test('a link that is cut short, cancelled, deleted or expired says which', async ({ stack, phone }) => {
  const inviter = await stack.member({ rights: 6 });
  const [cancelled, deleted, expired] = [
    await inviter.createRoom(),
    await inviter.createRoom(),
    await inviter.createRoom(),
  ];
  await inviter.call(routes.cancelRoom, { params: cancelled });
  await inviter.call(routes.deleteSession, { params: deleted });

  const page = await phone({ path: 'about:blank' });
  async function expectLinkToSay(link: string, title: string) {
    await page.goto(link);
    await expect(heading(page, title)).toBeVisible();
  }
  await expectLinkToSay('/join/', '링크가 중간에 잘렸어요');
  await expectLinkToSay(expired.inviteUrl.slice(0, -4), '링크가 중간에 잘렸어요');
  await expectLinkToSay(cancelled.inviteUrl, '취소된 초대예요');
  await expectLinkToSay(deleted.inviteUrl, '삭제된 방이에요');
  await expectLinkToSay(`${expired.inviteUrl}.`, INVITATION);
  stack.clock.advance(LIMITS.inviteHours * 3_600_000);
  await expectLinkToSay(expired.inviteUrl, '초대가 만료되었어요');
});

test('a partner who signs up from the link consents, counts as a referral, and can open it again', async ({
  stack,
  phone,
}) => {
  const inviter = await stack.member({ rights: 2 });
  const { inviteUrl } = await inviter.createRoom();
  const page = await phone({ path: inviteUrl });
  await button(page, '가입 없이 계속하기').click();
  await expect(alert(page, '동의')).toBeVisible();

  await consentBox(page).click();
  await button(page, '로그인').click();
  await signInByMail(page, stack, 'star@example.com');
  await button(page, '생년월일 입력하기').click();
  await fillBirth(page, { name: '별님' });
  await button(page, '다음').click();
  await expect(field(page, '질문')).toBeVisible();
  expect(await inviter.rights()).toBe(3);

  await page.goto(inviteUrl);
  await expect(field(page, '질문')).toBeVisible();
});

test('a member joins with the saved profile that they pick', async ({ stack, phone }) => {
  const { id, inviteUrl } = await (await stack.member({ rights: 2 })).createRoom();
  const partner = await stack.member();
  await partner.addProfile({ name: '해님' });
  await partner.addProfile({ name: '별님', isSelf: false, ...STAR });

  const page = await phone({ as: partner, path: inviteUrl });
  await choice(page, '별님').click();
  await button(page, '방에 들어가기').click();
  await expect(field(page, '질문')).toBeVisible();
  expect((await partner.call(routes.getSession, { params: { id } })).names).toEqual(['달님', '별님']);
});

test('a partner whose seat is taken while they type is told so', async ({ stack, phone }) => {
  const { inviteToken, inviteUrl } = await (await stack.member({ rights: 2 })).createRoom();
  const page = await phone({ path: inviteUrl });
  await acceptAsGuest(page);

  await (await stack.guest()).join(inviteToken);
  await button(page, '다음').click();
  await expect(heading(page, '방이 가득 찼어요')).toBeVisible();
});
