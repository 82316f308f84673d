import noop from 'lodash/noop.js';
import omit from 'lodash/omit.js';

import { ApiError } from '../../domain/index.js';
import { createMutex } from '../utilities/index.js';

/**
 * `{ serverUrl, accessToken, refreshToken }` by account id, as one keychain value. It holds the
 * signed-in person, and anyone who signed out with work still to send.
 */
export const createCredentialStore = keychain => {
  const runExclusive = createMutex();
  let cache = null;

  // A failed read is not an empty keychain: that would sign the person out, perhaps while offline.
  const load = async () => {
    try {
      cache ??= JSON.parse(await keychain.read()) ?? {};
      return cache;
    } catch (error) {
      throw new ApiError(0, 'keychain_unreadable', `Keychain read failed: ${error.message}`);
    }
  };

  const save = async all => {
    await keychain.write(JSON.stringify(all));
    cache = all;
  };

  return {
    getAll: () => runExclusive(load),
    // A new sign-in replaces a value that still cannot be read.
    set: (accountId, credentials) =>
      runExclusive(async () => save({ ...(await load().catch(noop)), [accountId]: credentials })),
    /** Compare-and-swap, so a late response cannot undo a newer sign-in. A null `next` removes. */
    replace: (accountId, expected, next) =>
      runExclusive(async () => {
        const all = await load();
        if (all[accountId]?.refreshToken !== expected.refreshToken) return;
        await save(next ? { ...all, [accountId]: next } : omit(all, [[accountId]]));
      }),
  };
};
