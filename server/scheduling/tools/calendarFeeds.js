import { randomBytes } from 'node:crypto';

import keyBy from 'lodash/keyBy.js';

import { addMinutes, ApiError } from '../../../domain/index.js';
import { findShiftType, getWallTimes } from '../../../domain/scheduling/index.js';
import { hashSecret } from '../../accounts/index.js';
import { queryTable } from '../../database/index.js';
import { TEXTS } from './texts.js';

const HISTORY_MINUTES = 60 * 24 * 60;
const REFRESH_SECONDS = 60 * 60;

export const getCalendarFeed = async ({ db, user }) => {
  const feed = await db('calendarFeeds').where({ userId: user.id }).first();
  return { createdAt: feed?.createdAt ?? null };
};

/** Replaces the caller's feed. Only the token's hash is stored, so `url` is returned only here. */
export const createCalendarFeed = async ({ db, user, now, settings }) => {
  const token = randomBytes(24).toString('base64url');
  await db('calendarFeeds')
    .insert({ userId: user.id, tokenHash: hashSecret(token), createdAt: now })
    .onConflict('userId')
    .merge();
  // The token is in the query string, which the request log omits.
  return { createdAt: now, url: `${settings.PUBLIC_URL}/calendar.ics?token=${token}` };
};

export const revokeCalendarFeed = async ({ db }, userId) => {
  await db('calendarFeeds').where({ userId }).delete();
  return { createdAt: null };
};

const findFeedOwner = ({ db }, token) =>
  db('users')
    .join('calendarFeeds', 'userId', 'users.id')
    .where({ active: true, tokenHash: hashSecret(token) })
    .first('users.*');

/** The owner's published shifts as iCalendar text. An event's UID is its shift's id. */
export const renderCalendar = async (context, token) => {
  const { db, now } = context;
  const user = await findFeedOwner(context, token);
  if (!user) throw new ApiError(404, 'not_found', 'token is unknown or revoked');
  const facility = await db('facilities').where({ id: user.facilityId }).first();
  const departmentsById = keyBy(await queryTable({ db, facility }, 'departments'), 'id');
  const shiftTypes = await queryTable({ db, facility }, 'shiftTypes');
  const shifts = await queryTable({ db, facility }, 'shifts')
    .where({ assigneeId: user.id, status: 'assigned', draft: false })
    .where('start', '>', addMinutes(now, -HISTORY_MINUTES))
    .orderBy('start');

  const texts = TEXTS[user.language];
  const toEvent = shift => {
    const shiftType = findShiftType(shiftTypes, getWallTimes(shift, facility.timezone));
    return {
      id: shift.id,
      sequence: shift.version,
      stamp: now,
      start: shift.start,
      end: shift.end,
      summary: `${shiftType?.name ?? texts.shift} · ${departmentsById[shift.departmentId].name}`,
      description: texts.roles[shift.role],
      location: facility.name,
    };
  };
  const { default: createCalendar } = await import('ical-generator');
  const calendar = createCalendar({
    prodId: { company: 'Wardlark', product: 'Wardlark', language: user.language.toUpperCase() },
    name: facility.name,
    ttl: REFRESH_SECONDS,
    events: shifts.map(toEvent),
  });
  return `${calendar}\r\n`;
};
