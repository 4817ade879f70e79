import { STAR } from '../support/client';
import { button, field, fillBirth, signInByMail } from './accountSteps';
import { expectFortune, fortuneOf, heading, row, tab } from './dailySteps';
import { expect, test } from './fixtures';

test("shows the balance and today's fortune, checks in and resumes the last conversation", async ({
  stack,
  phone,
}) => {
  const person = await stack.member({ rights: 4 });
  const profile = await person.addProfile();
  await person.consult({ profileIds: [profile.id] });
  const last = await person.consult({ profileIds: [profile.id], type: 'sajuDeep', topic: 'wealth' });
  const page = await phone({ as: person });

  await expectFortune(page, await fortuneOf(person, profile));
  await expect(button(page, '이용권 1개')).toBeVisible();
  await button(page, /\+1 받기/).click();
  await expect(button(page, '이용권 2개')).toBeVisible();
  await row(page, '달님의 재물운').click();
  await expect(page).toHaveURL(`/chat/${last.id}`);
});

test('each tile leads to its feature', async ({ stack, phone }) => {
  const person = await stack.member();
  await person.addProfile();
  const page = await phone({ as: person });

  for (const [tile, address] of [
    ['사주', /tellers.*saju/],
    ['궁합', /compatibility/],
    ['타로', /tellers.*tarot/],
    ['관상', /tellers.*face/],
  ] as const) {
    await row(page, tile).click();
    await expect(page).toHaveURL(address);
    await button(page, '뒤로').click();
  }
  for (const tile of ['운세', '기록']) {
    await row(page, tile).click();
    await expect(heading(page, tile)).toBeVisible();
    await tab(page, '홈').click();
  }
});

test('with several profiles, Saju asks whose', async ({ stack, phone }) => {
  const person = await stack.member();
  await person.addProfile();
  await person.addProfile({ name: '별님', isSelf: false, ...STAR });
  const page = await phone({ as: person });

  await row(page, '사주').click();
  await row(page, '별님').click();
  await expect(heading(page, '별님의 사주')).toBeVisible();
  await button(page, '뒤로').click();
  await row(page, '사주').click();
  await button(page, '다른 사람 추가').click();
  await expect(field(page, '이름')).toBeEmpty();
  await expect(page).toHaveURL(/birth.*saju/);
});

test('someone with no profile is led to make one, and then has a fortune', async ({ stack, phone }) => {
  const page = await phone({ as: await stack.member() });
  await button(page, '생년월일 입력하기').click();
  await fillBirth(page);
  await button(page, /저장/).click();
  await expect(page.getByRole('img', { name: /^100점 중/ })).toBeVisible();
});

test('a guest signs up from Home and keeps their reading', async ({ stack, phone }) => {
  const guest = await stack.guest();
  await guest.consult();
  await stack.member({ email: 'moon@example.com' });
  const page = await phone({ as: guest });

  await row(page, '가입하고 풀이 간직하기').click();
  await signInByMail(page, stack, 'moon@example.com');
  await expect(row(page, '달님의 사주')).toBeVisible();
  await expect(page.getByRole('img', { name: /^100점 중/ })).toBeVisible();
  await expect(row(page, '가입하고 풀이 간직하기')).toBeHidden();
});
