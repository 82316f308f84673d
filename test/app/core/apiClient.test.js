import { createApi } from '../../../src/api/index.js';
import { createMemoryDevice } from '../support/app.js';

const SERVER_URL = 'https://wardlark.example.org';
const UNAUTHORIZED = { code: 'unauthorized', message: 'The access token has expired' };

const createResponse = (status, body, headers = { 'x-wardlark-time': new Date().toISOString() }) =>
  new Response(JSON.stringify(body), { status, headers });

const createTokenResponse = generation =>
  createResponse(200, {
    accessToken: `access-${generation}`,
    refreshToken: `refresh-${generation}`,
    user: { id: 'u' },
  });

/** Signs in against a mocked fetch on which only the second access token is valid. */
const setUpApi = async (handlers = {}) => {
  const routes = {
    '/auth/login': () => createTokenResponse(1),
    '/auth/refresh': jest.fn(() => createTokenResponse(2)),
    '/auth/logout': jest.fn(() => createResponse(200, {})),
    '/shifts': ({ headers }) =>
      headers.authorization === 'Bearer access-2'
        ? createResponse(200, { items: [] })
        : createResponse(401, UNAUTHORIZED),
    ...handlers,
  };
  jest
    .spyOn(global, 'fetch')
    .mockImplementation(async (url, options) => routes[url.slice(SERVER_URL.length)](options));

  const device = createMemoryDevice();
  const api = createApi(device);
  const listeners = { onClockOffset: jest.fn(), onUnauthorized: jest.fn() };
  api.setListeners(listeners);
  const { accountId } = await api.signIn(SERVER_URL, '/auth/login', {});
  const getShifts = () => api.request(accountId, { path: '/shifts' });
  return { api, accountId, routes, listeners, getShifts, readKeychain: device.keychain.read };
};

const failNetwork = () => Promise.reject(new TypeError('Network request failed'));

test('parallel 401s share one refresh', async () => {
  const { getShifts, routes } = await setUpApi();
  expect(await Promise.all([getShifts(), getShifts()])).toEqual([{ items: [] }, { items: [] }]);
  expect(routes['/auth/refresh']).toHaveBeenCalledTimes(1);
});

test('the rotated tokens are written to the keychain', async () => {
  const { getShifts, readKeychain } = await setUpApi();
  await getShifts();
  expect(await readKeychain()).toContain('refresh-2');
});

test('a refused refresh ends the sign-in', async () => {
  const { getShifts, listeners, accountId, readKeychain } = await setUpApi({
    '/auth/refresh': () => createResponse(401, UNAUTHORIZED),
  });
  await expect(getShifts()).rejects.toMatchObject({ status: 401 });
  expect(listeners.onUnauthorized).toHaveBeenCalledWith(accountId);
  expect(await readKeychain()).toBe('{}');
});

test.each([
  ['no response', failNetwork],
  ["a captive portal's 401", () => createResponse(401, {}, {})],
])('a refresh that gets %s keeps the sign-in', async (description, handleRefresh) => {
  const { getShifts, listeners, readKeychain } = await setUpApi({ '/auth/refresh': handleRefresh });
  await expect(getShifts()).rejects.toMatchObject({ code: 'offline' });
  expect(listeners.onUnauthorized).not.toHaveBeenCalled();
  expect(await readKeychain()).toContain('refresh-1');
});

test("a captive portal's 200 is not a success", async () => {
  const { getShifts } = await setUpApi({ '/shifts': () => createResponse(200, {}, {}) });
  await expect(getShifts()).rejects.toMatchObject({ status: 0, code: 'offline' });
});

test('an unused account is revoked on the server and removed from the keychain', async () => {
  const { api, routes, readKeychain } = await setUpApi();
  await api.revokeAccounts(() => true);
  expect(JSON.parse(routes['/auth/logout'].mock.calls[0][0].body)).toEqual({
    refreshToken: 'refresh-1',
  });
  expect(await readKeychain()).toBe('{}');
});

test('a token that could not be revoked is kept for another attempt', async () => {
  const { api, readKeychain } = await setUpApi({ '/auth/logout': failNetwork });
  await api.revokeAccounts(() => true);
  expect(await readKeychain()).toContain('refresh-1');
});

test('a failed keychain read does not sign the person out', async () => {
  const { accountId, listeners, readKeychain } = await setUpApi({
    '/shifts': () => createResponse(200, { items: [] }),
  });
  const read = jest.fn(readKeychain).mockRejectedValueOnce(new Error('E_INTERNAL_ERROR'));
  const restartedApi = createApi({ keychain: { read } });
  restartedApi.setListeners(listeners);
  const getShifts = () => restartedApi.request(accountId, { path: '/shifts' });
  await expect(getShifts()).rejects.toMatchObject({ code: 'keychain_unreadable' });
  expect(await getShifts()).toEqual({ items: [] });
  expect(listeners.onUnauthorized).not.toHaveBeenCalled();
});
