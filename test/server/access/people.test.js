// Every route against each kind of person in one facility.
import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';

import isEmpty from 'lodash/isEmpty.js';

import { ROLES } from '../../../domain/index.js';
import { PUBLIC_ROUTE_NAMES, ROLES_BY_ROUTE_NAME } from './expectedRoles.js';
import { PRIVATE_TEXT } from '../../support/populatedFacility.js';
import { getRouteName } from './routeTable.js';
import { assertSuccess, startAccessServer } from './support.js';
import { buildValidRequest } from './validRequests.js';

const { site, routes, send } = await startAccessServer();
const protectedRoutes = routes.filter(route => !PUBLIC_ROUTE_NAMES.includes(getRouteName(route)));

const assertRefusal = ({ status, writes }, expectedStatus) =>
  assert.deepEqual({ status, writes }, { status: expectedStatus, writes: [] });

const testEachRoute = checkRoute => {
  for (const route of protectedRoutes) test(getRouteName(route), () => checkRoute(route));
};

/** Sends the caller's request as `client`, with and without its filters. */
const assertRecordsHidden = async (route, client, records) => {
  const request = await buildValidRequest(route, site);
  const responses = [];
  for (const query of isEmpty(request.query) ? [{}] : [request.query, {}]) {
    const { status, text, writes } = await send(route, { ...request, query }, client);
    for (const { id } of records) {
      if (id === request.params.id) assert.ok([403, 404].includes(status), `${status}: ${text}`);
      assert.ok(!text.includes(`"id":"${id}"`), `The response has record ${id}: ${text}`);
      assert.ok(!JSON.stringify(writes).includes(id), `The request changed record ${id}`);
    }
    responses.push(text);
  }
  return responses.join();
};

test('expectedRoles.js lists exactly the routes of the route table', () => {
  assert.deepEqual(
    [...PUBLIC_ROUTE_NAMES, ...Object.keys(ROLES_BY_ROUTE_NAME)].sort(),
    routes.map(getRouteName).sort()
  );
});

for (const role of ROLES) {
  describe(`role ${role} succeeds where it is listed, and gets 403 elsewhere`, () => {
    before(() => site.setCallerRole(role));
    testEachRoute(async route => {
      const response = await send(route, await buildValidRequest(route, site), site.caller);
      if (ROLES_BY_ROUTE_NAME[getRouteName(route)].includes(role)) assertSuccess(response);
      else assertRefusal(response, 403);
    });
  });
}

describe('a request without a token gets 401', () => {
  testEachRoute(async route =>
    assertRefusal(await send(route, await buildValidRequest(route, site), {}), 401)
  );
});

describe("a deactivated administrator's token gets 401", () => {
  let formerAdmin;
  before(async () => {
    formerAdmin = await site.addUser('admin');
    await site.admin.patch(`/users/${formerAdmin.id}`, { active: false });
  });
  testEachRoute(async route =>
    assertRefusal(await send(route, await buildValidRequest(route, site), formerAdmin), 401)
  );
});

const chatRecords = [site.room, site.message, site.urgentMessage, site.upload];

describe("a nurse cannot read or change drafts, or colleagues' requests, hours and rooms", () => {
  const { draft, sentSwap, receivedSwap, sickReport, notice } = site;
  const { timeEntry, punch, timesheet, submittedTimesheet } = site;
  const records = [
    ...[draft, sentSwap, receivedSwap, sickReport, notice],
    ...[timeEntry, punch, timesheet, submittedTimesheet],
    ...chatRecords,
  ];
  testEachRoute(async route => {
    const text = await assertRecordsHidden(route, site.nurse, records);
    assert.doesNotMatch(text, new RegExp(`${PRIVATE_TEXT}|sick|${site.colleague.email}`));
  });
});

describe("an administrator cannot read or change the messages of others' rooms", () => {
  testEachRoute(route => assertRecordsHidden(route, site.admin, chatRecords.slice(1)));
});
