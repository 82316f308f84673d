import difference from 'lodash/difference.js';
import union from 'lodash/union.js';

import { ApiError, createNotFoundError } from '../../domain/index.js';
import { getUser, recordAudit } from '../accounts/index.js';
import {
  acquireLock,
  getRecord,
  insertRecord,
  queryTable,
  updateRecord,
} from '../database/index.js';
import { changeMembers } from './members.js';
import { findRoom, getRoom, queryManagedRooms } from './roomRecords.js';

const findManagedRoom = (context, id) => queryManagedRooms(context).where({ id }).first();

const listDepartmentUserIds = ({ db }, departmentId) =>
  db('userDepartments').where({ departmentId }).pluck('user_id');

const completeRoomChange = async (context, id, before) => {
  const after = await findManagedRoom(context, id);
  await recordAudit(context, 'chat-rooms', before ? 'update' : 'create', { before, after });
  return (await findRoom(context, id)) ?? after;
};

export const createRoom = async (context, { memberIds, ...fields }) => {
  // The lock of staff changes, so that nobody joins the department unseen meanwhile.
  await acquireLock(context, 'users');
  const existing = fields.id && (await findManagedRoom(context, fields.id));
  if (existing) return (await findRoom(context, existing.id)) ?? existing;

  const room = await insertRecord(context, 'chatRooms', fields);
  const addedIds = union(memberIds, await listDepartmentUserIds(context, room.departmentId));
  await changeMembers(context, room, { addedIds });
  return completeRoomChange(context, room.id, null);
};

export const updateRoom = async (context, id, { memberIds, ...fields }) => {
  await acquireLock(context, 'users');
  const before = await findManagedRoom(context, id);
  if (!before) throw createNotFoundError('chatRooms', id);
  await getRecord(context, 'chatRooms', id, { lock: true });
  const room = await updateRecord(context, 'chatRooms', id, fields);

  const currentIds = await context.db('chatMembers').where({ roomId: id }).pluck('user_id');
  const namedIds =
    memberIds ?? difference(currentIds, await listDepartmentUserIds(context, before.departmentId));
  const nextIds = union(namedIds, await listDepartmentUserIds(context, room.departmentId));
  await changeMembers(context, room, {
    addedIds: difference(nextIds, currentIds),
    removedIds: difference(currentIds, nextIds),
  });
  return completeRoomChange(context, id, before);
};

/** Resolves to the direct room of the caller and `userId`, creating it on first use. */
export const openDirectRoom = async (context, userId) => {
  if (userId === context.user.id) {
    throw new ApiError(422, 'invalid_input', 'userId is the caller', { field: 'userId' });
  }
  const directUserIds = [context.user.id, userId].sort();
  await acquireLock(context, `direct:${directUserIds}`);
  const existing = await queryTable(context, 'chatRooms').where({ directUserIds }).first();
  if (existing) return getRoom(context, existing.id);

  const { active } = await getUser(context, userId);
  if (!active) throw new ApiError(409, 'user_deactivated', `User ${userId} is deactivated`);
  const room = await insertRecord(context, 'chatRooms', { directUserIds });
  await changeMembers(context, room, { addedIds: directUserIds });
  return getRoom(context, room.id);
};
