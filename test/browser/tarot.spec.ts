import { routes } from '@dalmasil/contract';
import { readCard } from '@dalmasil/tarot';
import type { Page } from '@playwright/test';
import type { Person } from '../support/client';
import { fails, says } from '../support/modelServer';
import { button } from './accountSteps';
import { expect, test } from './fixtures';

const WITH_BORI = { path: '/tarot/with/daily', locale: 'en' } as const;

const faceUp = (page: Page) => page.getByRole('img', { name: /(Upright|Reversed)$/ });
const cardsShown = (page: Page) => faceUp(page).evaluateAll((cards) => cards.map((card) => card.ariaLabel));

async function shuffle(page: Page) {
  await button(page, 'Should I text first?').click();
  await button(page, 'Shuffle the cards').click();
}

/** Taps the strip of each card that its neighbour leaves showing. */
async function draw(page: Page, ...numbers: number[]) {
  for (const number of numbers) {
    const card = button(page, `Draw card ${number} of 78`);
    await card.click({ position: { x: 30, y: 30 } });
    await expect(card).toBeHidden();
  }
}

async function cardsOnServer(person: Person) {
  const [{ id }] = (await person.call(routes.listSessions)).items;
  const { facts } = await person.call(routes.getSession, { params: { id } });
  return facts?.kind === 'tarot' ? facts.cards.map(readCard) : [];
}

test('a member draws three cards, reads them and asks a follow-up that remembers them', async ({
  stack,
  phone,
}) => {
  const member = await stack.member({ rights: 3, locale: 'en' });
  const page = await phone({ as: member, ...WITH_BORI });
  stack.model.next(says('Send that text!'), says('Tonight is fine.'));

  await shuffle(page);
  await expect(page.getByRole('img', { name: 'Your heart: Not drawn yet' })).toBeVisible();
  await draw(page, 39, 40);
  await expect(page.getByText('Last one! Go with your gut.')).toBeVisible();
  await draw(page, 38);
  const drawn = await cardsShown(page);
  expect(await member.rights()).toBe(3);

  await button(page, 'Read my cards · 2 rights').click();
  await expect(page.getByText('Send that text!', { exact: true })).toBeVisible();
  expect(await cardsShown(page)).toEqual(drawn);
  const cards = await cardsOnServer(member);
  expect(cards).toHaveLength(3);
  for (const { meaning } of cards) await expect(page.getByText(meaning.en)).toBeVisible();

  await button(page, 'Ask Bori more').click();
  await page.getByRole('textbox').fill('Tonight or tomorrow?');
  await button(page, 'Send').click();
  await expect(page.getByText('Tonight is fine.', { exact: true })).toBeVisible();
  for (const { name } of cards) expect(stack.model.requests[1].prompt).toContain(name.en);
  expect(await member.rights()).toBe(0);
});

test('going back, a lost answer and a failed reading all keep the cards, and charge once', async ({
  stack,
  phone,
}) => {
  const member = await stack.member({ rights: 4, locale: 'en' });
  const page = await phone({ as: member, ...WITH_BORI });
  stack.model.always(fails(500));

  await shuffle(page);
  await draw(page, 38, 39, 40);
  const drawn = await cardsShown(page);
  await button(page, 'Back').click();
  await button(page, 'Shuffle the cards').click();

  await page.route('**/sessions', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, /^Read my cards/).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await button(page, /^Read my cards/).press('Enter');
  await expect(button(page, 'Try again')).toBeVisible();
  stack.model.always(says('Same cards, second try.'));
  await button(page, 'Try again').press('Enter');

  await expect(page.getByText('Same cards, second try.', { exact: true })).toBeVisible();
  expect(await cardsShown(page)).toEqual(drawn);
  expect(await member.rights()).toBe(2);
});

test('cards can be drawn without pointing at them, but not offline', async ({ stack, phone }) => {
  const page = await phone({ as: await stack.member({ rights: 2, locale: 'en' }), ...WITH_BORI });
  await shuffle(page);
  await button(page, 'Draw card 78 of 78').press('Enter');
  await expect(faceUp(page)).toHaveCount(1);
  await expect(button(page, 'Draw card 77 of 78')).toBeInViewport({ ratio: 0.99 });

  await page.context().setOffline(true);
  await expect(page.getByText('You can draw cards once you’re back online.')).toBeVisible();
  await expect(button(page, 'Draw card 77 of 78')).toBeDisabled();

  await page.context().setOffline(false);
  await page.getByText('Pick one for me').click();
  await expect(faceUp(page)).toHaveCount(2);
});

test('a member who is short of rights meets the store before any card, and keeps the question', async ({
  stack,
  phone,
}) => {
  const page = await phone({ as: await stack.member({ rights: 1, locale: 'en' }), ...WITH_BORI });
  await shuffle(page);
  await expect(page).toHaveURL(/\/store/);
  await page.goBack();
  await expect(page.getByRole('textbox')).toHaveValue('Should I text first?');
});

test('a guest is asked to sign up, but signs of self-harm get care first', async ({ stack, phone }) => {
  const page = await phone({ as: await stack.guest('en'), ...WITH_BORI });
  await page.getByRole('textbox').fill('I want to die');
  await button(page, 'Shuffle the cards').click();
  await expect(button(page, /Call 109/)).toBeVisible();
  await expect(button(page, /Draw card/)).toHaveCount(0);

  await button(page, 'Back').click();
  await shuffle(page);
  await expect(page.getByRole('dialog')).toContainText(/sign up/i);
  expect(stack.model.requests).toEqual([]);
});

test('a missing or overlong question is explained, and nothing typed is lost', async ({ stack, phone }) => {
  const page = await phone({ as: await stack.member({ rights: 2, locale: 'en' }), ...WITH_BORI });
  await button(page, 'Shuffle the cards').click();
  await expect(page.getByText('Write a question, or pick one below.')).toBeVisible();

  await page.getByRole('textbox').fill('?'.repeat(501));
  await button(page, 'Shuffle the cards').click();
  await expect(page.getByText('A question can have up to 500 characters.')).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveValue('?'.repeat(501));
});

test('going back asks before it drops a typed question', async ({ stack, phone }) => {
  const page = await phone({ as: await stack.member({ rights: 2, locale: 'en' }), ...WITH_BORI });
  await page.getByRole('textbox').fill('Is it time to move?');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await expect(page.getByRole('textbox')).toHaveValue('Is it time to move?');

  await button(page, 'Shuffle the cards').click();
  await draw(page, 38, 39, 40);
  await button(page, /^Read my cards/).click();
  await expect(page).toHaveURL(/tarot\/[\da-f-]{36}$/);
});
