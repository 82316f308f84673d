import assert from 'node:assert/strict';
import { after } from 'node:test';

import memoize from 'lodash/memoize.js';

import { startTestServer } from '../../support/server.js';
import { ROLES_BY_ROUTE_NAME } from './expectedRoles.js';
import { createPopulatedFacility } from '../../support/populatedFacility.js';
import { getRouteName } from './routeTable.js';
import { startSandbox } from './sandbox.js';
import { buildValidRequest } from './validRequests.js';

export const assertSuccess = ({ status, text }) => assert.ok(status < 300, `${status}: ${text}`);

/** Starts a server with a populated facility and a sandbox, for the length of the test file. */
export const startAccessServer = async () => {
  const server = await startTestServer();
  const sandbox = await startSandbox(server);
  after(() => sandbox.close().then(server.close));
  const site = await createPopulatedFacility(server);

  const getVerifiedRequest = memoize(async route => {
    const request = await buildValidRequest(route, site);
    assertSuccess(await sandbox.send(route, request, site.caller));
    return request;
  });

  /** Gives the caller a role that may use `route`, and resolves to a request proven to succeed. */
  const prepareRequest = async route => {
    await site.setCallerRole(ROLES_BY_ROUTE_NAME[getRouteName(route)]?.[0] ?? 'care_staff');
    return getVerifiedRequest(route);
  };
  return { ...server.app.wardlark, server, site, send: sandbox.send, prepareRequest };
};
