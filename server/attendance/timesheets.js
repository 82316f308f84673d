import {
  assertTimesheetAction,
  canApproveTimesheet,
  getPayPeriod,
  getStatusAfterAction,
  LOCKED_STATUSES,
} from '../../domain/attendance/index.js';
import { ApiError, assertPermission, getLocalDate, PERMISSIONS } from '../../domain/index.js';
import { getRecord, listPage, queryTable, updateRecord } from '../database/index.js';
import { publishChange } from '../live/index.js';
import {
  assertUserFilter,
  getReviewAudience,
  getVisibleRecord,
  lockAttendance,
  queryVisible,
  REVIEW_PERMISSION,
} from './access.js';
import { createMissingDrafts } from './timesheetDrafts.js';

export const isPeriodLocked = async (context, userId, instant) => {
  const timesheet = await queryTable(context, 'timesheets')
    .where({ userId })
    .where('start', '<=', instant)
    .where('end', '>', instant)
    .first('status');
  return LOCKED_STATUSES.includes(timesheet?.status);
};

export const getTimesheet = (context, id) => getVisibleRecord(context, 'timesheetRecords', id);

/** The period defaults to the current one, and the user to the caller. */
export const listTimesheets = async (context, query) => {
  const { facility, user, now } = context;
  const { ids, status, all } = query;
  const date = query.date ?? (ids || status ? null : getLocalDate(now, facility.timezone));
  const userId = query.userId ?? (ids || all ? null : user.id);
  if (all) assertPermission(user, REVIEW_PERMISSION);
  await assertUserFilter(context, userId);

  const timesheets = queryVisible(context, 'timesheetRecords');
  if (userId) timesheets.where({ userId });
  if (status) timesheets.where({ status });
  if (date) {
    const period = getPayPeriod(facility, date);
    await createMissingDrafts(context, period, userId);
    timesheets.where('periodEnd', '>=', period.from).where('periodStart', '<=', period.to);
  }
  return listPage(timesheets, query, { orderBy: ['start', 'id'] });
};

// A deactivated person cannot sign in, so a manager submits their last timesheet.
const assertSubmitter = async (context, userId) => {
  if (userId !== context.user.id && (await getRecord(context, 'users', userId)).active) {
    throw new ApiError(403, 'forbidden', `Only user ${userId} can submit this timesheet`);
  }
};

const assertApprover = async (context, userId) => {
  const reviewers = await queryTable(context, 'users').whereIn(
    'role',
    PERMISSIONS[REVIEW_PERMISSION]
  );
  if (!canApproveTimesheet(context.user, { userId }, reviewers)) {
    throw new ApiError(403, 'own_timesheet', "Another manager must approve the caller's timesheet");
  }
};

/** `action` is submit, approve or return. */
export const applyTimesheetAction = async (context, id, action, { comment }) => {
  const { userId, start, end } = await getTimesheet(context, id);
  if (action === 'submit') await assertSubmitter(context, userId);
  if (action === 'approve') await assertApprover(context, userId);

  await lockAttendance(context, userId);
  const entries = await queryTable(context, 'timeEntries')
    .where({ userId })
    .where('clockIn', '>=', start)
    .where('clockIn', '<', end);
  assertTimesheetAction(await getRecord(context, 'timesheets', id), entries, action);
  await updateRecord(context, 'timesheets', id, {
    status: getStatusAfterAction(action),
    comment: comment || null,
    decidedBy: action === 'submit' ? null : context.user.id,
  });

  const audience = getReviewAudience(userId);
  await publishChange(context, 'timesheets', [id], audience);
  if (action === 'submit') {
    // Managers were not told of ordinary punches, and must not approve from outdated entries.
    await publishChange(
      context,
      'time-entries',
      entries.map(entry => entry.id),
      audience
    );
  }
  return getTimesheet(context, id);
};
