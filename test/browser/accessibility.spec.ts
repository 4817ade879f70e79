import { AxeBuilder } from '@axe-core/playwright';
import { type Locale, LOCALES } from '@dalmasil/saju/types';
import type { Page } from '@playwright/test';
import { type Look, wear } from '../screens/camera';
import { regular } from '../screens/cast';
import { DEV_TOURS, TOURS, walk } from '../screens/catalogue';
import type { Scene } from '../screens/device';
import { allowTextScale } from '../screens/largeText';
import { layoutFaults } from '../screens/layoutFaults';
import { WORDING } from '../screens/wording';
import { commerceTest } from './commerceFixtures';
import { expect, test } from './fixtures';

/** The themes differ only in colour and the languages never do, so each language is checked in one theme. */
const LOOK_OF = { ko: '320-dark', en: '320-light' } as const;

async function seriousViolations(page: Page) {
  // The builder would load all of axe again for each scene of a page.
  const axeSource = (await page.evaluate(() => 'axe' in window)) ? '// Loaded' : undefined;
  const axe = new AxeBuilder({ page, axeSource }).setLegacyMode().options({ resultTypes: ['violations'] });
  return (await axe.analyze()).violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

async function faultsOfLayout(page: Page, look: Look) {
  await wear(page, look);
  const faults = await page.evaluate(layoutFaults, [...WORDING.en.keys()]);
  return faults.map((fault) => `${fault} (${look})`);
}

const checkedIn = (locale: Locale) => ({
  locale,
  async visit({ name, page, from }: Scene) {
    // The checks see a whole screen, however far it is scrolled.
    if (from) return;
    const faults = [
      ...(await faultsOfLayout(page, 'large-text')),
      ...(await faultsOfLayout(page, LOOK_OF[locale])),
      ...(await seriousViolations(page)),
    ];
    expect.soft(faults, name).toEqual([]);
  },
});

for (const locale of LOCALES) {
  for (const [name, tour] of Object.entries(TOURS)) {
    test(`every scene of ${name} is accessible in ${locale}`, ({ stack, phone }) =>
      walk(tour, { stack, phone, ...checkedIn(locale) }));
  }
  for (const [name, tour] of Object.entries(DEV_TOURS)) {
    commerceTest(`every scene of ${name} is accessible in ${locale}`, ({ stack, shopper }) =>
      walk(tour, { stack, phone: shopper, ...checkedIn(locale) }),
    );
  }
}

test("every word of a chart doubles with the phone's text", async ({ stack, phone }) => {
  const me = await regular(stack, 'en');
  const page = await phone({ as: me.person, path: '/health' });
  await allowTextScale(page);
  await page.goto(`/saju/${(await me.consult()).id}`);
  const words = page.getByRole('group', { name: 'Birth chart' }).first().getByText(/[a-z]/);
  const sizes = () =>
    words.evaluateAll((all) => all.map((word) => parseFloat(getComputedStyle(word).fontSize)));
  await expect(words.first()).toBeVisible();
  const doubled = (await sizes()).map((size) => 2 * size);

  await wear(page, 'large-text');
  expect(new Set(await sizes())).toEqual(new Set(doubled));
});
