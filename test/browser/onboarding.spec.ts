import type { Page } from '@playwright/test';
import { DEFAULT_REPLY } from '../support/modelServer';
import { button, consentBox, field, fillBirth } from './accountSteps';
import { expect, test } from './fixtures';

const PROVIDER = {
  MODEL_PROVIDER_NAME: 'Example AI',
  MODEL_PROVIDER_COUNTRY: '미국',
  MODEL_PROVIDER_RETENTION: '7일',
};
const FREE_READING = '연우에게 사주 보기 · 무료';

test.use({ stackOptions: { env: PROVIDER } });

async function enterBirth(page: Page, date: string) {
  await consentBox(page).click();
  await button(page, '사주 먼저 보기').click();
  await fillBirth(page, { date, calendar: '양력', time: '14:30', gender: '여성' });
  await button(page, '다음').click();
}

async function expectPillar(page: Page, position: '년' | '월' | '일' | '시', [stem, branch]: string) {
  await expect(page.getByLabel(new RegExp(`^${position}간 `)).first()).toContainText(stem);
  await expect(page.getByLabel(new RegExp(`^${position}지 `)).first()).toContainText(branch);
}

test('check 1: on a fresh install, 1990-05-15, solar, 14:30, female shows 庚午 辛巳 庚辰 癸未', async ({
  phone,
}) => {
  const page = await phone();
  await enterBirth(page, '1990-05-15');
  await button(page, FREE_READING).click();

  await expectPillar(page, '년', '庚午');
  await expectPillar(page, '월', '辛巳');
  await expectPillar(page, '일', '庚辰');
  await expectPillar(page, '시', '癸未');
  await expect(page.getByText(DEFAULT_REPLY).filter({ visible: true })).toBeVisible();
});

test('check 10: 1990-02-03 is before Ipchun, so its year pillar is 1989’s, 己巳', async ({ phone }) => {
  const page = await phone();
  await enterBirth(page, '1990-02-03');
  await button(page, FREE_READING).click();

  await expectPillar(page, '년', '己巳');
});

test('nothing starts without consent, which names the model provider', async ({ stack, phone }) => {
  const page = await phone();

  await expect(page.getByText('AI가 쓰는 오락용 풀이예요')).toBeVisible();
  await expect(consentBox(page)).not.toBeChecked();
  await button(page, '사주 먼저 보기').click();
  await expect(page.getByRole('alert')).toHaveText('시작하려면 위 내용에 동의해 주세요.');

  await button(page, '동의 내용 자세히 보기').click();
  for (const fact of Object.values(PROVIDER)) await expect(page.getByRole('dialog')).toContainText(fact);
  await button(page, '개인정보 처리방침').click();
  await expect(page.getByRole('heading', { name: 'AI 제공사에 보내는 정보' })).toBeVisible();

  await page.goto('/birth');
  await fillBirth(page);
  await button(page, '저장').click();
  await expect(page.getByRole('alert')).toBeInViewport();
  expect(await stack.db.query('select id from users')).toEqual([]);
});

test('going back from the teller picker corrects the profile and makes no second one', async ({
  stack,
  phone,
}) => {
  const page = await phone();
  await enterBirth(page, '1990-05-16');
  await expect(button(page, FREE_READING)).toBeVisible();

  await button(page, '뒤로').click();
  await field(page, '생년월일').fill('19900515');
  await button(page, '다음').click();

  await expect(button(page, FREE_READING)).toBeVisible();
  expect(await stack.db.query('select birth from profiles')).toMatchObject([
    { birth: { birthDate: '1990-05-15' } },
  ]);
});

test('the first screen follows the phone’s language, and offers the other', async ({ phone }) => {
  const page = await phone({ locale: 'en' });
  await expect(button(page, 'Try Saju')).toBeVisible();
  await button(page, '한국어').click();
  await expect(button(page, '사주 먼저 보기')).toBeVisible();
});
