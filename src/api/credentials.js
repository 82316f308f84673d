import omit from 'lodash/omit.js';

import { createMutex } from '../utilities/index.js';

/**
 * `{ serverUrl, accessToken, refreshToken }` by account id, as one keychain value. It holds the
 * signed-in person, and anyone who signed out with work still to send.
 */
export const createCredentialStore = keychain => {
  const runExclusive = createMutex();
  let cache = null;

  // An unreadable keychain leads to the sign-in page, and is read again on the next call.
  const load = async () => {
    cache ??= await keychain
      .read()
      .then(JSON.parse)
      .catch(() => null);
    return cache ?? {};
  };

  const update = getNext =>
    runExclusive(async () => {
      const next = getNext(await load());
      await keychain.write(JSON.stringify(next));
      cache = next;
    });

  return {
    getAll: () => runExclusive(load),
    set: (accountId, credentials) => update(all => ({ ...all, [accountId]: credentials })),
    /** Compare-and-swap, so a late response cannot undo a newer sign-in. A null `next` removes. */
    replace: (accountId, expected, next) =>
      update(all => {
        if (all[accountId]?.refreshToken !== expected.refreshToken) return all;
        return next ? { ...all, [accountId]: next } : omit(all, [[accountId]]);
      }),
  };
};
