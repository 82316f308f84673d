import omit from 'lodash/omit.js';
import pick from 'lodash/pick.js';

import { resolvePunch } from '../../domain/attendance/index.js';
import { ApiError } from '../../domain/index.js';
import { insertRecord, listPage, queryTable, updateRecord } from '../database/index.js';
import { publishChange } from '../live/index.js';
import { assertUserFilter, lockAttendance, REVIEW_PERMISSION } from './access.js';
import { getEntry, listAdjacentEntries, saveEntry } from './entryStore.js';
import { isPeriodLocked } from './timesheets.js';

const CONFLICT_MESSAGES = {
  not_clocked_in: 'No time entry is open at the time in at; the punch is kept for review',
  period_locked: 'at is in a submitted or approved timesheet; the punch is kept for review',
};

const publishPunch = (context, id) =>
  publishChange(context, 'punches', [id], { permission: REVIEW_PERMISSION });

/** Resolves to `{ outcome, entryId, changedEntries }`. */
const applyPunch = async (context, punch) => {
  const entries = await listAdjacentEntries(context, punch.userId, punch.at);
  const { openedEntry, closedEntry, ...result } = resolvePunch(entries, punch, context.now);
  // An open entry's period is never locked, even when its clock-out falls in one that is.
  const isClosingPunch = punch.kind === 'out' && closedEntry;
  if (!isClosingPunch && (await isPeriodLocked(context, punch.userId, punch.at))) {
    return { outcome: 'period_locked', entryId: null, changedEntries: [] };
  }

  const changedEntries = [];
  if (closedEntry) {
    const before = entries.find(({ id }) => id === closedEntry.id);
    const action = isClosingPunch ? 'clock_out' : 'close';
    changedEntries.push(await saveEntry(context, action, { before, entry: closedEntry }));
  }
  if (openedEntry)
    changedEntries.push(await saveEntry(context, 'clock_in', { entry: openedEntry }));
  return { ...result, changedEntries };
};

const storePunch = async (context, punch) => {
  const { changedEntries, ...result } = await applyPunch(context, punch);
  const values = { ...omit(punch, 'forgotClockOut'), ...result, receivedAt: context.now };
  const { needsReview } = await insertRecord(context, 'punches', values);
  if (needsReview) await publishPunch(context, punch.id);
  return { ...result, changedEntries };
};

/**
 * Stores the caller's punch once, however often it is sent, and resolves to its entry.
 * A conflict resolves to an ApiError, because throwing it would roll the stored punch back.
 */
export const recordPunch = async (context, kind, body) => {
  const identity = { id: body.id, kind, userId: context.user.id };
  await lockAttendance(context, identity.userId);
  const storedPunch = await queryTable(context, 'punches').where(identity).first();
  const result = storedPunch ?? (await storePunch(context, { ...body, ...identity }));

  const { outcome, entryId, changedEntries = [] } = result;
  if (CONFLICT_MESSAGES[outcome]) return new ApiError(409, outcome, CONFLICT_MESSAGES[outcome]);
  const entry = changedEntries.at(-1) ?? (await getEntry(context, entryId));
  const otherEntries = changedEntries.filter(({ id }) => id !== entryId);
  return otherEntries.length > 0 ? { ...entry, related: { 'time-entries': otherEntries } } : entry;
};

export const listPunches = async (context, query) => {
  await assertUserFilter(context, query.userId);
  const punches = queryTable(context, 'punches').where(pick(query, 'userId', 'needsReview'));
  return listPage(punches, query, { orderBy: ['at', 'id'], order: 'desc' });
};

export const reviewPunch = async (context, id) => {
  const punch = await updateRecord(context, 'punches', id, { reviewedBy: context.user.id });
  await publishPunch(context, id);
  return punch;
};
