import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import Ajv from 'ajv';
import times from 'lodash/times.js';

import { startTestServer } from '../../support/server.js';

const server = await startTestServer();
after(server.close);
const { admin, facility, department } = await server.createFacility();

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

for (const [description, contentType, body] of [
  ['cut-off JSON', 'application/json', '{"name":'],
  ['JSON that sets a prototype', 'application/json', '{"name":"a","__proto__":{"b":1}}'],
  ['deeply nested JSON', 'application/json', `{"name":${'['.repeat(1e5)}${']'.repeat(1e5)}}`],
  ['plain text', 'text/plain', 'name'],
  ['an unknown content type', 'application/xml', '<name/>'],
  ['multipart without a boundary', 'multipart/form-data', 'name'],
]) {
  for (const url of ['/departments', '/media', '/spreadsheets']) {
    test(`POST ${url} with ${description} gets 422`, async () => {
      const headers = { authorization: `Bearer ${admin.accessToken}`, 'content-type': contentType };
      const response = await server.app.inject({ method: 'POST', url, headers, body });
      assert.equal(response.statusCode, 422);
    });
  }
}

const { paths } = await server.anonymous.get('/openapi.json');

test('/openapi.json has the body, status and security of every route', () => {
  for (const { method, url, body, multipart, permission, status = 200 } of server.app.wardlark
    .routes) {
    const { requestBody, responses, security } =
      paths[url.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()];
    assert.deepEqual(
      [Boolean(requestBody), Object.keys(responses), security],
      [
        Boolean(body ?? multipart),
        [`${status}`, 'default'],
        permission === 'public' ? [] : undefined,
      ],
      `${method} ${url}`
    );
  }
});

test('the schemas in /openapi.json use only standard keywords', () => {
  const ajv = new Ajv({ strictSchema: true, validateFormats: false });
  const inputs = Object.values(paths)
    .flatMap(Object.values)
    .flatMap(({ parameters = [], requestBody }) => [
      ...parameters,
      ...Object.values(requestBody?.content ?? {}),
    ]);
  assert.notEqual(inputs.length, 0);
  for (const { schema } of inputs) assert.doesNotThrow(() => ajv.compile(schema));
});
