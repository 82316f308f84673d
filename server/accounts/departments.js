import { getRecord, insertRecord, updateRecord } from '../database/index.js';
import { publishChange } from '../live/index.js';

const completeDepartmentChange = async (context, before, after) => {
  await context.callHook('onDepartmentChange', context, { before, after });
  await publishChange(context, 'departments', [after.id]);
  return after;
};

export const createDepartment = async (context, fields) =>
  completeDepartmentChange(context, null, await insertRecord(context, 'departments', fields));

export const updateDepartment = async (context, id, fields) => {
  const before = await getRecord(context, 'departments', id, { lock: true });
  const after = await updateRecord(context, 'departments', id, fields);
  return completeDepartmentChange(context, before, after);
};
