// Every id that a route takes, replaced one at a time with another facility's.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import get from 'lodash/get.js';
import map from 'lodash/map.js';

import { createPopulatedFacility } from '../../support/populatedFacility.js';
import { getRouteName, isIdSchema, listRouteFields, replaceField } from './routeTable.js';
import { startAccessServer } from './support.js';
import { buildValidRequest, getRouteRecord } from './validRequests.js';

const UUID_PATTERN = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;

// These ids are compared with the caller's own records, and never looked up.
const STATUS_BY_COMPARED_FIELD = {
  'POST /schedule-notices/dismiss body.ids[0]': 200,
  'POST /shift-requests body.targetUserId': 409,
  'POST /supply-txns body.shownTxnId': 409,
};

const { server, site, routes, send, prepareRequest } = await startAccessServer();
const otherSite = await createPopulatedFacility(server);
await otherSite.setCallerRole('admin');

const listIds = value => JSON.stringify(value).match(UUID_PATTERN) ?? [];

const otherRows = await server
  .db('test.writes')
  .whereRaw('strpos(content::text, ?) > 0', [otherSite.facility.id]);
const otherIds = new Set(listIds(otherRows));

/** The ids of the other facility that a response reveals, beyond those in its request. */
const listRevealedIds = (request, { text }) =>
  listIds(text).filter(id => otherIds.has(id) && !listIds(request).includes(id));

const isNewRecordId = path => /^body.*\.id$/.test(path);

const getOtherId = async (route, path) => {
  if (path === 'body.id') return getRouteRecord(route, otherSite).id;
  if (path === 'body.interventions[0].id') return otherSite.intervention.id;
  return get(await buildValidRequest(route, otherSite), path);
};

const listExpectedStatuses = (route, path) => {
  const comparisonStatus = STATUS_BY_COMPARED_FIELD[`${getRouteName(route)} ${path}`];
  if (comparisonStatus) return [comparisonStatus, 404];
  if (path.startsWith('query')) return [200, 404];
  return isNewRecordId(path) ? [409] : [404];
};

for (const route of routes) {
  const routeName = getRouteName(route);

  test(`${routeName} neither returns nor changes another facility's records`, async () => {
    const { text, writes } = await send(route, await prepareRequest(route), site.caller);
    assert.deepEqual(
      listIds([text, writes]).filter(id => otherIds.has(id)),
      []
    );
  });

  for (const { path } of listRouteFields(route).filter(({ schema }) => isIdSchema(schema))) {
    test(`${routeName} does not reach another facility through ${path}`, async () => {
      const otherId = await getOtherId(route, path);
      assert.ok(otherIds.has(otherId), `The valid request has no stored id at ${path}`);
      const request = replaceField(await prepareRequest(route), path, otherId);
      const response = await send(route, request, site.caller);

      const { status, text, writes } = response;
      assert.ok(listExpectedStatuses(route, path).includes(status), `${status}: ${text}`);
      assert.deepEqual(listRevealedIds(request, response), []);
      assert.ok(!listIds(writes).includes(otherId), `A written row has ${otherId}`);
    });
  }

  if (route.query?.properties.ids) {
    test(`${routeName} is empty when narrowed to another facility's ids`, async () => {
      const otherRequest = { ...(await buildValidRequest(route, otherSite)), query: {} };
      const { items } = JSON.parse((await send(route, otherRequest, otherSite.caller)).text);
      assert.notEqual(items.length, 0);
      const request = { ...(await prepareRequest(route)), query: { ids: map(items, 'id').join() } };
      assert.deepEqual(JSON.parse((await send(route, request, site.caller)).text), { items: [] });
    });
  }
}

test("a shift cannot be handed to another facility's staff", async () => {
  const swap = { type: 'swap', shiftId: site.shift.id, targetUserId: otherSite.colleague.id };
  await assert.rejects(site.caller.post('/shift-requests', swap), { status: 404 });
});
