import type { Page } from '@playwright/test';
import { type LocalCommerce, startLocalCommerce } from '../../dev/server/commerce';
import type { PhoneOptions } from '../support/phone';
import { test as base } from './fixtures';

interface Fixtures {
  /** Filled in once the server listens. */
  server: { url: string };
  local: LocalCommerce;
  /** A phone whose ads and billing reach `local`. */
  shopper: (options: PhoneOptions) => Promise<Page>;
}

/** The dev entry, on a server that trusts this test's ad network and stores. */
export const commerceTest = base.extend<Fixtures>({
  entry: 'dev',
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  server: ({}, use) => use({ url: '' }),

  async local({ server }, use) {
    const local = await startLocalCommerce({ serverUrl: () => server.url });
    await use(local);
    local.close();
  },

  stackOptions: ({ local }, use) => use({ commerce: local.commerce }),

  async shopper({ server, local, stack, phone }, use) {
    server.url = stack.url;
    const pages: Page[] = [];
    await use(async ({ path = '/store', ...options }) => {
      const page = await phone({ ...options, path: '/health' });
      pages.push(page);
      // The page's content policy lets it call only its own origin.
      await page.route('**/local-commerce/**', async (route) => {
        const url = `http://127.0.0.1:${local.port}${new URL(route.request().url()).pathname}`;
        await route.fulfill({ response: await route.fetch({ url }) });
      });
      await page.goto(path);
      return page;
    });
    await Promise.all(pages.map((page) => page.unrouteAll({ behavior: 'ignoreErrors' })));
  },
});
