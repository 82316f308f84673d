import { assertPermission, createNotFoundError, hasPermission } from '../../domain/index.js';
import { acquireLock, getRecord, queryTable } from '../database/index.js';

export const REVIEW_PERMISSION = 'timesheets.review';

/** Serializes one person's punches, entry edits and timesheet actions. */
export const lockAttendance = (context, userId) => acquireLock(context, `attendance:${userId}`);

/** The `audience` of a change that concerns `userId` and the managers. */
export const getReviewAudience = userId => ({ userIds: [userId], permission: REVIEW_PERMISSION });

/** Starts a query on the rows of `table` that the caller may read: staff read only their own. */
export const queryVisible = (context, table) => {
  const { user } = context;
  const ownerFilter = hasPermission(user, REVIEW_PERMISSION) ? {} : { userId: user.id };
  return queryTable(context, table).where(ownerFilter);
};

export const getVisibleRecord = async (context, table, id) => {
  const record = await queryVisible(context, table).where({ id }).first();
  if (!record) throw createNotFoundError(table, id);
  return record;
};

/** Throws unless the caller may read the records of `userId`, an optional list filter. */
export const assertUserFilter = async (context, userId) => {
  if (!userId || userId === context.user.id) return;
  await getRecord(context, 'users', userId);
  assertPermission(context.user, REVIEW_PERMISSION);
};
