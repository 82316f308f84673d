import { startTestServer } from '../../support/server.js';
import { expect, test } from './fixtures.js';
import { launchPhone } from './phone.js';

/** Restarts the app online. It then follows the server's clock. */
export const restartOnHome = async phone => {
  phone.relay.reconnect();
  await phone.page.goto(phone.origin);
  await phone.waitForSync();
};

/**
 * Gives the tests of a file or describe block one server and one sign-in. `setUp` receives
 * `{ server, openPhone }`, like a test. Each test starts on Home, and must create its own records.
 */
export const setUpSharedPhones = setUp => {
  let server;
  let phones;
  let isFirstTest;

  test.beforeAll(async ({ browser }) => {
    phones = [];
    isFirstTest = true;
    server = await startTestServer();
    const openPhone = async (user, contextOptions) => {
      const phone = await launchPhone(browser, server, contextOptions);
      phones.push(phone);
      await phone.signIn(user);
      return phone;
    };
    await setUp({ server, openPhone });
  });

  test.beforeEach(async () => {
    if (!isFirstTest) await Promise.all(phones.map(restartOnHome));
    isFirstTest = false;
  });

  test.afterEach(() => expect(phones.flatMap(phone => phone.pageErrors)).toEqual([]));

  test.afterAll(async () => {
    await Promise.all(phones.map(phone => phone.close()));
    await server.close();
  });
};
