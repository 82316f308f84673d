import {
  allowNull,
  BOOLEAN,
  defineArray,
  defineEnum,
  defineInteger,
  defineListQuery,
  defineNumber,
  defineObject,
  defineSet,
  defineText,
  ID,
} from '../index.js';
import {
  MAX_LEVEL,
  MAX_LEVEL_COUNT,
  MAX_MESSAGE_LENGTH,
  MAX_MESSAGE_PAGE_SIZE,
  MAX_ROOM_MEMBERS,
} from './limits.js';

const COUNTER = defineInteger(0, 2 ** 31 - 1);
const ROOM_FIELDS = { name: defineText(100), memberIds: defineSet(ID, MAX_ROOM_MEMBERS) };

export const newRoomSchema = defineObject(ROOM_FIELDS, { id: ID, departmentId: allowNull(ID) });
export const roomSchema = defineObject({}, { ...ROOM_FIELDS, departmentId: allowNull(ID) });
export const directRoomSchema = defineObject({ userId: ID });

export const messageSchema = defineObject(
  { roomId: ID, clientId: defineText(100), kind: defineEnum(['text', 'file', 'voice']) },
  {
    body: allowNull(defineText(MAX_MESSAGE_LENGTH, 0)),
    mediaUrl: allowNull(defineText(200)),
    mediaMime: allowNull(defineText(200, 0)),
    durationSec: allowNull(defineNumber(0, 86_400)),
    levels: allowNull(defineArray(defineInteger(0, MAX_LEVEL), MAX_LEVEL_COUNT)),
    replyToId: allowNull(ID),
    shiftId: allowNull(ID),
    urgent: BOOLEAN,
  }
);
export const readSchema = defineObject({ roomId: ID }, { seq: COUNTER });

export const historyQuerySchema = defineObject(
  {},
  { before: COUNTER, after: COUNTER, limit: defineInteger(1, MAX_MESSAGE_PAGE_SIZE) }
);
export const changesQuerySchema = defineListQuery({ after: COUNTER });
export const searchQuerySchema = defineListQuery({ q: defineText(100), roomId: ID });
export const uploadQuerySchema = defineObject({}, { kind: defineEnum(['file', 'voice']) });
