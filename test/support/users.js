import { hash } from '@node-rs/argon2';
import once from 'lodash/once.js';

import { createHttpClient } from '../../dev/httpClient.js';
import { SAMPLE_PASSWORD } from '../../dev/localServer.js';
import { createSession } from '../../server/accounts/sessions.js';
import { createUsers } from '../../server/accounts/users.js';

const getPasswordHash = once(() => hash(SAMPLE_PASSWORD));

/**
 * Resolves to an HTTP client with a new user's fields. It skips the invitation's mail and the
 * password's hashing, which would take most of a test's time.
 */
export const createSignedInUser = async (server, facility, fields) => {
  const passwordHash = await getPasswordHash();
  const { accessToken, refreshToken, user } = await server.db.transaction(async db => {
    const context = { ...server.app.wardlark.createContext(), db, facility };
    const [{ id, authUid }] = await createUsers(context, [{ ...fields, invitePending: false }]);
    await db('credentials').insert({ authUid, passwordHash });
    return createSession(context, id);
  });
  const login = { email: user.email, password: SAMPLE_PASSWORD };
  const renewToken = async () => (await server.anonymous.post('/auth/login', login)).accessToken;
  return Object.assign(createHttpClient(server.url, accessToken, renewToken), user, {
    refreshToken,
  });
};
