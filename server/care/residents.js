import { endAwayPeriod, startAwayPeriod } from '../../domain/care/index.js';
import { ApiError, assertVersion, getLocalDate } from '../../domain/index.js';
import { recordAudit } from '../accounts/index.js';
import { getRecord, insertRecord, updateRecord } from '../database/index.js';
import { publishChange } from '../live/index.js';
import { hasChanges, INITIAL_VERSION, isRepeatedCreate } from './queries.js';

/** Serializes a write with the resident's discharge. Take it before any other row lock. */
export const lockResident = (context, id) => getRecord(context, 'residents', id, { lock: true });

export const assertResidentActive = ({ id, status }) => {
  if (status !== 'active') {
    throw new ApiError(409, 'resident_discharged', `Resident ${id} has status ${status}`);
  }
};

const assertBirthDate = ({ now, facility }, dob) => {
  const today = getLocalDate(now, facility.timezone);
  if (dob > today) {
    throw new ApiError(422, 'dob_in_future', `dob (${dob}) is after ${today}`, { field: 'dob' });
  }
};

const completeResidentChange = async (context, action, change) => {
  await recordAudit(context, 'residents', action, change);
  await context.callHook('onResidentChange', context, change);
  await publishChange(context, 'residents', [change.after.id]);
  return change.after;
};

const applyChanges = async (context, action, before, changes) => {
  if (!hasChanges(before, changes)) return before;
  const after = await updateRecord(context, 'residents', before.id, {
    ...changes,
    // The driver would encode an array as a PostgreSQL array, not as JSON.
    awayPeriods: JSON.stringify(changes.awayPeriods ?? before.awayPeriods),
    version: before.version + 1,
  });
  return completeResidentChange(context, action, { before, after });
};

export const updateResident = async (context, id, { version, ...fields }) => {
  const before = await lockResident(context, id);
  assertVersion(before, version);
  if (fields.dob) assertBirthDate(context, fields.dob);

  const changes = { ...(fields.allergies?.length > 0 && { noKnownAllergies: false }), ...fields };
  if (!fields.status || fields.status === before.status) {
    return applyChanges(context, 'update', before, changes);
  }
  return fields.status === 'discharged'
    ? applyChanges(context, 'discharge', before, {
        ...changes,
        dischargedAt: context.now,
        awayPeriods: endAwayPeriod(before, context.now),
      })
    : applyChanges(context, 'readmit', before, { ...changes, dischargedAt: null });
};

export const createResident = async (context, { id, ...fields }) => {
  if (await isRepeatedCreate(context, 'residents', { id })) {
    return updateResident(context, id, { ...fields, version: INITIAL_VERSION });
  }
  assertBirthDate(context, fields.dob);
  const after = await insertRecord(context, 'residents', { id, ...fields });
  return completeResidentChange(context, 'create', { before: null, after });
};

export const markResidentAway = async (context, id, until) => {
  const before = await lockResident(context, id);
  assertResidentActive(before);
  const awayPeriods = startAwayPeriod(before, context.now, until);
  return applyChanges(context, 'away', before, { awayPeriods });
};

export const markResidentReturned = async (context, id) => {
  const before = await lockResident(context, id);
  const awayPeriods = endAwayPeriod(before, context.now);
  return applyChanges(context, 'return', before, { awayPeriods });
};
