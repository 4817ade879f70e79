import { test as base, expect, type Page } from '@playwright/test';
import { newPhone, type PhoneOptions } from '../support/phone';
import { type Stack, type StackOptions, startStack } from '../support/stack';
import { type Entry, webBuildOf } from '../support/webBuild';

interface Fixtures {
  entry: Entry;
  stackOptions: StackOptions;
  /** This test's own server, which also serves the app. */
  stack: Stack;
  /** Opens the app on one more device. An uncaught error in it fails the test. */
  phone: (options?: PhoneOptions) => Promise<Page>;
}

export const test = base.extend<Fixtures>({
  entry: ['app', { option: true }],
  stackOptions: [{}, { option: true }],

  async stack({ entry, stackOptions }, use) {
    const stack = await startStack({ web: webBuildOf(entry), ...stackOptions });
    await use(stack);
    await stack.close();
  },

  async phone({ browser, stack }, use) {
    const pages: Page[] = [];
    const errors: string[] = [];
    await use(async (options = {}) => {
      const page = await newPhone(browser, stack.platform.publicUrl, options);
      pages.push(page);
      page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
      await page.goto(options.path ?? '/');
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
    expect(errors).toEqual([]);
  },
});

export { expect };
