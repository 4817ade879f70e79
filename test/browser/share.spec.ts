import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { regular } from '../screens/cast';
import { button } from './accountSteps';
import { expect, test } from './fixtures';

/** The card that is being photographed, which only the sheet's DOM holds as text. */
const card = (page: Page) => page.getByRole('dialog').locator('[aria-hidden=true]', { hasText: '달마실' });

async function openSheet(page: Page) {
  await button(page, '카드로 공유').click();
  await expect(page.getByRole('img', { name: '공유할 카드 미리보기' })).toBeVisible();
}

async function save(page: Page) {
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, '이미지 저장').click()]);
  const png = await readFile(await download.path());
  expect(download.suggestedFilename()).toMatch(/^dalmasil-\w+\.png$/);
  expect(await sharp(png).metadata()).toMatchObject({ format: 'png', width: 1080, height: 1350 });
  return png;
}

/** The share of a square's pixels that are gold. */
async function goldIn(png: Buffer, left: number, top: number, side: number) {
  const rgb = await sharp(png)
    .extract({ left, top, width: side, height: side })
    .removeAlpha()
    .raw()
    .toBuffer();
  let gold = 0;
  for (let at = 0; at < rgb.length; at += 3) gold += Number(rgb[at] > 170 && rgb[at] - rgb[at + 2] > 40);
  return gold / side ** 2;
}

test("a chart's card is the same for any birth with that day pillar", async ({ stack, phone }) => {
  const member = await stack.member();
  const page = await phone({ as: member, width: 320 });
  const cards = [];
  const wordings = [];
  // 3,900 days apart: another year, season, hour and gender, and 庚辰 again.
  for (const birth of [{}, { birthDate: '2001-01-17', birthTime: '03:10', gender: 'male' as const }]) {
    const { id } = await member.consult({ profileIds: [(await member.addProfile(birth)).id] });
    await page.goto(`/saju/${id}`);
    await openSheet(page);
    await expect(card(page)).toContainText(/달님의 일주庚경금辰진토하얀 용/);
    await expect(card(page)).toContainText(new URL(stack.platform.publicUrl).host);
    wordings.push(await card(page).textContent());
    cards.push(await save(page));
  }

  expect(wordings[1]).toBe(wordings[0]);
  expect(cards[1].equals(cards[0]), 'the same bytes').toBe(true);
  expect(await goldIn(cards[0], 440, 370, 200), 'the animal').toBeGreaterThan(0.2);
  expect(await goldIn(cards[0], 114, 1206, 72), 'our mark').toBeGreaterThan(0.2);
});

test("a match's card has the screen's score, and can go without names", async ({ stack, phone }) => {
  const me = await regular(stack, 'ko');
  const { id, facts } = await me.match();
  const page = await phone({ as: me.person, path: `/compatibility/${id}` });
  await openSheet(page);

  await expect(card(page)).toContainText(
    `${facts?.kind === 'compatibility' && facts.compatibility.score}100점`,
  );
  await expect(card(page)).toContainText(/달님하얀 용별님푸른 닭/);
  const named = await save(page);

  await page.getByRole('switch', { name: /^이름 넣기/ }).click();
  await expect(card(page)).not.toContainText(/달님|별님/);
  expect((await save(page)).equals(named)).toBe(false);
});

test("a spread's card has its three pictures, and the question only when asked", async ({ stack, phone }) => {
  const me = await regular(stack, 'ko');
  const { id } = await me.tarot('1990년 5월 15일생인데 먼저 연락해도 될까요?');
  const page = await phone({ as: me.person, path: `/tarot/${id}` });
  await openSheet(page);

  await expect(card(page)).not.toContainText('1990년');
  const png = await save(page);
  for (const left of [108, 420, 732]) expect(await goldIn(png, left, 510, 240)).toBeGreaterThan(0.03);

  await page.getByRole('switch', { name: /^질문 넣기/ }).click();
  await expect(card(page)).toContainText('먼저 연락해도 될까요?');
});

test("today's fortune goes to the browser's share sheet as a file", async ({ stack, phone }) => {
  const page = await phone({ as: (await regular(stack, 'ko')).person, path: '/today' });
  const offered = await page.evaluateHandle(() => {
    const offers: string[] = [];
    const endings = ['AbortError', 'NotAllowedError'];
    navigator.canShare = () => true;
    navigator.share = async ({ files = [] } = {}) => {
      offers.push(...files.map(({ name, type }) => `${name} ${type}`));
      if (endings.length > 0) throw new DOMException('Not shared', endings.shift());
    };
    return offers;
  });
  await openSheet(page);
  await expect(card(page)).toContainText(/달님의 운세.*행운의 색.*행운의 방향/);

  const failure = page.getByText('공유 창을 열지 못했어요');
  for (const [index, visible] of [false, true, false].entries()) {
    await button(page, '공유하기').click();
    await expect.poll(() => offered.jsonValue()).toHaveLength(index + 1);
    await expect(failure).toBeVisible({ visible });
  }
  expect(await offered.jsonValue()).toContain('dalmasil-fortune.png image/png');
});

test('a card whose picture fails to load is not offered, and can be tried again', async ({
  stack,
  phone,
}) => {
  const member = await stack.member();
  const page = await phone({ as: member, path: `/saju/${(await member.consult()).id}` });
  await page.route(/mark[.\w]*\.webp/, (request) => request.abort(), { times: 1 });

  await button(page, '카드로 공유').click();
  await expect(page.getByText('카드를 만들지 못했어요')).toBeVisible();
  await button(page, '다시 시도').click();
  await save(page);
});
