import groupBy from 'lodash/groupBy.js';
import isEqual from 'lodash/isEqual.js';
import sortBy from 'lodash/sortBy.js';
import uniq from 'lodash/uniq.js';

import { addMinutes } from '../../domain/index.js';
import { summarizeShift } from '../../domain/scheduling/index.js';
import { queryTable } from '../database/index.js';
import { publishChange } from '../live/index.js';
import { queueSchedulingMails } from './mails.js';

const RETENTION_MINUTES = 60 * 24 * 60;

const publishNoticeChanges = (context, rows) => {
  const ids = rows.map(({ id }) => id);
  const userIds = uniq(rows.map(({ userId }) => userId));
  return publishChange(context, 'schedule-notices', ids, { userIds });
};

/** Stores in-app notices of one `kind`. Each is `{ userId, content }`. */
export const createNotices = async (context, kind, notices) => {
  if (notices.length === 0) return;
  const { db, facility, now } = context;
  const rows = await db('scheduleNotices').insert(
    notices.map(notice => ({ ...notice, kind, facilityId: facility.id, createdAt: now })),
    ['id', 'userId']
  );
  await publishNoticeChanges(context, rows);
};

export const queryOwnNotices = context =>
  queryTable(context, 'scheduleNotices').where({ userId: context.user.id });

export const dismissNotices = async (context, ids) => {
  await queryOwnNotices(context).whereIn('id', ids).delete();
  await publishChange(context, 'schedule-notices', ids, { userIds: [context.user.id] });
  return { ids };
};

export const deleteOfferNotices = async (context, shiftId) => {
  const rows = await queryTable(context, 'scheduleNotices')
    .where({ kind: 'offer' })
    .whereRaw("content -> 'shift' ->> 'id' = ?", [shiftId])
    .delete(['id', 'userId']);
  await publishNoticeChanges(context, rows);
};

export const deleteOldNotices = async ({ db, now }) => {
  await db('scheduleNotices').where('createdAt', '<', addMinutes(now, -RETENTION_MINUTES)).delete();
};

// Nobody is notified of a draft, or of a correction to a shift that is over.
const getNotifiedUserId = (shift, now) =>
  shift?.status === 'assigned' && !shift.draft && shift.end > now ? shift.assigneeId : null;

const listPersonalChanges = ({ before, after }, now) => {
  const previousUserId = getNotifiedUserId(before, now);
  const userId = getNotifiedUserId(after, now);
  const previous = summarizeShift(before);
  const shift = summarizeShift(after);
  if (userId && userId === previousUserId) {
    return isEqual(previous, shift) ? [] : [{ userId, type: 'changed', shift, previous }];
  }
  return [
    { userId: previousUserId, type: 'removed', shift: previous },
    { userId, type: 'added', shift },
  ].filter(change => change.userId);
};

/** Gives each affected person one notice and one mail of what `changes` mean for them. */
export const notifyRotaChanges = async (context, changes) => {
  const personalChanges = changes.flatMap(change => listPersonalChanges(change, context.now));
  const changesByUser = groupBy(sortBy(personalChanges, 'shift.start'), 'userId');
  const notices = Object.entries(changesByUser).map(([userId, userChanges]) => ({
    userId,
    content: { changes: userChanges },
  }));
  await createNotices(context, 'rota', notices);
  await queueSchedulingMails(context, 'rota', notices);
};
