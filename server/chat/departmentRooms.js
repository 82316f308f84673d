import xor from 'lodash/xor.js';

import { acquireLock, insertRecord, queryTable } from '../database/index.js';
import { changeMembers, publishRoomEvent } from './members.js';

/** Gives a new department its room, and renames the rooms that still have a department's name. */
export const followDepartmentChange = async (context, { before, after }) => {
  const { id: departmentId, name } = after;
  if (!before) {
    await insertRecord(context, 'chatRooms', { departmentId, name });
    return;
  }
  await acquireLock(context, 'users');
  const rooms = await queryTable(context, 'chatRooms')
    .where({ departmentId, name: before.name })
    .update({ name }, 'id');
  for (const room of rooms) await publishRoomEvent(context, 'chat.roomChanged', room.id);
};

/** Moves a person in and out of department rooms, and announces a change of `active`. */
export const followUserChange = async (context, { before, after }) => {
  const userIds = [after.id];
  const rooms = await queryTable(context, 'chatRooms')
    .whereIn('departmentId', xor(before?.departmentIds, after.departmentIds))
    .forNoKeyUpdate();
  for (const room of rooms) {
    const hasJoined = after.departmentIds.includes(room.departmentId);
    await changeMembers(context, room, hasJoined ? { addedIds: userIds } : { removedIds: userIds });
  }

  if (before && before.active !== after.active) {
    const roomIds = await context.db('chatMembers').where({ userId: after.id }).pluck('room_id');
    for (const roomId of roomIds) await publishRoomEvent(context, 'chat.roomChanged', roomId);
  }
};
