import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

/** What a user can see and do on one phone. Screens under the current one are out of reach. */
export function phoneOn(page) {
  const role = (kind, name) => page.getByRole(kind, { name, exact: true });
  const phone = {
    page,
    button: (name) => role('button', name).last(),
    field: (name) => role('textbox', name),
    heading: (name) => role('heading', name),
    text: (words) =>
      page.getByText(words).and(page.locator(':not([aria-hidden=true] *):visible')).first(),
    tap: (name) => phone.button(name).click(),
    tab: (name) => role('tab', name).click(),
    choose: (name, label) => role('combobox', name).selectOption({ label }),
    /** Changes what the dev panel sets: GPS, permissions, offline and so on. */
    set: (conditions) => page.evaluate((change) => window.setConditions(change), conditions),

    async fill(values) {
      for (const [name, value] of Object.entries(values)) await phone.field(name).fill(value);
    },

    /** Works in any language. */
    async signIn({ user, password }) {
      await page.locator('input[autocomplete=email]').fill(user.email);
      await page.locator('input[type=password]').fill(password);
      await page.keyboard.press('Enter');
    },

    /** Scales text and nothing else by 130%, as a phone's text-size setting does. */
    enlargeText: () =>
      page.addStyleTag({ content: '[dir=auto]:not([aria-hidden]), input, textarea { zoom: 1.3 }' }),

    async expectAccessible() {
      // A phone detaches the tabs and screens that are covered. A browser only marks them.
      const detaching = await page.addStyleTag({
        content: '[aria-hidden=true], [aria-hidden=true] * { visibility: hidden !important }',
      });
      const { violations } = await new AxeBuilder({ page })
        .options({ iframes: false })
        .setLegacyMode()
        .analyze();
      await detaching.evaluate((style) => style.remove());
      const serious = violations.filter(({ impact }) => ['serious', 'critical'].includes(impact));
      expect(serious.map(({ id, nodes }) => [id, nodes.map(({ html }) => html)])).toEqual([]);
    },
  };
  return phone;
}
