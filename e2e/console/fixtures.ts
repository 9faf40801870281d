import AxeBuilder from '@axe-core/playwright';
import { expect, test as base } from '../support/fixtures';

export { expect };

export const press = (page, name) => page.getByRole('button', { name, exact: true }).click();
export const follow = (page, name) => page.getByRole('link', { name }).click();

export async function signIn(page, email, password) {
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password').fill(password);
  await press(page, 'Sign in');
}

/** Waits for the text, then holds the page to axe and to its width, on a phone and on a laptop. */
export async function expectPage(page, text) {
  await expect(page.getByRole('main').getByText(text).first()).toBeVisible();
  await page.waitForLoadState();
  for (const width of [360, 1280]) {
    await page.setViewportSize({ width, height: 800 });
    expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBeLessThanOrEqual(
      width,
    );
  }
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  expect(violations.map(({ id, nodes }) => [id, nodes[0].html])).toEqual([]);
}

export const test = base.extend({
  /** A page at the console, signed in as a sysadmin. */
  page: async ({ page, server }, use) => {
    const faults = [];
    page.on('pageerror', (error) => faults.push(error.message));
    page.on('console', (message) => {
      if (message.text().includes('Content Security Policy')) faults.push(message.text());
    });
    const { user, password } = await server.as('sysadmin', 'ST', { fullName: 'Dewi Anggraini' });
    await page.goto(`${server.url}/admin`);
    await signIn(page, user.email, password);
    await use(page);
    expect(faults).toEqual([]);
  },
});
