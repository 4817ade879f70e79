import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { type Look, wear } from '../screens/camera';
import { STORE_TOUR, TOURS, walk } from '../screens/catalogue';
import type { Scene } from '../screens/device';
import { layoutFaults } from '../screens/layoutFaults';
import { WORDING } from '../screens/wording';
import { commerceTest } from './commerceFixtures';
import { expect, test } from './fixtures';

async function seriousViolations(page: Page, colorScheme: 'light' | 'dark') {
  await wear(page, `320-${colorScheme}`);
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  // The themes differ only in colour.
  const { violations } = await (colorScheme === 'dark' ? axe.withRules('color-contrast') : axe).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id} (${colorScheme}): ${node.html} ${node.failureSummary}`),
    );
}

async function faultsOfLayout(page: Page, look: Look) {
  await wear(page, look);
  const faults = await page.evaluate(layoutFaults, [...WORDING.en.keys()]);
  return faults.map((fault) => `${fault} (${look})`);
}

async function visit({ name, page }: Scene) {
  const faults = [
    ...(await faultsOfLayout(page, 'large-text')),
    ...(await faultsOfLayout(page, '320-light')),
    ...(await seriousViolations(page, 'dark')),
    ...(await seriousViolations(page, 'light')),
  ];
  expect.soft(faults, name).toEqual([]);
}

// English has the longer words, and Korean left in it can be told at once.
const locale = 'en';

for (const [name, tour] of Object.entries(TOURS)) {
  test(`every scene of ${name} is accessible`, ({ stack, phone }) =>
    walk(tour, { stack, phone, locale, visit }));
}

commerceTest('every scene of store is accessible', ({ stack, shopper }) =>
  walk(STORE_TOUR, { stack, phone: shopper, locale, visit }),
);
