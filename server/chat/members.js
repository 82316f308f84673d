import chunk from 'lodash/chunk.js';
import intersection from 'lodash/intersection.js';

import { createNotFoundError } from '../../domain/index.js';
import { MAX_IDS_PER_LIST, publishEvent } from '../live/index.js';
import { listOnShiftUserIds } from '../scheduling/index.js';

/** A subquery for the ids of the caller's rooms. */
export const queryOwnRoomIds = ({ db, user }) =>
  db('chatMembers').where({ userId: user.id }).select('roomId');

export const assertMember = async (context, roomId) => {
  const membership = await queryOwnRoomIds(context).where({ roomId }).first();
  if (!membership) throw createNotFoundError('chatRooms', roomId);
};

export const listMemberIds = ({ db }, roomId) =>
  db('chatActiveMembers').where({ roomId }).pluck('user_id');

/** Staff cannot read other departments' shifts, so the phone cannot work this out for a group. */
export const listOnShiftMembers = async (context, roomId) => {
  await assertMember(context, roomId);
  const memberIds = await listMemberIds(context, roomId);
  return { userIds: intersection(memberIds, await listOnShiftUserIds(context)) };
};

export const publishRoomEvent = (context, type, roomId, fields = {}) =>
  publishEvent(context, { type, facilityId: context.facility.id, roomId, ...fields });

/** Adds and removes members of `room`, whose row the caller has locked, and tells their phones. */
export const changeMembers = async (context, room, { addedIds = [], removedIds = [] }) => {
  const { db } = context;
  const { id: roomId, facilityId, lastSeq } = room;
  if (addedIds.length > 0) {
    const rows = addedIds.map(userId => ({ facilityId, roomId, userId, joinedSeq: lastSeq }));
    await db('chatMembers').insert(rows).onConflict().ignore();
  }
  for (const userIds of chunk(removedIds, MAX_IDS_PER_LIST)) {
    await db('chatMembers').where({ roomId }).whereIn('userId', userIds).delete();
    await publishRoomEvent(context, 'chat.roomChanged', roomId, { removedIds: userIds });
  }
  await publishRoomEvent(context, 'chat.roomChanged', roomId);
};
