import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inspect } from 'node:util';

import { createOversizedValue, listOddRequests, needsUpperBound } from './oddValues.js';
import { getRouteName, listRouteFields, replaceField } from './routeTable.js';
import { startAccessServer } from './support.js';

const EXPECTED_STATUSES = [200, 201, 401, 403, 404, 409, 413, 422];

// A conflicting punch or dose is still a statement that work or care happened, so it is kept.
const KEPT_TABLES_BY_CODE = {
  not_clocked_in: ['punches'],
  period_locked: ['punches'],
  dose_already_recorded: ['mar_entries', 'audit_events'],
};

const { site, routes, send, prepareRequest } = await startAccessServer();

const listPartialWrites = ({ status, text, writes }) => {
  if (status < 300 || writes.length === 0) return [];
  const keptTables = KEPT_TABLES_BY_CODE[JSON.parse(text).code] ?? [];
  // A failed password counts towards the attempt limit.
  return writes.filter(({ tableName }) => ![...keptTables, 'attempt_counters'].includes(tableName));
};

for (const route of routes.filter(each => listRouteFields(each).length > 0)) {
  test(`${getRouteName(route)} answers odd values with no 500 and no partial write`, async () => {
    const failures = [];
    for (const request of listOddRequests(await prepareRequest(route), listRouteFields(route))) {
      const response = await send(route, request, site.caller);
      if (!EXPECTED_STATUSES.includes(response.status) || listPartialWrites(response).length > 0) {
        failures.push(
          inspect({ request, response }, { depth: 4, maxStringLength: 100, breakLength: Infinity })
        );
      }
    }
    assert.deepEqual(failures, []);
  });

  test(`${getRouteName(route)} bounds every field, and answers 422 past the bound`, async () => {
    const request = await prepareRequest(route);
    for (const field of listRouteFields(route).filter(needsUpperBound)) {
      const oversized = replaceField(request, field.path, createOversizedValue(field));
      assert.equal((await send(route, oversized, site.caller)).status, 422, field.path);
    }
  });
}
