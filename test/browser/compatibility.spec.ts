import { routes } from '@dalmasil/contract';
import type { Page } from '@playwright/test';
import { type Person, STAR } from '../support/client';
import { says } from '../support/modelServer';
import { button, choice, field, fillBirth } from './accountSteps';
import { expect, test } from './fixtures';

const characters = (page: Page, name: string) =>
  page.getByRole('group', { name, exact: true }).getByRole('img');

async function consultYeonu(page: Page) {
  await button(page, '다음').click();
  await choice(page, /^연우/).click();
  await button(page, /^연우.*이용권 2개$/).click();
}

async function resultOnServer(person: Person) {
  const [{ id }] = (await person.call(routes.listSessions)).items;
  const { facts } = await person.call(routes.getSession, { params: { id } });
  if (facts?.kind !== 'compatibility') throw new Error('The session is not about compatibility');
  return facts.compatibility;
}

test('a typed lunar partner gives both charts, their links, the score and a reading to ask about', async ({
  stack,
  phone,
}) => {
  const member = await stack.member({ rights: 3 });
  await member.addProfile();
  stack.model.next(says('서로를 부드럽게 하는 사이예요.'), says('먼저 들어 주세요.'));
  const page = await phone({ as: member, path: '/compatibility' });

  await fillBirth(page, {
    name: '별님',
    calendar: '음력',
    date: '1988-10-18',
    time: '06:10',
    gender: '남성',
  });
  await consultYeonu(page);
  await expect(page.getByText('서로를 부드럽게 하는 사이예요.', { exact: true })).toBeVisible();
  await expect(characters(page, '달님')).toContainText([...'癸庚辛庚未辰巳午']);
  await expect(characters(page, '별님')).toContainText([...'己乙癸戊卯酉亥辰']);

  const { score, parts, links, findings } = await resultOnServer(member);
  await expect(page.getByLabel(`100점 중 ${score}점`)).toBeVisible();
  await expect(page.getByRole('meter', { name: '끌림' })).toHaveAttribute(
    'aria-valuenow',
    `${parts.attraction}`,
  );
  await page.getByRole('checkbox', { name: `${links[0].label.ko} 달님의 경금 · 별님의 을목` }).click();
  await expect(page.getByRole('img', { name: /강조됨$/ })).toContainText(['庚', '乙']);
  await page.getByText(findings[0].text.ko).click();
  await expect(page.getByRole('dialog')).toContainText(findings[0].label.ko);
  await page.keyboard.press('Escape');

  await button(page, '연우에게 우리 사이 물어보기').click();
  await field(page, '질문').fill('다투면 어떻게 풀까요?');
  await button(page, '보내기').click();
  await expect(page.getByText('먼저 들어 주세요.', { exact: true })).toBeVisible();
  expect(await member.rights()).toBe(0);
  expect((await member.call(routes.listProfiles)).items).toHaveLength(1);
});

test('a saved partner with no birth time is read on three pillars', async ({ stack, phone }) => {
  const member = await stack.member({ rights: 2 });
  await member.addProfile();
  await member.addProfile({ name: '별님', isSelf: false, ...STAR, birthTime: null });
  const page = await phone({ as: member, path: '/compatibility' });

  await page.getByRole('radiogroup', { name: '상대' }).getByRole('radio', { name: '별님' }).click();
  await consultYeonu(page);
  await expect(characters(page, '별님')).toHaveText([...'乙癸戊酉亥辰'].map((hanja) => new RegExp(hanja)));
});

test('a reload between paying and the answer does not pay twice', async ({ stack, phone }) => {
  const member = await stack.member({ rights: 4 });
  await member.addProfile();
  await member.addProfile({ name: '별님', isSelf: false, ...STAR });
  const page = await phone({ as: member, path: '/compatibility' });
  await page.route('**/sessions', (route) => route.fetch(), { times: 1 });

  await page.getByRole('radiogroup', { name: '상대' }).getByRole('radio', { name: '별님' }).click();
  await consultYeonu(page);
  await expect.poll(() => member.rights()).toBe(2);
  await page.reload();
  await button(page, /^연우.*이용권 2개$/).click();
  await expect(page).toHaveURL(/compatibility\//);
  expect(await member.rights()).toBe(2);
});

test('a partner’s birth that does not exist is refused, and not dropped without asking', async ({
  stack,
  phone,
}) => {
  const member = await stack.member({ rights: 2 });
  await member.addProfile();
  const page = await phone({ as: member, path: '/compatibility' });

  await fillBirth(page, { name: '별님', date: '1990-02-30' });
  await button(page, '다음').click();
  await expect(field(page, '생년월일')).toHaveAttribute('aria-invalid', 'true');

  await choice(page, '함께 보기').click();
  await choice(page, '혼자 보기').click();
  await expect(field(page, '이름')).toHaveValue('별님');
  await button(page, '뒤로').click();
  await expect(page.getByRole('dialog')).toBeVisible();
});

test('a partner needs no name', async ({ stack, phone }) => {
  const member = await stack.member({ rights: 2 });
  await member.addProfile();
  const page = await phone({ as: member, path: '/compatibility' });
  await fillBirth(page, { name: '', date: '19881126', time: '0610', gender: '남성' });
  await consultYeonu(page);
  await expect(characters(page, '인연')).toContainText([...'己乙癸戊卯酉亥辰']);
});
