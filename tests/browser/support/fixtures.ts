import { test as baseTest, expect, type BrowserContextOptions, type Page } from '@playwright/test';

import { getLaunchOptions, openAppPage } from '../../support/browser';
import type { TestUser } from '../../support/builders';

/** Chromium's own message for a request that is in flight when a test goes offline. */
const DISCONNECTED_MESSAGE = 'Failed to load resource: net::ERR_INTERNET_DISCONNECTED';

interface Fixtures {
  /** Opens the app at `path` on a phone of its own. Any console error there fails the test. */
  openApp: (user: TestUser | null, path?: string, options?: BrowserContextOptions) => Promise<Page>;
}

export const test = baseTest.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  launchOptions: [({}, provide) => provide(getLaunchOptions()), { scope: 'worker' }],

  async openApp({ browser }, provide) {
    const pages: Page[] = [];
    const errors: string[] = [];

    await provide(async (user, path = '/', options = {}) => {
      const page = await openAppPage(browser, user, options);
      pages.push(page);
      page.on('pageerror', (error) => errors.push(error.message));
      page.on('console', (message) => {
        if (message.type() === 'error' && message.text() !== DISCONNECTED_MESSAGE)
          errors.push(`${message.text()} (${message.location().url})`);
      });
      await page.goto(path);
      return page;
    });

    expect(errors).toEqual([]);
    await Promise.all(pages.map((page) => page.context().close()));
  },
});
