import cloneDeep from 'lodash/cloneDeep.js';
import noop from 'lodash/noop.js';

import { ApiError, assertPermission, parseBody } from '../../domain/index.js';
import { createMemoryDatabase } from './database.js';
import { WRITES } from './writes.js';

const FACILITY_DEFAULTS = {
  name: 'Test House',
  timezone: 'Europe/London',
  locationEnabled: false,
  geofenceMeters: 200,
  firstWeekday: 1,
  minRestHours: 11,
  maxConsecutiveDays: 6,
  defaultWeeklyHours: 40,
  payPeriod: 'biweekly',
  payPeriodAnchor: '2024-01-01',
};

const USER_DEFAULTS = {
  active: true,
  invitePending: false,
  weeklyHours: null,
  language: 'en',
  notifyDoses: true,
  notifyShifts: true,
  notifyMessages: true,
  quietOffShift: false,
};

/**
 * One facility in memory behind the app's API interface. It lists any resource, and applies the
 * rules in domain/ to the writes in writes.js. Any password signs in.
 */
export const createMemoryServer = () => {
  const frameHandlers = new Set();
  const sendFrame = frame => frameHandlers.forEach(handleFrame => handleFrame(frame));
  const database = createMemoryDatabase((resource, id) =>
    sendFrame({ type: 'records.changed', resource, ids: [id] })
  );
  const facility = database.saveRecord('facilities', FACILITY_DEFAULTS);
  const department = database.saveRecord('departments', { name: 'Maple wing' });
  const signedInUserIds = new Set();

  const getCaller = userId => {
    if (!signedInUserIds.has(userId)) throw new ApiError(401, 'unauthorized', 'No valid token');
    return database.getRecord('users', userId);
  };

  const addRecord = (user, resource, rawBody) => {
    const { permission, schema, prepare } = WRITES[resource];
    assertPermission(user, permission);
    const body = parseBody(schema, cloneDeep(rawBody));
    const context = { database, facility, user };
    return (
      database.findRecord(resource, body.id) ??
      database.saveRecord(resource, prepare(context, body))
    );
  };

  const api = {
    setListeners: noop,

    signIn: async (serverUrl, path, { email }) => {
      const user = database.listRecords('users').find(each => each.email === email);
      if (!user) throw new ApiError(401, 'invalid_credentials', 'email or password is incorrect');
      signedInUserIds.add(user.id);
      return { accountId: user.id, user };
    },

    revokeAccounts: async isUnused => {
      for (const userId of [...signedInUserIds].filter(isUnused)) signedInUserIds.delete(userId);
    },

    request: async (accountId, { method = 'GET', path, query = {}, body }) => {
      const user = getCaller(accountId);
      const resource = path.slice(1);
      if (method === 'GET') {
        const records = database.listRecords(resource);
        return { items: records.filter(({ id }) => query.ids?.includes(id) ?? true) };
      }
      if (method === 'POST' && WRITES[resource]) return addRecord(user, resource, body);
      throw new ApiError(404, 'not_found', `No route ${method} ${path}`);
    },

    openSocket: async (accountId, { onOpen, onFrame }) => {
      getCaller(accountId);
      const timer = setTimeout(onOpen);
      frameHandlers.add(onFrame);
      const close = () => {
        clearTimeout(timer);
        frameHandlers.delete(onFrame);
      };
      return { send: noop, close };
    },
  };

  const addUser = (role, fields = {}) => {
    const name = `${role}-${database.listRecords('users').length}`;
    const identity = {
      name,
      role,
      email: `${name}@example.org`,
      facilityId: facility.id,
      departmentIds: [department.id],
    };
    return database.saveRecord('users', { ...USER_DEFAULTS, ...identity, ...fields });
  };

  return { api, database, facility, department, addUser, sendFrame, signedInUserIds };
};
