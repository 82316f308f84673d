import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import times from 'lodash/times.js';

import { startTestServer } from '../../support/server.js';
import { openTestSocket } from '../../support/socket.js';

const server = await startTestServer({ REQUESTS_PER_MINUTE: 50 });
after(server.close);
const { admin, facility, department, addUser } = await server.createFacility();

test('a list pages through every record once', async () => {
  await server
    .db('departments')
    .insert(times(1200, index => ({ facilityId: facility.id, name: `Unit ${index}` })));
  const firstPage = await admin.get('/departments');
  const lastPage = await admin.get(`/departments?cursor=${firstPage.next}`);
  const ids = [...firstPage.items, ...lastPage.items].map(({ id }) => id);
  assert.deepEqual([ids.length, new Set(ids).size, lastPage.next], [1201, 1201, undefined]);
});

test('ids narrows a list', async () => {
  assert.deepEqual(await admin.get(`/departments?ids=${department.id}`), { items: [department] });
});

for (const path of [
  '/departments?cursor=x',
  '/departments?cursor=WyJ4Il0',
  '/departments/x',
  '/departments/%E0',
]) {
  test(`GET ${path} gets 422`, () =>
    assert.rejects(admin.get(path), { status: 422, code: 'invalid_input' }));
}

test('a JSON body over 1 MB gets 413', async () => {
  const body = { name: 'x'.repeat(1024 * 1024) };
  await assert.rejects(admin.post('/departments', body), { status: 413, code: 'too_large' });
});

test('the rate limit counts each person separately', async () => {
  const nurse = await addUser('nurse');
  await Promise.all(times(50, () => nurse.get('/facility')));
  await assert.rejects(nurse.get('/facility'), { status: 429, code: 'rate_limited' });
  assert.equal((await admin.get('/facility')).id, facility.id);
});

test('a socket with an invalid token closes with 4401', async () => {
  const socket = await openTestSocket({ baseUrl: server.url, accessToken: 'invalid' });
  assert.equal(await socket.waitForCloseCode(), 4401);
});

test('a malformed frame gets an error and leaves the socket open', async () => {
  const socket = await openTestSocket(admin);
  socket.socket.send('not json');
  socket.send({ type: 'ping' });
  await socket.waitForFrame({ type: 'pong' });
  assert.equal((await socket.waitForFrame({ type: 'error' })).code, 'invalid_input');
});

test("the OpenAPI description comes from the routes' schemas", async () => {
  const { paths } = await admin.get('/openapi.json');
  const { schema } = paths['/departments'].post.requestBody.content['application/json'];
  assert.deepEqual(schema.required, ['name']);
});
