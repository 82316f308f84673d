import {
  allowNull,
  BOOLEAN,
  defineObject,
  defineText,
  ID,
  INSTANT,
  NOTE,
  VERSION,
} from '../index.js';

const PUNCH_FIELDS = { id: ID, at: INSTANT };
const ENTRY_FIELDS = { clockIn: INSTANT, clockOut: allowNull(INSTANT) };
const REASON = defineText(500);

export const clockOutSchema = defineObject(PUNCH_FIELDS, { inGeofence: allowNull(BOOLEAN) });
export const clockInSchema = defineObject(PUNCH_FIELDS, {
  inGeofence: allowNull(BOOLEAN),
  forgotClockOut: BOOLEAN,
});

export const entryReasonSchema = defineObject({ reason: REASON });
export const timeEntrySchema = defineObject(
  { userId: ID, reason: REASON, ...ENTRY_FIELDS },
  { id: ID }
);
export const timeEntryChangesSchema = defineObject(
  { reason: REASON, version: VERSION },
  ENTRY_FIELDS
);

export const timesheetActionSchema = defineObject({}, { comment: NOTE });
