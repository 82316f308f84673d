import { randomUUID } from 'node:crypto';

import isEqual from 'lodash/isEqual.js';
import omit from 'lodash/omit.js';

import { ApiError, hasPermission } from '../../domain/index.js';
import { acquireLock, getRecord, listPage, queryTable, updateRecord } from '../database/index.js';
import { publishAccessChange, publishChange } from '../live/index.js';
import { recordAudit, recordAudits } from './audit.js';
import { queueAccountCode } from './codes.js';
import { revokeUserSessions } from './sessions.js';

const PERSONAL_FIELDS = [
  'language',
  'notifyDoses',
  'notifyShifts',
  'notifyMessages',
  'quietOffShift',
];

/** Removes the fields of `record` that the caller may not see. */
export const redactUser = ({ user }, record) => {
  if (record.id === user.id) return record;
  const isManager = hasPermission(user, 'shifts.manage');
  return omit(record, isManager ? PERSONAL_FIELDS : [...PERSONAL_FIELDS, 'email']);
};

export const getUser = (context, id) => getRecord(context, 'userRecords', id);

export const listUsers = async (context, query) => {
  const page = await listPage(queryTable(context, 'userRecords'), query);
  return { ...page, items: page.items.map(record => redactUser(context, record)) };
};

const insertMemberships = ({ db, facility }, users) => {
  const rows = users.flatMap(({ id: userId, departmentIds }) =>
    departmentIds.map(departmentId => ({ facilityId: facility.id, userId, departmentId }))
  );
  return db.batchInsert('userDepartments', rows).transacting(db);
};

const replaceDepartments = async (context, id, departmentIds) => {
  await context.db('userDepartments').where({ userId: id }).delete();
  await insertMemberships(context, [{ id, departmentIds }]);
};

const completeUserChange = async (context, id, before) => {
  const after = await getUser(context, id);
  if (isEqual(before, after)) return after;
  await recordAudit(context, 'users', 'update', { before, after });
  await context.callHook('onUserChange', context, { before, after });
  await publishChange(context, 'users', [id]);
  return after;
};

/** Resolves to the new users, in no particular order. */
export const createUsers = async (context, fieldsList) => {
  if (fieldsList.length === 0) return [];
  const { db, facility } = context;
  const rows = fieldsList.map(fields => ({ ...fields, id: randomUUID(), facilityId: facility.id }));
  const ids = rows.map(({ id }) => id);
  await acquireLock(context, 'users');
  await db('users').insert(rows.map(row => omit(row, 'departmentIds')));
  await insertMemberships(context, rows);

  const users = await queryTable(context, 'userRecords').whereIn('id', ids);
  const changes = users.map(after => ({ before: null, after }));
  await recordAudits(context, 'users', 'create', changes);
  for (const change of changes) await context.callHook('onUserChange', context, change);
  await publishChange(context, 'users', ids);
  return users;
};

const assertAdminRemains = async context => {
  const admin = await queryTable(context, 'users')
    .where({ role: 'admin', active: true, invitePending: false })
    .first();
  if (!admin) throw new ApiError(409, 'last_admin', 'The facility needs one active administrator');
};

export const updateUser = async (context, id, { departmentIds, ...fields }) => {
  await acquireLock(context, 'users');
  const before = await getUser(context, id);
  const isEmailChanged = fields.email !== undefined && fields.email !== before.email;
  // Otherwise an administrator could reset a nurse's password and sign records as that nurse.
  if (isEmailChanged && !before.invitePending) {
    throw new ApiError(409, 'invite_accepted', 'email is fixed once the invitation is accepted');
  }

  await updateRecord(context, 'users', id, fields);
  if (departmentIds) await replaceDepartments(context, id, departmentIds);
  if (before.role === 'admin') await assertAdminRemains(context);
  if (isEmailChanged) await queueAccountCode(context, id, 'invite');
  const after = await completeUserChange(context, id, before);

  if (before.active && !after.active) {
    await context.db('accountCodes').where({ userId: id }).delete();
    await revokeUserSessions(context, id);
  } else if (before.role !== after.role || !isEqual(before.departmentIds, after.departmentIds)) {
    await publishAccessChange(context, id);
  }
  return redactUser(context, after);
};
