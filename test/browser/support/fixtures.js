import { AxeBuilder } from '@axe-core/playwright';
import { test as baseTest, expect } from '@playwright/test';

import { startTestServer } from '../../support/server.js';
import { launchPhone } from './phone.js';

export { expect };

export const test = baseTest.extend({
  // Playwright requires a destructuring pattern as a fixture's first parameter.
  // eslint-disable-next-line no-empty-pattern
  server: async ({}, provide) => {
    const server = await startTestServer();
    await provide(server);
    await server.close();
  },

  /** `openPhone(user, contextOptions)` signs `user` in, if given. An uncaught error fails a test. */
  openPhone: async ({ browser, server }, provide) => {
    const phones = [];
    await provide(async (user, contextOptions) => {
      const phone = await launchPhone(browser, server, contextOptions);
      phones.push(phone);
      if (user) await phone.signIn(user);
      return phone;
    });
    await Promise.all(phones.map(phone => phone.close()));
    expect(phones.flatMap(phone => phone.pageErrors)).toEqual([]);
  },
});

/** Fails on a serious axe violation, and saves build/screenshots/`name`.png for review. */
export const checkScreen = async ({ page }, name) => {
  await page.screenshot({ path: `build/screenshots/${name}.png` });
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)} ${nodes[0].failureSummary}`);
  expect.soft(seriousViolations, `axe on ${name}`).toEqual([]);
};
