import noop from 'lodash/noop.js';

import { ApiError, CLOSE_CODES } from '../../domain/index.js';
import { createCredentialStore } from './credentials.js';
import { buildUrl, createAuthHeaders, createOfflineError, sendForm, sendJson } from './http.js';
import { connectSocket } from './socket.js';

// A slower round trip says too little about the server's clock.
const MAX_CLOCK_SAMPLE_MS = 3000;

const createUnauthorizedError = () => new ApiError(401, 'unauthorized', 'No valid token');

/** The API interface. Calls name an account, because unsent work is sent as its author. */
export const createApi = ({ keychain, files }) => {
  const credentialStore = createCredentialStore(keychain);
  const pendingRefreshes = new Map();
  let listeners = { onClockOffset: noop, onUnauthorized: noop };

  const callServer = async (
    { serverUrl, accessToken },
    { method = 'GET', path, query, ...rest }
  ) => {
    const sentAt = Date.now();
    const url = buildUrl(serverUrl, path, query);
    const { body, serverTime } = await sendJson(url, { method, accessToken, ...rest });
    if (Date.now() - sentAt < MAX_CLOCK_SAMPLE_MS) {
      listeners.onClockOffset(Date.parse(serverTime) - sentAt);
    }
    return body;
  };

  const postPublic = (serverUrl, path, body) =>
    callServer({ serverUrl }, { method: 'POST', path, body });

  const logOut = ({ serverUrl, refreshToken }) =>
    postPublic(serverUrl, '/auth/logout', { refreshToken });

  const findCredentials = async accountId => (await credentialStore.getAll())[accountId];

  const getCredentials = async accountId => {
    const credentials = await findCredentials(accountId);
    if (credentials) return credentials;
    listeners.onUnauthorized(accountId);
    throw createUnauthorizedError();
  };

  // Only the server's 401 removes the tokens. Any other failure leaves the person signed in.
  const rotateTokens = async (accountId, rejected) => {
    const current = await getCredentials(accountId);
    if (current.refreshToken !== rejected.refreshToken) return;
    const { serverUrl } = current;
    try {
      const body = { refreshToken: current.refreshToken };
      const { accessToken, refreshToken } = await postPublic(serverUrl, '/auth/refresh', body);
      await credentialStore.replace(accountId, current, { serverUrl, accessToken, refreshToken });
    } catch (error) {
      if (error.status !== 401) throw error;
      await credentialStore.replace(accountId, current, null);
    }
  };

  const refreshCredentials = async (accountId, rejected) => {
    if (!pendingRefreshes.has(accountId)) {
      const refresh = rotateTokens(accountId, rejected).finally(() =>
        pendingRefreshes.delete(accountId)
      );
      pendingRefreshes.set(accountId, refresh);
    }
    await pendingRefreshes.get(accountId);
    return getCredentials(accountId);
  };

  const callAuthorized = async (accountId, call) => {
    const credentials = await getCredentials(accountId);
    try {
      return await call(credentials);
    } catch (error) {
      if (error.status !== 401) throw error;
      return call(await refreshCredentials(accountId, credentials));
    }
  };

  return {
    postPublic,

    setListeners: nextListeners => {
      listeners = nextListeners;
    },

    /** Posts to an /auth route that returns tokens. Resolves to `{ accountId, user }`. */
    signIn: async (serverUrl, path, body) => {
      const { accessToken, refreshToken, user } = await postPublic(serverUrl, path, body);
      const accountId = `${user.id}@${serverUrl}`;
      const replaced = await findCredentials(accountId).catch(noop);
      await credentialStore.set(accountId, { serverUrl, accessToken, refreshToken });
      if (replaced) logOut(replaced).catch(noop);
      return { accountId, user };
    },

    /** Revokes and forgets the tokens of each stored account for which `isUnused` is true. */
    revokeAccounts: async isUnused => {
      const accounts = Object.entries(await credentialStore.getAll().catch(() => ({})));
      const revocations = accounts
        .filter(([accountId]) => isUnused(accountId))
        .map(async ([accountId, credentials]) => {
          await logOut(credentials);
          await credentialStore.replace(accountId, credentials, null);
        });
      await Promise.allSettled(revocations);
    },

    /** `request` is `{ method, path, query, body, timeoutMs }`. Resolves to the response body. */
    request: (accountId, request) =>
      callAuthorized(accountId, credentials => callServer(credentials, request)),

    /** Posts `file`, a device file `{ path, name, mime }`. `onProgress` gets a fraction. */
    upload: (accountId, { path, query, file, signal, onProgress }) =>
      callAuthorized(accountId, async ({ serverUrl, accessToken }) => {
        const form = new FormData();
        form.append('file', await files.createFormPart(file));
        const options = { form, accessToken, signal, onProgress };
        return (await sendForm(buildUrl(serverUrl, path, query), options)).body;
      }),

    /** Saves the response to the device file at `filePath`. */
    download: (accountId, { path, query, filePath }) =>
      callAuthorized(accountId, async ({ serverUrl, accessToken }) => {
        const url = buildUrl(serverUrl, path, query);
        const status = await files.download(url, createAuthHeaders(accessToken), filePath);
        if (status === 0) throw createOfflineError();
        if (status !== 200) throw new ApiError(status, 'download_failed', `GET ${path}: ${status}`);
      }),

    /** Resolves to `{ send, close }`. After a refused token, `onClose` follows one refresh. */
    openSocket: async (accountId, { onOpen, onFrame, onClose }) => {
      const credentials = await getCredentials(accountId);
      const socketUrl = credentials.serverUrl.replace(/^http/, 'ws');
      return connectSocket(buildUrl(socketUrl, '/ws', { token: credentials.accessToken }), {
        onOpen,
        onFrame,
        onClose: async code => {
          const isTokenRefused = code === CLOSE_CODES.UNAUTHORIZED;
          if (isTokenRefused) await refreshCredentials(accountId, credentials).catch(noop);
          onClose();
        },
      });
    },
  };
};
