import { type Profile, routes } from '@dalmasil/contract';
import type { Fortune } from '@dalmasil/saju/types';
import { expect, type Locator, type Page } from '@playwright/test';
import type { Person } from '../support/client';

/** Steps through Home, Fortune and History in Korean. */

export const tab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true });
export const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });
export const row = (page: Page, title: string) =>
  page.getByRole('button').filter({ has: page.getByText(title, { exact: true }) });
/** Every conversation on the screen, known by the teller's line under its title. */
export const rows = (page: Page) => page.getByRole('button', { name: /(청산|연우|도진|보리)(:| ·) / });

export function fortuneOf(
  person: Person,
  profile: Profile,
  period: Partial<Pick<Fortune, 'scope' | 'date'>> = {},
) {
  return person.call(routes.getFortune, { query: { profileId: profile.id, ...period } });
}

export async function expectFortune(page: Page, { score, headline }: Fortune, caption = '') {
  const card = page.getByRole('img', { name: `100점 중 ${score}점` }).locator('..');
  await expect(card).toContainText(headline.ko);
  await expect(card).toContainText(caption);
}

export async function swipeLeft(page: Page, target: Locator) {
  await target.hover();
  const { x, y, width, height } = (await target.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + width / 2 - 130, y + height / 2, { steps: 10 });
  await page.mouse.up();
}
