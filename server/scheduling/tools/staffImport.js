import groupBy from 'lodash/groupBy.js';
import union from 'lodash/union.js';

import { planStaffImport, toMatchKey } from '../../../domain/scheduling/tools/index.js';
import { createDepartment, inviteUsers, updateUser } from '../../accounts/index.js';
import { acquireLock, queryTable } from '../../database/index.js';
import { assertPreviewed, completePreview } from './previews.js';

export const previewStaffImport = async (context, body) => {
  const emails = body.rows
    .flat()
    .filter(text => text.includes('@'))
    .map(text => text.toLowerCase());
  const stored = {
    caller: context.user,
    users: await queryTable(context, 'userRecords'),
    departments: await queryTable(context, 'departments').orderBy('name'),
    takenEmails: await context
      .db('users')
      .whereRaw('email = any(?)', [emails])
      .whereNot({ facilityId: context.facility.id })
      .pluck('email'),
  };
  return completePreview(planStaffImport(body, stored));
};

export const importStaff = async (context, body) => {
  await acquireLock(context, 'users');
  const preview = await previewStaffImport(context, body);
  assertPreviewed(preview, body.digest);

  const newIdsByKey = new Map();
  for (const name of preview.newDepartmentNames) {
    newIdsByKey.set(toMatchKey(name), (await createDepartment(context, { name })).id);
  }
  const toFields = ({ changes, newDepartmentNames }) => {
    const newIds = newDepartmentNames.map(name => newIdsByKey.get(toMatchKey(name)));
    return {
      ...changes,
      departmentIds: changes.departmentIds && union(changes.departmentIds, newIds),
    };
  };
  const { added = [], updated = [] } = groupBy(preview.items, 'outcome');
  await inviteUsers(context, added.map(toFields));
  for (const item of updated) await updateUser(context, item.userId, toFields(item));
  return preview.counts;
};
