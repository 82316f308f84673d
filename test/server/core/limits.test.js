// The limits that docs/api.md states. access/badInput.test.js covers those of single fields.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';

import noop from 'lodash/noop.js';
import times from 'lodash/times.js';

import { generateEmail, startTestServer, waitUntil } from '../../support/server.js';
import { openTestSocket } from '../../support/socket.js';

const MEGABYTE = 1024 * 1024;
const REQUESTS_PER_MINUTE = 50;

const server = await startTestServer({ REQUESTS_PER_MINUTE, LOG_LEVEL: 'silent' });
after(server.close);
const { admin, addUser } = await server.createFacility();
const { routes } = server.app.wardlark;

/** Sends `limit` + 1 copies of a request at once, and resolves to the codes of those that get 429. */
const exceedRateLimit = async (limit, request) => {
  const responses = await Promise.all(times(limit + 1, () => server.app.inject(request)));
  return responses
    .filter(({ statusCode }) => statusCode === 429)
    .map(response => response.json().code);
};

const getHeaders = ({ accessToken }) => ({ authorization: `Bearer ${accessToken}` });

test('the general rate limit counts each person separately', async () => {
  const request = { url: '/facility', headers: getHeaders(await addUser('nurse')) };
  assert.deepEqual(await exceedRateLimit(REQUESTS_PER_MINUTE, request), ['rate_limited']);
  assert.equal((await admin.request('GET', '/facility')).status, 200);
});

test('before sign-in, the general rate limit counts each address separately', async () => {
  const request = { url: '/openapi.json', headers: { 'x-forwarded-for': '192.0.2.1' } };
  assert.deepEqual(await exceedRateLimit(REQUESTS_PER_MINUTE, request), ['rate_limited']);
  assert.equal((await server.anonymous.request('GET', '/health')).status, 200);
});

for (const { method, url, rateLimit } of routes.filter(route => route.rateLimit)) {
  test(`${method} ${url} gets 429 after ${rateLimit} requests in a minute`, async () => {
    const headers = getHeaders(await addUser('admin'));
    assert.deepEqual(await exceedRateLimit(rateLimit, { method, url, headers }), ['rate_limited']);
  });
}

test('a sixth password reset request for one email gets 429', async () => {
  const body = { email: generateEmail('unknown') };
  const requestReset = () => server.anonymous.post('/auth/forgot-password', body);
  await Promise.all(times(5, requestReset));
  await assert.rejects(requestReset(), { status: 429, code: 'too_many_attempts' });
});

for (const { url, bodyLimit = MEGABYTE } of [
  { url: '/departments' },
  ...routes.filter(route => route.body && route.bodyLimit),
]) {
  test(`POST ${url} gets 413 for a stated length over ${bodyLimit / MEGABYTE} MB, unread`, async () => {
    const headers = { ...getHeaders(admin), 'content-length': `${bodyLimit + 1}` };
    const response = await server.app.inject({ method: 'POST', url, headers, body: {} });
    assert.deepEqual([response.statusCode, response.json().code], [413, 'too_large']);
  });
}

test('a list takes 200 ids, and no more', async () => {
  const listByIds = count => admin.get(`/departments?ids=${times(count, () => randomUUID())}`);
  assert.deepEqual(await listByIds(200), { items: [] });
  await assert.rejects(listByIds(201), { status: 422 });
});

test('a URL over 16 KB gets 431', () =>
  assert.rejects(admin.get(`/facility?${'x'.repeat(16 * 1024)}`), { status: 431 }));

test('a frame over 64 KB closes the socket with 1009', async () => {
  const connection = await openTestSocket(admin);
  connection.socket.send('x'.repeat(64 * 1024 + 1));
  assert.equal(await connection.waitForCloseCode(), 1009);
});

test('a socket that never reads its responses is closed', async () => {
  const { socket, send } = await openTestSocket(admin);
  socket.on('error', noop).pause();
  const frame = { type: 'unknown', clientId: 'x'.repeat(60_000) };
  const sendUntilClosed = waitUntil(() => {
    if (socket.bufferedAmount < MEGABYTE) times(20, () => send(frame));
    return server.app.websocketServer.clients.size === 0;
  });
  await assert.doesNotReject(sendUntilClosed.finally(() => socket.terminate()));
});
