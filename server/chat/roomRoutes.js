import { directRoomSchema, newRoomSchema, roomSchema } from '../../domain/chat/index.js';
import { defineListQuery } from '../../domain/index.js';
import { listPage } from '../database/index.js';
import { listOnShiftMembers } from './members.js';
import { listReadPositions } from './readPositions.js';
import { getRoom, listRooms, queryManagedRooms } from './roomRecords.js';
import { createRoom, openDirectRoom, updateRoom } from './rooms.js';

export const roomRoutes = [
  {
    method: 'GET',
    url: '/chat-rooms',
    summary: "List the caller's rooms",
    permission: 'chat.use',
    query: defineListQuery(),
    handler: (context, { query }) => listRooms(context, query),
  },
  {
    method: 'GET',
    url: '/chat-rooms/:id',
    summary: "Get one of the caller's rooms",
    permission: 'chat.use',
    handler: (context, { params }) => getRoom(context, params.id),
  },
  {
    method: 'GET',
    url: '/chat-rooms/:id/read-positions',
    summary: 'List how far each member has read',
    permission: 'chat.use',
    handler: (context, { params }) => listReadPositions(context, params.id),
  },
  {
    method: 'GET',
    url: '/chat-rooms/:id/on-shift',
    summary: 'List the members who are on shift now',
    permission: 'chat.use',
    handler: (context, { params }) => listOnShiftMembers(context, params.id),
  },
  {
    method: 'GET',
    url: '/managed-chat-rooms',
    summary: 'List every department and group room, without messages',
    permission: 'rooms.manage',
    query: defineListQuery(),
    handler: (context, { query }) => listPage(queryManagedRooms(context), query),
  },
  {
    method: 'POST',
    url: '/chat-rooms',
    summary: 'Create a group or department room',
    permission: 'rooms.manage',
    body: newRoomSchema,
    status: 201,
    handler: (context, { body }) => createRoom(context, body),
  },
  {
    method: 'PATCH',
    url: '/chat-rooms/:id',
    summary: "Change a room's name, members or department",
    permission: 'rooms.manage',
    body: roomSchema,
    handler: (context, { params, body }) => updateRoom(context, params.id, body),
  },
  {
    method: 'POST',
    url: '/chat-rooms/direct',
    summary: 'Open the direct room with a colleague',
    permission: 'chat.use',
    body: directRoomSchema,
    handler: (context, { body }) => openDirectRoom(context, body.userId),
  },
];
