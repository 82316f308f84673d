import { assertShiftLength, resolveShiftTimes } from '../../domain/scheduling/index.js';
import { getRecord, insertRecord, queryTable, updateRecord } from '../database/index.js';
import { publishChange } from '../live/index.js';

const assertTypeLength = type =>
  assertShiftLength(resolveShiftTimes({ ...type, date: '1970-01-01' }, 'UTC'));

/** Creates a type, or replaces the fields of the type `id`. */
export const saveShiftType = async (context, fields, id = undefined) => {
  assertTypeLength(fields);
  const type = await (id
    ? updateRecord(context, 'shiftTypes', id, fields)
    : insertRecord(context, 'shiftTypes', fields));
  await publishChange(context, 'shift-types', [type.id]);
  return type;
};

/** Also deletes the type's minimums. Shifts keep their times. */
export const deleteShiftType = async (context, id) => {
  const type = await getRecord(context, 'shiftTypes', id);
  await queryTable(context, 'shiftTypes').where({ id }).delete();
  await publishChange(context, 'shift-types', [id]);
  await publishChange(context, 'staffing-minimums', undefined, { permission: 'shifts.manage' });
  return type;
};

export const saveMinimum = async (context, fields) => {
  const [minimum] = await context
    .db('staffingMinimums')
    .insert({ ...fields, facilityId: context.facility.id }, '*')
    .onConflict(['facilityId', 'departmentId', 'role', 'shiftTypeId'])
    .merge(['counts']);
  await publishChange(context, 'staffing-minimums', [minimum.id], { permission: 'shifts.manage' });
  return minimum;
};
