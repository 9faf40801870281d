import { test as base, expect } from '@playwright/test';
import { withDevTools } from '@runut/dev/server/with-dev-tools';
import { startTestServer } from '@runut/server/test/server';
import { phoneOn } from './phone';

export { expect };

export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  server: async ({}, use) => {
    const server = await startTestServer({ wrap: withDevTools });
    await use(server);
    await server.close();
  },

  /** Opens the app on a fresh phone, signed in as `account` if one is given. */
  openPhone: async ({ browser, server }, use) => {
    const contexts = [];
    const crashes = [];
    await use(async (account, { conditions = {}, ...options } = {}) => {
      const context = await browser.newContext({
        viewport: { width: 390, height: 800 },
        ...options,
      });
      contexts.push(context);
      await context.addInitScript(
        (initial) => {
          if (window === window.top) localStorage['runut.conditions'] ??= JSON.stringify(initial);
        },
        { serverUrl: server.url, ...conditions },
      );
      // When the app comes from a running bundler, an edit must not reload it under the test.
      await context.routeWebSocket(/./, () => undefined);
      const page = await context.newPage();
      page.on('pageerror', (error) => crashes.push(error.stack));
      await page.goto(process.env.APP_URL);
      const phone = phoneOn(page);
      if (account) await phone.signIn(account);
      return phone;
    });
    for (const context of contexts) await context.close();
    expect(crashes).toEqual([]);
  },
});
