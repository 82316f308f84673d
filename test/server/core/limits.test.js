// The limits that docs/api.md states. access/badInput.test.js covers those of single fields.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';

import noop from 'lodash/noop.js';
import times from 'lodash/times.js';

import { addDays } from '../../../domain/index.js';
import { generateEmail, startTestServer, waitUntil } from '../../support/server.js';
import { openTestSocket } from '../../support/socket.js';

const MEGABYTE = 1024 * 1024;
const REQUESTS_PER_MINUTE = 50;

const server = await startTestServer({ REQUESTS_PER_MINUTE, LOG_LEVEL: 'silent' });
after(server.close);
const { admin, facility, department, addUser } = await server.createFacility();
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

const FIRST_DATE = addDays(server.clock.now().slice(0, 10), 2);

const requestDateRange = (method, path, dayCount) => {
  const range = {
    departmentId: department.id,
    from: FIRST_DATE,
    to: addDays(FIRST_DATE, dayCount - 1),
  };
  return method === 'GET'
    ? admin.get(`${path}?${new URLSearchParams(range)}`)
    : admin.post(path, range);
};

for (const [method, path, limit] of [
  ['GET', '/shifts', 400],
  ['POST', '/shifts/publish', 400],
  ['POST', '/shifts/open-shortfalls', 62],
  ['POST', '/shift-fills/preview', 56],
  ['GET', '/rota-exports/csv', 56],
]) {
  test(`${method} ${path} gets 422 for more than ${limit} days`, () =>
    assert.rejects(requestDateRange(method, path, limit + 1), {
      status: 422,
      details: { field: 'to', limit },
    }));
}

test('a fill and an export of too many shifts get 413', async () => {
  await server.db.raw(
    `insert into shifts (facility_id, department_id, start, "end", role, status)
     select ?, ?, ?, ?, 'nurse', 'open' from generate_series(1, 12001)`,
    [facility.id, department.id, `${FIRST_DATE}T07:00Z`, `${FIRST_DATE}T15:00Z`]
  );
  await assert.rejects(requestDateRange('POST', '/shift-fills/preview', 1), {
    status: 413,
    details: { limit: 12_000 },
  });
  await assert.rejects(requestDateRange('GET', '/rota-exports/pdf', 1), {
    status: 413,
    details: { limit: 5000 },
  });
});

for (const [description, limit, rows] of [
  ['cells', 200_000, times(501, () => times(400, () => 'x'))],
  [
    'shifts',
    5000,
    [['Name', 'Role', FIRST_DATE], ...times(5001, () => ['Open', 'Nurse', '07:00-15:00'])],
  ],
]) {
  test(`an import of more than ${limit} ${description} gets 413`, () =>
    assert.rejects(admin.post('/rota-imports/preview', { departmentId: department.id, rows }), {
      status: 413,
      details: { limit },
    }));
}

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
