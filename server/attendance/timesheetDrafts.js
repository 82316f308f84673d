import groupBy from 'lodash/groupBy.js';

import { listUncoveredSpans } from '../../domain/attendance/index.js';
import { getInstantRange } from '../../domain/index.js';
import { queryTable } from '../database/index.js';

const PERIOD_SETTINGS = ['payPeriod', 'payPeriodAnchor', 'timezone'];

const listUncoveredUserIds = (context, { start, end }) => {
  const coveringTimesheets = queryTable(context, 'timesheets')
    .where('end', '>', start)
    .where('start', '<', end)
    .whereRaw('user_id = time_entries.user_id and start <= clock_in and clock_in < "end"');
  return queryTable(context, 'timeEntries')
    .where('clockIn', '>=', start)
    .where('clockIn', '<', end)
    .whereNotExists(coveringTimesheets)
    .groupBy('userId')
    .orderBy('userId')
    .pluck('user_id');
};

/**
 * Adds a draft for each part of the pay period that none of a person's timesheets covers.
 * Without `userId`, it does so for everyone who has an entry in such a part.
 */
export const createMissingDrafts = async (context, { from, to }, userId) => {
  const { id: facilityId, timezone } = context.facility;
  const range = getInstantRange(from, to, timezone);
  const userIds = userId ? [userId] : await listUncoveredUserIds(context, range);
  if (userIds.length === 0) return;
  const timesheets = await queryTable(context, 'timesheets')
    .whereIn('userId', userIds)
    .where('end', '>', range.start)
    .where('start', '<', range.end)
    .select('userId', 'start', 'end');

  const timesheetsByUser = groupBy(timesheets, 'userId');
  const drafts = userIds.flatMap(id =>
    listUncoveredSpans(range, timesheetsByUser[id] ?? [], timezone).map(span => ({
      ...span,
      facilityId,
      userId: id,
    }))
  );
  // A concurrent request may have added the same drafts.
  if (drafts.length > 0) await context.db('timesheets').insert(drafts).onConflict().ignore();
};

/** Drafts are made again from the new settings. Every other timesheet keeps its span. */
export const deleteOutdatedDrafts = async (context, { before, after }) => {
  if (PERIOD_SETTINGS.some(name => before[name] !== after[name])) {
    await queryTable(context, 'timesheets').where({ status: 'draft' }).delete();
  }
};
