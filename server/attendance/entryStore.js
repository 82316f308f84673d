import minBy from 'lodash/minBy.js';

import {
  findLatestEntry,
  getEntryMinutes,
  listEntryFlags,
  MAX_OPEN_MINUTES,
} from '../../domain/attendance/index.js';
import { addMinutes, getElapsedMinutes, getInstantRange } from '../../domain/index.js';
import { recordAudit } from '../accounts/index.js';
import { insertRecord, listPage, queryTable, updateRecord } from '../database/index.js';
import { publishChange } from '../live/index.js';
import { queryOverlappingShifts } from '../scheduling/index.js';
import { assertUserFilter, getReviewAudience, getVisibleRecord, queryVisible } from './access.js';

const MAX_EARLY_MINUTES = 120;

const addCurrentFlags = ({ now }, entry) => ({ ...entry, flags: listEntryFlags(entry, now) });

export const getEntry = async (context, id) =>
  addCurrentFlags(context, await getVisibleRecord(context, 'timeEntries', id));

/** The person's last non-empty entry that starts by `at`, and the first that starts after it. */
export const listAdjacentEntries = (context, userId, at) => {
  const queryNearest = (operator, order) =>
    queryTable(context, 'timeEntries')
      .where({ userId })
      .where('clockIn', operator, at)
      .whereRaw('clock_out is distinct from clock_in')
      .orderBy('clockIn', order)
      .limit(1);
  return context.db.unionAll([queryNearest('<=', 'desc'), queryNearest('>', 'asc')], true);
};

export const listEntries = async (context, query) => {
  const { from, to, userId, latest, flagged } = query;
  const { user, now } = context;
  const { timezone } = context.facility;
  await assertUserFilter(context, userId);

  const entries = queryVisible(context, 'timeEntries');
  if (userId) entries.where({ userId });
  if (from) entries.where('clockIn', '>=', getInstantRange(from, from, timezone).start);
  if (to) entries.where('clockIn', '<', getInstantRange(to, to, timezone).end);
  if (latest) {
    const adjacentEntries = await listAdjacentEntries(context, userId ?? user.id, now);
    entries.where({ id: findLatestEntry(adjacentEntries, now)?.id ?? null });
  }
  if (flagged) {
    entries.whereRaw("(flags <> '{}' or (clock_out is null and clock_in < ?))", [
      addMinutes(now, -MAX_OPEN_MINUTES),
    ]);
  }
  const page = await listPage(entries, query, { orderBy: ['clockIn', 'id'] });
  return { ...page, items: page.items.map(entry => addCurrentFlags(context, entry)) };
};

export const listEntryChanges = async (context, id, query) => {
  await getEntry(context, id);
  const events = queryTable(context, 'auditEvents').where({
    resource: 'time-entries',
    recordId: id,
  });
  return listPage(events, query, { orderBy: ['seq'], order: 'desc' });
};

/** Of the person's shifts that are in progress or about to start, the one with the nearest start. */
const findShiftId = async (context, { userId, clockIn }) => {
  const span = { start: clockIn, end: addMinutes(clockIn, MAX_EARLY_MINUTES) };
  const shifts = await queryOverlappingShifts(context, span).where({
    assigneeId: userId,
    draft: false,
  });
  return minBy(shifts, ({ start }) => Math.abs(getElapsedMinutes(start, clockIn)))?.id ?? null;
};

// Hundreds of people punch at a change of shift, so managers hear only of what they must review.
const getEntryAudience = ({ now }, before, after) => {
  const isFlagged = [before, after].some(entry => entry && listEntryFlags(entry, now).length > 0);
  const { userId, editedBy } = after;
  return isFlagged || editedBy ? getReviewAudience(userId) : { userIds: [userId] };
};

/** Stores, audits and announces `entry`. `before` is its stored row, unless it is new. */
export const saveEntry = async (context, action, { before, entry, reason }) => {
  const values = { ...entry, minutes: getEntryMinutes(entry), version: (before?.version ?? 0) + 1 };
  if (entry.clockIn !== before?.clockIn) values.shiftId = await findShiftId(context, entry);
  const after = before
    ? await updateRecord(context, 'timeEntries', before.id, values)
    : await insertRecord(context, 'timeEntries', values);

  await recordAudit(context, 'time-entries', action, { before, after: { ...after, reason } });
  await publishChange(
    context,
    'time-entries',
    [after.id],
    getEntryAudience(context, before, after)
  );
  return addCurrentFlags(context, after);
};
