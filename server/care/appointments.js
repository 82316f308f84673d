import map from 'lodash/map.js';

import { ApiError, assertVersion, getLocalTime, resolveWallTime } from '../../domain/index.js';
import { getRecord, insertRecord, queryTable, updateRecord } from '../database/index.js';
import { publishChange } from '../live/index.js';
import { hasChanges, INITIAL_VERSION, isRepeatedCreate } from './queries.js';
import { assertResidentActive, lockResident } from './residents.js';

const findFollowUp = (context, followUpOf) =>
  queryTable(context, 'appointments').where({ followUpOf }).whereNot('status', 'cancelled').first();

const assertFollowUpOrder = (original, followUp) => {
  if (followUp.start <= original.start) {
    const message = `The follow-up's start (${followUp.start}) must be after ${original.start}`;
    throw new ApiError(422, 'follow_up_too_early', message);
  }
};

const insertAppointment = async (context, fields) => {
  const appointment = await insertRecord(context, 'appointments', fields);
  await publishChange(context, 'appointments', [appointment.id]);
  return appointment;
};

/** Idempotent: a request that equals the existing follow-up returns it. */
const createFollowUp = async (context, original, { id, ...fields }) => {
  assertFollowUpOrder(original, fields);
  const existing = await findFollowUp(context, original.id);
  if (existing && !hasChanges(existing, fields)) return existing;
  return insertAppointment(context, { id, ...fields, followUpOf: original.id });
};

/** Repeats the appointment at the same wall time on `followUpDate`, if one is given. */
const attachFollowUp = async (context, appointment, followUpDate) => {
  if (!followUpDate) return appointment;
  const { timezone } = context.facility;
  const { residentId, type, place } = appointment;
  const start = resolveWallTime(followUpDate, getLocalTime(appointment.start, timezone), timezone);
  const followUp = await createFollowUp(context, appointment, { residentId, type, place, start });
  return { ...appointment, related: { appointments: [followUp] } };
};

const applyChanges = async (context, before, fields) => {
  if (!hasChanges(before, fields)) return before;
  const { id, followUpOf, version } = before;
  const after = await updateRecord(context, 'appointments', id, {
    ...fields,
    version: version + 1,
  });
  if (after.status !== 'cancelled') {
    const followUp = await findFollowUp(context, id);
    if (followUp) assertFollowUpOrder(after, followUp);
    if (followUpOf)
      assertFollowUpOrder(await getRecord(context, 'appointments', followUpOf), after);
  }
  await publishChange(context, 'appointments', [id]);
  return after;
};

export const updateAppointment = async (context, id, { version, followUpDate, ...fields }) => {
  const { residentId } = await getRecord(context, 'appointments', id);
  const resident = await lockResident(context, residentId);
  const before = await getRecord(context, 'appointments', id);
  if (version) assertVersion(before, version);
  if (followUpDate || fields.start || fields.status === 'scheduled') assertResidentActive(resident);
  return attachFollowUp(context, await applyChanges(context, before, fields), followUpDate);
};

export const createAppointment = async (context, { id, residentId, followUpOf, ...content }) => {
  if (await isRepeatedCreate(context, 'appointments', { id, residentId })) {
    return updateAppointment(context, id, { ...content, version: INITIAL_VERSION });
  }
  assertResidentActive(await lockResident(context, residentId));
  const { followUpDate, ...details } = content;
  const fields = { id, residentId, ...details };
  const appointment = followUpOf
    ? await createFollowUp(context, await getRecord(context, 'appointments', followUpOf), fields)
    : await insertAppointment(context, fields);
  return attachFollowUp(context, appointment, followUpDate);
};

export const cancelFutureAppointments = async (context, residentId) => {
  const cancelled = await queryTable(context, 'appointments')
    .where({ residentId, status: 'scheduled' })
    .where('start', '>', context.now)
    .update({ status: 'cancelled', version: context.db.raw('version + 1') }, ['id']);
  await publishChange(context, 'appointments', map(cancelled, 'id'));
};
