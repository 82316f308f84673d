import { assertManualTimes } from '../../domain/attendance/index.js';
import { ApiError, assertVersion } from '../../domain/index.js';
import { getRecord, queryTable } from '../database/index.js';
import { publishChange } from '../live/index.js';
import { getReviewAudience, lockAttendance } from './access.js';
import { getEntry, saveEntry } from './entryStore.js';
import { isPeriodLocked } from './timesheets.js';

const lockEntry = async (context, id, version) => {
  const { userId } = await getEntry(context, id);
  await lockAttendance(context, userId);
  const entry = await getEntry(context, id);
  assertVersion(entry, version);
  return entry;
};

const saveManualEntry = async (context, before, { reason, ...fields }) => {
  const entry = { ...before, ...fields, editedBy: context.user.id, flags: [] };
  assertManualTimes(entry, context.now);
  for (const { userId, clockIn } of before ? [before, entry] : [entry]) {
    if (await isPeriodLocked(context, userId, clockIn)) {
      const message = `clockIn ${clockIn} is in a submitted or approved timesheet`;
      throw new ApiError(409, 'entry_locked', message);
    }
  }
  // No ids: the entry may fall in a period that has no timesheet until it is next listed.
  await publishChange(context, 'timesheets', undefined, getReviewAudience(entry.userId));
  return saveEntry(context, before ? 'update' : 'create', { before, entry, reason });
};

export const updateEntry = async (context, id, { version, ...changes }) =>
  saveManualEntry(context, await lockEntry(context, id, version), changes);

/** A resend of `fields.id` stores no second entry, but applies times that were changed meanwhile. */
export const createManualEntry = async (context, fields) => {
  const { id, userId, clockIn, clockOut, reason } = fields;
  await getRecord(context, 'users', userId);
  await lockAttendance(context, userId);
  const stored = id && (await queryTable(context, 'timeEntries').where({ id, userId }).first());
  if (!stored) return saveManualEntry(context, undefined, { ...fields, source: 'manual' });
  if (stored.clockIn === clockIn && stored.clockOut === clockOut) return getEntry(context, id);
  return updateEntry(context, id, { version: 1, clockIn, clockOut, reason });
};

/** Clears the entry's flags. It changes no time, so a locked timesheet allows it. */
export const acceptEntry = async (context, id, { version }) => {
  const before = await lockEntry(context, id, version);
  if (before.flags.includes('missed_clock_out')) {
    throw new ApiError(409, 'clock_out_needed', `Time entry ${id} needs its real clockOut`);
  }
  return saveEntry(context, 'accept', { before, entry: { ...before, flags: [] } });
};
