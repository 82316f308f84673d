import { publishChange } from '../live/index.js';
import { recordAudit } from './audit.js';
import { createDepartment } from './departments.js';

/**
 * Creates an empty facility and returns its first administrator. Repeating it before that person
 * accepts returns the same administrator, so that an operator can send the invitation again.
 */
export const createFacility = async (context, email) => {
  const { db } = context;
  const existing = await db('users').where({ email }).first();
  if (existing) {
    const { facilityId } = existing;
    const joinedUser = await db('users').where({ facilityId, invitePending: false }).first();
    if (joinedUser) throw new Error(`${email} already belongs to a facility`);
    return existing;
  }
  const [facility] = await db('facilities').insert({}, '*');
  const fields = { facilityId: facility.id, email, name: email.split('@')[0], role: 'admin' };
  const [admin] = await db('users').insert(fields, '*');
  await recordAudit({ ...context, facility }, 'users', 'create', { after: admin });
  return admin;
};

export const updateFacility = async (context, changes) => {
  const { id } = context.facility;
  const before = await context.db('facilities').where({ id }).forNoKeyUpdate().first();
  // `id` keeps the statement valid when `changes` is empty.
  const [after] = await context
    .db('facilities')
    .where({ id })
    .update({ ...changes, id }, '*');
  await recordAudit(context, 'facilities', 'update', { before, after });
  await context.callHook('onFacilityChange', { ...context, facility: after }, { before, after });
  await publishChange(context, 'facilities', [id]);
  return after;
};

/** Skips departments that exist, so that a retry after a lost response succeeds. */
export const setUpFacility = async (context, { departmentNames, ...changes }) => {
  const facility = await updateFacility(context, changes);
  const existingNames = await context
    .db('departments')
    .where({ facilityId: facility.id })
    .pluck('name');
  for (const name of departmentNames) {
    if (!existingNames.includes(name)) await createDepartment({ ...context, facility }, { name });
  }
  return facility;
};
