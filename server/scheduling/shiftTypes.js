import { assertShiftLength, resolveShiftTimes } from '../../domain/scheduling/index.js';
import { getRecord, insertRecord, queryTable, updateRecord } from '../database/index.js';
import { publishChange } from '../live/index.js';

const DEFAULT_TYPES = [
  { startTime: '07:00', endTime: '15:00', names: { en: 'Early', es: 'Mañana' } },
  { startTime: '15:00', endTime: '23:00', names: { en: 'Late', es: 'Tarde' } },
  { startTime: '23:00', endTime: '07:00', names: { en: 'Night', es: 'Noche' } },
];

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

/** When a facility is first given a name, adds the default types in the caller's language. */
export const addDefaultShiftTypes = async (context, { before, after }) => {
  if (before.name || !after.name || (await queryTable(context, 'shiftTypes').first())) return;
  for (const { names, ...times } of DEFAULT_TYPES) {
    const name = names[context.user.language];
    await saveShiftType(context, { ...times, name, code: name[0] });
  }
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
